import {
    canPay,
    isOpenLoan,
    loanStanding,
    sumPaise,
    type Day,
    type Loan,
    type LoanStanding,
    type Paise,
} from "@loan-account/core";

export interface LoanToday {
    loan: Loan;
    standing: LoanStanding;
}

/** What Home leads with: anything overdue, else what is due this week, else the next EMI. */
export type Urgency = "overdue" | "dueSoon" | "next";

export interface Portfolio {
    /** The longest overdue first, then by due date. */
    open: LoanToday[];
    /** The latest to end first. */
    ended: LoanToday[];
    outstanding: Paise;
    overdue: Paise;
    overdueCount: number;
    overdueSince: Day | null;
    dueSoon: Paise;
    /** The nearest due date that has not passed. */
    nextDate: Day | null;
    urgency: Urgency;
    /** The amount that `urgency` names. */
    pressing: Paise;
    /** The loans that make up `pressing` and can be paid. */
    toPay: LoanToday[];
}

const earliest = (days: (Day | null | undefined)[]) => days.filter(Boolean).sort()[0] ?? null;

function compareDays(a: Day | null, b: Day | null): number {
    return Number((a ?? "") > (b ?? "")) - Number((a ?? "") < (b ?? ""));
}

export function portfolioOn(loans: readonly Loan[], today: Day): Portfolio {
    const all = loans.map((loan) => ({ loan, standing: loanStanding(loan, today) }));
    const open = all
        .filter(({ loan }) => isOpenLoan(loan))
        .sort((a, b) => compareDays(a.loan.nextDueDate, b.loan.nextDueDate));
    const ended = all
        .filter(({ loan }) => !isOpenLoan(loan))
        .sort((a, b) => compareDays(b.loan.closedOn, a.loan.closedOn));

    const overdue = sumPaise(open, ({ standing }) => standing.overdue);
    const dueSoon = sumPaise(open, ({ standing }) => standing.dueSoon);
    const nextDate = earliest(open.map(({ standing }) => standing.nextEmi?.dueDate));
    const urgency = overdue > 0 ? "overdue" : dueSoon > 0 ? "dueSoon" : "next";
    const shareOf = ({ standing }: LoanToday) => {
        if (urgency !== "next") return standing[urgency];
        return standing.nextEmi?.dueDate === nextDate ? standing.nextEmi.amount : 0;
    };

    return {
        open,
        ended,
        outstanding: sumPaise(open, ({ loan }) => loan.outstanding),
        overdue,
        overdueCount: open.reduce((count, { standing }) => count + standing.overdueCount, 0),
        overdueSince: earliest(open.map(({ standing }) => standing.overdueSince)),
        dueSoon,
        nextDate,
        urgency,
        pressing: sumPaise(open, shareOf),
        toPay: open.filter((entry) => shareOf(entry) > 0 && canPay(entry.loan)),
    };
}
