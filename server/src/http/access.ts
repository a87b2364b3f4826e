import type { FastifyRequest } from "fastify";
import { sql } from "kysely";
import { hashToken } from "../auth/tokens";
import type { Services } from "../services";
import type { Api } from "./api";
import { ApiError } from "./errors";

export interface Credentials {
    tokenHash: string;
    now: Date;
}

export interface Viewer {
    customerId: string;
    sessionId: string;
    now: Date;
}

declare module "fastify" {
    interface FastifyContextConfig {
        /** Left out, the token is checked before the body is read, and `request.viewer` is set. */
        access?: "public" | "checkedByQuery";
    }
    interface FastifyRequest {
        credentials: Credentials;
        viewer: Viewer;
    }
}

/** Makes every route of `api` need a live session unless it says otherwise. */
export function requireSessions(api: Api, { db, clock }: Services): void {
    api.decorateRequest("credentials");
    api.decorateRequest("viewer");
    api.addHook("onRequest", async (request) => {
        const { access } = request.routeOptions.config;
        if (access === "public") return;
        const now = clock.now();
        const tokenHash = hashToken(bearerToken(request));
        request.credentials = { tokenHash, now };
        if (access === "checkedByQuery") return;
        const { rows } = await sql<Omit<Viewer, "now">>`
            select session_id, customer as customer_id from enter_session(${tokenHash}, ${now})
        `.execute(db);
        request.viewer = { ...rows[0]!, now };
    });
}

function bearerToken(request: FastifyRequest): string {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    if (!token) throw new ApiError(401, "unauthenticated");
    return token;
}
