import { z } from "zod";

import {
  parseVariables,
  tcpAddressSchema,
  type Environment,
} from "../environment";

const apnsEnvironmentSchema = z.object({
  APNS_ADDRESS: tcpAddressSchema,
  APNS_KEY_FILE: z.string().min(1),
  APNS_KEY_ID: z.string().length(10),
  APNS_TEAM_ID: z.string().length(10),
  APNS_BUNDLE_ID: z.string().min(1),
});

const fcmEnvironmentSchema = z.object({
  FCM_SERVICE_ACCOUNT_FILE: z.string().min(1),
  FCM_BASE_URL: z.url({ protocol: /^https?$/ }),
});

export type ApnsConfiguration = {
  host: string;
  port: number;
  keyFile: string;
  keyId: string;
  teamId: string;
  bundleId: string;
};

export type FcmConfiguration = { serviceAccountFile: string; baseUrl: string };

export type PushConfiguration = {
  apns: ApnsConfiguration | null;
  fcm: FcmConfiguration | null;
};

/** Null when no variable of the group is set; throws when only some are. */
function parseOptionalGroup<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> | null {
  const isSet = Object.keys(schema.shape).some((name) => environment[name]);
  return isSet ? parseVariables(schema, environment) : null;
}

export function parsePushConfiguration(
  environment: Environment,
): PushConfiguration {
  const apnsVariables = parseOptionalGroup(apnsEnvironmentSchema, environment);
  const fcmVariables = parseOptionalGroup(fcmEnvironmentSchema, environment);
  return {
    apns: apnsVariables && {
      ...apnsVariables.APNS_ADDRESS,
      keyFile: apnsVariables.APNS_KEY_FILE,
      keyId: apnsVariables.APNS_KEY_ID,
      teamId: apnsVariables.APNS_TEAM_ID,
      bundleId: apnsVariables.APNS_BUNDLE_ID,
    },
    fcm: fcmVariables && {
      serviceAccountFile: fcmVariables.FCM_SERVICE_ACCOUNT_FILE,
      baseUrl: fcmVariables.FCM_BASE_URL,
    },
  };
}
