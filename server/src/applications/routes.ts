import {
    applicationSchema,
    eligibilitySchema,
    idempotencyHeadersSchema,
    idParamsSchema as params,
    newApplicationSchema,
    pageQuerySchema,
    pageSchema,
    sharingSchema,
} from "@loan-account/core/schemas";
import { asCustomer } from "../db/scope";
import type { Api } from "../http/api";
import { attemptOf } from "../http/idempotency";
import type { Services } from "../services";
import {
    readApplication,
    readApplications,
    readEligibility,
    setSharing,
    submitApplication,
} from "./applications";

export function applicationRoutes(api: Api, { db }: Services): void {
    api.get(
        "/applications",
        {
            schema: {
                summary: "The customer's applications, newest first",
                querystring: pageQuerySchema,
                response: { 200: pageSchema(applicationSchema) },
            },
        },
        ({ viewer, query }) =>
            asCustomer(db, viewer, (trx) => readApplications(trx, viewer, query)),
    );

    api.get(
        "/applications/eligibility",
        {
            schema: {
                summary: "What the customer can apply for, and who referred them",
                response: { 200: eligibilitySchema },
            },
        },
        ({ viewer }) => asCustomer(db, viewer, (trx) => readEligibility(trx, viewer)),
    );

    api.get(
        "/applications/:id",
        { schema: { summary: "One application", params, response: { 200: applicationSchema } } },
        ({ viewer, params }) =>
            asCustomer(db, viewer, (trx) => readApplication(trx, viewer, params.id)),
    );

    api.post(
        "/applications",
        {
            schema: {
                summary: "Apply for a loan",
                headers: idempotencyHeadersSchema,
                body: newApplicationSchema,
                response: { 201: applicationSchema },
            },
        },
        async (request, reply) => {
            const { viewer, body } = request;
            const application = await asCustomer(db, viewer, (trx) =>
                submitApplication(trx, viewer, attemptOf(request), body),
            );
            return reply.status(201).send(application);
        },
    );

    api.put(
        "/applications/:id/sharing",
        {
            schema: {
                summary: "Start or stop sharing an application's progress with the referrer",
                params,
                body: sharingSchema,
                response: { 200: applicationSchema },
            },
        },
        ({ viewer, params, body }) =>
            asCustomer(db, viewer, (trx) =>
                setSharing(trx, viewer, params.id, body.shareWithReferrer),
            ),
    );
}
