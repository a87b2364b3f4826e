import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
    name: "Loan Account",
    slug: "loan-account",
    version: "0.1.0",
    userInterfaceStyle: "automatic",
    web: { output: "single" },
    experiments: { baseUrl: "/app" },
    extra: { apiUrl: process.env.API_URL, sentryDsn: process.env.SENTRY_DSN },
};

export default config;
