import { existsSync } from "node:fs";
import fastifyStatic from "@fastify/static";
import { WEB_APP_DIR } from "../paths";
import type { Api } from "./api";

export const hasWebApp = () => existsSync(`${WEB_APP_DIR}/index.html`);

export async function serveWebApp(api: Api): Promise<void> {
    if (!hasWebApp()) return;
    await api.register(fastifyStatic, {
        root: WEB_APP_DIR,
        prefix: "/app",
        redirect: true,
        preCompressed: true,
    });
    api.get("/", (_request, reply) => reply.redirect("/app/"));
}
