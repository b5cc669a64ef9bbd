import { findCatalogBridge } from "@bascule/domain/catalog/bridges";
import {
  activityRegistrationSchema,
  installRegistrationSchema,
  subscriptionOptionsSchema,
  widgetRegistrationSchema,
} from "@bascule/domain/schemas/install";
import type { Clock } from "@bascule/domain/time/instants";
import type { FastifyInstance, FastifyRequest } from "fastify";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";

import type { Database } from "../database/database";
import { RequestError } from "../http/requestError";
import { loadAlertHistory } from "../push/deliveryRepository";
import {
  deleteActivity,
  registerActivity,
  requestActivityUpdates,
} from "./activityRegistration";
import { addInstallGuard, getInstallId } from "./installAuthentication";
import {
  deleteInstall,
  markInstallSeen,
  saveInstall,
} from "./installRepository";
import { deleteSubscription, saveSubscription } from "./subscriptionRepository";
import { saveWidgets } from "./widgetRepository";

type Dependencies = { database: Database; clock: Clock };
type Routes = FastifyPluginAsyncZod<Dependencies>;

const NO_CONTENT = 204;

const identifierSchema = z.string().regex(/^[\w:.-]{1,100}$/);
const bridgeParamsSchema = z.object({ bridgeId: identifierSchema });
const activityParamsSchema = z.object({ activityId: identifierSchema });

function isCatalogBridge(bridgeId: string): boolean {
  return findCatalogBridge(bridgeId) !== undefined;
}

function assertCatalogBridge(bridgeId: string): void {
  if (isCatalogBridge(bridgeId)) return;
  throw new RequestError("bridge_not_found", "bridgeId is not a known bridge");
}

/** Runs `action` in a transaction that locks the install of `request`. */
function runForInstall<Result>(
  { database, clock }: Dependencies,
  request: FastifyRequest,
  action: (transaction: Database, installId: string) => Promise<Result>,
): Promise<Result> {
  const installId = getInstallId(request);
  return database.transaction().execute(async (transaction) => {
    if (!(await markInstallSeen(transaction, installId, clock()))) {
      throw new RequestError("install_not_found", "Send PUT /install first");
    }
    return action(transaction, installId);
  });
}

const registrationRoutes: Routes = async (app, dependencies) => {
  const { database, clock } = dependencies;
  const schema = { body: installRegistrationSchema };

  app.put("/install", { schema }, async (request, reply) => {
    const installId = getInstallId(request);
    await database
      .transaction()
      .execute((transaction) =>
        saveInstall(transaction, installId, request.body, clock()),
      );
    await requestActivityUpdates(database, installId, clock());
    return reply.code(NO_CONTENT).send();
  });

  app.delete("/install", async (request, reply) => {
    await deleteInstall(database, getInstallId(request));
    return reply.code(NO_CONTENT).send();
  });

  app.get("/install/alerts", async (request, reply) => {
    const alerts = await runForInstall(
      dependencies,
      request,
      (transaction, installId) =>
        loadAlertHistory(transaction, installId, clock()),
    );
    return reply.header("cache-control", "no-store").send({ alerts });
  });
};

const subscriptionRoutes: Routes = async (app, dependencies) => {
  const { database, clock } = dependencies;
  const path = "/install/subscriptions/:bridgeId";
  const params = bridgeParamsSchema;
  const schema = { params, body: subscriptionOptionsSchema };

  app.put(path, { schema }, async (request, reply) => {
    const { bridgeId } = request.params;
    assertCatalogBridge(bridgeId);
    await runForInstall(dependencies, request, (transaction, installId) =>
      saveSubscription(
        transaction,
        { installId, bridgeId },
        request.body,
        clock(),
      ),
    );
    return reply.code(NO_CONTENT).send();
  });

  app.delete(path, { schema: { params } }, async (request, reply) => {
    const installId = getInstallId(request);
    await deleteSubscription(database, { installId, ...request.params });
    return reply.code(NO_CONTENT).send();
  });
};

const activityRoutes: Routes = async (app, dependencies) => {
  const { database, clock } = dependencies;
  const path = "/install/activities/:activityId";
  const params = activityParamsSchema;
  const schema = { params, body: activityRegistrationSchema };

  app.put(path, { schema }, async (request, reply) => {
    assertCatalogBridge(request.body.bridgeId);
    await runForInstall(dependencies, request, (transaction, installId) =>
      registerActivity(
        transaction,
        { installId, ...request.params },
        request.body,
        clock(),
      ),
    );
    return reply.code(NO_CONTENT).send();
  });

  app.delete(path, { schema: { params } }, async (request, reply) => {
    const installId = getInstallId(request);
    await deleteActivity(database, { installId, ...request.params });
    return reply.code(NO_CONTENT).send();
  });
};

const widgetRoutes: Routes = async (app, dependencies) => {
  const path = "/install/widgets";
  const schema = { body: widgetRegistrationSchema };

  app.put(path, { schema }, async (request, reply) => {
    // A widget for a bridge that left the catalog must not block the others.
    const bridgeIds = request.body.bridgeIds.filter(isCatalogBridge);
    await runForInstall(dependencies, request, (transaction, installId) =>
      saveWidgets(transaction, installId, { ...request.body, bridgeIds }),
    );
    return reply.code(NO_CONTENT).send();
  });

  app.delete(path, async (request, reply) => {
    await dependencies.database.transaction().execute((transaction) =>
      saveWidgets(transaction, getInstallId(request), {
        pushToken: null,
        bridgeIds: [],
      }),
    );
    return reply.code(NO_CONTENT).send();
  });
};

/** `app` needs the zod validator compiler and @fastify/rate-limit. */
export function registerInstallRoutes(
  app: FastifyInstance,
  dependencies: Dependencies,
): void {
  app.register(async (scope) => {
    addInstallGuard(scope);
    scope.register(registrationRoutes, dependencies);
    scope.register(subscriptionRoutes, dependencies);
    scope.register(activityRoutes, dependencies);
    scope.register(widgetRoutes, dependencies);
  });
}
