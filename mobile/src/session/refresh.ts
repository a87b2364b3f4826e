import type { Tokens } from "@loan-account/core";

import { ApiError } from "../api/errors";
import { postPublic } from "../api/http";
import type { Account } from "./account";
import { secretsWritten } from "./secrets";
import { forgetSession } from "./signOut";
import { dispatch, sessionOf } from "./state";

const underWay = new WeakMap<Account, Promise<void>>();

async function rotate(account: Account): Promise<void> {
    const held = () => sessionOf(account)?.credentials.refreshToken;
    const refreshToken = held();
    if (!refreshToken) return;
    try {
        const tokens = await postPublic<Tokens>("/auth/refresh", { refreshToken });
        if (sessionOf(account)) dispatch({ type: "refreshed", replacing: refreshToken, tokens });
        await secretsWritten();
    } catch (error) {
        // An unlock has replaced the session meanwhile, so this failure is about the old one.
        if (held() !== refreshToken) return;
        if (error instanceof ApiError && error.status === 401) {
            await forgetSession({ endedByServer: true });
        }
        throw error;
    }
}

/** Calls that meet a 401 together share one refresh. Only a 401 from it signs the customer out. */
export function refreshTokens(account: Account): Promise<void> {
    const refresh =
        underWay.get(account) ?? rotate(account).finally(() => underWay.delete(account));
    underWay.set(account, refresh);
    return refresh;
}
