import { createPrivateKey } from "node:crypto";
import { readFileSync } from "node:fs";

import { MINUTE_MS, SECOND_MS } from "@bascule/domain/time/durations";
import axios from "axios";
import { SignJWT } from "jose";
import { z } from "zod";

import { PUSH_TIMEOUT_MS } from "./pushTransport";

const MESSAGING_SCOPE = "https://www.googleapis.com/auth/firebase.messaging";
const JWT_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer";
const RENEWAL_LEAD_MS = 5 * MINUTE_MS;

const serviceAccountSchema = z.object({
  project_id: z.string().min(1),
  client_email: z.string().min(1),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
  token_uri: z.url(),
});
export type ServiceAccount = z.output<typeof serviceAccountSchema>;

const tokenResponseSchema = z.object({
  access_token: z.string(),
  expires_in: z.number(),
});

export function readServiceAccount(filePath: string): ServiceAccount {
  return serviceAccountSchema.parse(JSON.parse(readFileSync(filePath, "utf8")));
}

async function requestAccessToken(account: ServiceAccount) {
  const assertion = await new SignJWT({ scope: MESSAGING_SCOPE })
    .setProtectedHeader({ alg: "RS256", typ: "JWT" })
    .setIssuer(account.client_email)
    .setAudience(account.token_uri)
    .setIssuedAt()
    .setExpirationTime("1h")
    .sign(account.private_key);
  const response = await axios.post(
    account.token_uri,
    new URLSearchParams({ grant_type: JWT_GRANT_TYPE, assertion }),
    { signal: AbortSignal.timeout(PUSH_TIMEOUT_MS) },
  );
  return tokenResponseSchema.parse(response.data);
}

export type AccessTokenCache = {
  /** Concurrent callers share one request. A failed request is not cached. */
  getToken(): Promise<string>;
  invalidate(): void;
};

/** Google compares these times with its own clock, so they use the real one. */
export function createAccessTokenCache(
  account: ServiceAccount,
): AccessTokenCache {
  let cachedToken: Promise<string> | null = null;
  let renewAtMs = Infinity;

  async function renewToken(): Promise<string> {
    renewAtMs = Infinity;
    try {
      const response = await requestAccessToken(account);
      renewAtMs =
        Date.now() + response.expires_in * SECOND_MS - RENEWAL_LEAD_MS;
      return response.access_token;
    } catch (error) {
      cachedToken = null;
      throw error;
    }
  }

  return {
    getToken() {
      if (cachedToken === null || Date.now() >= renewAtMs) {
        cachedToken = renewToken();
      }
      return cachedToken;
    },
    invalidate() {
      cachedToken = null;
    },
  };
}
