import type { NoticeData } from '@chef-hire/core/notifications/schemas';
import type { Transaction } from '../../platform/database/transaction';
import { notifyUser } from '../notifications';
import type { EngagementRecord } from './engagement-record';

/** This text appears on lock screens, so it holds no address, allergy or free-text reason. */
export interface PartyNotice extends Pick<NoticeData, 'screen'> {
  title: string;
  body: string;
  /** Also sent by e-mail or SMS, for a person who is away from the app. */
  isImportant?: boolean;
}

/** The notice opens the engagement in the app that `userId` uses for it. */
export function notifyParty(
  tx: Transaction,
  { id, kind, status, customerId }: Pick<EngagementRecord, 'id' | 'kind' | 'status' | 'customerId'>,
  userId: string,
  { title, body, isImportant, screen }: PartyNotice,
): void {
  notifyUser(tx, userId, {
    app: userId === customerId ? 'customer' : 'partner',
    channels: isImportant ? ['push', 'contact'] : ['push'],
    title,
    body,
    data: { parentType: kind, parentId: id, status, screen },
  });
}
