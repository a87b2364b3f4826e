type Stop = () => Promise<unknown>;

/**
 * Starts a long-running command and waits for SIGINT or SIGTERM. What `start` registered is then
 * stopped, last first, and also when `start` fails halfway.
 */
export async function untilStopped(
    start: (onStop: (stop: Stop) => void) => Promise<void>,
): Promise<void> {
    const stops: Stop[] = [];
    // npm and the terminal both pass a signal on, so a repeat must not cut the shutdown short.
    const signalled = new Promise((resolve) =>
        process.on("SIGINT", resolve).on("SIGTERM", resolve),
    );
    try {
        await start((stop) => stops.unshift(stop));
        await signalled;
    } finally {
        for (const stop of stops) await stop();
    }
}
