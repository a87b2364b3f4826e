import type { Strings } from "../en";

export const profile: Strings["profile"] = {};
