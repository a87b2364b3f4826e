import * as auth from "./auth";
import * as customer from "./customer";
import * as loans from "./loans";
import * as payments from "./payments";
import * as referrals from "./referrals";
import * as requests from "./requests";

/** Each feature exports `routes`, and `seed()` if it adds to the fake's `db`. */
export const FEATURES = [auth, customer, loans, payments, referrals, requests];
