import { DAY } from '@/Limits';
import type { RecurrenceRule } from '@/types/Calendar';
import { UserError } from '../UserError';
import { beginSeries, refuseEndBeforeStart, weekdayOfDay } from './begin';
import { dayOf, daysAhead, ruleOf, shiftedRule, untilText, weekdaysText } from './rule';
import { partsOf, withParts, type RuleParts } from './ruleParts';
import { ruleFrom, secondStartOf, skippedBy, startsAt, type Series } from './series';
import { clockOf, movedTo, sameSpan, type Clock, type Span } from './span';
import { weekdaysAfterMove } from './weekdays';

export const CUSTOM_REPEAT_MOVED =
    'A custom repeat cannot be moved like this. Move only this event, or use your calendar app.';

/** An edit of "This and following". */
interface FollowingEdit {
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

/** The user moves an event by the days of their own zone, while the rule counts them in the series' zone. */
function partsAfterMove(series: Series, { cut, userZone }: FollowingEdit, first: Span): RuleParts {
    const old = movedTo(series.first, cut);
    const rule = ruleOf(series);
    const newDay = dayOf(first, series.zone);
    const sameDay = newDay === dayOf(old, series.zone);
    const namesTimes = /HOUR|MINUTE|SECOND/.test(rule.foreign ?? '');
    if (rule.foreign !== undefined && (!sameDay || (namesTimes && first.start !== cut))) {
        throw new UserError(CUSTOM_REPEAT_MOVED);
    }
    if (first.start === cut && first.allDay === old.allDay) return {};

    const seen = shiftedRule(rule, daysAhead(old, series.zone, userZone));
    const [from, to] = [old, first].map((span) => weekdayOfDay(dayOf(span, userZone)));
    const moved = { ...seen, daysOfWeek: seen.daysOfWeek && weekdaysAfterMove(seen.daysOfWeek, from, to) };
    const { daysOfWeek, endDate } = shiftedRule(moved, -daysAhead(first, series.zone, userZone));
    const weekdays = weekdaysText(daysOfWeek ?? []);
    refuseEndBeforeStart(endDate, newDay);
    return {
        // An UNTIL is often the very start of the last occurrence, which a later clock time would lose.
        ...(endDate && { UNTIL: untilText(endDate, first.allDay, series.zone) }),
        ...(weekdays !== weekdaysText(rule.daysOfWeek ?? []) && { BYDAY: weekdays }),
        ...(!sameDay && { BYMONTH: undefined, BYMONTHDAY: undefined }),
    };
}

/** The series that takes over from the cut. */
export function tailOf(series: Series, edit: FollowingEdit): Series {
    const first = firstOfTail(series, edit);
    if (edit.rule) {
        const tail = beginSeries(first, edit.rule, edit.userZone, series.zone);
        // The day on which weeks begin decides which weekdays of a fortnightly rule fall together.
        return { ...tail, rule: withParts(tail.rule, { WKST: partsOf(series.rule).WKST }) };
    }
    const rest = ruleFrom(series, edit.cut);
    const parts = partsAfterMove(series, edit, first);
    return { first, rule: Object.keys(parts).length ? withParts(rest, parts) : rest, zone: series.zone };
}

/**
 * Finds, for each occurrence from the cut on that was changed or deleted by itself, the start in the tail that
 * it now stands for: the one on the same day, or else the one that moved with the series. Some have none.
 */
function carryOver(
    series: Series,
    { cut, userZone }: FollowingEdit,
    tail: Series,
    originals: number[],
): Map<number, number> {
    const carried = new Map<number, number>([[cut, tail.first.start]]);
    const later = originals.filter((original) => original > cut);
    const daysAfterCut = (start: number) =>
        dayOf(movedTo(series.first, start), series.zone) - dayOf(movedTo(series.first, cut), series.zone);
    const daysMoved = dayOf(tail.first, userZone) - dayOf(movedTo(series.first, cut), userZone);
    const clock = clockOf(tail.first, tail.zone);
    const tailStartAfter = (days: number) => clock.fromWall(clock.toWall(tail.first.start) + days * DAY);
    const candidates = [
        (original: number) => original,
        (original: number) => tailStartAfter(daysAfterCut(original) - daysMoved),
        (original: number) => tailStartAfter(daysAfterCut(original)),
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

interface Split {
    tail: Series;
    /** The edited occurrence, if it has to be an event of its own before the tail. */
    apart: Span | null;
    /** See carryOver. */
    carried: Map<number, number>;
}

/** A series takes its clock time from its first start, so a tail cannot begin inside a skipped hour. */
export function split(series: Series, edit: FollowingEdit, originals: number[]): Split {
    const { cut, from, to } = edit;
    const whole = (tail: Series) => ({
        tail,
        apart: null,
        carried: carryOver(series, edit, tail, originals),
    });
    const tail = tailOf(series, edit);
    const { first, zone } = tail;
    const late = to.start === from.start && !to.allDay ? skippedBy(series, cut) : 0;
    if (!late) return whole(tail);
    if (first.start !== cut) return whole({ ...tail, first: movedTo(first, first.start - late) });

    const toWall = (time: number) => zone.toWall(time) - (time === cut ? late : 0);
    const onTime = { ...tail, zone: { ...zone, toWall } };
    const second = secondStartOf(onTime);
    if (second === undefined) return whole(tail);
    const { carried } = whole(onTime);
    carried.delete(cut);
    const rest = { first: movedTo(first, second), rule: ruleFrom(onTime, second), zone };
    return { tail: rest, apart: first, carried };
}
