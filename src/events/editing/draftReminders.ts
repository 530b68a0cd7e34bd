import { DAY, editorLimits, MINUTE } from '@/Limits';
import type { Alarm } from '@/types/Calendar';
import { USUAL_START_MINUTES } from './draftTimes';
import { isWholeBetween, wholeNumberOf } from './wholeNumber';

export type DraftReminder =
    /** Stored already, or picked from the list, or standing in for the default while the event is all-day. */
    | { alarm: Alarm; standsIn?: true }
    /** Minutes before the start, as typed. */
    | { typed: string };

// 0 - minutes, because -0 is not a number that a calendar should be sent.
export const alarmBefore = (minutes: number): Alarm => ({ relativeOffsetMinutes: 0 - minutes });

const DAY_MINUTES = DAY / MINUTE;

/** The like of a timed event's reminder for an all-day one: in the morning, and at least a day before. */
export const onMorningBefore = ({ relativeOffsetMinutes }: Alarm): Alarm =>
    alarmBefore(
        Math.max(1, Math.ceil(-relativeOffsetMinutes / DAY_MINUTES)) * DAY_MINUTES - USUAL_START_MINUTES,
    );

export const isValidLead = (text: string): boolean =>
    isWholeBetween(text, 0, editorLimits.maxReminderMinutes);

/** Its minutes before the start, or null for a reminder that the editor cannot express and leaves alone. */
export function leadOf({ relativeOffsetMinutes, absoluteDate, trigger }: Alarm): number | null {
    const minutes = 0 - relativeOffsetMinutes;
    return !absoluteDate && !trigger && isValidLead(String(minutes)) ? minutes : null;
}

/** A time that is in the list twice is stored once. */
export function alarmsOf(reminders: DraftReminder[]): Alarm[] {
    const alarms = reminders.map((entry) =>
        'alarm' in entry ? entry.alarm : alarmBefore(wholeNumberOf(entry.typed)),
    );
    const leads = alarms.map(leadOf);
    return alarms.filter((_, index) => leads[index] === null || leads.indexOf(leads[index]) === index);
}
