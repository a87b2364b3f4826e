import type { Clock } from "../clock";
import type { Database } from "../db/connection";
import type { Terminal } from "./terminal";

/** What every back-office command works with. */
export interface Desk {
    db: Database;
    clock: Clock;
    terminal: Terminal;
    /** The folder that relative paths start from. */
    folder: string;
}
