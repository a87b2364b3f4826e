import { OTP_VALID_SECONDS, type Language } from "@loan-account/core";
import { codeOf } from "../db/errors";
import type { Settings } from "../settings";
import { asIs, BODY_FORMATS, fillTemplate, type Escape } from "./smsTemplate";

export interface CodeMessage {
    mobile: string;
    code: string;
    language: Language;
}

/** Its message never quotes the request or the reply, which hold the code and the password. */
export class SmsFailure extends Error {
    constructor(
        reason: string,
        /** The gateway did not answer in time, so it may have taken the message. */
        readonly mayArrive = false,
    ) {
        super(`The SMS gateway ${reason}.`);
    }
}

export async function sendCodeSms(settings: Settings, message: CodeMessage): Promise<void> {
    const { url, ...init } = smsRequest(settings, message);
    const signal = AbortSignal.timeout(settings.SMS_TIMEOUT_MS);
    let reply: Response, text: string;
    try {
        reply = await fetch(url, { ...init, signal, redirect: "manual" });
        text = await reply.text();
    } catch (error) {
        if (signal.aborted) throw new SmsFailure("did not answer in time", true);
        const cause = error instanceof Error ? codeOf(error.cause) : undefined;
        throw new SmsFailure(`could not be reached (${cause ?? "no reason given"})`);
    }
    if (!reply.ok) throw new SmsFailure(`answered ${reply.status}`);
    // Many aggregators answer 200 and refuse in the body.
    if (settings.SMS_SUCCESS_TEXT && !text.includes(settings.SMS_SUCCESS_TEXT)) {
        throw new SmsFailure("answered without SMS_SUCCESS_TEXT");
    }
}

export function smsRequest(settings: Settings, { mobile, code, language }: CodeMessage) {
    const suffix = language.toUpperCase() as Uppercase<Language>;
    const minutes = String(OTP_VALID_SECONDS / 60);
    const lender = settings.LENDER_NAME;
    const text = fillTemplate(settings[`SMS_TEXT_${suffix}`], { code, lender, minutes }, asIs);
    const values = { mobile, code, text, templateId: settings[`SMS_TEMPLATE_ID_${suffix}`] ?? "" };
    const unicode = /\P{ASCII}/u.test(text);
    const fill = (template: string, escape: Escape) =>
        fillTemplate(template, values, escape, unicode);

    const { SMS_URL, SMS_HEADERS, SMS_BODY, SMS_BODY_FORMAT } = settings;
    const { contentType, escape } = BODY_FORMATS[SMS_BODY_FORMAT];
    const headers = new Headers(SMS_BODY ? { "content-type": contentType } : {});
    // The settings allow a header only placeholders whose values need no escaping there.
    for (const [name, value] of Object.entries(SMS_HEADERS)) headers.set(name, fill(value, asIs));
    return {
        url: fill(SMS_URL, encodeURIComponent),
        method: SMS_BODY ? "POST" : "GET",
        headers,
        body: SMS_BODY && fill(SMS_BODY, escape),
    };
}
