import { hash } from "node:crypto";
import { gzipSync } from "node:zlib";

import type { FastifyReply, FastifyRequest } from "fastify";

/** Matches `gzip` in `Accept-Encoding`, unless its quality is 0. */
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(?![.\d]*[1-9]))/;

/** A JSON response that is serialised and compressed once for all requests. */
export type EncodedDocument = { body: Buffer; gzipBody: Buffer; etag: string };

export function encodeDocument(document: unknown): EncodedDocument {
  const body = Buffer.from(JSON.stringify(document));
  return {
    body,
    gzipBody: gzipSync(body),
    // The tag is weak because both encodings share it.
    etag: `W/"${hash("sha1", body, "base64url")}"`,
  };
}

export function sendDocument(
  { headers }: FastifyRequest,
  reply: FastifyReply,
  { body, gzipBody, etag }: EncodedDocument,
): void {
  // The app sets its clock from `Date`, so a phone must not replay a response.
  reply.headers({ etag, "cache-control": "no-store", vary: "Accept-Encoding" });
  if (headers["if-none-match"]?.includes(etag)) {
    reply.code(304).send();
    return;
  }
  reply.type("application/json; charset=utf-8");
  if (ACCEPTS_GZIP.test(headers["accept-encoding"] ?? "")) {
    reply.header("content-encoding", "gzip").send(gzipBody);
  } else {
    reply.send(body);
  }
}
