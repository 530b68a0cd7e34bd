import { DAY } from '@/Limits';
import type { RecurrenceRule, StoredRepeat } from '@/types/Calendar';
import { UserError } from '../UserError';
import { beginSeries, refuseEndBeforeStart } from './begin';
import {
    dayOf,
    daysAhead,
    dependsOnWeekStart,
    ruleOf,
    shiftedRule,
    untilText,
    weekdayOfSpan,
    weekdaysText,
    weekStartOf,
    weekStartText,
} from './rule';
import { withParts, type RuleParts } from './ruleParts';
import { ruleFrom, skippedBy, startsAmong, startsBetween, type Series } from './series';
import { clockOf, daysLater, lengthOf, movedTo, type Clock, type Span } from './span';
import { weekdaysAfterMove } from './weekdays';

const CUSTOM_REPEAT_MOVED =
    'A custom repeat cannot be moved like this. Move only this event, or use your calendar app.';
const OTHER_DATE_THERE =
    'This repeat is kept in another time zone, where that time is on another date. Move only this event, or use your calendar app.';

export type Exception = StoredRepeat['exceptions'][number];

/** An edit of "This and following". */
interface FollowingEdit {
    /** The start that the rule gives the edited occurrence. */
    cut: number;
    /** The occurrence's dates before the edit. Its times differ from the rule's if it was changed by itself. */
    from: Span;
    to: Span;
    /** The rule that the user chose, if they changed it. */
    rule?: RecurrenceRule;
    userZone: Clock;
}

/** A start or a length that the user left alone stays the series' own, even if this one occurrence had another. */
function firstOfTail({ first }: Series, { cut, from, to }: FollowingEdit): Span {
    if (to.allDay !== first.allDay) return to;
    return movedTo(lengthOf(to) === lengthOf(from) ? first : to, to.start === from.start ? cut : to.start);
}

/** The user moves an event by the days of their own zone, while the rule counts them in the series' zone. */
function partsAfterMove(series: Series, { cut, userZone }: FollowingEdit, first: Span): RuleParts {
    const old = movedTo(series.first, cut);
    if (first.start === cut && first.allDay === old.allDay) return {};
    const rule = { ...ruleOf(series), weekStart: weekStartOf(series.rule) };
    const newDay = dayOf(first, series.zone);
    const sameDay = newDay === dayOf(old, series.zone);
    const [from, to] = [old, first].map((span) => dayOf(span, userZone));
    if (rule.foreign !== undefined && (!sameDay || /HOUR|MINUTE|SECOND/.test(rule.foreign))) {
        throw new UserError(CUSTOM_REPEAT_MOVED);
    }
    // The 30th may become the 31st there, which fewer months have.
    const countsDates = rule.frequency === 'monthly' || rule.frequency === 'yearly';
    if (countsDates && from === to && !sameDay) throw new UserError(OTHER_DATE_THERE);

    const seen = shiftedRule(rule, daysAhead(old, series.zone, userZone));
    const daysOfWeek =
        seen.daysOfWeek &&
        weekdaysAfterMove(seen.daysOfWeek, weekdayOfSpan(old, userZone), weekdayOfSpan(first, userZone));
    const moved = shiftedRule({ ...seen, daysOfWeek }, -daysAhead(first, series.zone, userZone));
    const weekdays = weekdaysText(moved.daysOfWeek ?? []);
    refuseEndBeforeStart(moved.endDate, newDay);
    return {
        // An UNTIL is often the very start of the last occurrence, which a later clock time would lose.
        UNTIL: moved.endDate ? untilText(moved.endDate, first.allDay, series.zone) : undefined,
        ...(weekdays !== weekdaysText(rule.daysOfWeek ?? []) && { BYDAY: weekdays }),
        ...(moved.weekStart !== rule.weekStart && { WKST: weekStartText(moved, first, series.zone) }),
        ...(!sameDay && { BYMONTH: undefined, BYMONTHDAY: undefined }),
    };
}

/** The series that takes over from the cut. */
export function tailOf(series: Series, edit: FollowingEdit): Series {
    const first = firstOfTail(series, edit);
    if (edit.rule) {
        // A new end must not change which weekdays of a fortnightly series fall together.
        const stored = { ...ruleOf(series), weekStart: weekStartOf(series.rule) };
        const ahead = daysAhead(movedTo(series.first, edit.cut), series.zone, edit.userZone);
        const { weekStart } = dependsOnWeekStart(stored) ? shiftedRule(stored, ahead) : edit.rule;
        return beginSeries(first, { ...edit.rule, weekStart }, edit.userZone, series.zone);
    }
    const rest = ruleFrom(series, edit.cut);
    const parts = partsAfterMove(series, edit, first);
    return { first, rule: Object.keys(parts).length ? withParts(rest, parts) : rest, zone: series.zone };
}

