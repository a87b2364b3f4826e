export * from "./theme";
export * from "./themeChoice";
export * from "./ThemeProvider";
export * from "./useStyles";
