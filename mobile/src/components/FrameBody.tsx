import { useState, type ReactNode, type Ref } from "react";
import {
    FlatList,
    KeyboardAvoidingView,
    Platform,
    RefreshControl,
    ScrollView,
    StyleSheet,
    View,
    type FlatListProps,
} from "react-native";

import { useOnline } from "../device/network";
import { layout, shadows } from "../styles";
import { radius, space, useStyles, useTheme, type Theme } from "../theme";

/** What TabFrame and DetailFrame have in common. */
export interface FrameProps<Item> {
    /** Stacked 16 apart inside the gutter. With `list`, they scroll above its rows. */
    children?: ReactNode;
    /** Makes the screen a virtualised list. */
    list?: Omit<FlatListProps<Item>, "ListHeaderComponent"> & { ref?: Ref<FlatList<Item>> };
    /** Pinned to the foot of the screen, above the keyboard. */
    tray?: ReactNode;
    /** Pull to refresh, or a button on the web. It spins until the promise settles. */
    onRefresh?: () => unknown;
    scrollRef?: Ref<ScrollView>;
    testID?: string;
}

export const IS_WEB = Platform.OS === "web";

export function useRefresh(onRefresh: (() => unknown) | undefined) {
    const [refreshing, setRefreshing] = useState(false);
    const online = useOnline();
    if (!onRefresh) return undefined;
    const start = async () => {
        setRefreshing(true);
        try {
            await onRefresh();
        } finally {
            setRefreshing(false);
        }
    };
    // Offline a refetch waits for the network, and the spinner must not wait with it.
    return { refreshing: refreshing && online, start };
}

interface FrameBodyProps<Item> extends Omit<FrameProps<Item>, "onRefresh" | "testID"> {
    /** Stays above the scrolling part. */
    top?: ReactNode;
    refresh: ReturnType<typeof useRefresh>;
    topInset: number;
    bottomInset: number;
}

export function FrameBody<Item>({
    children,
    list,
    tray,
    top,
    refresh,
    scrollRef,
    topInset,
    bottomInset,
}: FrameBodyProps<Item>) {
    const { colors } = useTheme();
    const styles = useStyles(makeStyles);
    const content = [
        layout.column,
        styles.content,
        { paddingBottom: space.xl + (tray ? 0 : bottomInset) },
    ];
    const scrolling = {
        style: layout.fill,
        keyboardShouldPersistTaps: "handled",
        // Lets a keyboard scroll a page that has nothing else to focus.
        tabIndex: IS_WEB ? 0 : undefined,
        refreshControl:
            refresh && !IS_WEB ? (
                <RefreshControl
                    refreshing={refresh.refreshing}
                    onRefresh={refresh.start}
                    colors={[colors.primary]}
                    tintColor={colors.primary}
                    progressBackgroundColor={colors.card}
                />
            ) : undefined,
    } as const;

    return (
        <KeyboardAvoidingView behavior="padding" style={[layout.fill, { paddingTop: topInset }]}>
            {top}
            {list ? (
                <FlatList
                    initialNumToRender={10}
                    windowSize={7}
                    {...scrolling}
                    {...list}
                    contentContainerStyle={[content, list.contentContainerStyle]}
                    ListHeaderComponent={
                        children ? <View style={styles.aboveRows}>{children}</View> : null
                    }
                />
            ) : (
                <ScrollView
                    {...scrolling}
                    ref={scrollRef}
                    contentContainerStyle={[content, layout.looseStack]}
                >
                    {children}
                </ScrollView>
            )}
            {tray ? (
                <View
                    style={[layout.column, styles.tray, { paddingBottom: space.lg + bottomInset }]}
                >
                    {tray}
                </View>
            ) : null}
        </KeyboardAvoidingView>
    );
}

const makeStyles = ({ colors }: Theme) =>
    StyleSheet.create({
        content: { flexGrow: 1, paddingHorizontal: space.gutter },
        aboveRows: { gap: space.lg, paddingBottom: space.md },
        tray: {
            gap: space.sm,
            paddingTop: space.lg,
            paddingHorizontal: space.gutter,
            borderTopLeftRadius: radius.hero,
            borderTopRightRadius: radius.hero,
            backgroundColor: colors.card,
            boxShadow: shadows.tray,
        },
    });
