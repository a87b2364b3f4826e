import { AppState } from "react-native";

import { now } from "../device/clock";
import { uptimeMs } from "../device/identity";
import { checkNetwork, online } from "../device/network";
import { passScreenLock } from "../device/screenLock";
import type { Account } from "./account";
import { awayMs, LOCK_AFTER_MS, setBackMs, type Sighting } from "./away";
import { currentSession, dispatch, isLocked, session, sessionOf } from "./state";

// An app that crashes gets no warning, so its last time on screen is noted as it goes.
const HEARTBEAT_MS = 10_000;

interface Presence {
    lastSeen?: Sighting;
    serverLeadMs?: number;
    /** The longest absence since the server last told the time. */
    uncheckedAwayMs?: number;
}

const presenceOf = (account: Account) => account.shelf.get<Presence>("presence") ?? {};

function note(account: Account, changes: Presence): Promise<void> {
    return account.shelf.set("presence", { ...presenceOf(account), ...changes });
}

async function sighting(): Promise<Sighting> {
    return { clockMs: now(), uptimeMs: await uptimeMs().catch(() => 0) };
}

export async function startPresence(account: Account): Promise<void> {
    await account.shelf.set("presence", { lastSeen: await sighting() });
}

/** Whether the customer has been gone long enough to need a code. */
export async function wasAwayTooLong(account: Account): Promise<boolean> {
    const back = await sighting();
    const { lastSeen, uncheckedAwayMs = 0 } = presenceOf(account);
    const away = awayMs(lastSeen, back);
    if (!(away < LOCK_AFTER_MS)) return true;
    void note(account, { uncheckedAwayMs: Math.max(away, uncheckedAwayMs) });
    return false;
}

export async function lockIfAwayTooLong(): Promise<void> {
    const state = currentSession();
    if (!state?.covered) return;
    if ((await wasAwayTooLong(state.account)) && sessionOf(state.account)) {
        dispatch({ type: "locked" });
    }
}

/** The server is the third clock: it shows up an absence that a changed clock hid from the others. */
export function noteServerTime(serverMs: number): void {
    const state = currentSession();
    if (!state || Number.isNaN(serverMs)) return;
    const { serverLeadMs, uncheckedAwayMs } = presenceOf(state.account);
    const leadMs = serverMs - now();
    const hiddenMs = setBackMs(serverLeadMs, leadMs);
    if (uncheckedAwayMs !== undefined && uncheckedAwayMs + hiddenMs >= LOCK_AFTER_MS) {
        dispatch({ type: "locked" });
    } else if (!state.covered) {
        void note(state.account, { serverLeadMs: leadMs, uncheckedAwayMs: undefined });
    }
}

/** Offline no code can be sent, so the phone's own lock opens the saved data for viewing. */
export async function openReadOnly(prompt: string): Promise<boolean> {
    const account = currentSession()?.account;
    if (!account || !(await passScreenLock(prompt))) return false;
    await startPresence(account);
    if (sessionOf(account) && !online.get()) dispatch({ type: "openedReadOnly" });
    return true;
}

async function noteSeen(): Promise<void> {
    const state = currentSession();
    if (!state || state.covered || (isLocked(state) && !state.readOnly)) return;
    await note(state.account, { lastSeen: await sighting() });
}

/** Covers the app whenever it leaves the screen, and locks it after five minutes away. */
export function watchPresence(): () => void {
    let onScreen = true;
    let lockTimer: ReturnType<typeof setTimeout> | undefined;

    const handleLeave = () => {
        onScreen = false;
        if (currentSession()?.covered !== false) return;
        void noteSeen();
        dispatch({ type: "left" });
        clearTimeout(lockTimer);
        // Where timers run in the background, the token goes without waiting for a return.
        lockTimer = setTimeout(() => dispatch({ type: "locked" }), LOCK_AFTER_MS);
    };
    const handleReturn = async () => {
        onScreen = true;
        void checkNetwork();
        await lockIfAwayTooLong();
        if (!onScreen) return;
        clearTimeout(lockTimer);
        dispatch({ type: "returned" });
        await noteSeen();
    };
    // A sign-in can finish, or the app can be started, while it is not on screen.
    const stopFollowing = session.subscribe(() => {
        if (!onScreen && currentSession()?.covered === false) handleLeave();
    });

    const appState = AppState.addEventListener("change", (status) => {
        if (status === "active") void handleReturn();
        else handleLeave();
    });
    if (AppState.currentState === "background") {
        onScreen = false;
        dispatch({ type: "left" });
    }
    void noteSeen();
    const heartbeat = setInterval(() => void noteSeen(), HEARTBEAT_MS);

    return () => {
        stopFollowing();
        appState.remove();
        clearInterval(heartbeat);
        clearTimeout(lockTimer);
    };
}
