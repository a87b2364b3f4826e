export type CsvCell = string | number | boolean | null | undefined;

/** Excel needs this at the start of a file to read it as UTF-8. */
export const CSV_START = "\uFEFF";

export function csvLine(cells: readonly CsvCell[]): string {
    return `${cells.map(csvCell).join(",")}\r\n`;
}

export function csvFile(rows: readonly (readonly CsvCell[])[]): string {
    return CSV_START + rows.map(csvLine).join("");
}

const PLAIN_NUMBER = /^-?\d+(\.\d+)?$/;

function csvCell(cell: CsvCell): string {
    let text = String(cell ?? "");
    // A leading apostrophe stops a spreadsheet from running the cell as a formula.
    if (/^\s*[=+\-@]|^[\t\r]/.test(text) && !PLAIN_NUMBER.test(text)) text = `'${text}`;
    return /[",;\t\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}
