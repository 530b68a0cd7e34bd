import { DAY, MINUTE } from '@/Limits';
import type { Alarm, EventFields } from '@/types/Calendar';
import { capitalised, counted, dayWords, lengthWords, listed, type Viewpoint } from './phrases';

type Reminded = Pick<EventFields, 'alarms' | 'allDay'>;

const MINUTES_A_DAY = DAY / MINUTE;
const MINUTES_A_WEEK = 7 * MINUTES_A_DAY;

const TRIGGER_WORDS = { systemDefault: 'At the default time', location: 'At a location' } as const;

const gapWords = (minutes: number) =>
    minutes % MINUTES_A_WEEK === 0
        ? counted(minutes / MINUTES_A_WEEK, 'week')
        : lengthWords(minutes * MINUTE);

/** One reminder, from its minutes before the start: "10 min before". */
export function reminderLead(minutes: number): string {
    if (minutes === 0) return 'At the start';
    return minutes > 0 ? `${gapWords(minutes)} before` : `${gapWords(-minutes)} after the start`;
}

const ascending = (values: number[]) => [...new Set(values)].sort((a, b) => a - b);

const leadsOf = (alarms: Alarm[]) =>
    ascending(
        alarms
            .filter((alarm) => !alarm.trigger && !alarm.absoluteDate)
            .map((alarm) => -Math.round(alarm.relativeOffsetMinutes)),
    );

const fixedTimesOf = (alarms: Alarm[]) =>
    ascending(
        alarms
            .map((alarm) => (alarm.trigger ? NaN : Date.parse(alarm.absoluteDate ?? '')))
            .filter(Number.isFinite),
    );

function allDayWords(lead: number, { formats }: Viewpoint): string {
    const daysBefore = Math.ceil(lead / MINUTES_A_DAY);
    const clock = formats.clock(daysBefore * MINUTES_A_DAY - lead);
    if (daysBefore === 0) return `On the day at ${clock}`;
    if (daysBefore === 1) return `The day before at ${clock}`;
    const side = daysBefore > 0 ? 'before' : 'after';
    return `${gapWords(Math.abs(daysBefore) * MINUTES_A_DAY)} ${side} at ${clock}`;
}

function timedWords(leads: number[]): string[] {
    const early = leads.filter((lead) => lead > 0).map(gapWords);
    const others = leads.filter((lead) => lead <= 0).map(reminderLead);
    return early.length ? [...others, `${listed(early)} before`] : others;
}

/** All of an event's reminders, a line for each kind, nearest to the start first. */
export function reminderWords({ alarms, allDay }: Reminded, viewpoint: Viewpoint): string[] {
    const leads = leadsOf(alarms);
    const lines = [
        ...(allDay ? leads.map((lead) => allDayWords(lead, viewpoint)) : timedWords(leads)),
        ...fixedTimesOf(alarms).map((time) =>
            capitalised(
                `${dayWords(viewpoint.zone.dateOf(time), viewpoint)} at ${viewpoint.formats.time(time)}`,
            ),
        ),
        ...alarms.flatMap(({ trigger }) => (trigger ? TRIGGER_WORDS[trigger] : [])),
    ];
    return [...new Set(lines)];
}
