import type { EventRecord, PlainDate, RecurrenceRule } from '@/types/Calendar';
import { WEEKDAY_CODES, weekdaysText } from '../repeat/rule';
import { partsOf, type RuleParts } from '../repeat/ruleParts';
import { ownZoneOf, startOf } from '../time/occurrence';
import { weekdayOf, weekOrder } from '../time/plainDate';
import { dateWords, listed, type Viewpoint } from './phrases';
import { WEEKDAY_NAMES } from './weekdayNames';
import { zoneWords } from './zoneWords';

export interface RepeatWords {
    pattern: string;
    /** When it ends and what it skips, each after a comma. */
    detail: string;
}

interface Pattern {
    words: string;
    skips?: string;
}

const MONTHS = [
    ...['January', 'February', 'March', 'April', 'May', 'June'],
    ...['July', 'August', 'September', 'October', 'November', 'December'],
];
const POSITIONS: Record<string, string | undefined> = {
    1: 'first',
    2: 'second',
    3: 'third',
    4: 'fourth',
    5: 'fifth',
    '-1': 'last',
    '-2': 'second to last',
};
const UNITS: Record<string, string | undefined> = {
    MINUTELY: 'minute',
    HOURLY: 'hour',
    DAILY: 'day',
    WEEKLY: 'week',
    MONTHLY: 'month',
    YEARLY: 'year',
};
const WORKDAYS = 'MO,TU,WE,TH,FR';
const DAY_SETS: Record<string, string | undefined> = {
    [WORKDAYS]: 'weekday',
    'SU,SA': 'weekend day',
    [WEEKDAY_CODES.join()]: 'day',
};
const UNDERSTOOD = 'FREQ INTERVAL COUNT UNTIL WKST BYDAY BYMONTH BYMONTHDAY BYSETPOS'.split(' ');
const SHORTEST_MONTH = 28;

/** A list is put into words only if every item is. */
function each<Word>(list: string, word: (item: string) => Word | undefined): Word[] | undefined {
    const words = [...new Set(list.split(','))].map(word);
    return words.includes(undefined) ? undefined : (words as Word[]);
}

const daysOf = (byDay: string) =>
    each(byDay, (code) => (WEEKDAY_CODES.includes(code) ? WEEKDAY_CODES.indexOf(code) : undefined));

function weekdaysWords(days: number[], weekStart: number): string {
    if (weekdaysText(days) === WORKDAYS) return 'weekdays';
    const names = weekOrder(weekStart).flatMap((day) => (days.includes(day) ? WEEKDAY_NAMES[day] : []));
    return listed(names.length > 2 ? names.map((name) => name.slice(0, 3)) : names);
}

function monthDayWords(item: string): string | undefined {
    const day = Number(item);
    if (day < 0) return POSITIONS[day] && `${POSITIONS[day]} day`;
    if (!Number.isInteger(day) || day < 1 || day > 31) return undefined;
    return `${day}${(Math.floor(day / 10) !== 1 && ['', 'st', 'nd', 'rd'][day % 10]) || 'th'}`;
}

function nthWeekdayWords(item: string): string | undefined {
    const position = POSITIONS[Number(item.slice(0, -2))];
    const weekday = WEEKDAY_NAMES[WEEKDAY_CODES.indexOf(item.slice(-2))];
    return position && weekday && `${position} ${weekday}`;
}

/** Which days of a month: "the 15th", "the second Tuesday", "the last weekday". */
function dayInMonthWords({ BYDAY, BYMONTHDAY, BYSETPOS }: RuleParts): string | undefined {
    let words: string[] | undefined;
    if (BYMONTHDAY) words = BYDAY || BYSETPOS ? undefined : each(BYMONTHDAY, monthDayWords);
    else if (BYDAY && !BYSETPOS) words = each(BYDAY, nthWeekdayWords);
    else if (BYDAY && BYSETPOS) {
        const days = daysOf(BYDAY) ?? [];
        const kind = days.length === 1 ? WEEKDAY_NAMES[days[0]] : DAY_SETS[weekdaysText(days)];
        const positions = each(BYSETPOS, (position) => POSITIONS[Number(position)]);
        words = kind && positions ? [`${listed(positions)} ${kind}`] : undefined;
    }
    return words && `the ${listed(words)}`;
}

