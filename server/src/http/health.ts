import { z } from "zod";
import type { Api } from "./api";

const healthSchema = z.object({ status: z.literal("ok") });

export function healthRoutes(api: Api): void {
    api.get(
        "/health",
        {
            config: { access: "public" },
            schema: { summary: "Liveness", response: { 200: healthSchema } },
        },
        () => ({ status: "ok" as const }),
    );
}
