import type {
    Instant,
    NewReferral,
    Page,
    Referral,
    ReferralFilter,
    ReferralSearch,
    ReferralSummary,
} from "@loan-account/core";
import {
    useMutation,
    useQuery,
    useQueryClient,
    type InfiniteData,
    type QueryClient,
} from "@tanstack/react-query";

import { api } from "./client";
import { apiQuery, pagedQuery } from "./queries";

const PAGE_SIZE = 50;
const EXPORT_PAGE_SIZE = 100;
const ALL = { queryKey: ["referrals"] };
const LISTS = { queryKey: ["referrals", "list"] };

export const isFiltered = (filter: ReferralFilter) => Object.values(filter).some(Boolean);

export const referralsQuery = (filter: ReferralFilter = {}) =>
    pagedQuery<Page<Referral>>(["referrals", "list", filter], "/referrals", {
        params: { ...filter, limit: PAGE_SIZE },
        persist: !isFiltered(filter),
    });

export const referralSummaryQuery = (search: ReferralSearch = {}) =>
    apiQuery<ReferralSummary>(["referrals", "summary", search], "/referrals/summary", {
        params: search,
        persist: !isFiltered(search),
    });

export const refreshReferrals = (client: QueryClient, options?: { cancelRefetch: boolean }) =>
    client.invalidateQueries(ALL, options);

/** For the tab's badge. */
export function useUnseenReferrals(): number {
    return useQuery({ ...referralSummaryQuery(), select: ({ counts }) => counts.unseen }).data ?? 0;
}

/** The newest copy of a referral, which may be a list's: it opens at once, and offline. */
export function useReferral(id: string) {
    const client = useQueryClient();
    const query = useQuery(apiQuery<Referral>(["referrals", id], `/referrals/${id}`));
    let newest = { data: query.data, dataUpdatedAt: query.dataUpdatedAt };
    for (const [key, list] of client.getQueriesData<InfiniteData<Page<Referral>>>(LISTS)) {
        const data = list?.pages.flatMap((page) => page.items).find((item) => item.id === id);
        const dataUpdatedAt = client.getQueryState(key)?.dataUpdatedAt ?? 0;
        if (data && dataUpdatedAt > newest.dataUpdatedAt) {
            newest = { data, dataUpdatedAt };
        }
    }
    const { error, fetchStatus, refetch } = query;
    return { ...newest, error, fetchStatus, refetch };
}

export function useRefer() {
    const client = useQueryClient();
    return useMutation({
        mutationFn: (friend: NewReferral) => api.create<Referral>("/referrals", friend),
        // A refusal may mean that another phone has used up the quota.
        onSettled: () => void refreshReferrals(client),
    });
}

export function useMarkReferralsSeen() {
    const client = useQueryClient();
    return useMutation({
        mutationFn: (upTo: Instant) => api.post<ReferralSummary>("/referrals/seen", { upTo }),
        onSuccess(summary) {
            client.setQueryData(referralSummaryQuery().queryKey, summary);
            void client.invalidateQueries(LISTS);
        },
    });
}

export async function fetchAllReferrals(filter: ReferralFilter): Promise<Referral[]> {
    const referrals: Referral[] = [];
    let cursor: string | null = null;
    do {
        const params = { ...filter, limit: EXPORT_PAGE_SIZE, cursor };
        const page: Page<Referral> = await api.get("/referrals", params);
        referrals.push(...page.items);
        cursor = page.nextCursor;
    } while (cursor);
    return referrals;
}
