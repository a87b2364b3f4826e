import fc from "fast-check";
import { expect, test } from "vitest";
import { formatRupees, parseRupees, plainRupees } from "../src";

test.each([
    [0, "₹0"],
    [5, "₹0.05"],
    [99_900, "₹999"],
    [100_000, "₹1,000"],
    [12_345_600, "₹1,23,456"],
    [12_345_650, "₹1,23,456.50"],
    [5_000_000_000, "₹5,00,00,000"],
    [-1_250_000, "-₹12,500"],
])("%i paise shows as %s", (paise, shown) => expect(formatRupees(paise)).toBe(shown));

test.each([
    ["12,500", 1_250_000],
    ["₹ 1,23,456.50", 12_345_650],
    ["Rs. 500", 50_000],
    ["rs500/-", 50_000],
    ["INR 1,234,567.8", 123_456_780],
    ["१२५००", 1_250_000],
    ["12 500", 1_250_000],
    ["19.99", 1999],
    ["1.1000", 110],
    [" 500. ", 50_000],
])("%s reads as %i paise", (typed, paise) => expect(parseRupees(typed)).toBe(paise));

test.each(["", "₹", "12,50", "1.234", "1.234,56", "-5", "1e5", "12,5000", "9".repeat(20)])(
    "%j is not read as an amount",
    (typed) => expect(parseRupees(typed)).toBeNull(),
);

test("what is shown reads back exactly, grouped as India groups it", () => {
    const india = new Intl.NumberFormat("en-IN");
    fc.assert(
        fc.property(fc.integer({ min: 0, max: 1e13 }), (paise) => {
            expect(parseRupees(formatRupees(paise))).toBe(paise);
            expect(parseRupees(plainRupees(paise))).toBe(paise);
            expect(formatRupees(paise).split(".")[0]).toBe(
                `₹${india.format(BigInt(paise) / 100n)}`,
            );
        }),
        { seed: 1, numRuns: 1000 },
    );
});

test("a fraction of a paisa is never shown", () => {
    expect(() => formatRupees(0.5)).toThrow("whole paise");
});
