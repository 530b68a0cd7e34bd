import { getCalendars, getLocales } from 'expo-localization';
import { weekStartOf } from './firstWeekday';

export interface DeviceLocale {
    languageTag: string;
    /** The country that the phone is set to, such as "GB". */
    region: string | null;
    timeZone: string;
    uses24HourClock: boolean;
    /** Sunday is 0. */
    weekStart: number;
}

const hasTwelveHourCustom = (languageTag: string) =>
    new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12;

export function readDeviceLocale(): DeviceLocale {
    const [calendar] = getCalendars();
    const [{ languageTag, regionCode }] = getLocales();
    return {
        languageTag,
        region: regionCode,
        timeZone: calendar.timeZone ?? 'UTC',
        uses24HourClock: calendar.uses24hourClock ?? !hasTwelveHourCustom(languageTag),
        weekStart: calendar.firstWeekday === null ? 1 : weekStartOf(calendar.firstWeekday),
    };
}
