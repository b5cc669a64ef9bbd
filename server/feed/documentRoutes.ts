import { buildDisplayStatus } from "@bascule/domain/displayStatus/displayStatus";
import {
  localeSchema,
  type Locale,
  type Localized,
} from "@bascule/domain/schemas/common";
import type { FastifyInstance } from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import { z } from "zod";

import {
  encodeDocument,
  sendDocument,
  type EncodedDocument,
} from "../http/encodedDocument";
import { buildSnapshot, listBridges } from "./feedState";
import { cacheByState, type FeedSource } from "./stateCache";

const displayStatusQuerySchema = z.object({
  locale: localeSchema.default("en"),
});

/** Registers the routes that answer from memory. */
export function registerDocumentRoutes(
  app: FastifyInstance,
  source: FeedSource,
): void {
  function cacheDisplayStatus(locale: Locale): () => EncodedDocument {
    return cacheByState(source, (state, nowMs) =>
      encodeDocument(
        buildDisplayStatus({ bridges: listBridges(state), locale, nowMs }),
      ),
    );
  }

  const getSnapshot = cacheByState(source, (state, nowMs) =>
    encodeDocument(buildSnapshot(state, nowMs)),
  );
  const displayStatusGetters: Localized<() => EncodedDocument> = {
    en: cacheDisplayStatus("en"),
    fr: cacheDisplayStatus("fr"),
    es: cacheDisplayStatus("es"),
  };

  app.get("/snapshot", (request, reply) => {
    sendDocument(request, reply, getSnapshot());
  });
  app
    .withTypeProvider<ZodTypeProvider>()
    .get(
      "/display-status",
      { schema: { querystring: displayStatusQuerySchema } },
      (request, reply) => {
        const getDocument = displayStatusGetters[request.query.locale];
        sendDocument(request, reply, getDocument());
      },
    );
}
