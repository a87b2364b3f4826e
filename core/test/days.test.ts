import { afterEach, describe, expect, test, vi } from "vitest";
import {
    addDays,
    addMonths,
    birthDateProblem,
    daysBetween,
    financialYearLabel,
    financialYearOf,
    indiaDay,
    indiaMoment,
} from "../src";

afterEach(() => vi.unstubAllEnvs());

describe.each(["UTC", "America/New_York", "America/Santiago", "Pacific/Kiritimati"])(
    "in %s",
    (zone) => {
        test("days are India's", () => {
            vi.stubEnv("TZ", zone);
            expect(indiaDay("2027-03-05T18:29:59Z")).toBe("2027-03-05");
            expect(indiaDay("2027-03-05T18:30:00Z")).toBe("2027-03-06");
            expect(indiaMoment("2027-03-06", 9).toISOString()).toBe("2027-03-06T03:30:00.000Z");
        });

        test("a change of clocks moves no day", () => {
            vi.stubEnv("TZ", zone);
            expect([addDays("2027-03-13", 2), addDays("2027-09-04", 1)]).toEqual([
                "2027-03-15",
                "2027-09-05",
            ]);
            expect(addMonths("2028-01-31", 1)).toBe("2028-02-29");
            expect(daysBetween("2027-01-01", "2027-07-01")).toBe(181);
        });
    },
);

test("a financial year starts on 1 April", () => {
    expect(["2027-03-31", "2027-04-01"].map(financialYearOf).map(financialYearLabel)).toEqual([
        "2026-27",
        "2027-28",
    ]);
});

test("a customer is 18 from their birthday", () => {
    expect(birthDateProblem("2009-03-05", "2027-03-05")).toBeNull();
    expect(birthDateProblem("2009-03-06", "2027-03-05")).toBe("tooYoung");
    expect(birthDateProblem("2030-01-01", "2027-03-05")).toBe("dateInvalid");
});
