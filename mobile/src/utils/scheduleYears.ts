import {
    financialYearOf,
    instalmentStateOn,
    sumPaise,
    type Day,
    type Instalment,
    type Paise,
} from "@loan-account/core";

export interface ScheduleEntry extends Instalment {
    kind: "instalment";
    /** What is still owed on it. A settled instalment owes nothing. */
    left: Paise;
    /** The principal of all later instalments. */
    principalAfter: Paise;
}

export interface YearEntry {
    kind: "year";
    id: string;
    startYear: number;
    principal: Paise;
    interest: Paise;
    total: Paise;
}

export type ScheduleLine = ScheduleEntry | YearEntry;

/** The saved rows with their states worked out again for `today`. */
export function scheduleOn(
    instalments: readonly Instalment[],
    loanIsOpen: boolean,
    today: Day,
): ScheduleEntry[] {
    const stateOf = instalmentStateOn(today);
    let principalAfter = sumPaise(instalments, (row) => row.principal);
    return instalments.map((row) => {
        principalAfter -= row.principal;
        return {
            ...row,
            kind: "instalment",
            state: stateOf(row, loanIsOpen),
            left: loanIsOpen ? row.total - row.paidAmount : 0,
            principalAfter,
        };
    });
}

/** Puts a heading with their totals before each financial year's entries. */
export function withYearHeadings(entries: readonly ScheduleEntry[]): ScheduleLine[] {
    const lines: ScheduleLine[] = [];
    let year: YearEntry | undefined;
    for (const entry of entries) {
        const startYear = financialYearOf(entry.dueDate);
        if (year?.startYear !== startYear) {
            const id = String(startYear);
            year = { kind: "year", id, startYear, principal: 0, interest: 0, total: 0 };
            lines.push(year);
        }
        year.principal += entry.principal;
        year.interest += entry.interest;
        year.total += entry.total;
        lines.push(entry);
    }
    return lines;
}
