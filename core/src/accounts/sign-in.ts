import * as z from 'zod';
import { idSchema } from '../common/scalars';
import { createSingleLineSchema } from '../common/text';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

const CODE_MESSAGE = `Enter the ${CODE_LENGTH} digits of your code.`;

/** Converts full-width characters, and drops the invisible ones that come with pasted text. */
function normalizePastedText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
}

export const codeRequestSchema = z.object({
  contact: createSingleLineSchema(254)
    .overwrite(normalizePastedText)
    .min(1, 'Enter where we should send your code.'),
});

export const codeEntrySchema = z.object({
  code: z
    .string(CODE_MESSAGE)
    .overwrite((text) => normalizePastedText(text).replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`)),
});

export const sessionRequestSchema = codeEntrySchema.extend({ challengeId: idSchema });
export type SessionRequest = z.infer<typeof sessionRequestSchema>;
