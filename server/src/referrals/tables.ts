import type { ApplicationStatus, Product, Referral, ReferralStatus } from "@loan-account/core";
import type { Generated, GeneratedAlways } from "kysely";
import type { DefaultTimestamp, Timestamp } from "../db/columns";

export interface ReferralTables {
    referrals: {
        id: Generated<string>;
        entryNo: GeneratedAlways<number>;
        reference: Generated<string>;
        referrerId: string | null;
        name: string;
        mobile: string;
        product: Product;
        status: Generated<ReferralStatus>;
        remark: string | null;
        reached: GeneratedAlways<ReferralStatus>;
        timeline: GeneratedAlways<Referral["timeline"]>;
        applicationTimeline: GeneratedAlways<Referral["applicationTimeline"]>;
        latestEvent: GeneratedAlways<number>;
        seenEvent: Generated<number>;
        consentedAt: DefaultTimestamp;
        createdAt: DefaultTimestamp;
        updatedAt: DefaultTimestamp;
    };
    referralEvents: {
        id: GeneratedAlways<number>;
        referralId: string;
        happenedAt: Timestamp;
        status: ReferralStatus | null;
        remark: string | null;
        stage: ApplicationStatus | null;
    };
    erasedQuotas: { mobile: string; used: number; erasedAt: DefaultTimestamp };
    referralRefusals: { customerId: string; refusedAt: Timestamp };
}
