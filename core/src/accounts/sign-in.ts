import * as z from 'zod';
import { idSchema } from '../common/scalars';
import { createSingleLineSchema, normalizeIdentifier } from '../common/text';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

const CODE_MESSAGE = `Enter the ${CODE_LENGTH} digits of your code.`;

export const codeRequestSchema = z.object({
  contact: createSingleLineSchema(254).min(1, 'Enter where we should send your code.'),
});

export const codeEntrySchema = z.object({
  code: z
    .string(CODE_MESSAGE)
    .overwrite((text) => normalizeIdentifier(text).replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`)),
});

export const sessionRequestSchema = codeEntrySchema.extend({ challengeId: idSchema });
export type SessionRequest = z.infer<typeof sessionRequestSchema>;
