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
    return databaseOver(createPool(url, { connectionTimeoutMillis: 15_000 }));
}

export function createPool(url: string, limits: pg.PoolConfig): pg.Pool {
    const types = new pg.TypeOverrides();
    for (const [id, parse] of Object.entries(columnParsers)) types.setTypeParser(Number(id), parse);
    const pool = new pg.Pool({ connectionString: url, types, keepAlive: true, ...limits });
    // A broken connection fails its query and leaves the pool; unheard, it would end the process.
    pool.on("error", () => {});
    pool.on("connect", (client) => client.on("error", () => {}));
    return pool;
}
