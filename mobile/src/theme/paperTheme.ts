// Paper's Babel plugin does not know MD3LightTheme or MD3DarkTheme: either bundles the whole library.
import { DefaultTheme } from "react-native-paper";

import type { Theme } from "./theme";

export function toPaperTheme({ dark, colors, tones }: Theme) {
    return {
        ...DefaultTheme,
        dark,
        colors: {
            ...DefaultTheme.colors,
            primary: colors.primary,
            onPrimary: colors.onPrimary,
            primaryContainer: tones.primary.tint,
            onPrimaryContainer: tones.primary.ink,
            secondaryContainer: tones.primary.tint,
            onSecondaryContainer: tones.primary.ink,
            background: colors.page,
            onBackground: colors.text,
            surface: colors.card,
            onSurface: colors.text,
            surfaceVariant: colors.inset,
            onSurfaceVariant: colors.muted,
            surfaceDisabled: colors.border,
            onSurfaceDisabled: colors.placeholder,
            inverseSurface: colors.text,
            inverseOnSurface: colors.page,
            outline: colors.outline,
            outlineVariant: colors.border,
            error: colors.danger,
            backdrop: colors.scrim,
            elevation: {
                level0: "transparent",
                level1: colors.card,
                level2: colors.card,
                level3: colors.card,
                level4: colors.card,
                level5: colors.card,
            },
        },
    };
}
