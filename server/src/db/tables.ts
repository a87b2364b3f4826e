import type { ApplicationTables } from "../applications/tables";
import type { AuthTables } from "../auth/tables";
import type { CustomerTables } from "../customers/tables";
import type { LoanTables } from "../loans/tables";
import type { PaymentTables } from "../payments/tables";
import type { ReferralTables } from "../referrals/tables";
import type { RequestTables } from "../requests/tables";

/** Each feature types its own tables, in camelCase. The migrations name them in snake_case. */
export type Tables = ApplicationTables &
    ReferralTables &
    AuthTables &
    CustomerTables &
    LoanTables &
    PaymentTables &
    RequestTables;
