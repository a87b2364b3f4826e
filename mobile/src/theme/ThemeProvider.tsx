import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { createContext, useContext, useEffect, useMemo, type ReactNode } from "react";
import { Platform, useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";

import { toPaperTheme } from "./paperTheme";
import { darkTheme, lightTheme, type Theme } from "./theme";
import { useThemeChoice } from "./themeChoice";

const ActiveTheme = createContext(lightTheme);

export function useTheme(): Theme {
    return useContext(ActiveTheme);
}

interface ThemeProviderProps {
    children: ReactNode;
}

export function ThemeProvider({ children }: ThemeProviderProps) {
    const choice = useThemeChoice();
    const systemScheme = useColorScheme();
    const theme = (choice === "system" ? systemScheme : choice) === "dark" ? darkTheme : lightTheme;
    const paperTheme = useMemo(() => toPaperTheme(theme), [theme]);

    useEffect(() => {
        void setBackgroundColorAsync(theme.colors.page);
        if (Platform.OS === "web") {
            document.documentElement.style.colorScheme = theme.dark ? "dark" : "light";
        }
    }, [theme]);

    return (
        <ActiveTheme value={theme}>
            <StatusBar style={theme.dark ? "light" : "dark"} />
            <PaperProvider theme={paperTheme}>{children}</PaperProvider>
        </ActiveTheme>
    );
}
