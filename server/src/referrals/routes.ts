import {
    idempotencyHeadersSchema,
    idParamsSchema,
    newReferralSchema,
    pageSchema,
    referralSchema,
    referralSearchSchema,
    referralsQuerySchema,
    referralsSeenSchema,
    referralSummarySchema,
} from "@loan-account/core/schemas";
import { asCustomer } from "../db/scope";
import { fastRead, type Api } from "../http/api";
import { attemptOf } from "../http/idempotency";
import type { Services } from "../services";
import { markSeen, readReferral, readReferrals, readSummary } from "./reads";
import { refer } from "./refer";

export function referralRoutes(api: Api, { db }: Services): void {
    api.get(
        "/referrals",
        {
            ...fastRead,
            schema: {
                summary: "The customer's referrals, newest first",
                querystring: referralsQuerySchema,
                response: { 200: pageSchema(referralSchema) },
            },
        },
        ({ credentials, query }) => readReferrals(db, credentials, query),
    );

    api.get(
        "/referrals/summary",
        {
            config: fastRead.config,
            schema: {
                summary: "The funnel's counts and this month's quota",
                querystring: referralSearchSchema,
                response: { 200: referralSummarySchema },
            },
        },
        ({ credentials, query }) => readSummary(db, credentials, query),
    );

    api.get(
        "/referrals/:id",
        {
            schema: {
                summary: "One referral",
                params: idParamsSchema,
                response: { 200: referralSchema },
            },
        },
        ({ viewer, params }) =>
            asCustomer(db, viewer, (trx) => readReferral(trx, viewer, params.id)),
    );

    api.post(
        "/referrals",
        {
            schema: {
                summary: "Refer a friend",
                headers: idempotencyHeadersSchema,
                body: newReferralSchema,
                response: { 201: referralSchema },
            },
        },
        async (request, reply) =>
            reply
                .status(201)
                .send(await refer(db, request.viewer, attemptOf(request), request.body)),
    );

    api.post(
        "/referrals/seen",
        {
            schema: {
                summary: "Clear the marks on referrals that have moved; gives the new summary",
                body: referralsSeenSchema,
                response: { 200: referralSummarySchema },
            },
        },
        async ({ viewer, credentials, body }) => {
            await markSeen(db, viewer, body.upTo);
            return readSummary(db, credentials, {});
        },
    );
}
