import type { Clock } from "./clock";
import type { Database } from "./db/connection";
import type { Settings } from "./settings";

/** What every feature is built from. */
export interface Services {
    db: Database;
    clock: Clock;
    settings: Settings;
}
