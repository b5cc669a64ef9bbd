import { z } from "zod";

const HOST_AND_PORT_PATTERN = /^[\w.-]+:\d{1,5}$/;

const apnsEnvironmentSchema = z.object({
  APNS_ADDRESS: z.string().regex(HOST_AND_PORT_PATTERN, "Expected host:port"),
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

type Environment = Record<string, string | undefined>;

/** Null when no variable of the group is set; throws when only some are. */
function parseOptionalGroup<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> | null {
  const isSet = Object.keys(schema.shape).some((name) => environment[name]);
  if (!isSet) return null;
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
}

function parseApnsConfiguration(
  environment: Environment,
): ApnsConfiguration | null {
  const variables = parseOptionalGroup(apnsEnvironmentSchema, environment);
  if (variables === null) return null;
  const separatorIndex = variables.APNS_ADDRESS.indexOf(":");
  return {
    host: variables.APNS_ADDRESS.slice(0, separatorIndex),
    port: Number(variables.APNS_ADDRESS.slice(separatorIndex + 1)),
    keyFile: variables.APNS_KEY_FILE,
    keyId: variables.APNS_KEY_ID,
    teamId: variables.APNS_TEAM_ID,
    bundleId: variables.APNS_BUNDLE_ID,
  };
}

export function parsePushConfiguration(
  environment: Environment,
): PushConfiguration {
  const fcmVariables = parseOptionalGroup(fcmEnvironmentSchema, environment);
  return {
    apns: parseApnsConfiguration(environment),
    fcm: fcmVariables && {
      serviceAccountFile: fcmVariables.FCM_SERVICE_ACCOUNT_FILE,
      baseUrl: fcmVariables.FCM_BASE_URL,
    },
  };
}
