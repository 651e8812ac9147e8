import * as z from 'zod';
import { idSchema } from '../common/scalars';
import { createSingleLineSchema } from '../common/text';
import { regionCodeSchema } from './address';
import { pointSchema } from './geometry';

export const MAX_PLACE_QUERY_LENGTH = 200;

export const placeQuerySchema = z.object({
  q: createSingleLineSchema(MAX_PLACE_QUERY_LENGTH).default(''),
});

export const placeSchema = pointSchema
  .extend({
    kind: z.enum(['address', 'postcode', 'city', 'region']),
    label: z.string(),
    region: regionCodeSchema,
    city: z.string().describe('Empty for a region'),
    postcode: z.string().describe('Empty for a region or a city'),
    addressId: idSchema.nullable().describe("Set for one of the caller's saved addresses"),
  })
  .meta({ id: 'Place' });
export type Place = z.infer<typeof placeSchema>;

export const regionSchema = z
  .object({ code: regionCodeSchema, name: z.string() })
  .meta({ id: 'Region' });
export type Region = z.infer<typeof regionSchema>;
