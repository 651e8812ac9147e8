import * as z from 'zod';
import { pageQuerySchema } from '../common/pagination';
import { idSchema } from '../common/scalars';

/** Smaller than other pages, because each item is a whole engagement. */
export const INBOX_PAGE_SIZE = 10;

export const CHEF_SECTIONS = ['new', 'cooking', 'later'] as const;
export type ChefSection = (typeof CHEF_SECTIONS)[number];

const inboxSectionSchema = z
  .enum([...CHEF_SECTIONS, 'deliveries'])
  .describe("A courier's work is under deliveries, and a chef's under the other three");
export type InboxSection = z.infer<typeof inboxSectionSchema>;

export const inboxEntrySchema = z.object({
  id: idSchema,
  shortCode: z.string(),
  section: inboxSectionSchema,
  isViewerDelivering: z.boolean().describe('True while you are on the way with this order'),
});
export type InboxEntry = z.infer<typeof inboxEntrySchema>;

export const inboxSectionQuerySchema = pageQuerySchema.extend({ section: inboxSectionSchema });
export type InboxSectionQuery = z.infer<typeof inboxSectionQuerySchema>;
