import type { Generated } from "kysely";
import type { DefaultTimestamp, Timestamp } from "../db/columns";

export type CodeEvent = "codeRequested" | "sendFailed" | "wrongCode" | "lockedOut";
export type StartEvent = "signedIn" | "unlocked";
export type EndEvent = "signedOut" | "revoked" | "replaced" | "tooManyDevices" | "tokenReused";

export interface AuthTables {
    otpNumbers: {
        numberHash: string;
        wrongEntries: Generated<number>;
        lockedUntil: Timestamp | null;
        touchedAt: Timestamp;
    };
    otpCodes: {
        id: Generated<string>;
        numberHash: string;
        codeHash: string;
        allowance: string | null;
        windowStartedAt: Timestamp;
        sentAt: Timestamp;
    };
    sendCounters: { name: string; sends: number; resetsAt: Timestamp };
    sessions: {
        id: Generated<string>;
        customerId: string;
        accessHash: string;
        accessExpiresAt: Timestamp;
        lastRefreshHash: string | null;
        deviceName: string | null;
        createdAt: Timestamp;
        lastSeenAt: Timestamp;
        expiresAt: Timestamp;
    };
    refreshTokens: { hash: string; sessionId: string; parentHash: string | null };
    consents: { customerId: string; version: string; acceptedAt: Timestamp };
    signInEvents: {
        id: Generated<number>;
        at: DefaultTimestamp;
        kind: CodeEvent | StartEvent | EndEvent | "endedByLender" | "mobileChanged";
        customerId: string | null;
        mobileEnding: string | null;
        sessionId: string | null;
        clientAddress: string | null;
    };
}
