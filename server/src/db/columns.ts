import type { Instant } from "@loan-account/core";
import type { ColumnType } from "kysely";

/** A timestamptz column. It is read as an ISO string, ready for a reply. */
export type Timestamp = ColumnType<Instant, Date | Instant, Date | Instant>;
export type DefaultTimestamp = ColumnType<Instant, Date | Instant | undefined, Date | Instant>;
