import { z } from "zod";

import { coordinatesSchema, instantSchema } from "./common";

const vesselTypeSchema = z.enum([
  "cargo",
  "tanker",
  "passenger",
  "tug",
  "pilot",
  "fishing",
  "sailing",
  "pleasure",
  "other",
]);
export type VesselType = z.infer<typeof vesselTypeSchema>;

/** A null field is a value that the vessel has not transmitted. */
export const vesselSchema = z.object({
  mmsi: z.string(),
  name: z.string().nullable(),
  type: vesselTypeSchema.nullable(),
  ...coordinatesSchema.shape,
  speedKn: z.number().nullable(),
  headingDeg: z.number().nullable(),
  reportedAt: instantSchema,
});
export type Vessel = z.infer<typeof vesselSchema>;
