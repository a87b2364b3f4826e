import type { Page } from "@loan-account/core";
import type { z } from "zod";
import { refusal } from "./errors";

/** Makes a page from up to `limit + 1` rows; the extra row shows that there is more. */
export function pageOf<Row>(
    rows: Row[],
    limit: number,
    placeOf: (row: Row) => (string | number)[],
): Page<Row> {
    const last = rows.length > limit ? rows[limit - 1] : undefined;
    const nextCursor = last
        ? Buffer.from(JSON.stringify(placeOf(last))).toString("base64url")
        : null;
    return { items: rows.slice(0, limit), nextCursor };
}

export function readCursor<Place>(
    cursor: string | undefined,
    shape: z.ZodType<Place>,
): Place | undefined {
    if (!cursor) return undefined;
    try {
        return shape.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
    } catch {
        throw refusal("cursor", "cursorInvalid");
    }
}
