import * as z from 'zod';

export const errorBodySchema = z
  .object({
    code: z.string().describe('A stable identifier for programs'),
    message: z.string().describe('A sentence for people'),
    fields: z
      .record(z.string(), z.string())
      .describe('A message for each field at fault, keyed by its path, such as lines.0.quantity'),
  })
  .meta({ id: 'ErrorBody' });
export type ErrorBody = z.infer<typeof errorBodySchema>;
