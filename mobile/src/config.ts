import Constants from "expo-constants";
import { Platform } from "react-native";

const DEMO_PORT = 3000;

const extra: { apiUrl?: string; sentryDsn?: string } = Constants.expoConfig?.extra ?? {};

function defaultApiUrl(): string {
    if (Platform.OS === "web") {
        return __DEV__ ? `http://${location.hostname}:${DEMO_PORT}` : location.origin;
    }
    if (!__DEV__) throw new Error("This build has no API address. Build it with API_URL set.");
    const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "") ?? "localhost";
    return `http://${metroHost}:${DEMO_PORT}`;
}

export const config = {
    /** No trailing slash. */
    apiUrl: (extra.apiUrl || defaultApiUrl()).replace(/\/+$/, ""),
    sentryDsn: extra.sentryDsn || undefined,
    version: Constants.expoConfig?.version ?? "",
};
