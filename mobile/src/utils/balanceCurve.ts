import {
    isOpenLoan,
    leftOn,
    sumPaise,
    type AllocatedPayment,
    type Day,
    type Instalment,
    type Loan,
    type Paise,
} from "@loan-account/core";

export interface BalancePoint {
    day: Day;
    balance: Paise;
}

export interface BalanceCurve {
    /** From the disbursal, through each payment, to today or the loan's end. */
    past: BalancePoint[];
    /** From today to zero, if every EMI is paid. Empty when no due date lies ahead. */
    ahead: BalancePoint[];
}

const between = <Value>(value: Value, low: Value, high: Value) =>
    value < low ? low : value > high ? high : value;

/** The outstanding balance over a loan's life. `payments` run oldest first. */
export function balanceCurve(
    loan: Loan,
    payments: readonly AllocatedPayment[],
    instalments: readonly Instalment[],
    today: Day,
): BalanceCurve {
    const start = { day: loan.disbursedOn, balance: loan.scheduledTotal };
    const lastDay = loan.closedOn ?? today;
    const latest = { day: lastDay < start.day ? start.day : lastDay, balance: loan.outstanding };

    let balance = start.balance;
    const paid = payments
        .filter(({ covered }) => covered.length > 0)
        .map(({ paidOn, covered }) => {
            balance -= sumPaise(covered, leftOn);
            // The lists may have been saved at another moment than the loan.
            return {
                day: between(paidOn, start.day, latest.day),
                balance: Math.max(balance, latest.balance),
            };
        });

    let toCome = sumPaise(instalments, (row) => row.total);
    const planned = instalments.flatMap(({ dueDate, total }) => {
        toCome -= total;
        const counts = isOpenLoan(loan) && dueDate >= latest.day;
        return counts ? [{ day: dueDate, balance: Math.min(toCome, latest.balance) }] : [];
    });

    return {
        past: [start, ...paid, latest],
        ahead: planned.length > 0 ? [latest, ...planned] : [],
    };
}
