export { clearAbandonedAttempts } from './abandoned-holds';
export {
  insertAttempt,
  listAttempts,
  listTimedOutAttempts,
  markAttemptSucceeded,
  updatePendingAttempt,
  type AttemptKey,
} from './attempts';
export { placeHold, type HoldRequest } from './place-hold';
export { assertPaymentsConfigured, UnknownOutcomeError } from './provider';
export { readCard } from './read-card';
export { DeclinedWriteError, reconcilePayment } from './reconcile-payment';
export {
  findSettlement,
  listDueSettlements,
  markSettled,
  markSettlementFailed,
  markUnsettled,
} from './settlement-queue';
