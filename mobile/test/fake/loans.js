import { indiaDay, isOpenLoan, paymentMatcher } from "@loan-account/core";
import { paymentsQuerySchema } from "@loan-account/core/schemas";

import { readBook } from "./loanBook";
import { parse, refuse } from "./refuse";

export const seed = () => ({ loans: [], payments: [] });

/** The customer's own loan, as `{ loan, instalments, payments }`, or a 404. */
export function ownBook({ db, customer, now }, loanId) {
    const booked = db.loans.find(
        ({ id, customerId }) => id === loanId && customerId === customer.id,
    );
    return booked ? readBook(db, booked, indiaDay(now)) : refuse(404, "notFound");
}

function historyOf({ loan, payments }, events) {
    const returned = payments.filter(({ state }) => state === "reversed");
    const ended = { kind: loan.status, on: loan.closedOn, amount: loan.settlementPaid || null };
    return [
        { kind: "disbursed", on: loan.disbursedOn, amount: loan.sanctionedAmount },
        ...events,
        ...returned.map((p) => ({ kind: "paymentReturned", on: p.reversedOn, amount: p.amount })),
        ...(isOpenLoan(loan) ? [] : [ended]),
    ].sort((a, b) => a.on.localeCompare(b.on));
}

export const routes = {
    "GET /loans": ({ db, customer, now }) => ({
        items: db.loans
            .filter(({ customerId }) => customerId === customer.id)
            .map((booked) => readBook(db, booked, indiaDay(now)).loan)
            .sort((a, b) => (a.nextDueDate ?? "9").localeCompare(b.nextDueDate ?? "9")),
        nextCursor: null,
    }),
    "GET /loans/:id": (call) => ownBook(call, call.params.id).loan,
    "GET /loans/:id/instalments": (call) => ({
        items: ownBook(call, call.params.id).instalments,
        nextCursor: null,
    }),
    "GET /loans/:id/ledger": (call) => {
        const book = ownBook(call, call.params.id);
        const { events } = call.db.loans.find(({ id }) => id === book.loan.id);
        return {
            loan: book.loan,
            history: historyOf(book, events),
            payments: book.payments.filter(({ state }) => ["success", "reversed"].includes(state)),
        };
    },
    "GET /loans/:id/payments": (call) => {
        const { cursor, limit, ...filters } = parse(paymentsQuerySchema, call.query);
        const all = ownBook(call, call.params.id).payments.reverse();
        const rest = all
            .slice(all.findIndex(({ id }) => id === cursor) + 1)
            .filter(paymentMatcher(filters));
        const items = rest
            .slice(0, limit)
            .map(({ covered, settlement, credit, ...payment }) => payment);
        return { items, nextCursor: rest.length > limit ? items.at(-1).id : null };
    },
    "GET /payments/:id": (call) => {
        const isIt = ({ id }) => id === call.params.id;
        return ownBook(call, call.db.payments.find(isIt)?.loanId).payments.find(isIt);
    },
};
