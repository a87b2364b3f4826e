import type { QueryClient } from "@tanstack/react-query";

import { openQueryCache, type Replies } from "../api/queryCache";
import { shelf, type Shelf } from "../device/saved";
import { WIPES } from "./wipes";

/** Everything that the app holds for one customer, from sign-in to logout. */
export interface Account {
    customerId: string;
    shelf: Shelf;
    queries: QueryClient;
    replies: Replies;
}

export function openAccount(customerId: string): Account {
    const own = shelf(`customer/${customerId}/`);
    const replies: Replies = new Map();
    return { customerId, shelf: own, replies, queries: openQueryCache(own, replies) };
}

/** With no account, clears whatever a logout that was cut short left behind. */
export async function wipeCustomerData(account?: Account): Promise<void> {
    const emptied = [account?.shelf.destroy(), shelf("customer/").destroy()];
    account?.queries.clear();
    account?.replies.clear();
    await Promise.allSettled([...emptied, ...WIPES.map(async (wipe) => wipe())]);
}
