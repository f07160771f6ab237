import { hash } from "node:crypto";

/** What we store in place of a value that must be recognised but never read. */
export const digest = (value: string): string => hash("sha256", value, "base64url");
