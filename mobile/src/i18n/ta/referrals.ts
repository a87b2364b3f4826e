import type { Strings } from "../en";

export const referrals: Strings["referrals"] = {};
