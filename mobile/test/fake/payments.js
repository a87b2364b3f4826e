import {
    indiaDay,
    isUndecided,
    ORDER_LIFE_MINUTES,
    paymentAmountProblem,
} from "@loan-account/core";
import { newPaymentSchema } from "@loan-account/core/schemas";

import { addPayment } from "./loanBook";
import { ownBook, routes as loanRoutes } from "./loans";
import { parse, refuse } from "./refuse";

const readPayment = (call, id) => loanRoutes["GET /payments/:id"]({ ...call, params: { id } });

/** What the gateway's verified callback does. `result` is success, failure or pending. */
export function settleOrder(db, orderId, result) {
    const payment = db.payments.find(({ gatewayOrderId }) => gatewayOrderId === orderId);
    payment.state = result === "failure" ? "failed" : result;
    if (result !== "success") return;
    payment.reference = payment.gatewayPaymentId = orderId.replace("order", "pay");
    payment.receiptNo = `RC${String(db.payments.indexOf(payment) + 1).padStart(7, "0")}`;
    payment.mode = "upi";
}

export const routes = {
    "POST /payments": (call) => {
        const { db, now } = call;
        const { loanId, amount, confirmDuplicate } = parse(newPaymentSchema, call.body);
        const { loan, payments } = ownBook(call, loanId);
        const problem = paymentAmountProblem(amount, loan);
        if (problem) refuse(422, problem, { fields: { amount: problem } });
        if (payments.some(isUndecided) && !confirmDuplicate) refuse(409, "duplicatePayment");
        if (!db.lender.onlinePayments) refuse(503, "paymentsUnavailable");

        const id = `order_${db.payments.length + 1}`;
        const payment = addPayment(db, loan, {
            amount,
            state: "created",
            paidOn: indiaDay(now),
            createdAt: new Date(now).toISOString(),
            mode: null,
            reference: id,
            gatewayOrderId: id,
        });
        const expiresAt = new Date(now + ORDER_LIFE_MINUTES * 60_000).toISOString();
        const order = { id, checkoutUrl: `https://pay.example/${id}`, expiresAt };
        return { ...readPayment(call, payment.id), order };
    },

    "POST /payments/:id/returned": (call) => {
        const { id, state } = readPayment(call, call.params.id);
        if (state === "created") call.db.payments.find((row) => row.id === id).state = "pending";
        return readPayment(call, id);
    },
};
