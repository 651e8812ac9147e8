export {
  formatCalendarDate,
  formatDate,
  formatDateTime,
  formatDateWithYear,
  formatMinuteOfDay,
  formatRelativeDate,
  formatTime,
  formatTimeRange,
  getTimeZoneLabel,
} from './dates';
export { formatCountdown, formatDuration } from './durations';
export { getErrorMessage, UNEXPECTED_ERROR_MESSAGE, UserFacingError } from './error-message';
export { joinFacts } from './join-facts';
export { DEVICE_LOCALE, DEVICE_TIME_ZONE } from './locale';
export { DISTANCE_UNIT, formatDistance, formatNumber, formatPrice } from './numbers';
export { formatOpenState } from './open-state';
export { setServerTime, useNow } from './use-now';
