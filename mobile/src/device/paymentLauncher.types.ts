import type { GatewayOrder } from "@loan-account/core";

/**
 * What the checkout told the app, which decides nothing: the server's word is polled afterwards.
 * A checkout page tells it nothing, so that is `pending`. `unopened` means it never appeared.
 */
export type ClientResult = "success" | "failure" | "pending" | "unopened";

export interface PaymentLauncher {
    /** Resolves when the checkout closes. */
    start(order: GatewayOrder): Promise<ClientResult>;
}
