import { readdirSync, readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import { afterAll, beforeAll, expect, test } from "vitest";
import { asBackOffice } from "../../src/db/scope";
import {
    answersFrom,
    createOwnedDatabase,
    createRoles,
    dump,
    fillWithSamples,
    restore,
    withDatabase,
} from "../support/backups";
import { startPostgres } from "../support/postgres";

const FIXTURES = new URL("../fixtures/", import.meta.url);
const releases = readdirSync(FIXTURES).flatMap((name) => /^(.*)\.dump$/.exec(name)?.[1] ?? []);

// A cluster of its own, which has only the roles that the manual says to make.
let cluster;
beforeAll(async () => {
    cluster = await startPostgres();
    createRoles(cluster.baseUrl);
});
afterAll(() => cluster.remove());

function restored(name, archive) {
    const url = createOwnedDatabase(cluster.baseUrl, name);
    restore(url, archive);
    return url;
}

test("a backup restores to the same answers, sessions and rights", async () => {
    const source = createOwnedDatabase(cluster.baseUrl, "source");
    const tokens = await withDatabase(source, fillWithSamples);
    const read = (db) => answersFrom(db, tokens, ["instalments", "payments", "ledger"]);
    const before = await withDatabase(source, read);
    expect(before.flatMap((replies) => replies["/loans"].items).length).toBeGreaterThan(0);

    await withDatabase(restored("copy", dump(source)), async (db) => {
        expect(await read(db)).toEqual(before);
        const asStaff = (table) =>
            asBackOffice(db, new Date(), (trx) => trx.selectFrom(table).selectAll().execute());
        expect(await asStaff("customers")).toHaveLength(tokens.length);
        await expect(asStaff("refreshTokens")).rejects.toThrow("permission denied");
    });
});

test("the database of each release opens, and gives the answers that it gave then", async () => {
    expect(releases).toContain("0.1.0");
    for (const [index, release] of releases.entries()) {
        const file = (ending) => readFileSync(new URL(`${release}.${ending}`, FIXTURES));
        const { tokens, answers } = JSON.parse(gunzipSync(file("answers.json.gz")));
        const url = restored(`release_${index}`, file("dump"));
        expect(await withDatabase(url, (db) => answersFrom(db, tokens))).toMatchObject(answers);
    }
});
