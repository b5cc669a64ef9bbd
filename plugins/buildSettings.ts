import { z } from "zod";

const DEFAULT_BUNDLE_ID = "app.bascule";

const environmentSchema = z.object({
  APP_BUNDLE_ID: z
    .string()
    .regex(
      /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i,
      "Expected a reverse-DNS name, such as com.example.bascule",
    )
    .default(DEFAULT_BUNDLE_ID),
  APPLE_TEAM_ID: z.string().length(10).optional(),
  GOOGLE_SERVICES_FILE: z.string().optional(),
  EXPO_PUBLIC_API_URL: z.url({ protocol: /^https?$/ }).optional(),
  ENABLE_CARPLAY: z.stringbool().default(false),
});

export type BuildSettings = {
  /** The iOS bundle identifier and the Android application id. */
  bundleId: string;
  appleTeamId?: string;
  googleServicesFile?: string;
  apiUrl?: string;
  isCarPlayEnabled: boolean;
};

/** An empty variable counts as unset. */
export function parseBuildSettings(
  environment: Record<string, string | undefined>,
): BuildSettings {
  const result = environmentSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value),
    ),
  );
  if (!result.success)
    throw new Error(
      `Invalid build settings:\n${z.prettifyError(result.error)}`,
    );
  return {
    bundleId: result.data.APP_BUNDLE_ID,
    appleTeamId: result.data.APPLE_TEAM_ID,
    googleServicesFile: result.data.GOOGLE_SERVICES_FILE,
    apiUrl: result.data.EXPO_PUBLIC_API_URL,
    isCarPlayEnabled: result.data.ENABLE_CARPLAY,
  };
}
