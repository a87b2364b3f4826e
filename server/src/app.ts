import etag from "@fastify/etag";
import Fastify, { LogController } from "fastify";
import { serializerCompiler, type ZodTypeProvider } from "fastify-type-provider-zod";
import { applicationRoutes } from "./applications/routes";
import { authRoutes } from "./auth/routes";
import { customerRoutes } from "./customers/routes";
import { requireSessions } from "./http/access";
import type { Api } from "./http/api";
import { serveDocs } from "./http/docs";
import { answerError, ApiError, validateWithZod } from "./http/errors";
import { healthRoutes } from "./http/health";
import { loggerOptions, logRequests, type LogSink } from "./http/logging";
import { serveWebApp } from "./http/webApp";
import { lenderRoutes } from "./lender/routes";
import { loanRoutes } from "./loans/routes";
import { gatewayCallbackRoutes, paymentRoutes } from "./payments/routes";
import { referralRoutes } from "./referrals/routes";
import { requestRoutes } from "./requests/routes";
import type { Services } from "./services";

const JSON_BODY_LIMIT_BYTES = 32 * 1024;

const FEATURES = [
    applicationRoutes,
    authRoutes,
    customerRoutes,
    healthRoutes,
    lenderRoutes,
    loanRoutes,
    referralRoutes,
    requestRoutes,
    paymentRoutes,
    gatewayCallbackRoutes,
];

export async function buildApp(services: Services, logSink?: LogSink): Promise<Api> {
    const app = Fastify({
        logger: loggerOptions(services.settings.LOG_LEVEL, logSink),
        logController: new LogController({ disableRequestLogging: true }),
        bodyLimit: JSON_BODY_LIMIT_BYTES,
        trustProxy:
            services.settings.TRUSTED_PROXIES.length > 0 && services.settings.TRUSTED_PROXIES,
        frameworkErrors: answerError,
    }).withTypeProvider<ZodTypeProvider>();
    app.setValidatorCompiler(validateWithZod);
    app.setSerializerCompiler(serializerCompiler);
    app.setErrorHandler(answerError);
    app.setNotFoundHandler(() => {
        throw new ApiError(404, "notFound");
    });
    logRequests(app);

    await serveDocs(app);
    await serveWebApp(app);
    await app.register(async (api: Api) => {
        await api.register(etag, { weak: true });
        // Phones are shared, so no browser or proxy may keep a reply; the app has its own cache.
        api.addHook("onRequest", (_request, reply, done) => {
            reply.header("cache-control", "no-store");
            done();
        });
        requireSessions(api, services);
        // Each feature has its own scope, for body parsers that the others must not share.
        for (const feature of FEATURES)
            await api.register(async (scope: Api) => feature(scope, services));
    });
    return app;
}
