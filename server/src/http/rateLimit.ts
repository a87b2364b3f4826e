import rateLimit from "@fastify/rate-limit";
import type { Api } from "./api";
import { ApiError } from "./errors";

// A gateway sends every customer's callbacks from a few addresses, and each is signed.
const UNLIMITED = "/gateway/callback";

/** Limits writes for each client address, in this instance's memory. Reads pay nothing for it. */
export async function limitWrites(api: Api, perMinute: number): Promise<void> {
    await api.register(rateLimit, { global: false });
    const count = api.createRateLimit({ max: perMinute, timeWindow: 60_000 });
    api.addHook("onRequest", (request, _reply, done) => {
        if (request.method === "GET" || request.routeOptions.url === UNLIMITED) return done();
        count(request).then((limit) => {
            if (limit.isAllowed || !limit.isExceeded) return done();
            done(new ApiError(429, "rateLimited", { retryAfterSeconds: limit.ttlInSeconds }));
        }, done);
    });
}
