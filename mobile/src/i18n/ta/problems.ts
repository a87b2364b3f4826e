import type { Strings } from "../en";

export const problems: Strings["problems"] = {};
