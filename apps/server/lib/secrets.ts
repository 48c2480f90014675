import { createHash, randomBytes, randomInt } from "node:crypto";

export const randomToken = (bytes = 32): string => randomBytes(bytes).toString("base64url");

export const randomDigits = (length: number): string => String(randomInt(10 ** length)).padStart(length, "0");

export const digest = (...parts: string[]): string =>
  createHash("sha256").update(JSON.stringify(parts)).digest("base64url");
