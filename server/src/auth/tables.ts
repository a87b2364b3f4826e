import type { Generated } from "kysely";
import type { Timestamp } from "../db/columns";

export interface AuthTables {
    sessions: {
        id: Generated<string>;
        customerId: string;
        accessHash: string;
        accessExpiresAt: Timestamp;
        createdAt: Timestamp;
        expiresAt: Timestamp;
    };
}
