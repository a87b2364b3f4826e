import { ApiError } from "../api/errors";
import { postPublic } from "../api/http";
import { wipeCustomerData } from "./account";
import { readSecret, secretsWritten, writeSecret } from "./secrets";
import { currentSession, dispatch } from "./state";

// Bounds the list to what one secure-store value can hold.
const MOST_UNTOLD = 8;

let untold: string[] = [];

function setUntold(tokens: string[]): Promise<void> {
    untold = tokens.slice(-MOST_UNTOLD);
    return writeSecret("untoldLogouts", untold.length > 0 ? untold : undefined);
}

export async function loadUntoldLogouts(): Promise<void> {
    untold = (await readSecret("untoldLogouts")) ?? [];
}

/** Ends on the server the sessions that were logged out of here, now or while offline. */
export async function tellServerOfLogouts(): Promise<void> {
    for (const refreshToken of untold) {
        try {
            await postPublic("/auth/logout", { refreshToken });
        } catch (error) {
            const alreadyEnded = error instanceof ApiError && error.status === 401;
            if (!alreadyEnded) return;
        }
        await setUntold(untold.filter((token) => token !== refreshToken));
    }
}

/** This phone's side of ending a session. */
export async function forgetSession({ endedByServer }: { endedByServer: boolean }): Promise<void> {
    const account = currentSession()?.account;
    dispatch({ type: "signedOut", endedByServer });
    await Promise.all([wipeCustomerData(account), secretsWritten()]);
}

export async function endOnServer(refreshToken: string): Promise<void> {
    await setUntold([...untold, refreshToken]);
    void tellServerOfLogouts();
}

/** Takes effect at once, with or without a network. */
export async function signOut(): Promise<void> {
    const refreshToken = currentSession()?.credentials.refreshToken;
    if (!refreshToken) return;
    await Promise.all([endOnServer(refreshToken), forgetSession({ endedByServer: false })]);
}
