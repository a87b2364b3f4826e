import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

export function findOnPath(...names) {
    const folders = [...process.env.PATH.split(delimiter), "/usr/sbin"];
    return names.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
}

export function findChromium() {
    return process.env.CHROMIUM_PATH ?? findOnPath("chromium", "chromium-browser", "google-chrome");
}
