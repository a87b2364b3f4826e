import { sql } from "kysely";
import { z } from "zod";
import type { Services } from "../services";
import type { Api } from "./api";
import { ApiError } from "./errors";

declare module "fastify" {
    interface FastifyInstance {
        lifecycle: { draining: boolean };
    }
}

const config = { access: "public" } as const;
const response = { 200: z.object({ status: z.literal("ok") }) };
const OK = { status: "ok" } as const;

export function healthRoutes(api: Api, { db }: Services): void {
    api.get("/health", { config, schema: { summary: "Liveness", response } }, () => OK);

    api.get("/ready", { config, schema: { summary: "Readiness", response } }, async () => {
        if (api.lifecycle.draining) throw new ApiError(503, "unavailable");
        await sql`select`.execute(db);
        return OK;
    });
}
