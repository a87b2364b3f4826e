import type { Paise } from "@loan-account/core";
import type { Generated, GeneratedAlways } from "kysely";
import type { DefaultTimestamp, Timestamp } from "../db/columns";

export type ExceptionReason =
    | "badSignature"
    | "unreadable"
    | "unknownOrder"
    | "wrongAmount"
    | "paidTwice"
    | "echoDiffers"
    | "undecided";

export interface PaymentTables {
    gatewayOrders: {
        paymentId: string;
        checkoutUrl: string;
        expiresAt: Timestamp;
        watched: Generated<boolean>;
        checks: Generated<number>;
        nextCheckAt: DefaultTimestamp;
    };
    gatewayExceptions: {
        id: GeneratedAlways<number>;
        reason: ExceptionReason;
        gatewayOrderId: string | null;
        gatewayPaymentId: string | null;
        amount: Paise | null;
        body: string | null;
        times: Generated<number>;
        firstSeenAt: DefaultTimestamp;
        lastSeenAt: DefaultTimestamp;
    };
}
