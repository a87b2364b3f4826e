import { randomUUID } from "node:crypto";
import {
    addDays,
    addMonths,
    DUES_HORIZON_DAYS,
    generateSchedule,
    indiaMoment,
    instalmentStateOn,
    isOpenLoan,
    loanStanding,
    rupees,
    sumPaise,
} from "@loan-account/core";

import { CUSTOMER } from "./customer";

/**
 * Books a loan. By default: ₹1,20,000 in 12 EMIs of ₹12,500 (₹10,000 and ₹2,500 of interest) from
 * 5 January 2027. `sanctionedAmount` generates a real schedule; `rows` gives one; `status` with
 * `closedOn` ends the loan as the lender would.
 */
export function addLoan(db, { firstDueDate = "2027-01-05", rows, ...details } = {}) {
    const terms = { ratePct: 12, tenureMonths: rows?.length ?? 12, ...details, firstDueDate };
    const level = (_, index) => ({
        seq: index + 1,
        dueDate: addMonths(firstDueDate, index),
        principal: rupees(10_000),
        interest: rupees(2_500),
    });
    const schedule =
        rows ??
        (terms.sanctionedAmount
            ? generateSchedule(terms)
            : Array.from({ length: terms.tenureMonths }, level));
    const loan = {
        id: randomUUID(),
        customerId: CUSTOMER.id,
        accountNo: `CV2026${1001 + db.loans.length}`,
        product: "commercialVehicle",
        assetRef: `TN 01 AB ${5001 + db.loans.length}`,
        sanctionedAmount: sumPaise(schedule, (row) => row.principal),
        ratePct: terms.ratePct,
        tenureMonths: terms.tenureMonths,
        disbursedOn: addMonths(schedule[0].dueDate, -1),
        status: "active",
        closedOn: null,
        events: [],
        ...details,
        rows: schedule,
    };
    db.loans.push(loan);
    return loan;
}

/** Records a payment, by default ₹12,500 in cash. Change the result to settle or reverse it. */
export function addPayment(db, loan, details = {}) {
    const { state = "success", paidOn = loan.rows[0].dueDate } = details;
    const entryNo = db.payments.length + 1;
    const payment = {
        id: randomUUID(),
        loanId: loan.id,
        amount: rupees(12_500),
        state,
        paidOn,
        createdAt: indiaMoment(paidOn, 12).toISOString(),
        mode: "cash",
        reference: `REF${entryNo}`,
        gatewayOrderId: null,
        gatewayPaymentId: null,
        receiptNo: ["success", "reversed"].includes(state)
            ? `RC${String(entryNo).padStart(7, "0")}`
            : null,
        reversedOn: null,
        reversalReason: null,
        ...details,
    };
    db.payments.push(payment);
    return payment;
}

/** Pours the payments over the schedule, oldest instalment first and interest before principal. */
function pour(db, loan) {
    const foreclosed = loan.status === "foreclosed";
    const rows = loan.rows.map((row) => ({
        ...row,
        total: row.principal + row.interest,
        paidAmount: 0,
    }));
    const payments = db.payments
        .filter(({ loanId }) => loanId === loan.id)
        .sort((a, b) => a.paidOn.localeCompare(b.paidOn))
        .map((payment) => {
            const inTime = !loan.closedOn || payment.paidOn <= loan.closedOn;
            let rest = payment.state === "success" ? payment.amount : 0;
            const covered = [];
            for (const row of inTime ? rows : []) {
                const share = Math.min(rest, row.total - row.paidAmount);
                if (share === 0 || (foreclosed && row.dueDate > loan.closedOn)) continue;
                const interest = Math.min(share, Math.max(0, row.interest - row.paidAmount));
                const { seq, dueDate } = row;
                covered.push({ seq, dueDate, principal: share - interest, interest });
                row.paidAmount += share;
                rest -= share;
            }
            const settlement = foreclosed && inTime ? rest : 0;
            return { ...payment, covered, settlement, credit: rest - settlement };
        });
    return { rows, payments };
}

/** `{ loan, instalments, payments }` as the API gives them on `today`. Payments run oldest first. */
export function readBook(db, booked, today) {
    const { rows, payments } = pour(db, booked);
    const { rows: schedule, events, ...terms } = booked;
    const unpaid = rows.filter((row) => row.paidAmount < row.total);
    const open = isOpenLoan(booked) && unpaid.length > 0;
    const left = (open ? unpaid : []).map((row) => ({
        seq: row.seq,
        dueDate: row.dueDate,
        principal: Math.min(row.principal, row.total - row.paidAmount),
        interest: Math.max(0, row.interest - row.paidAmount),
    }));
    const horizon = addDays(today, DUES_HORIZON_DAYS);
    const covered = payments.flatMap((payment) => payment.covered);
    const paidOffOn = payments.findLast((payment) => payment.covered.length > 0)?.paidOn;
    const loan = {
        ...terms,
        status: isOpenLoan(booked) && !open ? "closed" : booked.status,
        closedOn: open ? null : (booked.closedOn ?? paidOffOn),
        outstanding: sumPaise(left, (due) => due.principal + due.interest),
        principalOutstanding: sumPaise(left, (due) => due.principal),
        emiAmount: (unpaid[0] ?? rows[0]).total,
        nextDueDate: left[0]?.dueDate ?? null,
        lastDueDate: schedule.at(-1).dueDate,
        scheduledTotal: sumPaise(rows, (row) => row.total),
        principalPaid: sumPaise(covered, (share) => share.principal),
        interestPaid: sumPaise(covered, (share) => share.interest),
        settlementPaid: sumPaise(payments, (payment) => payment.settlement),
        credit: sumPaise(payments, (payment) => payment.credit),
        instalmentCount: rows.length,
        instalmentsPaid: rows.length - unpaid.length,
        dues: left.filter((_, index) => index === 0 || left[index - 1].dueDate <= horizon),
    };
    const { status, amountDue } = loanStanding(loan, today);
    const stateOf = instalmentStateOn(today);
    const instalments = rows.map((row) => ({
        id: `${loan.id}-${row.seq}`,
        loanId: loan.id,
        ...row,
        state: stateOf(row, open),
    }));
    return { loan: { ...loan, status, amountDue }, instalments, payments };
}
