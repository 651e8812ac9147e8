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
export { DEVICE_LOCALE, DEVICE_TIME_ZONE } from './locale';
export { DISTANCE_UNIT, formatDistance, formatNumber, formatPrice } from './numbers';
export { useNow } from './use-now';
