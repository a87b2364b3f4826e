import "expo";

// Expo puts the code that lazy screens share (zod, Formik) in one chunk and loads it at launch.
// scripts/build-web.js turns that script tag into a meta tag, and this loads the chunk just
// before the first lazy screen instead, which keeps it off the way to Home.

const runtime = globalThis as { __loadBundleAsync?: (path: string) => Promise<void> };
const loadChunk = runtime.__loadBundleAsync;
const sharedPath = document.querySelector<HTMLMetaElement>("meta[name=shared-chunk]")?.content;

if (loadChunk && sharedPath) {
    runtime.__loadBundleAsync = (path) => loadChunk(sharedPath).then(() => loadChunk(path));
}
