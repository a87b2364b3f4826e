import { ACCESS_TOKEN_SECONDS, SESSION_DAYS } from "@loan-account/core";
import { secondsAfter } from "../clock";
import type { Database } from "../db/connection";
import { hashToken, newToken } from "./tokens";

export async function startSession(db: Database, customerId: string, now: Date) {
    const accessToken = newToken();
    await db
        .insertInto("sessions")
        .values({
            customerId,
            accessHash: hashToken(accessToken),
            accessExpiresAt: secondsAfter(now, ACCESS_TOKEN_SECONDS),
            createdAt: now,
            expiresAt: secondsAfter(now, SESSION_DAYS * 86_400),
        })
        .execute();
    return { accessToken };
}
