import buildSerializer, { type Schema } from 'fast-json-stringify';
import { z } from 'zod';

/** The serializer writes only the fields that `schema` lists. It does not validate their values; the tests do. */
export function compileSerializer({ schema }: { schema: z.ZodType }): (payload: unknown) => string {
  // Other targets express a nullable field as `anyOf`, which the serializer must resolve for each value.
  return buildSerializer(z.toJSONSchema(schema, { target: 'openapi-3.0', io: 'input' }) as Schema);
}
