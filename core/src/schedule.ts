import { addMonths, type Day } from "./days";
import { PAISE_PER_RUPEE, type Paise } from "./money";

export const BOOKED_LOAN_LIMITS = { maxTenureMonths: 360, maxRatePct: 60, rateDecimals: 4 };

export interface LoanTerms {
    sanctionedAmount: Paise;
    ratePct: number;
    tenureMonths: number;
    firstDueDate: Day;
}

export interface ScheduleRow {
    seq: number;
    dueDate: Day;
    principal: Paise;
    interest: Paise;
}

const RATE_SCALE = 10 ** BOOKED_LOAN_LIMITS.rateDecimals;
// The monthly rate is the exact fraction scaledRate / MONTHLY_DIVISOR.
const MONTHLY_DIVISOR = BigInt(12 * 100 * RATE_SCALE);
const RUPEE = BigInt(PAISE_PER_RUPEE);

/** A reducing-balance schedule in whole rupees, whose last row takes the remainder. */
export function generateSchedule(terms: LoanTerms): ScheduleRow[] {
    const scaledRate = BigInt(Math.round(terms.ratePct * RATE_SCALE));
    const emi = levelInstalment(BigInt(terms.sanctionedAmount), scaledRate, terms.tenureMonths);
    let balance = terms.sanctionedAmount;
    return Array.from({ length: terms.tenureMonths }, (_, index) => {
        const seq = index + 1;
        const interest = toNearestRupee(BigInt(balance) * scaledRate, MONTHLY_DIVISOR);
        const principal =
            seq === terms.tenureMonths ? balance : Math.min(balance, Math.max(0, emi - interest));
        balance -= principal;
        return { seq, dueDate: addMonths(terms.firstDueDate, index), principal, interest };
    });
}

function levelInstalment(principal: bigint, scaledRate: bigint, tenureMonths: number): Paise {
    const months = BigInt(tenureMonths);
    if (scaledRate === 0n) return toNearestRupee(principal, months);
    const growth = (MONTHLY_DIVISOR + scaledRate) ** months;
    return toNearestRupee(
        principal * scaledRate * growth,
        MONTHLY_DIVISOR * (growth - MONTHLY_DIVISOR ** months),
    );
}

/** Rounds the fraction of paise half-up to the rupee. */
function toNearestRupee(numerator: bigint, denominator: bigint): Paise {
    const divisor = denominator * RUPEE;
    return Number(((2n * numerator + divisor) / (2n * divisor)) * RUPEE);
}
