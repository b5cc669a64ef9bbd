import { sql, type RawBuilder } from "kysely";

/** Like `in`, but with one array parameter, which may be empty or long. */
export function isOneOf(
  column: string,
  values: readonly string[],
): RawBuilder<boolean> {
  return sql<boolean>`${sql.ref(column)} = any(${values})`;
}
