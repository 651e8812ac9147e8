import * as z from 'zod';
import { idSchema } from '../common/scalars';
import { createSingleLineSchema } from '../common/text';
import { postalAddressInputSchema, postalAddressSchema } from '../places/address';

export const savedAddressInputSchema = postalAddressInputSchema.extend({
  label: createSingleLineSchema(40).min(1, 'Name this address, such as Home or Work.'),
  isDefault: z.boolean('Use true or false.').default(false),
});
export type SavedAddressInput = z.infer<typeof savedAddressInputSchema>;

export const savedAddressSchema = postalAddressSchema
  .extend({ id: idSchema, label: z.string(), isDefault: z.boolean() })
  .meta({ id: 'SavedAddress' });
export type SavedAddress = z.infer<typeof savedAddressSchema>;
