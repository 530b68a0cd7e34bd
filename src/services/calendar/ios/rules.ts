import type { Frequency, RecurrenceRule as LibraryRule } from 'expo-calendar';
import { weekdayOfDay } from '@/events/repeat/begin';
import { dayOf, ruleOf, WEEKDAY_CODES } from '@/events/repeat/rule';
import { partsOf, stampOf, textOf, untilOf } from '@/events/repeat/ruleParts';
import type { Series } from '@/events/repeat/series';
import type { Span } from '@/events/repeat/span';
import type { Zone } from '@/events/time/zone';
import type { RecurrenceRule } from '@/types/Calendar';
import { timeOf } from '../system/library';

const listOf = (values: (number | string)[] | undefined) => values?.join(',') || undefined;

export function ruleTextOfLibrary(rule: LibraryRule, allDay: boolean, zone: Zone): string {
    const until = rule.endDate ? timeOf(rule.endDate) : null;
    return textOf({
        FREQ: rule.frequency.toUpperCase(),
        INTERVAL: Number(rule.interval) > 1 ? String(rule.interval) : undefined,
        BYDAY: listOf(
            rule.daysOfTheWeek?.map((day) => `${day.weekNumber || ''}${WEEKDAY_CODES[day.dayOfTheWeek - 1]}`),
        ),
        BYMONTH: listOf(rule.monthsOfTheYear),
        BYMONTHDAY: listOf(rule.daysOfTheMonth),
        BYYEARDAY: listOf(rule.daysOfTheYear),
        BYSETPOS: listOf(rule.setPositions),
        UNTIL: until === null ? undefined : stampOf(allDay ? zone.toWall(until) : until, allDay),
        COUNT: rule.occurrence ? String(rule.occurrence) : undefined,
    });
}

/**
 * The library does not tell an event's zone. An occurrence that is on none of its rule's weekdays shows that the
 * series is kept where the date differs, and weekdays chosen here would be a day off there.
 */
export function recurrenceOf(span: Span, rule: string, zone: Zone): RecurrenceRule {
    const recurrence = ruleOf({ first: span, rule, zone });
    const fits = recurrence.daysOfWeek?.includes(weekdayOfDay(dayOf(span, zone))) ?? true;
    return fits ? recurrence : { ...recurrence, foreign: rule };
}

/** expo-calendar 57.0.7 reads weekdays from Sunday = 1, as its types say, but writes them from Monday = 1. */
const writtenWeekday = (day: number) => ((day + 6) % 7) + 1;

export function libraryRuleOf(series: Series): LibraryRule {
    const { frequency, interval, daysOfWeek, occurrence } = ruleOf(series);
    const until = untilOf(partsOf(series.rule), series.zone);
    return {
        frequency: frequency as Frequency,
        interval,
        // One weekday is the start's own. Left unsaid, it is right in whatever zone the event is kept.
        ...(daysOfWeek &&
            daysOfWeek.length > 1 && {
                daysOfTheWeek: daysOfWeek.map((day) => ({
                    dayOfTheWeek: writtenWeekday(day),
                    weekNumber: 0,
                })),
            }),
        ...(until !== Infinity && { endDate: new Date(until) }),
        ...(occurrence && { occurrence }),
    };
}
