import { PROBLEMS } from "@loan-account/core";

// The English wording lives beside the codes. Add here only the codes that the app itself raises.
const all = { ...PROBLEMS };

export const problems: Record<keyof typeof all, string> = all;
