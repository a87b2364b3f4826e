import AsyncStorage from "@react-native-async-storage/async-storage";
import { useSyncExternalStore } from "react";
import { Appearance, Platform } from "react-native";

export const THEME_CHOICES = ["light", "dark", "system"] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

const STORAGE_KEY = "preference.theme";

let current: ThemeChoice = "system";
const listeners = new Set<() => void>();

function subscribe(listener: () => void) {
    listeners.add(listener);
    return () => listeners.delete(listener);
}

function apply(choice: ThemeChoice) {
    current = choice;
    // So that the keyboard, pickers and share sheet match the app.
    if (Platform.OS !== "web") {
        Appearance.setColorScheme(choice === "system" ? "unspecified" : choice);
    }
    listeners.forEach((listener) => listener());
}

export async function restoreThemeChoice(): Promise<void> {
    const saved = await AsyncStorage.getItem(STORAGE_KEY);
    const choice = THEME_CHOICES.find((known) => known === saved);
    if (choice) apply(choice);
}

export async function chooseTheme(choice: ThemeChoice): Promise<void> {
    apply(choice);
    await AsyncStorage.setItem(STORAGE_KEY, choice);
}

export function useThemeChoice(): ThemeChoice {
    return useSyncExternalStore(subscribe, () => current);
}
