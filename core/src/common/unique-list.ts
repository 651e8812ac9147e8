import * as z from 'zod';

/** A list from which repeated items are dropped. */
export function createUniqueListSchema<Item extends z.ZodType<string, string>>(
  itemSchema: Item,
  maxLength: number,
): z.ZodArray<Item> {
  return z
    .array(itemSchema, 'Choose from the list.')
    .overwrite((items) => [...new Set(items)])
    .max(maxLength, `Keep at most ${maxLength}.`);
}
