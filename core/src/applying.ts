import { rupees } from "./money";

export const APPLICATION_STATUSES = [
    "submitted",
    "underReview",
    "docsRequired",
    "approved",
    "rejected",
    "disbursed",
] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

export const LOAN_AMOUNT_RANGE = { min: rupees(50_000), max: rupees(5_00_00_000) };
export const TENURE_MONTHS_RANGE = { min: 12, max: 84 };

export function isOpenApplication(status: ApplicationStatus): boolean {
    return status !== "rejected" && status !== "disbursed";
}
