import type { Loan } from "@loan-account/core";

/** `paidOnEmis + settled + outstanding` is the schedule's total, however the loan ended. */
export function loanTotals(loan: Loan) {
    const paidOnEmis = loan.principalPaid + loan.interestPaid;
    return {
        paidOnEmis,
        /** What the schedule still held when the lender closed or foreclosed the loan. */
        settled: loan.scheduledTotal - paidOnEmis - loan.outstanding,
        /** Every successful payment. */
        received: paidOnEmis + loan.settlementPaid + loan.credit,
        scheduledInterest: loan.scheduledTotal - loan.sanctionedAmount,
        /** From 0 to 1. */
        repaidShare: 1 - loan.outstanding / loan.scheduledTotal,
    };
}
