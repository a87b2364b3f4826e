import { randomUUID } from "node:crypto";
import type { IncomingMessage } from "node:http";
import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import type { Api } from "./api";

const HSTS_SECONDS = 365 * 86_400;

// Fixed text, because Helmet on every read would cost more than these few headers need.
const API_HEADERS = {
    // Phones are shared, so no browser or proxy may keep a reply; the app has its own cache.
    "cache-control": "no-store",
    "content-security-policy": "default-src 'none'; frame-ancestors 'none'",
    "strict-transport-security": `max-age=${HSTS_SECONDS}`,
    "x-content-type-options": "nosniff",
};

/** A proxy's id is kept, so that one id runs through its log and ours. */
export function requestIdOf({ headers }: IncomingMessage): string {
    const given = headers["x-request-id"];
    return typeof given === "string" && /^[\w-]{16,64}$/.test(given) ? given : randomUUID();
}

export function secureApi(api: Api): void {
    api.addHook("onRequest", (_request, reply, done) => {
        reply.headers(API_HEADERS);
        done();
    });
}

/** For the web app and /docs. Nothing here upgrades requests, so the demo works over plain HTTP. */
export async function securePages(pages: Api): Promise<void> {
    await pages.register(helmet, {
        contentSecurityPolicy: {
            useDefaults: false,
            directives: {
                defaultSrc: ["'self'"],
                // react-native-web and the printed documents write their own style sheets.
                styleSrc: ["'self'", "'unsafe-inline'"],
                imgSrc: ["'self'", "data:", "blob:"],
                // The API's and Sentry's addresses are settings of the web build, unknown here.
                connectSrc: ["'self'", "data:", "blob:", "https:"],
                objectSrc: ["'none'"],
                baseUri: ["'self'"],
                formAction: ["'self'"],
                frameAncestors: ["'self'"],
            },
        },
        // The app watches its checkout pop-up.
        crossOriginOpenerPolicy: { policy: "same-origin-allow-popups" },
        strictTransportSecurity: { maxAge: HSTS_SECONDS, includeSubDomains: false },
    });
}

export async function allowOrigins(app: Api, origins: string[]): Promise<void> {
    if (origins.length === 0) return;
    await app.register(cors, {
        origin: origins,
        methods: ["GET", "POST", "PUT", "DELETE"],
        exposedHeaders: ["etag", "date", "retry-after", "x-request-id"],
        maxAge: 7200,
        strictPreflight: false,
    });
}
