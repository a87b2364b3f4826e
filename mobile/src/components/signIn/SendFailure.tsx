import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ApiError, errorText } from "../../api/errors";
import { now } from "../../device/clock";
import { useDates } from "../../i18n/dates";
import { Notice } from "../Notice";

interface SendFailureProps {
    error: unknown;
}

const MINUTE_MS = 60_000;

/** Why no code was sent, and when to try again if the server said. */
export function SendFailure({ error }: SendFailureProps) {
    const { t } = useTranslation();
    const dates = useDates();
    const [failedAt] = useState(now);
    const waitSeconds = error instanceof ApiError && error.retryAfterSeconds;
    const retryAt =
        waitSeconds && Math.ceil((failedAt + waitSeconds * 1000) / MINUTE_MS) * MINUTE_MS;
    const wait = retryAt && t("auth.code.tryAfter", { time: dates.dateTime(retryAt) });
    return <Notice tone="danger" message={[errorText(t, error), wait].filter(Boolean).join(" ")} />;
}
