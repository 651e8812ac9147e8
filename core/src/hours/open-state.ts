import * as z from 'zod';
import { instantSchema } from '../common/scalars';

export const openStateSchema = z.object({
  isOpen: z.boolean(),
  closesAt: instantSchema
    .nullable()
    .describe('Null when closed, or open for the whole coming week'),
  opensAt: instantSchema.nullable().describe('Null when open, or closed for the whole coming week'),
  timeZone: z.string(),
});
export type OpenState = z.infer<typeof openStateSchema>;
