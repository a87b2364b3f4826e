import { z } from "zod";
import { authSettings, checkSmsRequest } from "./auth/settings";
import { httpSettings } from "./http/settings";
import { lenderSettings } from "./lender/settings";
import { gatewaySettings } from "./payments/settings";
import { UserError } from "./userError";

export type Environment = Record<string, string | undefined>;

export const port = z.coerce.number().int().min(0).max(65535);
export const postgresUrl = z.url({ protocol: /^postgres(ql)?$/ });

/** Where to listen and where the data is: all that the demo and the back office need to be told. */
export const placeSettingsSchema = z.object({
    HOST: z.string().default("127.0.0.1"),
    PORT: port.default(3000),
    SANDBOX_PORT: port.default(3001),
    DATA_DIR: z.string().default(".data"),
    DATABASE_URL: postgresUrl.optional(),
});

export const settingsSchema = z.object({
    ...placeSettingsSchema.shape,
    LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
    ...authSettings,
    ...httpSettings,
    ...lenderSettings,
    ...gatewaySettings,
});
export type Settings = z.infer<typeof settingsSchema>;

export function readSettings(environment: Environment): Settings {
    return readEnvironment(settingsSchema.superRefine(checkSmsRequest), environment);
}

export function readEnvironment<T>(schema: z.ZodType<T>, environment: Environment): T {
    const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
    const result = schema.safeParse(given, {
        error: (issue) => (issue.input === undefined ? "is not set" : undefined),
    });
    if (result.success) return result.data;
    const faults = result.error.issues.map(
        ({ path, message }) => `  ${path.join(".")}: ${message}`,
    );
    throw new UserError(`These settings need mending:\n${faults.join("\n")}`);
}
