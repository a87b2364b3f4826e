import { z } from "zod";

const webAddress = z.url({ protocol: /^https?$/ });

export const lenderSettings = {
    LENDER_NAME: z.string(),
    LENDER_HELPLINE: z.string(),
    GRIEVANCE_OFFICER_NAME: z.string(),
    GRIEVANCE_OFFICER_PHONE: z.string(),
    GRIEVANCE_OFFICER_EMAIL: z.email(),
    TERMS_URL: webAddress,
    PRIVACY_URL: webAddress,
    CONSENT_VERSION: z.string().max(40).default("1"),
    APP_LINK: webAddress,
};
