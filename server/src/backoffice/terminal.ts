/** Where a command talks: results on `out`, and faults, notes and progress on `err`. */
export interface Terminal {
    out(line: string): void;
    err(line: string): void;
    /** A passing status, which may be dropped. */
    progress(status: string): void;
}

export function processTerminal(): Terminal {
    const { stdout, stderr } = process;
    const erase = stderr.isTTY ? "\r\x1b[K" : "";
    const pauseMs = stderr.isTTY ? 200 : 5000;
    let shownAt = Date.now();
    return {
        out(line) {
            if (erase) stderr.write(erase);
            stdout.write(`${line}\n`);
        },
        err: (line) => void stderr.write(`${erase}${line}\n`),
        progress(status) {
            if (Date.now() - shownAt < pauseMs) return;
            shownAt = Date.now();
            stderr.write(erase ? erase + status : `${status}\n`);
        },
    };
}

/** Someone's text, made short and harmless for a message. */
export function quoted(text: string): string {
    const shown = JSON.stringify(text.length > 64 ? `${text.slice(0, 64)}…` : text);
    return shown.replace(/\p{Cc}/gu, "?");
}

const COUNT = new Intl.NumberFormat("en-IN");

/** `1,20,000 rows` */
export function counted(count: number, noun?: string): string {
    return COUNT.format(count) + (noun ? ` ${noun}${count === 1 ? "" : "s"}` : "");
}
