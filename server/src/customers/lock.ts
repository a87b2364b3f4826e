import type { Database } from "../db/connection";
import { ApiError } from "../http/errors";

/** Takes turns with the customer's other writes. An account erased meanwhile has no session. */
export async function lockCustomer(trx: Database, customerId: string): Promise<void> {
    const customer = await trx
        .selectFrom("customers")
        .select("id")
        .where("id", "=", customerId)
        .forNoKeyUpdate()
        .executeTakeFirst();
    if (!customer) throw new ApiError(401, "unauthenticated");
}
