import { hash, randomBytes } from "node:crypto";

export function randomToken(): string {
  return randomBytes(32).toString("base64url");
}

export function digest(secret: string): string {
  return hash("sha256", secret, "base64url");
}
