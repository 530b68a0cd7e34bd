import { beginSeries } from '@/events/repeat/begin';
import { ruleBefore, startsAmong, type Series } from '@/events/repeat/series';
import { clockNamed, sameSpan, type Span } from '@/events/repeat/span';
import { split, type Carried, type Exception } from '@/events/repeat/split';
import { changesTiming } from '@/events/repeat/timingEdit';
import type { Zone } from '@/events/time/zone';
import { sharedChanges, type Edit } from '../writeRules';
import { zoneAfter, type Batch } from './batch';
import { STATUS_CANCELLED, type EventRow } from './eventRows';
import type { Timing } from './timing';

/** One occurrence of a series, with all the rows that make up the series. */
export interface InSeries {
    master: EventRow;
    series: Series;
    exceptions: EventRow[];
    original: number;
    /** The exception for this occurrence, if it has one. */
    own: EventRow | undefined;
}

export const isCancelled = (row: EventRow): boolean => row.columns.eventStatus === STATUS_CANCELLED;

/** The provider ties an exception to its series by sync id. Without one, an exception hides the whole series. */
export const takesExceptions = (master: EventRow): boolean => Boolean(master.columns._sync_id);

const once = (row: EventRow, span: Span, zone: Zone): Timing => ({
    span,
    zoneName: zoneAfter(row, zone.name),
    rule: null,
    skipped: [],
});

const timingOf = ({ first, rule, zone }: Series, skipped: number[]): Timing => ({
    span: first,
    zoneName: zone.name,
    rule,
    skipped,
});

export function editSingle(batch: Batch, row: EventRow, edit: Edit, zone: Zone): Span {
    const single = once(row, edit.to, zone);
    const series = edit.rule && beginSeries(edit.to, edit.rule, zone, clockNamed(single.zoneName));
    const timing = series ? timingOf(series, []) : single;
    if (edit.details.calendarId) {
        // Sync adapters do not follow a changed calendar_id.
        batch.insertCopy(row, edit.details, timing);
        batch.delete(row);
    } else {
        batch.update(row, edit.details, changesTiming(edit) ? timing : undefined);
    }
    return timing.span;
}

function skip(batch: Batch, { master, original }: InSeries): void {
    batch.update(master, {}, { ...master.timing, skipped: [...master.timing.skipped, original] });
}

export function editThis(batch: Batch, at: InSeries, edit: Edit, zone: Zone): Span {
    const { master, own, original } = at;
    if (own) return editSingle(batch, own, edit, zone);
    if (takesExceptions(master)) {
        batch.insertEditedException(master, original, edit, once(master, edit.to, zone));
    } else {
        batch.insertCopy(master, edit.details, once(master, edit.to, zone));
        skip(batch, at);
    }
    return edit.to;
}

export function deleteThis(batch: Batch, at: InSeries): void {
    const { master, own, original } = at;
    const cancelled = { eventStatus: STATUS_CANCELLED };
    if (!takesExceptions(master)) {
        if (own) batch.delete(own);
        skip(batch, at);
    } else if (own) {
        // Deleting the exception would bring the original occurrence back.
        batch.update(own, {}, undefined, cancelled);
    } else {
        batch.insertException(master, original, cancelled);
    }
}

/** An EXDATE and a row may stand for the same start. A row that is shown comes last, and so wins. */
export function exceptionsOf({ master, exceptions }: InSeries): Exception[] {
    const spans = new Map<number, Span | null>(master.timing.skipped.map((original) => [original, null]));
    for (const row of exceptions) if (isCancelled(row)) spans.set(Number(row.original), null);
    for (const row of exceptions) if (!isCancelled(row)) spans.set(Number(row.original), row.timing.span);
    return [...spans].map(([original, span]) => ({ original, span }));
}

const exceptionsFrom = ({ exceptions, original }: InSeries) =>
    exceptions.filter((row) => Number(row.original) >= original);

export function deleteFollowing(batch: Batch, at: InSeries): void {
    const { master, series, original } = at;
    const rule = ruleBefore(series, original);
    (rule ? exceptionsFrom(at) : at.exceptions).forEach((row) => batch.delete(row));
    if (rule) batch.update(master, {}, { ...master.timing, rule });
    else batch.delete(master);
}

/** Whether each exception row would stand for the same occurrence in the tail as now, or again for none. */
function rowsStillFit(
    { series, exceptions }: InSeries,
    tail: Series,
    carried: Map<number, Carried>,
): boolean {
    const originals = exceptions.map((row) => Number(row.original));
    const taken = startsAmong(tail, originals);
    const sameKind = tail.first.allDay === series.first.allDay;
    return originals.every(
        (original) =>
            sameKind && carried.get(original)?.start === (taken.has(original) ? original : undefined),
    );
}

export function editFollowing(batch: Batch, at: InSeries, edit: Edit, zone: Zone): Span {
    const { master, own, original: cut } = at;
    const fromFirst = cut <= at.series.first.start;
    if (edit.rule === null) {
        const timing = once(own ?? master, edit.to, zone);
        if (fromFirst && at.exceptions.length === 0) {
            batch.update(master, edit.details, timing);
        } else {
            batch.insertCopy(own ?? master, edit.details, timing);
            deleteFollowing(batch, at);
        }
        return edit.to;
    }

    const series = { ...at.series, zone: clockNamed(zoneAfter(master, zone.name)) };
    const { tail, apart, exceptions, saved } = split(
        series,
        { ...edit, rule: edit.rule, cut, userZone: zone },
        exceptionsOf(at),
    );
    const carried = new Map(exceptions.map((exception) => [exception.original, exception]));
    const inTail = (originals: number[]) =>
        originals.flatMap((original) => carried.get(original)?.start ?? []);
    const changed = exceptionsFrom(at)
        .filter((row) => !isCancelled(row))
        .map((row) => ({
            row,
            details: row === own ? edit.details : sharedChanges(edit.details, master.details, row.details),
            timing: once(row, carried.get(Number(row.original))?.span ?? row.timing.span, zone),
        }));

    if (fromFirst && rowsStillFit(at, tail, carried)) {
        const timing = timingOf(tail, inTail(master.timing.skipped));
        batch.update(master, edit.details, changesTiming(edit) ? timing : undefined);
        for (const { row, details, timing } of changed) {
            batch.update(row, details, sameSpan(timing.span, row.timing.span) ? undefined : timing);
        }
    } else {
        // A new series has no sync id yet, so its changed occurrences become events of their own.
        batch.insertCopy(master, edit.details, timingOf(tail, inTail([...carried.keys()])));
        if (apart) batch.insertCopy(master, edit.details, once(master, apart, zone));
        for (const { row, details, timing } of changed) batch.insertCopy(row, details, timing);
        deleteFollowing(batch, at);
    }
    return saved;
}
