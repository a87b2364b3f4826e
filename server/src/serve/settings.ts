import { z } from "zod";
import { checkSmsRequest } from "../auth/settings";
import { port, postgresUrl, settingsSchema } from "../settings";

const secret = z
    .string()
    .refine(
        (text) => text.length >= 32 && new Set(text).size >= 10,
        "is too weak: use 32 or more random characters, as from `openssl rand -hex 32`",
    );

/** The API's settings, made stricter, and those that only `serve` has. */
export const serveSettingsSchema = settingsSchema
    .extend({
        DATABASE_URL: postgresUrl,
        DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
        DATABASE_TIMEOUT_MS: z.coerce.number().int().min(1).max(600_000).default(4000),
        OTP_SECRET: secret,
        GATEWAY_SECRET: secret.optional(),
        METRICS_HOST: z.string().default("127.0.0.1"),
        METRICS_PORT: port.optional(),
        DRAIN_SECONDS: z.coerce.number().min(0).max(300).default(3),
    })
    .superRefine(checkSmsRequest)
    .refine(({ GATEWAY_URL, GATEWAY_SECRET }) => !GATEWAY_URL || GATEWAY_SECRET, {
        path: ["GATEWAY_SECRET"],
        error: "is not set, and GATEWAY_URL needs it",
    });
