import type { Strings } from "../en";

export const loans: Strings["loans"] = {};
