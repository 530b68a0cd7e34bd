import { DAY } from '@/Limits';
import type { RecurrenceRule } from '@/types/Calendar';
import { UserError } from '../UserError';
import { beginSeries, refuseEndBeforeStart, weekdayOfDay } from './begin';
import { dayOf, ruleOf, untilText, weekdaysText } from './rule';
import { withParts, type RuleParts } from './ruleParts';
import { ruleFrom, startsAt, type Series } from './series';
import { clockOf, movedTo, sameSpan, type Clock, type Span } from './span';
import { weekdaysAfterMove } from './weekdays';

export const CUSTOM_REPEAT_MOVED =
    'A custom repeat cannot be moved like this. Move only this event, or use your calendar app.';

/** An edit of "This and following". */
export interface FollowingEdit {
    /** The start that the rule gives the edited occurrence. */
    cut: number;
    /** The occurrence's dates before the edit. They differ from the rule's if it was changed by itself. */
    from: Span;
    to: Span;
    /** The rule that the user chose, if they changed it. */
    rule?: RecurrenceRule;
    userZone: Clock;
}

/** Dates that the user left alone stay the series' own, even if this one occurrence had others. */
function firstOfTail({ first }: Series, { cut, from, to }: FollowingEdit): Span {
    if (sameSpan(from, to)) return movedTo(first, cut);
    return to.start === from.start && to.allDay === first.allDay ? movedTo(to, cut) : to;
}

function partsAfterMove(series: Series, cut: number, first: Span): RuleParts {
    const rule = ruleOf(series);
    const oldDay = dayOf(movedTo(series.first, cut), series.zone);
    const newDay = dayOf(first, series.zone);
    const namesTimes = /HOUR|MINUTE|SECOND/.test(rule.foreign ?? '');
    if (rule.foreign !== undefined && (newDay !== oldDay || (namesTimes && first.start !== cut))) {
        throw new UserError(CUSTOM_REPEAT_MOVED);
    }
    refuseEndBeforeStart(rule, newDay);

    const parts: RuleParts = {};
    if (rule.endDate && (first.start !== cut || first.allDay !== series.first.allDay)) {
        // An UNTIL is often the very start of the last occurrence, which a later clock time would lose.
        parts.UNTIL = untilText(rule.endDate, first.allDay, series.zone);
    }
    if (newDay === oldDay) return parts;

    const [oldWeekday, newWeekday] = [oldDay, newDay].map(weekdayOfDay);
    if (rule.daysOfWeek && !rule.daysOfWeek.includes(newWeekday)) {
        parts.BYDAY = weekdaysText(weekdaysAfterMove(rule.daysOfWeek, oldWeekday, newWeekday));
    }
    return { ...parts, BYMONTH: undefined, BYMONTHDAY: undefined };
}

/** The series that takes over from the cut. */
export function tailOf(series: Series, edit: FollowingEdit): Series {
    const first = firstOfTail(series, edit);
    if (edit.rule) return beginSeries(first, edit.rule, edit.userZone, series.zone);
    const rest = ruleFrom(series, edit.cut);
    const parts = partsAfterMove(series, edit.cut, first);
    return { first, rule: Object.keys(parts).length ? withParts(rest, parts) : rest, zone: series.zone };
}

/**
 * Finds, for each occurrence from the cut on that was changed or deleted by itself, the start in the tail that
 * it now stands for: the one on the same day, or else the one that moved with the series. Some have none.
 */
export function carryOver(
    series: Series,
    cut: number,
    tail: Series,
    originals: number[],
): Map<number, number> {
    const carried = new Map<number, number>([[cut, tail.first.start]]);
    const later = originals.filter((original) => original > cut);
    const dayInSeries = (start: number) => dayOf(movedTo(series.first, start), series.zone);
    const clock = clockOf(tail.first, tail.zone);
    const firstDay = dayOf(tail.first, tail.zone);
    const tailStartOn = (day: number) =>
        clock.fromWall(clock.toWall(tail.first.start) + (day - firstDay) * DAY);
    const candidates = [
        (original: number) => original,
        (original: number) => tailStartOn(dayInSeries(original)),
        (original: number) => tailStartOn(dayInSeries(original) + firstDay - dayInSeries(cut)),
    ];

    for (const candidate of candidates) {
        for (const original of later) {
            const start = candidate(original);
            const free = !carried.has(original) && ![...carried.values()].includes(start);
            if (free && startsAt(tail, start)) carried.set(original, start);
        }
    }
    return carried;
}
