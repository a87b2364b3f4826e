import { captureException, init } from "@sentry/react-native";

import { scrubEvent } from "./scrub";

export function startSentry(dsn: string, version: string) {
    init({
        dsn,
        release: `loan-account@${version}`,
        // The native SDKs send their own events, which would bypass scrubEvent.
        enableNative: false,
        enableAutoSessionTracking: false,
        sendClientReports: false,
        maxBreadcrumbs: 0,
        beforeSend: scrubEvent,
    });
    return captureException;
}
