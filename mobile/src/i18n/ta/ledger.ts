import type { Strings } from "../en";

export const ledger: Strings["ledger"] = {};
