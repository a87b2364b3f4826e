import { financialYearDays, financialYearOf, type Day } from "./days";
import { sumPaise, type Paise } from "./money";
import type { AllocatedPayment, Ledger } from "./schemas";
import { isOpenLoan } from "./standing";

/** In the order in which entries of one day are listed. */
const ENTRY_KINDS = [
    "disbursal",
    "interest",
    "reschedule",
    "payment",
    "reversal",
    "closure",
] as const;
export type StatementEntryKind = (typeof ENTRY_KINDS)[number];

export interface StatementEntry {
    kind: StatementEntryKind;
    on: Day;
    /** What it adds to the balance. A payment's is negative. */
    change: Paise;
    /** Left to pay after this entry, principal and interest. Below zero it is a credit. */
    balance: Paise;
    payment?: AllocatedPayment;
}

/** Where money went. The parts add up to the amount received. */
export interface PaymentSplit {
    principal: Paise;
    interest: Paise;
    settlement: Paise;
    credit: Paise;
    /** Received and then reversed, in whichever year, so it paid nothing off. */
    returned: Paise;
}

export interface Statement {
    from: Day;
    to: Day;
    opening: Paise;
    entries: StatementEntry[];
    closing: Paise;
    /** The entries' changes, summed by kind. */
    changes: Record<StatementEntryKind, Paise>;
    paid: PaymentSplit;
}

type Movement = Omit<StatementEntry, "balance">;

/** The statement for the financial year that starts in `year`, or for the whole loan. */
export function statementOf(ledger: Ledger, asOf: Day, year: number | null = null): Statement {
    const all = ledgerEntries(ledger);
    const life = lifeOf(ledger, all, asOf);
    const period = year === null ? life : financialYearDays(year);
    const entries = all.filter(({ on }) => on >= period.from && on <= period.to);
    const opening = all.filter(({ on }) => on < period.from).at(-1)?.balance ?? 0;
    const ofKind = (wanted: StatementEntryKind) => entries.filter(({ kind }) => kind === wanted);
    return {
        from: period.from < life.from && life.from <= period.to ? life.from : period.from,
        to: period.from <= life.to && life.to < period.to ? life.to : period.to,
        opening,
        entries,
        closing: entries.at(-1)?.balance ?? opening,
        changes: Object.fromEntries(
            ENTRY_KINDS.map((kind) => [kind, sumPaise(ofKind(kind), ({ change }) => change)]),
        ) as Statement["changes"],
        paid: splitOf(ofKind("payment").flatMap(({ payment }) => payment ?? [])),
    };
}

/** The financial years that have a statement, newest first. */
export function statementYears(ledger: Ledger, asOf: Day): number[] {
    const { from, to } = lifeOf(ledger, ledgerEntries(ledger), asOf);
    return financialYearsBetween(from, to);
}

/** Newest first. */
export function financialYearsBetween(from: Day, to: Day): number[] {
    const last = financialYearOf(to);
    return Array.from({ length: last - financialYearOf(from) + 1 }, (_, back) => last - back);
}

export function splitOf(payments: readonly AllocatedPayment[]): PaymentSplit {
    const shares = payments.flatMap(({ covered }) => covered);
    return {
        principal: sumPaise(shares, ({ principal }) => principal),
        interest: sumPaise(shares, ({ interest }) => interest),
        settlement: sumPaise(payments, ({ settlement }) => settlement),
        credit: sumPaise(payments, ({ credit }) => credit),
        returned: sumPaise(payments, ({ state, amount }) => (state === "reversed" ? amount : 0)),
    };
}

export interface ReversalEffect {
    /** Less than the payment when part of it had been a credit, and nothing on an ended loan. */
    owedAgain: Paise;
    /** False once a later payment may have made it good. */
    stillOwed: boolean;
}

