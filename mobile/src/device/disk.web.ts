import type { Disk } from "./disk";

/** A browser may be a shared one, so nothing outlives the tab. */
export const disk: Disk = {
    readAll: async (prefix) =>
        Object.keys(sessionStorage)
            .filter((key) => key.startsWith(prefix))
            .map((key) => [key, sessionStorage.getItem(key)] as const),
    write: async (key, text) => sessionStorage.setItem(key, text),
    remove: async (keys) => keys.forEach((key) => sessionStorage.removeItem(key)),
};
