import fc from "fast-check";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { smsRequest } from "../../src/auth/sms";
import { readSettings } from "../../src/settings";
import { startProduct } from "../support/product";
import { newMobile } from "../support/records";
import { startStandIn } from "../support/standIn";
import { NOW, refused, signInCalls } from "./support";

let product, gateway;
beforeAll(async () => {
    product = await startProduct({ now: NOW });
    gateway = await startStandIn();
});
afterAll(() => Promise.all([gateway.stop(), product.stop()]));

const settingsWith = (more) => readSettings({ ...product.sandbox.environment, ...more });
const message = { mobile: "9876543210", code: "012345", language: "en" };

describe("templates", () => {
    test("each language has its own text, and English is the default", async () => {
        const auth = signInCalls(product);
        for (const [language, words] of [
            [undefined, "is your Sample Finance sign-in code. It works for 5 minutes"],
            ["hi", "साइन-इन कोड"],
            ["ta", "உள்நுழைவுக் குறியீடு"],
        ]) {
            const mobile = newMobile();
            await auth.signIn(mobile, { language });
            expect((await auth.inbox(mobile))[0].text).toContain(words);
        }
    });

    test("any text stays one value in an address, JSON, a form and XML", () => {
        const piece = fc.constantFrom(..."&=?#%+\"'\\<>/\n ₹कத😀", "{{mobile}}", "$&", "]]>");
        const lenders = fc.string({ unit: piece, minLength: 1 });
        const check = (LENDER_NAME) => {
            const text = `012345 ${LENDER_NAME}`;
            const requestWith = (more) =>
                smsRequest(
                    settingsWith({ LENDER_NAME, SMS_TEXT_EN: "{{code}} {{lender}}", ...more }),
                    message,
                );
            const pairs = "text={{text}}&to=91{{mobile}}";
            const read = (query) => Object.fromEntries(new URLSearchParams(query));
            const sent = { text, to: "919876543210" };

            const { url } = requestWith({ SMS_URL: `${gateway.url}/?${pairs}` });
            expect(read(new URL(url).search)).toEqual(sent);
            expect(read(requestWith({ SMS_BODY: pairs, SMS_BODY_FORMAT: "form" }).body)).toEqual(
                sent,
            );
            expect(JSON.parse(requestWith({}).body)).toEqual({ text, to: message.mobile });
            const { body } = requestWith({
                SMS_URL: `${gateway.url}/{{mobile}}`,
                SMS_BODY: "{{text}}",
                SMS_BODY_FORMAT: "xml",
            });
            expect(body).not.toMatch(/[<>"']|&(?!#\d+;)/);
            expect(body.replace(/&#(\d+);/g, (_, point) => String.fromCharCode(point))).toBe(text);
        };
        fc.assert(fc.property(lenders, check), { seed: 1, numRuns: 50 });
    });

    test("the gateway gets the headers, the language's template id and its coding", async () => {
        const instance = await product.addInstance({
            SMS_URL: `${gateway.url}/send`,
            SMS_HEADERS: '{"authkey": "k", "x-template": "{{templateId}}"}',
            SMS_BODY:
                '{"unicode": {{unicode?true:false}}, "to": {"n": "{{mobile}}"}, "otp": "{{code}}"}',
            SMS_TEMPLATE_ID_EN: "1101",
            SMS_TEMPLATE_ID_TA: "1103",
        });
        for (const [language, id, unicode] of [
            ["en", "1101", false],
            ["ta", "1103", true],
        ]) {
            const mobile = newMobile();
            await signInCalls(product, instance).request(mobile, { language });
            const { method, headers, body } = gateway.requests.at(-1);
            expect({ method, headers, body: JSON.parse(body) }).toMatchObject({
                method: "POST",
                headers: { authkey: "k", "x-template": id, "content-type": "application/json" },
                body: { unicode, to: { n: mobile } },
            });
        }
    });

    test.each([
        [{ SMS_URL: "https://sms.example/?to={{phone}}" }, "SMS_URL: cannot hold {{phone}}"],
        [{ SMS_URL: "https://user:pass@sms.example/" }, "SMS_URL: must be an http(s) address"],
        [{ SMS_URL: "sms.example/send" }, "SMS_URL: must be an http(s) address"],
        [{ SMS_HEADERS: "authkey: k" }, "SMS_HEADERS: must be a JSON object"],
        [{ SMS_HEADERS: '{"x": "{{text}}"}' }, "SMS_HEADERS.x: cannot hold {{text}}"],
        [{ SMS_HEADERS: '{"x": "a\\nb"}' }, "SMS_HEADERS.x: must be printable ASCII"],
        [{ SMS_TEXT_HI: "कोड" }, "SMS_TEXT_HI: must hold {{code}}"],
        [{ SMS_BODY: '{"text": "{{text}}"}' }, "SMS_URL or SMS_BODY must hold {{mobile}}"],
        [{ SMS_BODY: '{"to": "{{mobile}}"}' }, "must hold {{text}} or {{code}}"],
        [{ SMS_BODY: "to={{mobile}}&text={{text}}" }, "SMS_BODY: is not JSON"],
    ])("%j is refused at start", (settings, fault) => {
        expect(() => settingsWith(settings)).toThrow(fault);
    });
});

describe("a failed send", () => {
    const through = async (more) =>
        signInCalls(product, await product.addInstance({ SMS_URL: gateway.url, ...more }));
    const codeSent = () => JSON.parse(gateway.requests.at(-1).body).text.slice(0, 6);
    const failed = refused(502, "smsFailed");

    test.each([
        ["a 500", (response) => response.writeHead(500).end("OK")],
        ["a refusal inside a 200", (response) => response.end("no credit")],
        ["a redirect", (response) => response.writeHead(302, { location: "/next" }).end("OK")],
        ["a dropped connection", (response) => response.destroy()],
    ])("%s is reported, costs no resend and no cap, and leaves no code", async (_, answer) => {
        const auth = await through({ SMS_SUCCESS_TEXT: "OK", SMS_CAP_PER_NUMBER_DAY: "1" });
        const mobile = newMobile();
        gateway.answer = answer;
        for (let count = 0; count < 5; count++) {
            expect(await auth.request(mobile)).toMatchObject(failed);
        }
        expect((await auth.verify(mobile, codeSent())).body.code).toBe("otpExpired");
        gateway.answer = (response) => response.end("OK 42");
        expect((await auth.request(mobile)).body.resendsLeft).toBe(3);
    });

    test("a failed resend leaves the first code good", async () => {
        const mobile = newMobile();
        const code = await signInCalls(product).codeFor(mobile);
        product.clock.advance(30);
        gateway.answer = (response) => response.writeHead(503).end();
        const auth = await through();
        expect(await auth.request(mobile)).toMatchObject(failed);
        expect((await auth.verify(mobile, code)).status).toBe(200);
    });

    test("a time-out costs no resend, and if that SMS arrives after all its code works", async () => {
        const auth = await through({ SMS_TIMEOUT_MS: "300" });
        const mobile = newMobile();
        gateway.answer = () => {};
        gateway.requests.length = 0;
        while (gateway.requests.length < 2)
            expect(await auth.request(mobile)).toMatchObject(failed);
        const unanswered = product.db.selectFrom("otpCodes").select("id");
        expect(await unanswered.where("allowance", "is", null).execute()).toHaveLength(1);
        expect((await signInCalls(product).request(mobile)).body.resendsLeft).toBe(3);
        expect((await auth.verify(mobile, codeSent())).status).toBe(200);
    });

    test("the log says why, without the password, the number or the code", async () => {
        const auth = await through({ SMS_URL: `${gateway.url}/?password=hunter&to={{mobile}}` });
        const mobile = newMobile();
        gateway.answer = (response) => response.writeHead(403).end(`hunter ${mobile}`);
        await auth.request(mobile);
        const line = product.logLines.findLast((each) => each.includes("request failed"));
        expect(line).toContain("The SMS gateway answered 403.");
        expect(line).not.toMatch(new RegExp(`hunter|${mobile}|[" ]${codeSent()}`));
    });
});
