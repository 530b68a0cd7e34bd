import { storeLimits } from '@/Limits';
import type { EventRecord, PlainDate, StoredRepeat } from '@/types/Calendar';
import { dateOfWall } from '../time/plainDate';
import { UserError } from '../UserError';
import { beginSeries } from './begin';
import { partsOf, untilOf } from './ruleParts';
import { startsBetween, type Series } from './series';
import { clockNamed, clockOf, movedTo, type Clock, type Span } from './span';
import { split, type Carried } from './split';
import { originalStartOf, timingEditOf, type DatesAndRule } from './timingEdit';

const NEXT_COUNT = 4;

export interface RepeatDates {
    /** The first few, as the user's calendar shows them. */
    next: PlainDate[];
    /** Null if the repeat has no end, or more occurrences than are counted. */
    total: number | null;
    last: PlainDate | null;
}

function summaryOf(
    series: Series,
    zone: Clock,
    exceptions: Carried[] = [],
    apart: Span | null = null,
): RepeatDates {
    const parts = partsOf(series.rule);
    const ends = Boolean(parts.COUNT) || untilOf(parts, series.zone) !== Infinity;
    const limit = (ends ? storeLimits.occurrences : NEXT_COUNT) + exceptions.length;
    const starts = startsBetween(series, series.first.start, Infinity, limit);
    const replaced = new Set(exceptions.map(({ start }) => start));
    const walls = [
        ...starts.filter((start) => !replaced.has(start)).map((start) => movedTo(series.first, start)),
        ...[apart, ...exceptions.map(({ span }) => span)].flatMap((span) => span ?? []),
    ]
        .map((span) => clockOf(span, zone).toWall(span.start))
        .sort((a, b) => a - b);
    const counted = ends && starts.length < limit;
    return {
        next: walls.slice(0, NEXT_COUNT).map(dateOfWall),
        total: counted ? walls.length : null,
        last: counted ? dateOfWall(walls[walls.length - 1]) : null,
    };
}

/**
 * The dates from this event on, once the changes are saved as "This and following", or why that would be refused.
 * Null if it will not repeat. A new event is given whole, with no changes.
 */
export function repeatDates(
    event: DatesAndRule & Partial<Pick<EventRecord, 'originalStart' | 'timeZone'>>,
    changes: Partial<DatesAndRule>,
    stored: StoredRepeat | null,
    userZone: Clock,
): RepeatDates | { refusal: string } | null {
    try {
        const { from, to, rule } = timingEditOf(event, event, changes);
        if (rule === null) return null;
        if (!stored) {
            const chosen = rule ?? event.recurrence;
            const zone = event.timeZone ? clockNamed(event.timeZone) : userZone;
            return chosen && summaryOf(beginSeries(to, chosen, userZone, zone), userZone);
        }
        const series = { ...stored, zone: stored.first.allDay ? userZone : clockNamed(stored.zoneName) };
        const edit = { cut: originalStartOf(event), from, to, rule, userZone };
        const { tail, exceptions, apart } = split(series, edit, stored.exceptions);
        return summaryOf(tail, userZone, exceptions, apart);
    } catch (error) {
        if (error instanceof UserError) return { refusal: error.message };
        throw error;
    }
}
