import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";

import { layout } from "../styles";
import { space, useTheme, type Tone } from "../theme";
import type { IconComponent } from "../types";
import { AppText, type TextColor } from "./AppText";
import { IconSquare } from "./IconSquare";

export interface RowSummaryProps {
    icon?: IconComponent | string;
    /** The icon's colour. */
    tone?: Tone;
    title: string;
    /** Joined by "·". Empty ones are left out. */
    details?: string | (string | false | null | undefined)[];
    /** Bold, beside the title. Usually an amount. */
    value?: string;
    valueColor?: TextColor;
    /** Usually a StatusPill. */
    status?: ReactNode;
    chevron?: boolean;
}

/** The line that CardRow and LedgerRow share. Its right side drops below when it does not fit. */
export function RowSummary({
    icon,
    tone,
    title,
    details,
    value,
    valueColor,
    status,
    chevron,
}: RowSummaryProps) {
    const { colors } = useTheme();
    return (
        <View style={layout.row}>
            {icon ? <IconSquare icon={icon} tone={tone} /> : null}
            <View style={styles.sides}>
                <View style={styles.words}>
                    <AppText variant="strong">{title}</AppText>
                    {details ? (
                        <AppText variant="caption">
                            {[details].flat().filter(Boolean).join(" · ")}
                        </AppText>
                    ) : null}
                </View>
                {value || status ? (
                    <View style={styles.figures}>
                        {value ? (
                            <AppText variant="strong" bold color={valueColor}>
                                {value}
                            </AppText>
                        ) : null}
                        {status ? <View style={styles.status}>{status}</View> : null}
                    </View>
                ) : null}
            </View>
            {chevron ? <ChevronRight color={colors.muted} size={20} /> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    sides: {
        flex: 1,
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        columnGap: space.sm,
        rowGap: space.xs,
    },
    words: { flexGrow: 1, flexShrink: 1, flexBasis: 130 * PixelRatio.getFontScale() },
    figures: { alignItems: "flex-end", gap: 2, maxWidth: "100%" },
    status: { maxWidth: "100%" },
});
