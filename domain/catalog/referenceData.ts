import { regionSchema, type Region } from "../schemas/bridge";
import {
  referenceDataSchema,
  type ReferenceData,
} from "../schemas/referenceData";
import { CATALOG_BRIDGES } from "./bridges";
import { CHANNELS } from "./channels";
import { FIXED_CROSSINGS } from "./fixedCrossings";
import { CATALOG_REGIONS } from "./regions";

// Parsing removes the catalog fields that are not part of the API.

export const REGIONS: Region[] = regionSchema.array().parse(CATALOG_REGIONS);

export const REFERENCE_DATA: ReferenceData = referenceDataSchema.parse({
  bridges: CATALOG_BRIDGES,
  fixedCrossings: FIXED_CROSSINGS,
  channels: CHANNELS,
});
