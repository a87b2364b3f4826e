import "expo";

// Expo puts the code that lazy screens share (zod, Formik) in one chunk and loads it at launch.
// scripts/build-web.js turns that script tag into a meta tag, and this loads the chunk just
// before the first one that needs it, which keeps it off the way to Home.

const runtime = globalThis as { __loadBundleAsync?: (path: string) => Promise<void> };
const loadChunk = runtime.__loadBundleAsync;
const shared = document.querySelector<HTMLMetaElement>("meta[name=shared-chunk]");

if (loadChunk && shared) {
    const standalone = shared.dataset.standalone?.split(" ") ?? [];
    runtime.__loadBundleAsync = async (path) => {
        if (!standalone.includes(path.slice(path.lastIndexOf("/") + 1)))
            await loadChunk(shared.content);
        await loadChunk(path);
    };
}
