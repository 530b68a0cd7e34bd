import type { Alarm } from '@/types/Calendar';

export interface Reminder {
    /** Before the start. */
    minutes: number;
    method: string | null;
}

const SYSTEM_DEFAULT_MINUTES = -1;
/** The phone itself raises only this method and the default one. */
const METHOD_ALERT = '1';

export const alarmOfReminder = (minutes: number): Alarm =>
    minutes === SYSTEM_DEFAULT_MINUTES
        ? { relativeOffsetMinutes: 0, trigger: 'systemDefault' }
        : { relativeOffsetMinutes: 0 - minutes };

/** A reminder that the event already had keeps its method, such as e-mail. */
export function remindersOf(alarms: Alarm[], stored: Reminder[] = []): Reminder[] {
    const unclaimed = [...stored];
    return alarms.map(({ relativeOffsetMinutes, trigger }) => {
        const minutes = trigger === 'systemDefault' ? SYSTEM_DEFAULT_MINUTES : 0 - relativeOffsetMinutes;
        const index = unclaimed.findIndex((reminder) => reminder.minutes === minutes);
        return index < 0 ? { minutes, method: METHOD_ALERT } : unclaimed.splice(index, 1)[0];
    });
}
