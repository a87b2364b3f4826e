import type { Application, Eligibility, NewApplication, Page } from "@loan-account/core";
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { api } from "./client";
import { apiQuery, pagedQuery } from "./queries";

const listQuery = pagedQuery<Page<Application>>(["applications", "list"], "/applications");

const eligibilityQuery = apiQuery<Eligibility>(
    ["applications", "eligibility"],
    "/applications/eligibility",
);

const applicationQuery = (id: string) =>
    apiQuery<Application>(["applications", id], `/applications/${id}`);

export const useApplications = () => useInfiniteQuery(listQuery);

export const useEligibility = () => useQuery(eligibilityQuery);

/** Starts from the list's copy, so that it opens offline. */
export function useApplication(id: string) {
    const list = useQueryClient().getQueryState(listQuery.queryKey);
    return useQuery({
        ...applicationQuery(id),
        initialData: () =>
            list?.data?.pages.flatMap((page) => page.items).find((item) => item.id === id),
        initialDataUpdatedAt: list?.dataUpdatedAt,
    });
}

function useRememberApplication() {
    const client = useQueryClient();
    return async (application: Application) => {
        const { queryKey } = applicationQuery(application.id);
        // A read that began before the change would bring the old record back.
        await client.cancelQueries({ queryKey });
        client.setQueryData(queryKey, application);
        void client.invalidateQueries(listQuery);
        void client.invalidateQueries(eligibilityQuery);
    };
}

export function useApply() {
    return useMutation({
        mutationFn: (terms: NewApplication) => api.create<Application>("/applications", terms),
        onSuccess: useRememberApplication(),
    });
}

export function useShareWithReferrer(id: string) {
    return useMutation({
        mutationFn: (shareWithReferrer: boolean) =>
            api.put<Application>(`/applications/${id}/sharing`, { shareWithReferrer }),
        onSuccess: useRememberApplication(),
    });
}
