import fc from "fast-check";
import { expect, test } from "vitest";
import {
    addDays,
    firstName,
    indiaMoment,
    quotaOn,
    referralQuota,
    stalledBefore,
    stalledDays,
} from "../src";

test.each([
    ["Asha Sample", "Asha"],
    ["R. Kumar", "Kumar"],
    ["K.S.Ravi", "Ravi"],
    ["Dr Meena Rao", "Meena"],
    ["श्री राम कुमार", "राम"],
    ["மு. செல்வி", "செல்வி"],
    ["A B", "A"],
])("%s goes by %s", (fullName, expected) => {
    expect(firstName(fullName)).toBe(expected);
});

test("a saved quota empties when the month turns", () => {
    const saved = referralQuota(20, "2026-12-15");
    expect(quotaOn("2026-12-31", saved)).toEqual({ used: 20, limit: 20, resetsOn: "2027-01-01" });
    expect(quotaOn("2027-01-01", saved)).toEqual({ used: 0, limit: 20, resetsOn: "2027-02-01" });
});

test("the server's cut-off and the app's count of days agree on what is stalled", () => {
    const property = fc.property(fc.nat(800), fc.nat(10 * 24 * 60), (days, minutesAgo) => {
        const today = addDays("2027-01-01", days);
        const moved = new Date(indiaMoment(today).getTime() - minutesAgo * 60_000);
        const count = stalledDays({ status: "contacted", updatedAt: moved.toISOString() }, today);
        expect(count !== null).toBe(moved < stalledBefore(today));
    });
    fc.assert(property, {
        seed: 6,
        examples: [
            [0, 6 * 24 * 60],
            [0, 6 * 24 * 60 + 1],
        ],
    });
});
