import { defineConfig } from "@playwright/test";
import { findChromium } from "./scripts/programs.js";

export default defineConfig({
    testDir: "e2e",
    globalSetup: "./e2e/support/setup.ts",
    workers: 2,
    timeout: 120_000,
    expect: { timeout: 20_000 },
    forbidOnly: Boolean(process.env.CI),
    reporter: "list",
    use: {
        viewport: { width: 390, height: 844 },
        locale: "en-IN",
        actionTimeout: 20_000,
        screenshot: "only-on-failure",
        launchOptions: { executablePath: findChromium() },
    },
});
