import { addDays, financialYearOf, loanStanding, sumPaise } from "@loan-account/core";
import fc from "fast-check";

import { addLoan, addPayment, readBook } from "../../test/fake/loanBook";
import { balanceCurve } from "./balanceCurve";
import { loanTotals } from "./loanTotals";
import { portfolioOn } from "./portfolio";
import { scheduleOn, withYearHeadings } from "./scheduleYears";

const TODAY = "2027-01-06";

/** A loan of any age, with payments of any size, that the lender may have ended. */
const book = fc
    .record({
        sanctionedAmount: fc.integer({ min: 100_000, max: 5_000_000_000 }),
        ratePct: fc.integer({ min: 0, max: 36 }),
        tenureMonths: fc.integer({ min: 1, max: 40 }),
        age: fc.integer({ min: -25, max: 900 }),
        ending: fc.constantFrom(null, null, null, "closed", "foreclosed"),
        payments: fc.array(
            fc.record({ percent: fc.integer({ min: 1, max: 45 }), returned: fc.boolean() }),
            { maxLength: 6 },
        ),
    })
    .map(({ age, ending, payments, ...terms }) => {
        const db = { loans: [], payments: [] };
        const loan = addLoan(db, {
            ...terms,
            firstDueDate: addDays(TODAY, -age),
            ...(ending && { status: ending, closedOn: addDays(TODAY, -2) }),
        });
        payments.forEach(({ percent, returned }, index) =>
            addPayment(db, loan, {
                amount: Math.ceil((terms.sanctionedAmount * percent) / 100),
                paidOn: addDays(TODAY, -index),
                state: returned ? "reversed" : "success",
            }),
        );
        return readBook(db, loan, TODAY);
    });

const check = (...args) => fc.assert(fc.property(...args), { seed: 5, numRuns: 120 });
const isSorted = (values) => values.every((value, index) => !index || values[index - 1] <= value);

test("Home's totals equal the schedules' rows, on any day that saved loans can be open", () => {
    check(fc.array(book, { maxLength: 4 }), fc.integer({ min: 0, max: 30 }), (books, daysLater) => {
        const day = addDays(TODAY, daysLater);
        const portfolio = portfolioOn(
            books.map(({ loan }) => loan),
            day,
        );
        const unpaid = books
            .filter(({ loan }) => !loan.closedOn)
            .flatMap(({ instalments }) => instalments)
            .filter((row) => row.paidAmount < row.total);
        const left = (rows) => sumPaise(rows, (row) => row.total - row.paidAmount);
        const late = unpaid.filter((row) => row.dueDate < day);
        const coming = unpaid.filter((row) => row.dueDate >= day);
        const soon = coming.filter((row) => row.dueDate <= addDays(day, 7));
        const nextDate = coming.map((row) => row.dueDate).sort()[0] ?? null;

        expect(portfolio).toMatchObject({
            outstanding: left(unpaid),
            overdue: left(late),
            overdueCount: late.length,
            dueSoon: left(soon),
            nextDate,
            pressing:
                left(late) || left(soon) || left(coming.filter((row) => row.dueDate === nextDate)),
        });
        expect(portfolio.open.length + portfolio.ended.length).toBe(books.length);
        expect(isSorted(portfolio.open.map(({ standing }) => !standing.overdue))).toBe(true);
    });
});

test("a loan's totals account for every paisa scheduled and received", () => {
    check(book, ({ loan, instalments, payments }) => {
        const settledRows = instalments.filter(({ state }) => state === "settled");
        expect(loanTotals(loan)).toMatchObject({
            received: sumPaise(payments, (p) => (p.state === "success" ? p.amount : 0)),
            settled: sumPaise(settledRows, (row) => row.total - row.paidAmount),
            scheduledInterest: sumPaise(instalments, (row) => row.interest),
        });
    });
});

test("the chart falls from the schedule's total, through today's balance, to zero", () => {
    check(book, ({ loan, instalments, payments }) => {
        const { past, ahead } = balanceCurve(loan, payments, instalments, TODAY);
        const points = [...past, ...ahead];
        expect(past[0]).toEqual({ day: loan.disbursedOn, balance: loan.scheduledTotal });
        expect(past.at(-1)).toEqual({ day: loan.closedOn ?? TODAY, balance: loan.outstanding });
        expect(isSorted(points.map(({ day }) => day))).toBe(true);
        expect(isSorted(points.map(({ balance }) => -balance))).toBe(true);
        expect(ahead.at(-1)).toEqual(
            loanStanding(loan, TODAY).nextEmi ? { day: loan.lastDueDate, balance: 0 } : undefined,
        );
    });
});

test("each financial year totals its own rows, and the rows total the loan", () => {
    check(book, ({ loan, instalments }) => {
        const entries = scheduleOn(instalments, !loan.closedOn, TODAY);
        const lines = withYearHeadings(entries);
        lines.forEach((line, index) => {
            if (line.kind !== "year") return;
            const rows = entries.filter((row) => financialYearOf(row.dueDate) === line.startYear);
            expect(lines.slice(index + 1, index + 1 + rows.length)).toEqual(rows);
            for (const part of ["principal", "interest", "total"]) {
                expect(line[part]).toBe(sumPaise(rows, (row) => row[part]));
            }
        });
        expect(sumPaise(entries, ({ left }) => left)).toBe(loan.outstanding);
        expect(entries[0].principalAfter).toBe(loan.sanctionedAmount - entries[0].principal);
        expect(entries.at(-1).principalAfter).toBe(0);
    });
});
