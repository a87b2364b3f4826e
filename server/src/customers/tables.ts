import type { Day } from "@loan-account/core";
import type { Generated } from "kysely";
import type { DefaultTimestamp } from "../db/columns";

export interface CustomerTables {
    customers: {
        id: Generated<string>;
        mobile: string;
        fullName: string | null;
        dob: Day | null;
        email: string | null;
        addressLine: string | null;
        pinCode: string | null;
        state: string | null;
        notifyDue: Generated<boolean>;
        editedFields: Generated<string[]>;
        createdAt: DefaultTimestamp;
    };
    idempotencyKeys: {
        customerId: string;
        key: string;
        fingerprint: string;
        recordId: string | null;
        createdAt: DefaultTimestamp;
    };
}
