import { beginSeries } from '@/events/repeat/begin';
import { ruleBefore, type Series } from '@/events/repeat/series';
import type { Span } from '@/events/repeat/span';
import { split } from '@/events/repeat/split';
import type { Zone } from '@/events/time/zone';
import { changesTiming, type Edit } from '../writeRules';
import { clockNamed } from '../zones';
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

const exceptionsFrom = ({ exceptions, original }: InSeries) =>
    exceptions.filter((row) => Number(row.original) >= original);

export function deleteFollowing(batch: Batch, at: InSeries): void {
    const { master, series, original } = at;
    const rule = ruleBefore(series, original);
    (rule ? exceptionsFrom(at) : at.exceptions).forEach((row) => batch.delete(row));
    if (rule) batch.update(master, {}, { ...master.timing, rule });
    else batch.delete(master);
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
    const later = exceptionsFrom(at);
    const laterOriginals = later.map((row) => Number(row.original));
    const laterSkipped = master.timing.skipped.filter((start) => start > cut);
    const originals = [...laterSkipped, ...laterOriginals];
    const { tail, apart, carried } = split(
        series,
        { ...edit, rule: edit.rule, cut, userZone: zone },
        originals,
    );
    const inTail = (starts: number[]) => starts.flatMap((start) => carried.get(start) ?? []);
    const exceptionsStillFit =
        laterOriginals.every((start) => carried.get(start) === start) &&
        (later.length === 0 || tail.first.allDay === series.first.allDay);

    if (fromFirst && exceptionsStillFit) {
        batch.update(
            master,
            edit.details,
            changesTiming(edit) ? timingOf(tail, inTail(laterSkipped)) : undefined,
        );
        if (own) editSingle(batch, own, { ...edit, rule: undefined }, zone);
    } else {
        // A new series has no sync id yet, so its changed occurrences become events of their own.
        batch.insertCopy(master, edit.details, timingOf(tail, inTail(originals)));
        if (apart && !own) batch.insertCopy(master, edit.details, once(master, apart, zone));
        for (const row of later.filter((row) => !isCancelled(row))) {
            if (row === own) batch.insertCopy(row, edit.details, once(row, edit.to, zone));
            else batch.insertCopy(row, {}, once(row, row.timing.span, zone));
        }
        deleteFollowing(batch, at);
    }
    return own ? edit.to : (apart ?? tail.first);
}
