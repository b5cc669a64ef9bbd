import { generateKeyPairSync, randomUUID, type KeyObject } from "node:crypto";
import { once } from "node:events";
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from "node:http";
import type { AddressInfo } from "node:net";

import { pushDataSchema } from "@bascule/domain/schemas/pushData";
import { jwtVerify } from "jose";

import { createFcmTransport } from "@/server/push/fcmTransport";
import type { FcmConfiguration } from "@/server/push/pushConfiguration";

import { buildFcmErrorBody, fcmRequestSchema } from "./fcmValidation";
import {
  createKeyDirectory,
  parseJson,
  readBody,
  type ErrorResponse,
  type FaultSelector,
  type RecordedDelivery,
  type StandInPushServer,
} from "./standInPushServer";

const PROJECT_ID = "bascule-stand-in";
const CLIENT_EMAIL = "push@bascule-stand-in.test";
const SEND_PATH = `/v1/projects/${PROJECT_ID}/messages:send`;
const TOKEN_PATH = "/token";

const PUSH_TYPES = {
  alert: "alert",
  activity: "liveactivity",
  widget_reload: "background",
} as const;

export type StandInFcm = StandInPushServer<"android"> & {
  configuration: FcmConfiguration;
  /** The access tokens that are accepted. Clear it to revoke them. */
  accessTokens: Set<string>;
};

function sendJson(response: ServerResponse, status: number, body: object) {
  response.writeHead(status, { "content-type": "application/json" });
  response.end(JSON.stringify(body));
}

function sendError(response: ServerResponse, error: ErrorResponse): void {
  const { status, reason, retryAfterSec } = error;
  if (retryAfterSec) response.setHeader("retry-after", retryAfterSec);
  sendJson(response, status, buildFcmErrorBody(status, reason));
}

async function isValidGrant(
  form: URLSearchParams,
  publicKey: KeyObject,
  tokenUrl: string,
): Promise<boolean> {
  const result = await jwtVerify(form.get("assertion") ?? "", publicKey, {
    algorithms: ["RS256"],
    issuer: CLIENT_EMAIL,
    audience: tokenUrl,
    requiredClaims: ["iat", "exp"],
  }).catch(() => null);
  return (
    form.get("grant_type") === "urn:ietf:params:oauth:grant-type:jwt-bearer" &&
    result?.payload.scope ===
      "https://www.googleapis.com/auth/firebase.messaging"
  );
}

/** FCM HTTP v1 and its token endpoint on loopback, with a new service account. */
export async function startStandInFcm(): Promise<StandInFcm> {
  const keys = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const accessTokens = new Set<string>();
  const attemptedTokens: string[] = [];
  const deliveries: RecordedDelivery<"android">[] = [];
  let selectFault: FaultSelector | null = null;

  async function issueAccessToken(body: string, response: ServerResponse) {
    const form = new URLSearchParams(body);
    if (!(await isValidGrant(form, keys.publicKey, baseUrl + TOKEN_PATH))) {
      return sendJson(response, 400, { error: "invalid_grant" });
    }
    const accessToken = randomUUID();
    accessTokens.add(accessToken);
    sendJson(response, 200, { access_token: accessToken, expires_in: 3599 });
  }

  function acceptMessage(
    { headers }: IncomingMessage,
    body: string,
    response: ServerResponse,
  ): void {
    const accessToken = /^Bearer (.+)$/.exec(headers.authorization ?? "")?.[1];
    if (!accessTokens.has(accessToken ?? "")) {
      return sendError(response, { status: 401, reason: "UNAUTHENTICATED" });
    }
    const payload = fcmRequestSchema.safeParse(parseJson(body)).data?.message;
    const pushData = pushDataSchema.safeParse(
      parseJson(payload?.data.body ?? ""),
    ).data;
    if (!payload || !pushData) {
      return sendError(response, { status: 400, reason: "INVALID_ARGUMENT" });
    }
    attemptedTokens.push(payload.token);
    const fault = selectFault?.(payload.token) ?? null;
    if (fault === null || fault === "hang_after_delivery") {
      deliveries.push({
        platform: "android",
        token: payload.token,
        pushType: PUSH_TYPES[pushData.type],
        payload,
        headers,
        receivedAtMs: performance.now(),
      });
    }
    if (fault === null) sendJson(response, 200, { name: randomUUID() });
    else if (fault === "reset") response.destroy();
    else if (typeof fault === "object") sendError(response, fault);
  }

  const server = createServer(async (request, response) => {
    const body = await readBody(request);
    const path = request.method === "POST" ? request.url : null;
    if (path === TOKEN_PATH) await issueAccessToken(body, response);
    else if (path === SEND_PATH) acceptMessage(request, body, response);
    else sendJson(response, 404, {});
  }).listen(0, "127.0.0.1");
  await once(server, "listening");

  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const keyDirectory = createKeyDirectory();
  const serviceAccountFile = keyDirectory.writeFile(
    "serviceAccount.json",
    JSON.stringify({
      project_id: PROJECT_ID,
      client_email: CLIENT_EMAIL,
      private_key: keys.privateKey.export({ type: "pkcs8", format: "pem" }),
      token_uri: baseUrl + TOKEN_PATH,
    }),
  );
  const configuration = { serviceAccountFile, baseUrl };
  return {
    configuration,
    environment: {
      FCM_SERVICE_ACCOUNT_FILE: serviceAccountFile,
      FCM_BASE_URL: baseUrl,
    },
    createTransport: () => createFcmTransport(configuration),
    accessTokens,
    attemptedTokens,
    deliveries,
    setFault(selector) {
      selectFault = selector;
    },
    async stop() {
      server.close().closeAllConnections();
      await once(server, "close");
      keyDirectory.remove();
    },
  };
}
