import type { DeviceSession, Page } from "@loan-account/core";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { forgetSession, signOut } from "../session/signOut";
import { api } from "./client";
import { ApiError } from "./errors";
import { apiQuery } from "./queries";

const devicesQuery = apiQuery<Page<DeviceSession>>(["devices"], "/auth/sessions");

export function useDevices() {
    return useQuery(devicesQuery);
}

export function useSignOutDevices() {
    const client = useQueryClient();
    return useMutation({
        async mutationFn(target: DeviceSession | "all") {
            if (target === "all") {
                await api.delete("/auth/sessions");
                return forgetSession({ endedByServer: false });
            }
            if (target.current) return signOut();
            await api.delete(`/auth/sessions/${target.id}`).catch((error: unknown) => {
                const alreadyGone = error instanceof ApiError && error.code === "notFound";
                if (!alreadyGone) throw error;
            });
            await client.invalidateQueries(devicesQuery);
        },
    });
}
