import {
    addDays,
    DUES_HORIZON_DAYS,
    indiaDay,
    instalmentStateOn,
    isOpenLoan,
    loanStanding,
    parseRupees,
    type AllocatedPayment,
    type Day,
    type Instalment,
    type Ledger,
    type Loan,
    type LoanStatus,
    type Page,
    type Paise,
    type Payment,
} from "@loan-account/core";
import { dayField, type paymentsQuerySchema } from "@loan-account/core/schemas";
import { z } from "zod";
import type { Database } from "../db/connection";
import { readAs } from "../db/scope";
import type { Credentials } from "../http/access";
import { found } from "../http/errors";
import { pageOf, readCursor } from "../http/paging";

type StoredLoan = Omit<Loan, "amountDue">;
type StoredPayment = Payment & { entryNo: number };

interface StoredSchedule {
    id: string;
    status: LoanStatus;
    rows: [id: string, seq: number, dueDate: Day, principal: Paise, interest: Paise, paid: Paise][];
}

const historyPlace = z.tuple([dayField, z.int()]);

export async function readLoans(
    db: Database,
    credentials: Credentials,
    onlyId: string | null = null,
): Promise<Loan[]> {
    const today = indiaDay(credentials.now);
    const loans = await readAs<StoredLoan[]>(db, credentials, "loans", duesHorizon(today), onlyId);
    return loans.map((loan) => withStanding(loan, today));
}

export async function readInstalments(
    db: Database,
    credentials: Credentials,
    loanId: string,
): Promise<Instalment[]> {
    const loan = found(await readAs<StoredSchedule | null>(db, credentials, "instalments", loanId));
    const stateOf = instalmentStateOn(indiaDay(credentials.now));
    return loan.rows.map(([id, seq, dueDate, principal, interest, paidAmount]) => {
        const total = principal + interest;
        const state = stateOf({ dueDate, total, paidAmount }, isOpenLoan(loan));
        return { id, loanId: loan.id, seq, dueDate, principal, interest, total, paidAmount, state };
    });
}

export async function readPaymentHistory(
    db: Database,
    credentials: Credentials,
    loanId: string,
    { cursor, limit, q, state, from, to }: z.output<typeof paymentsQuerySchema>,
): Promise<Page<Payment>> {
    const [beforeDay, beforeEntry] = readCursor(cursor, historyPlace) ?? [null, null];
    const states = state === "pending" ? ["created", "pending"] : state && [state];
    const filters = [
        from ?? null,
        to ?? null,
        states ?? null,
        q || null,
        q ? parseRupees(q) : null,
    ];
    const paging = [limit + 1, beforeDay, beforeEntry];
    const rows = await readAs<StoredPayment[] | null>(
        db,
        credentials,
        "payment_history",
        loanId,
        ...paging,
        ...filters,
    );
    const page = pageOf(found(rows), limit, (row) => [row.paidOn, row.entryNo]);
    return { ...page, items: page.items.map(withoutEntryNo) };
}

export async function readPayment(
    db: Database,
    credentials: Credentials,
    paymentId: string,
): Promise<AllocatedPayment> {
    return found(await readAs<AllocatedPayment | null>(db, credentials, "payment", paymentId));
}

export async function readLedger(
    db: Database,
    credentials: Credentials,
    loanId: string,
): Promise<Ledger> {
    const today = indiaDay(credentials.now);
    const ledger = found(
        await readAs<Ledger | null>(db, credentials, "ledger", duesHorizon(today), loanId),
    );
    return { ...ledger, loan: withStanding(ledger.loan, today) };
}

function duesHorizon(today: Day): Day {
    return addDays(today, DUES_HORIZON_DAYS);
}

function withStanding(loan: StoredLoan, today: Day): Loan {
    const { status, amountDue } = loanStanding(loan, today);
    return { ...loan, status, amountDue };
}

function withoutEntryNo({ entryNo, ...payment }: StoredPayment): Payment {
    return payment;
}
