import swagger from "@fastify/swagger";
import swaggerUi from "@fastify/swagger-ui";
import { errorSchema } from "@loan-account/core/schemas";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import type { Api } from "./api";

/** Makes OpenAPI from the schemas of the routes registered after this. */
export async function describeRoutes(api: Api): Promise<void> {
    await api.register(swagger, {
        openapi: {
            info: { title: "Loan Account API", version: "1", description: "Money is in paise." },
            components: { securitySchemes: { accessToken: { type: "http", scheme: "bearer" } } },
        },
        transform: (document) => {
            const { schema, route } = document;
            if (!schema?.response) return { ...document, schema: { hide: true } };
            const security = route.config?.access === "public" ? [] : [{ accessToken: [] }];
            const response = { ...schema.response, default: errorSchema };
            return jsonSchemaTransform({ ...document, schema: { ...schema, security, response } });
        },
    });
}

export async function serveDocs(pages: Api): Promise<void> {
    await pages.register(swaggerUi, { routePrefix: "/docs" });
}
