import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useMemo, type ComponentProps } from "react";

import { useTheme } from "../theme";
import { navigationRef } from "./routes";

type NavigationRootProps = Pick<
    ComponentProps<typeof NavigationContainer>,
    "children" | "initialState" | "onReady" | "onStateChange"
>;

const KEEP_PAGE_TITLE = { enabled: false };

export function NavigationRoot(props: NavigationRootProps) {
    const { dark, colors } = useTheme();
    const theme = useMemo(
        () => ({
            dark,
            fonts: DefaultTheme.fonts,
            colors: {
                primary: colors.primary,
                background: colors.page,
                card: colors.card,
                text: colors.text,
                border: colors.border,
                notification: colors.danger,
            },
        }),
        [dark, colors],
    );
    return (
        <NavigationContainer
            ref={navigationRef}
            theme={theme}
            documentTitle={KEEP_PAGE_TITLE}
            {...props}
        />
    );
}
