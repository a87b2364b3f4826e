import { z } from "zod";

/** A comma-separated list. */
function listOf(item: z.ZodType<string, string>) {
    return z
        .string()
        .transform((text) => text.split(",").map((each) => each.trim()))
        .pipe(z.array(item))
        .default([]);
}

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], "must be an address or range");

export const httpSettings = {
    TRUSTED_PROXIES: listOf(proxy),
};
