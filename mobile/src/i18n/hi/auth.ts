import type { Strings } from "../en";

export const auth: Strings["auth"] = {};
