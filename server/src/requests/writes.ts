import type { NewRequest, RequestComment, RequestDetail } from "@loan-account/core";
import { lockCustomer } from "../customers/lock";
import type { Database } from "../db/connection";
import { violates } from "../db/errors";
import { asCustomer } from "../db/scope";
import type { Viewer } from "../http/access";
import { found, refusal } from "../http/errors";
import { createOnce, type Attempt } from "../http/idempotency";
import { checkAllowance } from "./allowance";
import { readRequest } from "./reads";
import type { Photo } from "./upload";

export function raiseRequest(
    db: Database,
    viewer: Viewer,
    attempt: Attempt,
    request: NewRequest,
    photos: Photo[],
): Promise<RequestDetail> {
    const { customerId } = viewer;
    return asCustomer(db, viewer, async (trx) => {
        await lockCustomer(trx, customerId);
        const id = await createOnce(trx, attempt, async () => {
            if (request.loanId) await requireOwn(trx, "loans", customerId, request.loanId);
            const photoBytes = photos.reduce((sum, { content }) => sum + content.length, 0);
            await checkAllowance(trx, viewer, { requests: 1, photoBytes });
            const { id: requestId } = await trx
                .insertInto("serviceRequests")
                .values({ ...request, customerId })
                .returning("id")
                .executeTakeFirstOrThrow();
            const rows = photos.map((photo, at) => ({ ...photo, requestId, position: at + 1 }));
            if (rows.length > 0) await trx.insertInto("attachments").values(rows).execute();
            return requestId;
        });
        return readRequest(trx, customerId, id);
    });
}

export async function addComment(
    db: Database,
    viewer: Viewer,
    attempt: Attempt,
    comment: { requestId: string; text: string },
): Promise<RequestComment> {
    try {
        return await asCustomer(db, viewer, async (trx) => {
            await lockCustomer(trx, viewer.customerId);
            const id = await createOnce(trx, attempt, async () => {
                await requireOwn(trx, "serviceRequests", viewer.customerId, comment.requestId);
                await checkAllowance(trx, viewer, { comments: 1 });
                const added = await trx
                    .insertInto("requestComments")
                    .values({ ...comment, author: "customer" })
                    .returning("id")
                    .executeTakeFirstOrThrow();
                return added.id;
            });
            return trx
                .selectFrom("requestComments")
                .selectAll()
                .where("id", "=", id)
                .executeTakeFirstOrThrow();
        });
    } catch (error) {
        if (!violates(error, "a finished request takes no comments")) throw error;
        throw refusal("text", "commentsClosed");
    }
}

async function requireOwn(
    trx: Database,
    table: "loans" | "serviceRequests",
    customerId: string,
    id: string,
) {
    found(
        await trx
            .selectFrom(table)
            .select("id")
            .where("id", "=", id)
            .where("customerId", "=", customerId)
            .executeTakeFirst(),
    );
}
