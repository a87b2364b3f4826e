import {
    csvFile,
    formatMobile,
    indiaDay,
    REFERRAL_STATUSES,
    type Referral,
} from "@loan-account/core";
import type { TFunction } from "i18next";

export function referralsCsv(referrals: Referral[], t: TFunction): string {
    const headings = [
        t("referrals.detail.reference"),
        t("referrals.form.name"),
        t("referrals.form.mobile"),
        t("referrals.form.product"),
        t("referrals.csv.status"),
        t("referrals.detail.application"),
        ...REFERRAL_STATUSES.map((status) =>
            t("referrals.csv.dateOf", { step: t(`referrals.status.${status}`) }),
        ),
        t("referrals.csv.lastMoved"),
    ];
    const lines = referrals.map((referral) => [
        referral.reference,
        referral.name,
        // With its space, a spreadsheet keeps the number as text.
        formatMobile(referral.mobile),
        t(`common.products.${referral.product}`),
        t(`referrals.status.${referral.status}`),
        referral.application && t(`applications.status.${referral.application.stage}`),
        ...REFERRAL_STATUSES.map((status) => {
            const step = referral.timeline.find((each) => each.status === status);
            return step && indiaDay(step.at);
        }),
        indiaDay(referral.updatedAt),
    ]);
    return csvFile([headings, ...lines]);
}
