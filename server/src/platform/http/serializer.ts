import type { FastifySerializerCompiler } from 'fastify';
import * as z from 'zod';

/**
 * Checks a reply against its schema, and drops every property that the schema does not name.
 * The type provider's own serializer encodes instead of parsing, which zod cannot compile.
 */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  let compiledSchema: z.ZodType | undefined;
  return (body) => {
    compiledSchema ??= z.compile(schema);
    return JSON.stringify(compiledSchema.parse(body));
  };
};
