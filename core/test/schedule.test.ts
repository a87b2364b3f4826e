import fc from "fast-check";
import { expect, test } from "vitest";
import { generateSchedule, rupees, sumPaise } from "../src";

// Rupees, from the Reserve Bank of India's Key Facts Statement illustration (Microfinance Loans
// Directions 2022, Annex III): ₹20,000 at 15% over 24 months. It rounds each cell for display.
const RBI_PRINCIPAL = [
    720, 729, 738, 747, 756, 766, 775, 785, 795, 805, 815, 825, 835, 846, 856, 867, 878, 889, 900,
    911, 923, 934, 946, 958,
];
const RBI_INTEREST = [
    250, 241, 232, 223, 213, 204, 194, 185, 175, 165, 155, 145, 134, 124, 113, 103, 92, 81, 70, 58,
    47, 35, 24, 12,
];

const scheduleOf = (amount, ratePct, tenureMonths, firstDueDate = "2027-01-05") =>
    generateSchedule({ sanctionedAmount: rupees(amount), ratePct, tenureMonths, firstDueDate });
const totalOf = (row) => row.principal + row.interest;

test("it agrees with the Reserve Bank's illustration to the rupee", () => {
    const rows = scheduleOf(20_000, 15, 24);
    expect(rows.map(totalOf)).toEqual([...Array(23).fill(rupees(970)), rupees(965)]);
    for (const [index, row] of rows.slice(0, 23).entries()) {
        expect(Math.abs(row.principal - rupees(RBI_PRINCIPAL[index]))).toBeLessThanOrEqual(100);
        expect(Math.abs(row.interest - rupees(RBI_INTEREST[index]))).toBeLessThanOrEqual(100);
    }
});

test("principal sums exactly and no row is negative, for any loan that can be booked", () => {
    const terms = fc.record({
        sanctionedAmount: fc.oneof(
            fc.integer({ min: rupees(100), max: rupees(1000) }),
            fc.integer({ min: rupees(100), max: rupees(50_000_000) }),
        ),
        ratePct: fc.integer({ min: 0, max: 600_000 }).map((scaled) => scaled / 10_000),
        tenureMonths: fc.integer({ min: 1, max: 360 }),
        firstDueDate: fc.constant("2027-01-31"),
    });
    fc.assert(
        fc.property(terms, (loan) => {
            const rows = generateSchedule(loan);
            expect(rows).toHaveLength(loan.tenureMonths);
            expect(sumPaise(rows, (row) => row.principal)).toBe(loan.sanctionedAmount);
            expect(
                rows.filter((row) => row.principal < 0 || row.interest < 0 || row.interest % 100),
            ).toEqual([]);
        }),
        { seed: 2, numRuns: 500 },
    );
});

test("₹130 at 20% over 12 months has 12 instalments", () => {
    const rows = scheduleOf(130, 20, 12);
    expect(rows).toHaveLength(12);
    expect(rows[0]).toMatchObject({ principal: rupees(10), interest: rupees(2) });
});

test("a 0% loan is split evenly, and the last row takes the remainder", () => {
    expect(scheduleOf(1000, 0, 3).map(totalOf)).toEqual([333, 333, 334].map(rupees));
});

test("a ₹5 crore loan has the EMI that the annuity formula gives", () => {
    const [first] = scheduleOf(50_000_000, 12, 84);
    expect([first.interest, totalOf(first)]).toEqual([rupees(500_000), rupees(882_637)]);
});

test("half a rupee of interest rounds up", () => {
    expect(scheduleOf(150, 12, 1)[0].interest).toBe(rupees(2));
});

test("due dates keep the first one's day", () => {
    expect(scheduleOf(3000, 10, 3, "2027-01-31").map((row) => row.dueDate)).toEqual([
        "2027-01-31",
        "2027-02-28",
        "2027-03-31",
    ]);
});
