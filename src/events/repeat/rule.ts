import { DAY, editorLimits } from '@/Limits';
import type { Frequency, PlainDate, RecurrenceRule } from '@/types/Calendar';
import { addDays, dateOfWall, wallOfDate } from '../time/plainDate';
import { partsOf, stampOf, textOf, untilOf, type RuleParts } from './ruleParts';
import type { Series } from './series';
import { clockOf, type Clock, type Span } from './span';
import { daysUntilWeekday } from './weekdays';

export const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
export const FREQUENCIES: Frequency[] = ['daily', 'weekly', 'monthly', 'yearly'];

/** Stands for a repeat that is not one readable RRULE. */
export const unreadableRule: RecurrenceRule = {
    frequency: 'daily',
    interval: 1,
    daysOfWeek: null,
    endDate: null,
    occurrence: null,
    foreign: '',
};

export const weekdaysText = (days: number[]): string =>
    WEEKDAY_CODES.filter((_, day) => days.includes(day)).join(',');

/** An UNTIL that lets an occurrence start on the date, and on none after it. */
export const untilText = (date: PlainDate, allDay: boolean, zone: Clock): string =>
    stampOf(clockOf({ allDay }, zone).fromWall(wallOfDate(date) + DAY) - 1000, allDay);

export const MONDAY = 1;

export function weekStartOf(rule: string): number {
    const day = WEEKDAY_CODES.indexOf(partsOf(rule).WKST ?? '');
    return day < 0 ? MONDAY : day;
}

/** Whether the day on which weeks begin has a say in the rule's dates. */
export const dependsOnWeekStart = ({ frequency, interval, daysOfWeek }: RecurrenceRule): boolean =>
    frequency === 'weekly' && interval > 1 && (daysOfWeek?.length ?? 0) > 1;

/** A rule's WKST, or undefined where weeks that begin on Monday give the same dates. */
export function weekStartText(rule: RecurrenceRule, first: Span, zone: Clock): string | undefined {
    const { weekStart = MONDAY } = rule;
    // Other apps start a series on a day that is not among its weekdays, and the weeks count from that one.
    const daysOfWeek = [...new Set([...(rule.daysOfWeek ?? []), weekdayOfSpan(first, zone)])];
    if (!dependsOnWeekStart({ ...rule, daysOfWeek })) return undefined;
    const firstFrom = (day: number) => (day + daysUntilWeekday(day, daysOfWeek)) % 7;
    return firstFrom(weekStart) === firstFrom(MONDAY) ? undefined : WEEKDAY_CODES[weekStart];
}

export function ruleTextOf(rule: RecurrenceRule, first: Span, zone: Clock): string {
    const { frequency, interval, daysOfWeek, endDate, occurrence } = rule;
    return textOf({
        FREQ: frequency.toUpperCase(),
        INTERVAL: interval > 1 ? String(interval) : undefined,
        BYDAY: frequency === 'weekly' && daysOfWeek?.length ? weekdaysText(daysOfWeek) : undefined,
        WKST: weekStartText(rule, first, zone),
        UNTIL: endDate ? untilText(endDate, first.allDay, zone) : undefined,
        COUNT: !endDate && occurrence ? String(occurrence) : undefined,
    });
}

/** Many calendars spell out the day and month that a monthly or yearly rule would take from its start anyway. */
function onlyRestatesStart({ FREQ, BYMONTH, BYMONTHDAY }: RuleParts, start: Date): boolean {
    const sameDay = !BYMONTHDAY || Number(BYMONTHDAY) === start.getUTCDate();
    if (!BYMONTH) return !BYMONTHDAY || (FREQ === 'MONTHLY' && sameDay);
    return FREQ === 'YEARLY' && Number(BYMONTH) === start.getUTCMonth() + 1 && sameDay;
}

const KNOWN_PARTS = ['FREQ', 'INTERVAL', 'COUNT', 'UNTIL', 'WKST', 'BYDAY', 'BYMONTH', 'BYMONTHDAY'];

export function ruleOf({ first, rule, zone }: Series): RecurrenceRule {
    const clock = clockOf(first, zone);
    const parts = partsOf(rule);
    const until = untilOf(parts, clock);
    const interval = Number(parts.INTERVAL ?? 1);
    const occurrence = parts.COUNT ? Number(parts.COUNT) : null;
    if (!parts.FREQ || /\n/.test(rule.trim()) || [until, interval, occurrence].some(Number.isNaN)) {
        return unreadableRule;
    }

    const start = clock.toWall(first.start);
    const timeOfDay = start - Math.floor(start / DAY) * DAY;
    const frequency = FREQUENCIES.find((name) => name.toUpperCase() === parts.FREQ);
    const days = parts.BYDAY?.split(',').map((code) => WEEKDAY_CODES.indexOf(code));
    const plainDays = frequency === 'weekly' && days && !days.includes(-1) ? days : null;
    const expressible =
        frequency &&
        (!days || plainDays) &&
        !(parts.COUNT && parts.UNTIL) &&
        interval >= 1 &&
        interval <= editorLimits.maxInterval &&
        (occurrence ?? 0) <= editorLimits.maxOccurrences &&
        Object.keys(parts).every((name) => KNOWN_PARTS.includes(name)) &&
        onlyRestatesStart(parts, new Date(start));

    return {
        frequency: frequency ?? 'daily',
        interval,
        daysOfWeek: plainDays && plainDays.sort((a, b) => a - b),
        endDate: until === Infinity ? null : dateOfWall(clock.toWall(until) - timeOfDay),
        occurrence,
        ...(!expressible && { foreign: textOf(parts) }),
    };
}

/** The same rule as seen from a zone whose date is some days ahead. */
export function shiftedRule(rule: RecurrenceRule, days: number): RecurrenceRule {
    if (days === 0 || rule.foreign !== undefined) return rule;
    return {
        ...rule,
        daysOfWeek: rule.daysOfWeek?.map((day) => (day + days + 7) % 7).sort((a, b) => a - b) ?? null,
        endDate: rule.endDate && addDays(rule.endDate, days),
        ...(rule.weekStart !== undefined && { weekStart: (rule.weekStart + days + 7) % 7 }),
    };
}

/** Days since 1970 on the clock of the zone. */
export const dayOf = (span: Pick<Span, 'start' | 'allDay'>, zone: Clock): number =>
    Math.floor(clockOf(span, zone).toWall(span.start) / DAY);

export const weekdayOfSpan = (span: Span, zone: Clock): number =>
    new Date(dayOf(span, zone) * DAY).getUTCDay();

/** How far the user's date is ahead of the date in the series' own zone when the span starts. */
export const daysAhead = (span: Span, seriesZone: Clock, userZone: Clock): number =>
    seriesZone.name === userZone.name ? 0 : dayOf(span, userZone) - dayOf(span, seriesZone);
