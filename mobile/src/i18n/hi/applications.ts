import type { Strings } from "../en";

export const applications: Strings["applications"] = {};
