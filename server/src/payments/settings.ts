import { z } from "zod";

export const gatewaySettings = {
    GATEWAY_URL: z.url({ protocol: /^https?$/ }).optional(),
    GATEWAY_SECRET: z.string().min(32).optional(),
    // Under the app's own 20 seconds, so that the customer hears why.
    GATEWAY_TIMEOUT_MS: z.coerce.number().int().min(1).max(15_000).default(10_000),
};
