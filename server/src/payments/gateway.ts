import type { IncomingHttpHeaders } from "node:http";
import type { Paise } from "@loan-account/core";
import type { Settings } from "../settings";
import { UserError } from "../userError";
import { signedHttpGateway } from "./signedHttpGateway";

export interface OrderRequest {
    /** Our payment's id. */
    reference: string;
    amount: Paise;
    expiresAt: Date;
    returnUrl: string;
}

/** The gateway's word on one order. `created` means that nobody has tried to pay it. */
export type OrderReport = { orderId: string; amount: Paise } & (
    | { status: "created" | "pending" | "failure" }
    | { status: "success"; paymentId: string; mode?: string | null }
);

export type CallbackVerdict = OrderReport | "badSignature" | "unreadable";

/** The first two reject when the gateway is down, slow or not to be believed. */
export interface PaymentGateway {
    createOrder(request: OrderRequest): Promise<{ orderId: string; checkoutUrl: string }>;
    fetchStatus(orderId: string): Promise<OrderReport>;
    verifyCallback(rawBody: Buffer, headers: IncomingHttpHeaders): CallbackVerdict;
}

/** Null when the lender takes no online payments. */
export function gatewayFor(settings: Settings): PaymentGateway | null {
    const { GATEWAY_URL: url, GATEWAY_SECRET: secret, GATEWAY_TIMEOUT_MS: timeoutMs } = settings;
    if (url && secret) return signedHttpGateway({ url, secret, timeoutMs });
    if (url || secret) throw new UserError("Set both GATEWAY_URL and GATEWAY_SECRET, or neither.");
    return null;
}
