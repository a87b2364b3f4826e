import type { SignedIn } from "@loan-account/core";

import { customerQuery } from "../api/customer";
import { openAccount, wipeCustomerData } from "./account";
import { startPresence } from "./lock";
import { secretsWritten } from "./secrets";
import { signOut } from "./signOut";
import { currentSession, dispatch } from "./state";

/** After a correct code. An unlock keeps the account, and with it the screens and drafts. */
export async function beginSession(reply: SignedIn): Promise<void> {
    const { customer, accessToken, refreshToken } = reply;
    let account = currentSession()?.account;
    if (account?.customerId !== customer.id) {
        await (account ? signOut() : wipeCustomerData());
        account = openAccount(customer.id);
    }
    // After a clock is set back, saved data looks newer than now and would never be refreshed.
    void account.queries.invalidateQueries({ refetchType: "none" });
    account.queries.setQueryData(customerQuery.queryKey, customer);
    await startPresence(account);
    dispatch({
        type: "signedIn",
        account,
        credentials: {
            customerId: customer.id,
            mobile: customer.mobile,
            accessToken,
            refreshToken,
            expiresAt: reply.sessionExpiresAt,
            needsProfile: reply.isNewCustomer,
        },
    });
    await secretsWritten();
}
