import type { Observable } from "../observable";

/** The system settings that decide how text is worded and sized. */
export type DisplaySettings = {
  /** ISO 639 codes, most preferred first. */
  languageCodes: Observable<readonly string[]>;
  uses24HourClock: Observable<boolean>;
  fontScale: Observable<number>;
};
