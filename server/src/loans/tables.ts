import type { Day, Instant, Paise, PaymentState, Product } from "@loan-account/core";
import type { Generated, GeneratedAlways } from "kysely";
import type { DefaultTimestamp } from "../db/columns";

export interface LoanTables {
    loans: {
        id: Generated<string>;
        customerId: string;
        accountNo: string;
        product: Product;
        sanctionedAmount: Paise;
        ratePct: number;
        tenureMonths: number;
        disbursedOn: Day;
        assetRef: string | null;
        status: Generated<"active" | "closed" | "foreclosed">;
        closedOn: Day | null;
        endedByLenderAt: GeneratedAlways<Instant | null>;
        outstanding: GeneratedAlways<Paise>;
        principalOutstanding: GeneratedAlways<Paise>;
        emiAmount: GeneratedAlways<Paise>;
        nextDueDate: GeneratedAlways<Day | null>;
        scheduledTotal: GeneratedAlways<Paise>;
        principalPaid: GeneratedAlways<Paise>;
        interestPaid: GeneratedAlways<Paise>;
        settlementPaid: GeneratedAlways<Paise>;
        credit: GeneratedAlways<Paise>;
    };
    instalments: {
        id: Generated<string>;
        loanId: string;
        seq: number;
        dueDate: Day;
        principal: Paise;
        interest: Paise;
        total: GeneratedAlways<Paise>;
        paidAmount: GeneratedAlways<Paise>;
    };
    payments: {
        id: Generated<string>;
        loanId: string;
        entryNo: GeneratedAlways<number>;
        paidOn: Generated<Day>;
        amount: Paise;
        state: Generated<PaymentState>;
        mode: string | null;
        reference: string | null;
        gatewayOrderId: string | null;
        gatewayPaymentId: string | null;
        receiptNo: GeneratedAlways<string | null>;
        createdAt: DefaultTimestamp;
        confirmedAt: GeneratedAlways<Instant | null>;
        reversedOn: Day | null;
        reversalReason: string | null;
    };
}
