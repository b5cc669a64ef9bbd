import {
  displayStatusSchema,
  type DisplayStatus,
} from "@bascule/domain/displayStatus/displayStatusSchema";
import { sharedSettingsSchema } from "@bascule/domain/displayStatus/sharedSettings";
import { z } from "zod";

import { parseJson } from "@/utils/parseJson";

/** A directory that native code can read while the phone is locked. */
export type DisplayFiles = {
  readFile(fileName: string): Promise<string | null>;
  writeFile(fileName: string, text: string): Promise<void>;
  removeFile(fileName: string): Promise<void>;
};

type JsonFile<Value> = {
  /** Null when the file is missing or invalid. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
};

/** The last registration that the server accepted. */
const registrationRecordSchema = z.object({
  registration: z.object({
    installId: z.string(),
    /** Written by the iOS extension only. */
    pushToken: z.string().optional(),
    bridgeIds: z.array(z.string()),
  }),
  sentAtMs: z.int(),
});

/** Swift and Kotlin read these files by the same names. */
export function createDisplayStore(files: DisplayFiles) {
  function openFile<Value>(
    fileName: string,
    schema: z.ZodType<Value>,
  ): JsonFile<Value> {
    return {
      async read() {
        const text = await files.readFile(fileName);
        if (text === null) return null;
        return schema.safeParse(parseJson(text)).data ?? null;
      },
      write: (value) => files.writeFile(fileName, JSON.stringify(value)),
      remove: () => files.removeFile(fileName),
    };
  }

  return {
    settings: openFile("settings.json", sharedSettingsSchema),
    document: openFile("display-status.json", displayStatusSchema),
    registrationRecord: openFile(
      "widget-registration.json",
      registrationRecordSchema,
    ),
    /** Android only: iOS stores the configuration of its widgets itself. */
    openSelection: (widgetId: number) =>
      openFile(`widget-${widgetId}.json`, z.string()),
  };
}

export type DisplayStore = ReturnType<typeof createDisplayStore>;

/**
 * The app and concurrent requests all write the document, in any order. An
 * older one would bring back an "open" that is no longer true.
 */
export async function writeDocumentUnlessOlder(
  store: DisplayStore,
  document: DisplayStatus,
): Promise<void> {
  const stored = await store.document.read();
  const isOlder =
    stored?.locale === document.locale &&
    document.updatedAtMs < stored.updatedAtMs;
  if (!isOlder) await store.document.write(document);
}
