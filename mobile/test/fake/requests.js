import { randomUUID } from "node:crypto";
import { newRequestSchema } from "@loan-account/core/schemas";

import { parse, refuse } from "./refuse";

export const seed = () => ({ requests: [] });

const own = ({ db, customer }) => db.requests.filter((one) => one.customerId === customer.id);

export const routes = {
    "GET /requests": (call) => ({ items: own(call), nextCursor: null }),
    "GET /requests/:id": (call) =>
        own(call).find(({ id }) => id === call.params.id) ?? refuse(404, "notFound"),
    "POST /requests": ({ db, customer, body, now }) => {
        const at = new Date(now).toISOString();
        db.requests.unshift({
            ...parse(newRequestSchema, body),
            id: randomUUID(),
            requestNo: 10_001 + db.requests.length,
            customerId: customer.id,
            asksDeletion: false,
            status: "submitted",
            timeline: [{ status: "submitted", at }],
            attachments: [],
            comments: [],
            createdAt: at,
            updatedAt: at,
        });
        return db.requests[0];
    },
};
