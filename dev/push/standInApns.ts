import { generateKeyPairSync, type KeyObject } from "node:crypto";
import { once } from "node:events";
import {
  createSecureServer,
  type IncomingHttpHeaders,
  type ServerHttp2Session,
  type ServerHttp2Stream,
} from "node:http2";
import type { AddressInfo } from "node:net";

import { jwtVerify } from "jose";
import { generate } from "selfsigned";

import { createApnsTransport } from "@/server/push/apnsTransport";
import type { ApnsConfiguration } from "@/server/push/pushConfiguration";

import { findApnsRequestError } from "./apnsValidation";
import type { PushDelivery } from "./pushDelivery";
import {
  createKeyDirectory,
  readBody,
  type ErrorResponse,
  type FaultSelector,
  type RecordedDelivery,
  type StandInPushServer,
} from "./standInPushServer";

const HOST = "127.0.0.1";
const KEY_ID = "STANDINKEY";
const TEAM_ID = "STANDINDEV";
const BUNDLE_ID = "test.bascule.app";
const MAX_CONCURRENT_STREAMS = 1000;
const IP_ADDRESS_NAME_TYPE = 7;

export type StandInApns = StandInPushServer<"ios"> & {
  configuration: ApnsConfiguration;
  certificate: string;
  /** Counts closed connections too. */
  getConnectionCount(): number;
};

function generateCertificate() {
  return generate([{ name: "commonName", value: "APNs stand-in" }], {
    keyType: "ec",
    algorithm: "sha256",
    extensions: [
      {
        name: "subjectAltName",
        altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: HOST }],
      },
    ],
  });
}

async function verifyProviderToken(
  authorization: string,
  publicKey: KeyObject,
): Promise<boolean> {
  const jwt = /^bearer (.+)$/.exec(authorization)?.[1] ?? "";
  const options = { algorithms: ["ES256"], issuer: TEAM_ID, maxTokenAge: "1h" };
  return jwtVerify(jwt, publicKey, options).then(
    ({ protectedHeader }) => protectedHeader.kid === KEY_ID,
    () => false,
  );
}

/** Verifies each distinct provider token once. */
function createAuthenticator(publicKey: KeyObject) {
  const validityByHeader = new Map<string, Promise<boolean>>();
  return async (authorization?: string): Promise<ErrorResponse | null> => {
    if (!authorization) return { status: 403, reason: "MissingProviderToken" };
    const validity =
      validityByHeader.get(authorization) ??
      verifyProviderToken(authorization, publicKey);
    validityByHeader.set(authorization, validity);
    return (await validity)
      ? null
      : { status: 403, reason: "InvalidProviderToken" };
  };
}

function sendResponse(stream: ServerHttp2Stream, error: ErrorResponse | null) {
  if (stream.destroyed) return;
  stream.respond({ ":status": error?.status ?? 200 }, { endStream: !error });
  if (!error) return;
  const timestamp = error.status === 410 ? Date.now() : undefined;
  stream.end(JSON.stringify({ reason: error.reason, timestamp }));
}

/** An HTTP/2 server on loopback, with a new certificate and signing key. */
export async function startStandInApns(): Promise<StandInApns> {
  const signingKeys = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const authenticate = createAuthenticator(signingKeys.publicKey);
  const { cert, private: key } = await generateCertificate();
  const sessions = new Set<ServerHttp2Session>();
  const attemptedTokens: string[] = [];
  const deliveries: RecordedDelivery<"ios">[] = [];
  let selectFault: FaultSelector | null = null;

  async function handleStream(
    stream: ServerHttp2Stream,
    headers: IncomingHttpHeaders,
  ): Promise<void> {
    // A client that times out or dies resets its streams.
    stream.on("error", () => {});
    const body = await readBody(stream);
    const error =
      (await authenticate(headers.authorization)) ??
      findApnsRequestError(headers, body, BUNDLE_ID);
    if (error) return sendResponse(stream, error);

    const token = String(headers[":path"]).replace("/3/device/", "");
    attemptedTokens.push(token);
    const fault = selectFault?.(token) ?? null;
    if (fault === null || fault === "hang_after_delivery") {
      deliveries.push({
        platform: "ios",
        token,
        pushType: headers["apns-push-type"] as PushDelivery["pushType"],
        payload: JSON.parse(body),
        headers,
        receivedAtMs: performance.now(),
      });
    }
    if (fault === "reset") stream.session?.destroy();
    if (typeof fault !== "string") sendResponse(stream, fault);
  }

  const settings = { maxConcurrentStreams: MAX_CONCURRENT_STREAMS };
  const server = createSecureServer({ cert, key, settings })
    .on("session", (session) => sessions.add(session))
    .on("stream", handleStream)
    .listen(0, HOST);
  await once(server, "listening");

  const keyDirectory = createKeyDirectory();
  const configuration = {
    host: HOST,
    port: (server.address() as AddressInfo).port,
    keyFile: keyDirectory.writeFile(
      "key.p8",
      signingKeys.privateKey.export({ type: "pkcs8", format: "pem" }),
    ),
    keyId: KEY_ID,
    teamId: TEAM_ID,
    bundleId: BUNDLE_ID,
  };
  return {
    configuration,
    certificate: cert,
    getConnectionCount: () => sessions.size,
    environment: {
      APNS_ADDRESS: `${HOST}:${configuration.port}`,
      APNS_KEY_FILE: configuration.keyFile,
      APNS_KEY_ID: KEY_ID,
      APNS_TEAM_ID: TEAM_ID,
      APNS_BUNDLE_ID: BUNDLE_ID,
      NODE_EXTRA_CA_CERTS: keyDirectory.writeFile("certificate.pem", cert),
    },
    createTransport: () => createApnsTransport(configuration, [cert]),
    attemptedTokens,
    deliveries,
    setFault(selector) {
      selectFault = selector;
    },
    async stop() {
      sessions.forEach((session) => session.destroy());
      server.close();
      await once(server, "close");
      keyDirectory.remove();
    },
  };
}
