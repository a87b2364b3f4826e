import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

export function findOnPath(...names) {
    const folders = [...process.env.PATH.split(delimiter), "/usr/sbin"];
    return names.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
}

export function findChromium() {
    return process.env.CHROMIUM_PATH ?? findOnPath("chromium", "chromium-browser", "google-chrome");
}

/** The folder of PostgreSQL's programs, if a server is installed and not only its client. */
export function postgresBinDir() {
    const binDir = spawnSync("pg_config", ["--bindir"], { encoding: "utf8" }).stdout?.trim();
    return binDir && existsSync(join(binDir, "initdb")) ? binDir : undefined;
}
