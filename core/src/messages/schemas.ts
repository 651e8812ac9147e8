import * as z from 'zod';
import { createPageSchema } from '../common/pagination';
import { idSchema, instantSchema } from '../common/scalars';
import { createMultilineSchema } from '../common/text';
import { appNameSchema } from '../notifications/schemas';

const MAX_MESSAGE_LENGTH = 1000;

export const COURIER_NOTICES = ['nearby', 'at_door', 'cannot_find', 'delayed'] as const;
export type CourierNotice = (typeof COURIER_NOTICES)[number];

/** A courier sends only these texts. */
export const COURIER_NOTICE_TEXTS: Record<CourierNotice, string> = {
  nearby: "I'm almost there",
  at_door: "I'm at the door",
  cannot_find: "I can't find your door",
  delayed: "I'm held up in traffic",
};

const messageTextSchema = createMultilineSchema(MAX_MESSAGE_LENGTH).min(1, 'Write a message.');

/** The app generates `id`, so that a retry is the same message. */
export const messageInputSchema = z.object({ id: idSchema, text: messageTextSchema });
export type MessageInput = z.infer<typeof messageInputSchema>;

export const courierNoticeInputSchema = z.object({
  id: idSchema,
  notice: z.enum(COURIER_NOTICES, 'Choose a notice from the list.'),
});
export type CourierNoticeInput = z.infer<typeof courierNoticeInputSchema>;

export const messageSequenceSchema = z.int32('Send the number of a message.').min(1);

export const readMarkSchema = z.object({
  sequence: messageSequenceSchema.describe('The latest message that the reader has seen'),
});

export const messageSchema = z
  .object({
    id: idSchema,
    sequence: z.int(),
    authorRole: z.enum(['customer', 'chef', 'courier']),
    text: z.string(),
    isRead: z.boolean().describe('Whether its recipient has seen it'),
    createdAt: instantSchema,
  })
  .meta({ id: 'Message' });
export type Message = z.infer<typeof messageSchema>;

export const conversationPageSchema = createPageSchema(messageSchema).extend({
  sendRefusal: z.string().nullable().describe('Why the viewer cannot write. Null if they can'),
});

export const unreadCountQuerySchema = z.object({ app: appNameSchema.default('customer') });

export const unreadCountSchema = z.object({ engagementId: idSchema, unreadCount: z.int() });
export type UnreadCount = z.infer<typeof unreadCountSchema>;

export const blockSchema = z
  .object({
    id: idSchema,
    name: z.string().describe("The kitchen's name, or the customer's first name"),
    createdAt: instantSchema,
  })
  .meta({ id: 'Block' });
export type Block = z.infer<typeof blockSchema>;
