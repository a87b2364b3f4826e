import { createHmac, timingSafeEqual } from "node:crypto";

export const SIGNATURE_HEADER = "x-signature";

/** Signed with the body, so that one kind of message cannot be passed off as another. */
export type Purpose = "POST /orders" | `GET /orders/${string}` | "reply" | "callback";

export function sign(secret: string, purpose: Purpose, body: string | Buffer): string {
    return createHmac("sha256", secret).update(`${purpose}\n`).update(body).digest("hex");
}

export function isSigned(
    secret: string,
    purpose: Purpose,
    body: string | Buffer,
    signature: unknown,
): boolean {
    if (typeof signature !== "string" || !/^[\da-f]{64}$/i.test(signature)) return false;
    const expected = Buffer.from(sign(secret, purpose, body), "hex");
    return timingSafeEqual(Buffer.from(signature, "hex"), expected);
}
