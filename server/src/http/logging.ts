import type { FastifyServerOptions } from "fastify";
import { codeOf } from "../db/errors";
import type { Api } from "./api";

export interface LogSink {
    write(line: string): void;
}

// Six digits in a row could be a code, a mobile number or an account.
const withoutNumbers = (text = "") => text.replace(/\d{6,}/g, "<digits>");

export function loggerOptions(level: string, stream?: LogSink): FastifyServerOptions["logger"] {
    return {
        level,
        stream,
        serializers: {
            req: (request) => ({ method: request.method }),
            // Database errors carry the offending row in other properties, so these are left out.
            err: (error) => ({
                type: error.name,
                code: codeOf(error),
                message: withoutNumbers(error.message),
                cause:
                    error.cause instanceof Error ? withoutNumbers(error.cause.message) : undefined,
                stack: withoutNumbers(error.stack),
            }),
        },
    };
}

/** One line a request. It names the route, not the URL, which can hold a search for a number. */
export function logRequests(api: Api): void {
    api.addHook("onRequest", (request, reply, done) => {
        reply.header("x-request-id", request.id);
        done();
    });
    api.addHook("onResponse", (request, reply, done) => {
        request.log.info({
            method: request.method,
            route: request.routeOptions.url,
            status: reply.statusCode,
            ms: Math.round(reply.elapsedTime),
        });
        done();
    });
}
