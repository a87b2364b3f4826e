import type { Strings } from "../en";

export const pay: Strings["pay"] = {};
