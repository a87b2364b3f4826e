import type {
    PhotoType,
    RequestCategory,
    RequestComment,
    RequestStatus,
    ServiceRequest,
} from "@loan-account/core";
import type { Generated, GeneratedAlways } from "kysely";
import type { DefaultTimestamp } from "../db/columns";

export interface RequestTables {
    serviceRequests: {
        id: Generated<string>;
        requestNo: GeneratedAlways<number>;
        customerId: string;
        loanId: string | null;
        category: RequestCategory;
        description: string;
        asksDeletion: Generated<boolean>;
        status: Generated<RequestStatus>;
        /** Written only: a trigger moves it into the timeline. */
        remark: string | null;
        timeline: GeneratedAlways<ServiceRequest["timeline"]>;
        createdAt: DefaultTimestamp;
        updatedAt: DefaultTimestamp;
    };
    requestComments: {
        id: Generated<string>;
        seq: GeneratedAlways<number>;
        requestId: string;
        author: Generated<RequestComment["author"]>;
        text: string;
        createdAt: DefaultTimestamp;
    };
    attachments: {
        id: Generated<string>;
        requestId: string;
        position: number;
        contentType: PhotoType;
        content: Uint8Array;
    };
}
