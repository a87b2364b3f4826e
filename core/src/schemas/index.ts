export * from "./auth";
export * from "./customers";
export * from "./envelopes";
export * from "./fields";
export * from "./ledger";
export * from "./lender";
export * from "./loans";
export * from "./requests";
