import { randomUUID } from "node:crypto";
import {
    ACCESS_TOKEN_SECONDS,
    OTP_ATTEMPTS,
    OTP_LOCKOUT_SECONDS,
    OTP_RESEND_GAP_SECONDS,
    OTP_RESENDS,
    OTP_SEND_WINDOW_SECONDS,
    OTP_VALID_SECONDS,
    SESSION_DAYS,
} from "@loan-account/core";
import { otpRequestSchema, otpVerifySchema } from "@loan-account/core/schemas";

import { addCustomer } from "./customer";
import { parse, refuse } from "./refuse";

export const CODE = "246810";

export const seed = () => ({ numbers: {}, sessions: [] });

const iso = (ms) => new Date(ms).toISOString();

function refuseUntil(moment, now, code) {
    if (now < moment) refuse(429, code, { retryAfterSeconds: Math.ceil((moment - now) / 1000) });
}

function numberOf(db, mobile, now) {
    const known = db.numbers[mobile];
    refuseUntil(known?.lockedUntil, now, "otpLocked");
    if (!known || known.lockedUntil) db.numbers[mobile] = { wrong: 0, sends: [] };
    return db.numbers[mobile];
}

function issueTokens(session, now) {
    const tokens = {
        accessToken: `access-${randomUUID()}`,
        refreshToken: `refresh-${randomUUID()}`,
    };
    Object.assign(session, tokens, { accessEndsAt: now + ACCESS_TOKEN_SECONDS * 1000 });
    return tokens;
}

function endSessions(db, isEnded) {
    db.sessions = db.sessions.filter((session) => !isEnded(session));
}

export function openSession(db, customer, now, deviceName = null) {
    const endsAt = now + SESSION_DAYS * 86_400_000;
    const session = { id: randomUUID(), customerId: customer.id, deviceName, now, endsAt };
    db.sessions.push(session);
    return {
        ...issueTokens(session, now),
        isNewCustomer: customer.fullName === null,
        customer: { ...customer },
        sessionExpiresAt: iso(endsAt),
    };
}

export function sessionFor(db, authorization, now) {
    const session = db.sessions.find(
        ({ accessToken }) => authorization === `Bearer ${accessToken}`,
    );
    return now < session?.accessEndsAt ? session : refuse(401, "unauthenticated");
}

const holding = (token) => (session) =>
    Boolean(token) && [session.refreshToken, session.previousToken].includes(token);

export const routes = {
    "POST /auth/otp/request": ({ db, body, now }) => {
        const number = numberOf(db, parse(otpRequestSchema, body).mobile, now);
        const windowMs = OTP_SEND_WINDOW_SECONDS * 1000;
        if (now >= number.sends[0] + windowMs) number.sends = [];
        const { sends } = number;
        if (sends.length > OTP_RESENDS) refuseUntil(sends[0] + windowMs, now, "resendLimit");
        refuseUntil(sends.at(-1) + OTP_RESEND_GAP_SECONDS * 1000, now, "resendTooSoon");
        sends.push(now);
        return {
            expiresInSeconds: OTP_VALID_SECONDS,
            resendAfterSeconds: OTP_RESEND_GAP_SECONDS,
            resendsLeft: OTP_RESENDS + 1 - sends.length,
            attemptsLeft: OTP_ATTEMPTS - number.wrong,
        };
    },

    "POST /auth/otp/verify": ({ db, body, now }) => {
        const { mobile, code, refreshToken, deviceName } = parse(otpVerifySchema, body);
        const number = numberOf(db, mobile, now);
        if (!(now < number.sends.at(-1) + OTP_VALID_SECONDS * 1000)) refuse(422, "otpExpired");
        if (code !== CODE) {
            number.wrong += 1;
            if (number.wrong === OTP_ATTEMPTS)
                number.lockedUntil = now + OTP_LOCKOUT_SECONDS * 1000;
            refuseUntil(number.lockedUntil, now, "otpLocked");
            refuse(422, "otpWrong", { attemptsLeft: OTP_ATTEMPTS - number.wrong });
        }
        delete db.numbers[mobile];
        endSessions(db, holding(refreshToken));
        const known = db.customers.find((customer) => customer.mobile === mobile);
        return openSession(db, known ?? addCustomer(db, { mobile }), now, deviceName);
    },

    "POST /auth/refresh": ({ db, body, now }) => {
        const session = db.sessions.find(holding(body.refreshToken));
        if (!(now < session?.endsAt)) refuse(401, "unauthenticated");
        session.previousToken = body.refreshToken;
        return issueTokens(session, now);
    },

    "POST /auth/logout": ({ db, body }) => endSessions(db, holding(body.refreshToken)),

    "GET /auth/sessions": ({ db, session }) => ({
        items: db.sessions
            .filter(({ customerId }) => customerId === session.customerId)
            .map(({ id, deviceName, now }) => ({
                id,
                deviceName,
                createdAt: iso(now),
                lastSeenAt: iso(now),
                current: id === session.id,
            })),
        nextCursor: null,
    }),
    "DELETE /auth/sessions/:id": ({ db, params }) => {
        if (!db.sessions.some(({ id }) => id === params.id)) refuse(404, "notFound");
        endSessions(db, ({ id }) => id === params.id);
    },
    "DELETE /auth/sessions": ({ db, customer }) =>
        endSessions(db, ({ customerId }) => customerId === customer.id),
};