function monthlyPattern(every: string, parts: RuleParts, start: PlainDate): Pattern | undefined {
    const BYMONTHDAY = parts.BYMONTHDAY ?? (parts.BYDAY ? undefined : start.slice(8));
    const days = dayInMonthWords({ ...parts, BYMONTHDAY });
    if (!days || parts.BYMONTH) return undefined;
    const skips = Number(BYMONTHDAY) > SHORTEST_MONTH ? 'skipping shorter months' : undefined;
    return { words: `${every} on ${days}`, skips };
}

function yearlyPattern(every: string, parts: RuleParts, start: PlainDate, viewpoint: Viewpoint) {
    const { BYMONTH, BYDAY, BYMONTHDAY, BYSETPOS } = parts;
    if (!BYMONTH && !BYDAY && !BYMONTHDAY && !BYSETPOS) {
        const skips = start.endsWith('02-29') ? 'in leap years only' : undefined;
        return { words: `${every} on ${viewpoint.formats.date(start, 'dayMonth')}`, skips };
    }
    // Without a month the days count through the whole year, and so does a position over several months.
    const months = BYMONTH && each(BYMONTH, (month) => MONTHS[Number(month) - 1]);
    if (!months || (BYSETPOS && months.length > 1)) return undefined;
    const days = dayInMonthWords(BYDAY || BYMONTHDAY ? parts : { ...parts, BYMONTHDAY: start.slice(8) });
    return days ? { words: `${every} on ${days} of ${listed(months)}` } : undefined;
}

function patternOf(
    parts: RuleParts,
    start: PlainDate,
    weekStart: number,
    viewpoint: Viewpoint,
): Pattern | undefined {
    const unit = UNITS[parts.FREQ ?? ''];
    const interval = Number(parts.INTERVAL ?? 1);
    if (!unit || !(interval >= 1) || Object.keys(parts).some((name) => !UNDERSTOOD.includes(name)))
        return undefined;
    const every = interval === 1 ? `Every ${unit}` : `Every ${interval} ${unit}s`;
    if (unit === 'month') return monthlyPattern(every, parts, start);
    if (unit === 'year') return yearlyPattern(every, parts, start, viewpoint);

    if (parts.BYMONTH || parts.BYMONTHDAY || parts.BYSETPOS) return undefined;
    if (unit !== 'week' && !parts.BYDAY) return { words: every };
    const days = parts.BYDAY ? daysOf(parts.BYDAY) : [weekdayOf(start)];
    if (!days || (unit !== 'week' && every !== 'Every day')) return undefined;
    if (interval === 1 && days.length === 7) return { words: 'Every day' };
    if (interval === 1 && weekdaysText(days) === WORKDAYS) return { words: 'Every weekday' };
    return { words: `${interval === 1 ? 'Every week' : every} on ${weekdaysWords(days, weekStart)}` };
}

function partsOfRule({ foreign, frequency, interval, daysOfWeek }: RecurrenceRule): RuleParts {
    if (foreign !== undefined) return partsOf(foreign);
    const BYDAY = frequency === 'weekly' && daysOfWeek?.length ? weekdaysText(daysOfWeek) : undefined;
    return { FREQ: frequency.toUpperCase(), INTERVAL: String(interval), BYDAY };
}

/** A rule with any part that these words would leave out is a "Custom repeat". */
export function repeatWords(
    event: Pick<EventRecord, 'recurrence' | 'recurring' | 'startDate' | 'allDay' | 'timeZone'>,
    weekStart: number,
    viewpoint: Viewpoint,
): RepeatWords | null {
    const rule = event.recurrence;
    if (!rule) return event.recurring ? { pattern: 'Part of a series', detail: '' } : null;
    const start = startOf(event, viewpoint.zone);
    const here = viewpoint.zone.dateOf(start);
    // The store moves plain weekdays into the phone's zone. Any other rule counts the days of its own.
    const isMoved = rule.foreign === undefined && ['daily', 'weekly'].includes(rule.frequency);
    const ownZone = isMoved ? null : ownZoneOf(event);
    const date = ownZone?.dateOf(start) ?? here;
    const pattern = patternOf(partsOfRule(rule), date, weekStart, viewpoint);
    const details = [
        pattern && ownZone && date !== here && zoneWords(ownZone),
        pattern?.skips,
        rule.occurrence && (rule.occurrence === 1 ? 'once' : `${rule.occurrence} times`),
        rule.endDate && `until ${dateWords(rule.endDate, viewpoint)}`,
    ];
    return {
        pattern: pattern?.words ?? 'Custom repeat',
        detail: details.map((detail) => (detail ? `, ${detail}` : '')).join(''),
    };
}
