import type { Strings } from "../en";

export const requests: Strings["requests"] = {};
