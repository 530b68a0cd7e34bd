import type { Frequency, RecurrenceRule as LibraryRule } from 'expo-calendar';
import {
    MONDAY,
    ruleOf,
    WEEKDAY_CODES,
    weekdayOfSpan,
    weekStartOf,
    weekStartText,
} from '@/events/repeat/rule';
import { partsOf, stampOf, textOf, untilOf } from '@/events/repeat/ruleParts';
import type { Series } from '@/events/repeat/series';
import type { Zone } from '@/events/time/zone';
import { messages } from '../messages';
import { timeOf } from '../system/library';
import { refuse } from '../writeRules';

const listOf = (values: (number | string)[] | undefined) => values?.join(',') || undefined;

export function ruleTextOfLibrary(
    rule: LibraryRule,
    allDay: boolean,
    zone: Zone,
    weekStart = MONDAY,
): string {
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
        WKST: weekStart === MONDAY ? undefined : WEEKDAY_CODES[weekStart],
        UNTIL: until === null ? undefined : stampOf(allDay ? zone.toWall(until) : until, allDay),
        COUNT: rule.occurrence ? String(rule.occurrence) : undefined,
    });
}

/** expo-calendar 57.0.7 reads weekdays from Sunday = 1, as its types say, but writes them from Monday = 1. */
const writtenWeekday = (day: number) => ((day + 6) % 7) + 1;

export function libraryRuleOf(series: Series): LibraryRule {
    const { first, zone } = series;
    const rule = ruleOf(series);
    const { frequency, interval, daysOfWeek, occurrence } = rule;
    // EventKit begins the weeks of any rule that it is given on Monday.
    if (weekStartText({ ...rule, weekStart: weekStartOf(series.rule) }, first, zone))
        refuse(messages.weekStart);
    const until = untilOf(partsOf(series.rule), zone);
    return {
        frequency: frequency as Frequency,
        interval,
        // The start's own weekday, left unsaid, is right in whatever zone the event is kept.
        ...(daysOfWeek?.some((day) => day !== weekdayOfSpan(first, zone)) && {
            daysOfTheWeek: daysOfWeek.map((day) => ({
                dayOfTheWeek: writtenWeekday(day),
                weekNumber: 0,
            })),
        }),
        ...(until !== Infinity && { endDate: new Date(until) }),
        ...(occurrence && { occurrence }),
    };
}
