import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, renderHook } from "@testing-library/react-native";

import {
    chooseTheme,
    darkTheme,
    gradients,
    lightTheme,
    onGradient,
    restoreThemeChoice,
    ThemeProvider,
    useStyles,
    useTheme,
} from ".";

function luminance(hex) {
    const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
        const channel = parseInt(pair, 16) / 255;
        return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
    const levels = pair.map((color) => luminance(color) + 0.05);
    return Math.max(...levels) / Math.min(...levels);
}

const each = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

test.each([
    ["light", lightTheme],
    ["dark", darkTheme],
])(
    "text in the %s theme has a contrast of 4.5 on every ground it meets",
    (_, { colors: c, tones }) => {
        const tints = Object.values(tones).map(({ tint }) => tint);
        const pairs = [
            ...each(
                [c.text, c.muted, c.primary, c.success, c.warning, c.danger],
                [c.page, c.card, c.inset, c.band],
            ),
            ...each([c.text, c.muted], [c.indigoTint, c.amberTint, ...tints]),
            ...each([c.placeholder], [c.card, c.inset]),
            ...each([c.onPrimary], [c.primary, c.danger]),
            ...each([onGradient.text, onGradient.muted], [...gradients.hero, ...gradients.dark]),
            ...Object.values(tones).map(({ ink, tint }) => [ink, tint]),
        ];
        expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
        expect(contrast([c.outline, c.card])).toBeGreaterThan(3);
    },
);

test("the chosen theme is applied and remembered", async () => {
    const { result } = renderHook(useTheme, { wrapper: ThemeProvider });
    await act(() => chooseTheme("dark"));
    expect(result.current).toBe(darkTheme);

    const saved = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    await act(() => chooseTheme("light"));
    expect(result.current).toBe(lightTheme);

    await AsyncStorage.multiSet(saved);
    await act(restoreThemeChoice);
    expect(result.current).toBe(darkTheme);
});

test("styles are made once for all the rows that use them", () => {
    const makeStyles = jest.fn(() => ({}));
    const [first, second] = [1, 2].map(
        () => renderHook(() => useStyles(makeStyles)).result.current,
    );
    expect(first).toBe(second);
    expect(makeStyles).toHaveBeenCalledTimes(1);
});
