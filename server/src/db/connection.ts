import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from "kysely";
import pg from "pg";
import { columnParsers } from "./parsers";
import type { Tables } from "./tables";

export type Database = Kysely<Tables>;

export function databaseOver(pool: PostgresPool): Database {
    return new Kysely({
        dialect: new PostgresDialect({ pool }),
        plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
    });
}

export function connectPostgres(url: string): Database {
    const types = new pg.TypeOverrides();
    for (const [id, parse] of Object.entries(columnParsers)) types.setTypeParser(Number(id), parse);
    const pool = new pg.Pool({ connectionString: url, types, connectionTimeoutMillis: 2000 });
    // A broken connection fails its query and leaves the pool; unheard, it would end the process.
    pool.on("error", () => {});
    pool.on("connect", (client) => client.on("error", () => {}));
    return databaseOver(pool);
}
