// Exports the web build to mobile/dist. With --if-stale, only when its inputs have changed.
import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { runExpo } from "./expo.js";
import zlib from "node:zlib";

const root = fileURLToPath(new URL("..", import.meta.url));
const mobile = path.join(root, "mobile");
const dist = path.join(mobile, "dist");
const stampFile = path.join(dist, ".inputs");

const NOT_AN_INPUT = /^\.|^(node_modules|dist|android|ios|test)$|\.test\.|\.tsbuildinfo$/;

function filesUnder(folder) {
    return fs
        .readdirSync(folder, { withFileTypes: true })
        .filter((entry) => !NOT_AN_INPUT.test(entry.name))
        .flatMap((entry) => {
            const file = path.join(folder, entry.name);
            return entry.isDirectory() ? filesUnder(file) : [file];
        });
}

function hashOfInputs() {
    const hash = createHash("sha256").update(
        JSON.stringify([process.env.API_URL, process.env.SENTRY_DSN]),
    );
    const files = [
        ...filesUnder(mobile),
        ...filesUnder(path.join(root, "core")),
        path.join(root, "package-lock.json"),
        fileURLToPath(import.meta.url),
    ];
    for (const file of files.filter(fs.existsSync).sort()) {
        hash.update(path.relative(root, file)).update(fs.readFileSync(file));
    }
    return hash.digest("hex");
}

/** Metro ends each module with `},ID,DEPENDENCIES);`. Gives null when a chunk reads otherwise. */
function moduleIds(file) {
    const code = fs.readFileSync(file, "utf8");
    const ends = [...code.matchAll(/\},(\d+),(\[[^\][]*\]|\{"0":.*\})\);$/gm)];
    if (ends.length !== code.match(/^__d\(/gm)?.length) return null;
    return {
        defined: ends.map(([, id]) => id),
        used: ends.flatMap(([, , dependencies]) => dependencies.match(/\d+/g) ?? []),
    };
}

/** The chunks that use nothing of the shared one, such as Hindi's strings. */
function standaloneChunks(sharedName) {
    const folder = path.join(dist, "_expo/static/js/web");
    const shared = moduleIds(path.join(folder, sharedName))?.defined;
    if (!shared) return [];
    return fs
        .readdirSync(folder)
        .filter((name) =>
            moduleIds(path.join(folder, name))?.used.every((id) => !shared.includes(id)),
        );
}

/** See mobile/src/device/sharedChunk.web.ts, which loads the chunk when it is first needed. */
function deferSharedChunk() {
    const page = path.join(dist, "index.html");
    const html = fs.readFileSync(page, "utf8");
    const script = /<script src="([^"]*\/__common-[^"]*)"[^>]*><\/script>/.exec(html);
    if (!script) return;
    const standalone = standaloneChunks(path.basename(script[1])).join(" ");
    const meta = `<meta name="shared-chunk" content="${script[1]}" data-standalone="${standalone}" />`;
    fs.writeFileSync(page, html.replace(script[0], "").replace("</head>", `${meta}</head>`));
}

/** The server sends these copies to browsers that accept them. */
function compressText() {
    const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 };
    for (const name of fs.readdirSync(dist, { recursive: true })) {
        if (!/\.(js|css)$/.test(name)) continue;
        const file = path.join(dist, name);
        const text = fs.readFileSync(file);
        fs.writeFileSync(`${file}.gz`, zlib.gzipSync(text, { level: 9 }));
        fs.writeFileSync(`${file}.br`, zlib.brotliCompressSync(text, { params }));
    }
}

const inputs = hashOfInputs();
const isFresh = fs.existsSync(stampFile) && fs.readFileSync(stampFile, "utf8") === inputs;

if (!(isFresh && process.argv.includes("--if-stale"))) {
    runExpo("export", "--platform", "web");
    deferSharedChunk();
    compressText();
    fs.writeFileSync(stampFile, inputs);
}
