import { hash, randomBytes } from "node:crypto";

export function newToken(): string {
    return randomBytes(32).toString("base64url");
}

/** Tokens are random and long, so a plain hash is enough to make a stolen table useless. */
export function hashToken(token: string): string {
    return hash("sha256", token, "base64url");
}
