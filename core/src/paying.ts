import { rupees, type Paise } from "./money";
import { isOpenLoan, type LoanStatus } from "./standing";

export const PAYMENT_STATES = ["created", "pending", "success", "failed", "reversed"] as const;
export type PaymentState = (typeof PAYMENT_STATES)[number];

export const MINIMUM_PAYMENT = rupees(1);

interface Payable {
    status: LoanStatus;
    outstanding: Paise;
}

/** False for an ended loan, and for one with under ₹1 left, which needs a closure request. */
export function canPay(loan: Payable): boolean {
    return isOpenLoan(loan) && loan.outstanding >= MINIMUM_PAYMENT;
}

export function paymentAmountProblem(amount: Paise, loan: Payable) {
    if (!isOpenLoan(loan)) return "loanNotOpen";
    if (amount < MINIMUM_PAYMENT) return "paymentTooSmall";
    return amount > loan.outstanding ? "paymentAboveOutstanding" : null;
}
