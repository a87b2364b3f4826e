import {
    formatRupees,
    splitOf,
    type Loan,
    type Paise,
    type PaymentSplit,
    type Statement,
    type StatementEntry,
    type StatementEntryKind,
} from "@loan-account/core";
import type { TFunction } from "i18next";

import { modeName, type Wording } from "./paymentWords";

// The screen, the PDF and the CSV all take their lines from here, so they cannot differ.

export interface StatementLine {
    label: string;
    amount: Paise;
}

export function balanceText(t: TFunction, balance: Paise): string {
    const amount = formatRupees(Math.abs(balance));
    return balance < 0 ? t("ledger.statement.inCredit", { amount }) : amount;
}

export function changeText(change: Paise): string {
    return `${change < 0 ? "−" : change > 0 ? "+" : ""}${formatRupees(Math.abs(change))}`;
}

export function rangeText({ t, dates }: Wording, { from, to }: Statement): string {
    return t("ledger.statement.range", { from: dates.short(from), to: dates.short(to) });
}

function kindName(t: TFunction, kind: StatementEntryKind, loan: Loan): string {
    return kind === "closure" && loan.status === "foreclosed"
        ? t("ledger.statement.foreclosure")
        : t(`ledger.statement.kinds.${kind}`);
}

export function entryTitle(t: TFunction, { kind, payment }: StatementEntry, loan: Loan): string {
    if (!payment) return kindName(t, kind, loan);
    const mode = modeName(t, payment);
    return kind === "payment" ? mode : t("ledger.statement.returnedEntry", { mode });
}

/** What leads from the opening balance to the closing one. */
export function changeLines(t: TFunction, { changes }: Statement, loan: Loan): StatementLine[] {
    return (Object.keys(changes) as StatementEntryKind[])
        .filter((kind) => kind === "payment" || changes[kind] !== 0)
        .map((kind) => ({ label: kindName(t, kind, loan), amount: changes[kind] }));
}

const OTHER_PARTS = ["settlement", "credit", "returned"] as const;

/** The parts of the money received that were neither principal nor interest. */
export function otherParts(t: TFunction, split: PaymentSplit): StatementLine[] {
    return OTHER_PARTS.filter((part) => split[part] > 0).map((part) => ({
        label: t(`ledger.split.${part}`),
        amount: split[part],
    }));
}

/** Lines that add up to the payments received. */
export function paidLines(t: TFunction, { paid }: Statement): StatementLine[] {
    return [
        { label: t("ledger.statement.principalPaid"), amount: paid.principal },
        { label: t("ledger.statement.interestPaid"), amount: paid.interest },
        ...otherParts(t, paid),
    ];
}

/** Where an entry's money went; null unless it is a payment. */
export function entrySplit({ kind, payment }: StatementEntry): PaymentSplit | null {
    return kind === "payment" && payment ? splitOf([payment]) : null;
}

/** What an entry's title and figures leave unsaid. */
export function entryNotes(t: TFunction, entry: StatementEntry): string[] {
    const reason = entry.kind === "reversal" && entry.payment?.reversalReason;
    if (reason) return [t("ledger.receipt.reason", { reason })];
    const split = entrySplit(entry);
    if (!split) return [];
    if (split.returned > 0) return [t("ledger.split.returned")];
    return otherParts(t, split).map(({ label, amount }) => `${label}: ${formatRupees(amount)}`);
}
