import { z } from "zod";

export type Environment = Record<string, string | undefined>;

export const tcpAddressSchema = z
  .string()
  .regex(/^[\w.-]+:\d+$/, "Expected host:port")
  .transform((address) => {
    const [host = "", port] = address.split(":");
    return { host, port: Number(port) };
  })
  .refine(({ port }) => port >= 1 && port <= 65_535, "Expected a valid port");

/** The error names each invalid variable and omits its value, a possible secret. */
export function parseVariables<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const nonEmptyEntries = Object.entries(environment).filter(
    ([, value]) => value !== "",
  );
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
}
