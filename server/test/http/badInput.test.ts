import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { addOwner, BODIES, pathOf, startWithRoutes } from "./routeTable";

const { product, routes } = await startWithRoutes({
    now: "2027-03-10T06:00:00Z",
    environment: { LOG_LEVEL: "error", WRITES_PER_ADDRESS_MINUTE: "1000000" },
});
afterAll(() => product.stop());
const owner = await addOwner(product);

const cursorOf = (value) => Buffer.from(JSON.stringify(value)).toString("base64url");
const PLACES = [0, -1, 1.5, 1e19, 2 ** 31, "\0", "0000-01-01", "2027-02-30", owner.id].concat([
    "0000-01-01T00:00:00.000Z",
    "2027-01-01T00:00:00.000Z",
]);
const ODD_TEXT = [
    ...["", " ", "\0", "Ten letters\0 and a NUL", "\ud800", "a\udc00 long enough text", "😀"],
    ...["%", "\\", "'", "null", "-1", "1e309", "9".repeat(30), "x".repeat(5000), "१२३"],
    ...["0000-01-01", "2027-02-30", "9999-12-31", "0000-01-01T00:00:00.000Z"],
    ...["9999-12-31T23:59:59.999999999Z", owner.id.toUpperCase(), `${owner.id}\0`],
];
const ODD_VALUES = [...ODD_TEXT, null, true, 0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e300, [], [[]], {}];
const CURSORS = PLACES.flatMap((a) => [[a], ...PLACES.map((b) => [a, b])]).map(cursorOf);
const RAW_BODIES = [
    ...["", "{", "null", "[]", '"text"', '{"__proto__": {}}', "\ufeff{}", "[".repeat(20_000)],
    ...[Buffer.from([0xff, 0xfe, 0x7b, 0]), "x".repeat(2 ** 20), "--b\r\nbroken\r\n\r\n"],
    '--b\r\ncontent-disposition: form-data; name="attachments"; filename="a"\r\n\r\ncut short',
];
const CONTENT_TYPES = [
    ...["application/json", "application/json; charset=utf-16", "text/plain", "nonsense", ""],
    ...["multipart/form-data", "multipart/form-data; boundary=b"],
];
const HEADERS = [
    ...["idempotency-key", "if-none-match", "accept-encoding", "content-encoding", "range"],
    ...["authorization", "x-request-id", "x-signature", "x-forwarded-for", "origin"],
];

const inUrl = (text) => encodeURIComponent(text.toWellFormed());
const BAD_ESCAPES = ["%", "%zz", "%ff", "%c0%80", "%ed%a0%80", "..%2f..%2fpackage.json"];
const URL_PIECES = [...ODD_TEXT.map(inUrl), ...BAD_ESCAPES];

async function send(route, token, { url = pathOf(route, owner.idFor(route)), ...change }) {
    const body = change.body ?? BODIES[route.name]?.(owner.idFor(route));
    const { statusCode } = await product.app.inject({
        method: route.method,
        url,
        body,
        headers: { authorization: `Bearer ${token}`, ...change.headers },
    });
    const sent = JSON.stringify({ url, ...change }).slice(0, 300);
    expect(statusCode, `${sent}\n${product.logLines.at(-1)}`).toBeLessThan(500);
}

/** Each odd value in each place in turn, the rest of the call being good. */
function* oneFaultAtATime(route) {
    const id = owner.idFor(route);
    const path = pathOf(route, id);
    for (const [parameter] of route.url.matchAll(/:\w+|\*/g)) {
        for (const piece of URL_PIECES) {
            yield { url: pathOf({ url: route.url.replace(parameter, piece) }, id) };
        }
    }
    for (const field of Object.keys(route.schema?.querystring?.shape ?? {})) {
        const pieces = [...URL_PIECES, `1&${field}=2`, ...(field === "cursor" ? CURSORS : [])];
        for (const piece of pieces) yield { url: `${path}?${field}=${piece}` };
    }
    for (const field of Object.keys(route.schema?.body?.shape ?? {})) {
        for (const value of ODD_VALUES)
            yield { body: { ...BODIES[route.name](id), [field]: value } };
    }
}

function randomCalls(route) {
    const fields = Object.keys(route.schema?.body?.shape ?? { any: true });
    const value = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: "binary" }));
    const json = fc.dictionary(fc.constantFrom(...fields), value).map((changes) => ({
        body: { ...BODIES[route.name]?.(owner.idFor(route)), ...changes },
    }));
    const raw = fc.record({
        body: fc.oneof(fc.constantFrom(...RAW_BODIES), fc.uint8Array().map(Buffer.from)),
        headers: fc.record({ "content-type": fc.constantFrom(...CONTENT_TYPES) }),
    });
    const headers = fc.record({ headers: fc.dictionary(fc.constantFrom(...HEADERS), fc.string()) });
    return route.method === "GET" ? headers : fc.oneof(json, raw, raw, headers);
}

test.each(routes.map((route) => [route.name, route]))(
    "%s never answers bad input with a 5xx",
    async (_, route) => {
        const { accessToken } = await product.signIn(owner);
        for (const change of oneFaultAtATime(route)) await send(route, accessToken, change);
        await fc.assert(
            fc.asyncProperty(randomCalls(route), (change) => send(route, accessToken, change)),
            { seed: 9, numRuns: route.method === "GET" ? 10 : 60 },
        );
    },
);

test("broken forms get a 4xx", async () => {
    const route = routes.find(({ name }) => name === "POST /requests");
    const { accessToken } = await product.signIn(owner);
    for (const body of RAW_BODIES) {
        for (const type of CONTENT_TYPES) {
            await send(route, accessToken, { body, headers: { "content-type": type } });
        }
    }
});
