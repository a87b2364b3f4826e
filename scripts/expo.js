import { spawnSync } from "node:child_process";
import { createRequire } from "node:module";

const mobile = new URL("../mobile/", import.meta.url);

/** Runs Expo's command line for a production build, with no network, and exits if it fails. */
export function runExpo(...args) {
    const expo = createRequire(mobile).resolve("expo/bin/cli");
    const { status } = spawnSync(process.execPath, [expo, ...args], {
        cwd: mobile,
        // Standard output is left to the caller: `npm pack` prints its tarball's name there.
        stdio: ["ignore", process.stderr, process.stderr],
        env: {
            ...process.env,
            NODE_ENV: "production",
            EXPO_OFFLINE: "1",
            EXPO_NO_TELEMETRY: "1",
            CI: "1",
        },
    });
    if (status !== 0) process.exit(status ?? 1);
}
