import type { AllocatedPayment, Payment, PaymentState } from "@loan-account/core";

const PROGRESS: Record<PaymentState, number> = {
    created: 0,
    pending: 1,
    failed: 2,
    success: 3,
    reversed: 4,
};

/**
 * A list and the ledger are fetched apart, so either may be behind. States only move forward,
 * which tells the later copy; when they agree, the ledger's also says where the money went.
 */
export function latestCopy<Listed extends Payment>(
    listed: Listed,
    inLedger: AllocatedPayment | undefined,
): Listed | AllocatedPayment {
    return inLedger && PROGRESS[inLedger.state] >= PROGRESS[listed.state] ? inLedger : listed;
}
