import { getCalendars, getLocales } from 'expo-localization';

const [locale] = getLocales();

/** A browser on a POSIX system can report a tag such as `en-US@posix`, which `Intl` rejects. */
export const DEVICE_LOCALE = locale.languageTag.replace(/@.*/, '');

export const DEVICE_REGION = locale.regionCode;

export const DEVICE_TIME_ZONE = getCalendars()[0].timeZone ?? 'UTC';
