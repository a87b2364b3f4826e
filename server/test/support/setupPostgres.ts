import { connectPostgres } from "../../src/db/connection";
import { migrate } from "../../src/db/migrate";
import { createPostgresDatabase, POSTGRES_TEMPLATE } from "./databases";
import { startPostgres } from "./postgres";

export async function setup() {
    const cluster = await startPostgres();
    process.env.TEST_POSTGRES_URL = cluster.baseUrl;
    try {
        const db = connectPostgres(await createPostgresDatabase("template0", POSTGRES_TEMPLATE));
        await migrate(db).finally(() => db.destroy());
    } catch (error) {
        cluster.remove();
        throw error;
    }
    return cluster.remove;
}
