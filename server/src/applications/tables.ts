import type { Application, ApplicationStatus, Paise, Product } from "@loan-account/core";
import type { Generated, GeneratedAlways } from "kysely";
import type { DefaultTimestamp } from "../db/columns";

export interface ApplicationTables {
    applications: {
        id: Generated<string>;
        entryNo: GeneratedAlways<number>;
        customerId: string;
        product: Product;
        amount: Paise;
        tenureMonths: number;
        monthlyIncome: Paise;
        occupation: string;
        pinCode: string;
        status: Generated<ApplicationStatus>;
        remark: string | null;
        timeline: GeneratedAlways<Application["timeline"]>;
        referralId: GeneratedAlways<string | null>;
        shareWithReferrer: Generated<boolean>;
        createdAt: DefaultTimestamp;
        updatedAt: DefaultTimestamp;
    };
}