/** What each reversed payment did to the balance, by payment id. */
export function reversalEffects(ledger: Ledger): Map<string, ReversalEffect> {
    const effects = new Map<string, ReversalEffect>();
    const lastPaidOn = ledger.payments.filter(({ state }) => state === "success").at(-1)?.paidOn;
    for (const { kind, on, change, balance, payment } of ledgerEntries(ledger)) {
        if (kind !== "reversal" || !payment) continue;
        const owedAgain = undoesEnding(ledger, payment) ? 0 : Math.min(change, balance);
        const paidSince = lastPaidOn !== undefined && lastPaidOn >= on;
        effects.set(payment.id, {
            owedAgain: Math.max(0, owedAgain),
            stillOwed: owedAgain > 0 && isOpenLoan(ledger.loan) && !paidSince,
        });
    }
    return effects;
}

function lifeOf({ loan }: Ledger, entries: StatementEntry[], asOf: Day) {
    const lastEntryOn = entries.at(-1)?.on ?? loan.disbursedOn;
    return {
        from: entries[0]?.on ?? loan.disbursedOn,
        to: isOpenLoan(loan) && asOf > lastEntryOn ? asOf : lastEntryOn,
    };
}

function ledgerEntries(ledger: Ledger): StatementEntry[] {
    const rank = ({ kind }: Movement) => ENTRY_KINDS.indexOf(kind);
    let balance = 0;
    return [...bookings(ledger), ...ledger.payments.flatMap(paymentMovements), ...ending(ledger)]
        .sort((a, b) => (a.on === b.on ? rank(a) - rank(b) : a.on < b.on ? -1 : 1))
        .map((movement) => ({ ...movement, balance: (balance += movement.change) }));
}

/** The whole schedule is owed from the first day, and each reschedule changes that total. */
function bookings({ loan, history }: Ledger): Movement[] {
    const reschedules = history
        .filter(({ kind }) => kind === "rescheduled")
        .map(({ on, amount }): Movement => ({ kind: "reschedule", on, change: amount ?? 0 }));
    const firstTotal = loan.scheduledTotal - sumPaise(reschedules, ({ change }) => change);
    const interest = firstTotal - loan.sanctionedAmount;
    const on = loan.disbursedOn;
    // A sanctioned amount raised by a reschedule can exceed all that was first owed.
    if (interest <= 0) return [{ kind: "disbursal", on, change: firstTotal }, ...reschedules];
    return [
        { kind: "disbursal", on, change: loan.sanctionedAmount },
        { kind: "interest", on, change: interest },
        ...reschedules,
    ];
}

function paymentMovements(payment: AllocatedPayment): Movement[] {
    const { amount, paidOn, reversedOn } = payment;
    const received: Movement = { kind: "payment", on: paidOn, change: -amount, payment };
    if (!reversedOn) return [received];
    return [received, { kind: "reversal", on: reversedOn, change: amount, payment }];
}

/** The day on which the lender ended the loan, unless its own payments did. */
function endedByLenderOn({ loan }: Ledger): Day | null {
    const paidOff = loan.principalPaid + loan.interestPaid === loan.scheduledTotal;
    return loan.status === "foreclosed" || !paidOff ? loan.closedOn : null;
}

/** A payment that counted towards such an ending and came back after it. The loan stays ended. */
function undoesEnding(ledger: Ledger, { paidOn, reversedOn }: AllocatedPayment): boolean {
    const endedOn = endedByLenderOn(ledger);
    return endedOn !== null && reversedOn !== null && paidOn <= endedOn && reversedOn > endedOn;
}

/** What is left of the schedule when the lender ends a loan is no longer owed. */
function ending(ledger: Ledger): Movement[] {
    const on = endedByLenderOn(ledger);
    if (on === null) return [];
    const { loan, payments } = ledger;
    const undone = payments.filter((payment) => undoesEnding(ledger, payment));
    const paid = loan.principalPaid + loan.interestPaid + loan.settlementPaid;
    const change = paid + sumPaise(undone, ({ amount }) => amount) - loan.scheduledTotal;
    return [
        { kind: "closure", on, change },
        ...undone.map(({ reversedOn, amount }): Movement => {
            return { kind: "closure", on: reversedOn ?? on, change: -amount };
        }),
    ];
}