/**
 * Finds, for each of the series' starts after the cut, the start in the tail that it has become: the one on the
 * same day, or else the one that moved with the series. Some have none.
 */
function carryOver(
    series: Series,
    { cut, userZone }: FollowingEdit,
    tail: Series,
    later: number[],
): Map<number, number> {
    const old = movedTo(series.first, cut);
    const cutDay = dayOf(old, series.zone);
    const daysMoved = dayOf(tail.first, userZone) - dayOf(old, userZone);
    const clock = clockOf(tail.first, tail.zone);
    const firstWall = clock.toWall(tail.first.start);
    const choices = later.map((original) => {
        const days = dayOf({ start: original, allDay: old.allDay }, series.zone) - cutDay;
        const moved = [days - daysMoved, days].map((after) => clock.fromWall(firstWall + after * DAY));
        // Only a rule with several starts a day needs the first choice.
        return tail.first.start === cut ? [original, ...moved] : moved;
    });
    const free = startsAmong(tail, choices.flat());
    free.delete(tail.first.start);

    const carried = new Map<number, number>();
    for (let rank = 0; rank < (choices[0]?.length ?? 0); rank++) {
        later.forEach((original, index) => {
            const start = choices[index][rank];
            if (!carried.has(original) && free.delete(start)) carried.set(original, start);
        });
    }
    return carried;
}

/** A series takes its clock time from its first start, so a tail cannot begin inside a skipped hour. */
function tailOnTime(series: Series, edit: FollowingEdit, later: number[]) {
    const { cut, from, to } = edit;
    const whole = (tail: Series) => ({ tail, apart: null, carried: carryOver(series, edit, tail, later) });
    const tail = tailOf(series, edit);
    const { first, zone } = tail;
    const late = to.start === from.start && !to.allDay ? skippedBy(series, cut) : 0;
    if (!late) return whole(tail);
    if (first.start !== cut) return whole({ ...tail, first: movedTo(first, first.start - late) });

    const toWall = (time: number) => zone.toWall(time) - (time === cut ? late : 0);
    const onTime = { ...tail, zone: { ...zone, toWall } };
    const second: number | undefined = startsBetween(onTime, cut, Infinity, 2)[1];
    if (second === undefined) return whole(tail);
    const rest = { first: movedTo(first, second), rule: ruleFrom(onTime, second), zone };
    return { ...whole(onTime), tail: rest, apart: first };
}

export interface Carried extends Exception {
    /** The start in the tail that it now stands for. */
    start: number | undefined;
}

interface Split {
    tail: Series;
    /** The edited occurrence, if it has to be an event of its own before the tail. */
    apart: Span | null;
    /** The exceptions from the cut on, with their new dates. */
    exceptions: Carried[];
    /** The dates that the edited occurrence ends up with. */
    saved: Span;
}

export function split(series: Series, edit: FollowingEdit, exceptions: Exception[]): Split {
    const { cut, to, userZone } = edit;
    // Other apps leave exceptions behind that match no occurrence. They must not come to stand for one.
    const later = startsAmong(
        series,
        exceptions.map(({ original }) => original).filter((start) => start > cut),
    );
    const { tail, apart, carried } = tailOnTime(series, edit, [...later]);
    const first = apart ?? tail.first;
    const own = daysLater(to, dayOf(first, userZone) - dayOf(to, userZone), userZone);

    function follow({ original, span }: Exception): Carried {
        if (original === cut) return { original, span: own, start: apart ? undefined : first.start };
        const start = carried.get(original);
        const sharesStart = span?.start === original && span.allDay === series.first.allDay;
        if (start === undefined || !sharesStart) return { original, span, start };
        const keepsLength = span.allDay === first.allDay && lengthOf(span) !== lengthOf(series.first);
        return { original, span: movedTo(keepsLength ? span : first, start), start };
    }

    const isChanged = exceptions.some(({ original, span }) => original === cut && span);
    return {
        tail,
        apart: isChanged ? null : apart,
        exceptions: exceptions
            .filter(({ original, span }) => original > cut || (original === cut && span))
            .map(follow),
        saved: isChanged ? own : first,
    };
}
