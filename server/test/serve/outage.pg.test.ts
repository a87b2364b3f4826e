import { once } from "node:events";
import { connect, createServer } from "node:net";
import { afterAll, beforeAll, expect, test } from "vitest";
import { buildApp } from "../../src/app";
import { connectForServing } from "../../src/db/serving";
import { startProduct } from "../support/product";

/** Stands between the API and PostgreSQL, and is "up", "down" or "silent". */
async function startLink(databaseUrl) {
    const url = new URL(databaseUrl);
    const port = Number(url.port);
    const sockets = [];
    let state = "up";
    const server = createServer((near) => {
        if (state === "down") return near.destroy();
        const far = connect(port, "127.0.0.1");
        for (const [from, to] of [
            [near, far],
            [far, near],
        ]) {
            sockets.push(from);
            from.on("data", (chunk) => state === "up" && to.write(chunk));
            from.on("error", () => {}).on("close", () => to.destroy());
        }
    });
    await once(server.listen(0, "127.0.0.1"), "listening");
    url.port = server.address().port;
    function become(next) {
        state = next;
        if (state === "down") sockets.splice(0).forEach((socket) => socket.destroy());
    }
    return { url: url.href, become, close: () => (become("down"), server.close()) };
}

let product, link, db, app, headers;
beforeAll(async () => {
    product = await startProduct({ postgres: true, now: "2027-03-10T06:00:00Z" });
    const customer = await product.addCustomer();
    await product.addLoan(customer);
    headers = { authorization: `Bearer ${(await product.signIn(customer)).accessToken}` };
    link = await startLink(product.databaseUrl);
    db = connectForServing(link.url, { DATABASE_POOL_SIZE: 2, DATABASE_TIMEOUT_MS: 1000 });
    app = await buildApp({ ...product.services, db }, { write() {} });
});
afterAll(async () => {
    link.close();
    await db.destroy();
    await product.stop();
});

const CALLS = [
    { url: "/loans" },
    { url: "/me" },
    { url: "/ready" },
    { url: "/auth/logout", method: "POST", body: { refreshToken: "unknown" } },
    { url: "/auth/refresh", method: "POST", body: { refreshToken: "unknown" } },
];
const callAll = () => Promise.all(CALLS.map((call) => app.inject({ ...call, headers })));
const expectWorking = () =>
    expect
        .poll(async () => (await callAll()).map((each) => each.statusCode), { timeout: 60_000 })
        .toEqual([200, 200, 200, 204, 401]);

test.each(["down", "silent"])(
    "with the database %s, calls get 503 and the API recovers by itself",
    async (state) => {
        await expectWorking();
        link.become(state);
        for (const reply of await callAll()) {
            expect([reply.statusCode, reply.json().code]).toEqual([503, "unavailable"]);
        }
        expect((await app.inject("/health")).statusCode).toBe(200);
        link.become("up");
        await expectWorking();
    },
);
