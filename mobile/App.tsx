import { useEffect } from "react";

import { AppProviders } from "./src/AppProviders";
import { CrashBoundary } from "./src/crashes/CrashBoundary";
import { SessionGate } from "./src/session/SessionGate";
import { startSession } from "./src/session/start";
import { usePreferencesRestored } from "./src/usePreferencesRestored";

export default function App() {
    useEffect(() => startSession(), []);
    if (!usePreferencesRestored()) return null;
    return (
        <AppProviders>
            <CrashBoundary>
                <SessionGate />
            </CrashBoundary>
        </AppProviders>
    );
}
