import type { Theme } from "./theme";
import { useTheme } from "./ThemeProvider";

const sheetsByTheme = new WeakMap<Theme, WeakMap<object, unknown>>();

function sheetFor<Styles>(theme: Theme, makeStyles: (theme: Theme) => Styles): Styles {
    const sheets = sheetsByTheme.get(theme) ?? new WeakMap<object, unknown>();
    if (!sheets.has(makeStyles)) {
        sheetsByTheme.set(theme, sheets.set(makeStyles, makeStyles(theme)));
    }
    return sheets.get(makeStyles) as Styles;
}

/** Runs `makeStyles` once per theme, however many rows use it. Declare it at module level. */
export function useStyles<Styles>(makeStyles: (theme: Theme) => Styles): Styles {
    return sheetFor(useTheme(), makeStyles);
}
