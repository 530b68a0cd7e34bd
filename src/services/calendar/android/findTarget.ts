import { endsBefore } from '@/events/repeat/series';
import { movedTo, type Span } from '@/events/repeat/span';
import type { Zone } from '@/events/time/zone';
import type { EventRecord } from '@/types/Calendar';
import type { Refusals } from '@/types/CalendarStore';
import { messages } from '../messages';
import { untouchable, type Target } from '../store/CalendarBackend';
import { refusalsOf, refuse, originalStartOf } from '../writeRules';
import { Batch } from './batch';
import { hasInstance, occurrenceOf, readRows, type EventRow } from './eventRows';
import { oneOf, type Operation, type Provider } from './provider';
import { timingValues } from './timing';
import {
    deleteFollowing,
    deleteThis,
    editFollowing,
    editSingle,
    editThis,
    isCancelled,
    takesExceptions,
    type InSeries,
} from './writes';

/** Many calendars list their owner as an attendee of every event. */
async function haveGuests(provider: Provider, rows: EventRow[]): Promise<boolean> {
    const theirs = oneOf(
        'event_id',
        rows.map(({ id }) => id),
    );
    const attendees = await provider.query('attendees', ['attendeeEmail'], theirs);
    const owner = rows[0].columns.ownerAccount?.toLowerCase();
    return attendees.some(({ attendeeEmail }) => !owner || attendeeEmail?.toLowerCase() !== owner);
}

async function commit<Result>(provider: Provider, fill: (batch: Batch) => Result) {
    const batch = new Batch();
    const result = fill(batch);
    const ids = await provider.apply(batch.operations);
    return { result, insertedIds: ids.filter((_, index) => batch.operations[index].path === 'events') };
}

function singleTarget(provider: Provider, row: EventRow, guests: boolean, zone: Zone): Target {
    return {
        record: occurrenceOf(row, row.timing.span, zone),
        guests: async () => [],
        refusals: refusalsOf(null, row.original === null ? null : messages.changedByItself),
        async update(edit) {
            if (guests && edit.details.calendarId) refuse(messages.guests);
            return (await commit(provider, (batch) => editSingle(batch, row, edit, zone))).result;
        },
        delete: async () => void (await commit(provider, (batch) => batch.delete(row))),
    };
}

function seriesRefusals({ master, series, original, own }: InSeries, guests: boolean): Refusals {
    const custom = master.recurrence?.foreign === '' ? messages.customRepeat : null;
    const byExdate = takesExceptions(master) ? null : custom;
    // Other apps leave exceptions behind when they end a series. A cut there would lengthen it.
    const uncuttable = custom ?? (own && endsBefore(series, original) ? messages.changedByItself : null);
    const copyDropsGuests = guests ? messages.guests : null;
    return {
        edit: {
            this: own || takesExceptions(master) ? null : (custom ?? copyDropsGuests),
            following: uncuttable ?? copyDropsGuests,
        },
        delete: { this: byExdate, following: uncuttable },
    };
}

function seriesTarget(
    provider: Provider,
    at: InSeries,
    record: EventRecord,
    guests: boolean,
    zone: Zone,
): Target {
    const { master, own, original } = at;

    /** Not every provider honours an EXDATE. If the occurrence is still there, the write is taken back. */
    async function commitThis<Result>(failure: string, fill: (batch: Batch) => Result): Promise<Result> {
        const { result, insertedIds } = await commit(provider, fill);
        if (own || takesExceptions(master)) return result;
        if (await hasInstance(provider, master, original).catch(() => false)) {
            const values = { ...timingValues(master.timing), exdate: master.columns.exdate };
            await provider.apply([
                { kind: 'update', path: 'events', values, where: '_id = ?', args: [master.id] },
                ...insertedIds.flatMap((id): Operation[] =>
                    id ? [{ kind: 'delete', path: 'events', where: '_id = ?', args: [id] }] : [],
                ),
            ]);
            refuse(failure);
        }
        return result;
    }

    return {
        record,
        guests: async () => [],
        refusals: seriesRefusals(at, guests),
        async update(edit, scope): Promise<Span> {
            if (scope === 'this')
                return commitThis(messages.notSaved, (batch) => editThis(batch, at, edit, zone));
            return (await commit(provider, (batch) => editFollowing(batch, at, edit, zone))).result;
        },
        async delete(scope) {
            if (scope === 'this') await commitThis(messages.notDeleted, (batch) => deleteThis(batch, at));
            else await commit(provider, (batch) => deleteFollowing(batch, at));
        },
    };
}

export async function findTarget(provider: Provider, event: EventRecord, zone: Zone): Promise<Target | null> {
    const rows = await readRows(provider, '(_id = ? OR original_id = ?)', [event.id, event.id]);
    if (rows.length === 0) return null;
    const original = originalStartOf(event);
    const master = rows.find(({ id }) => id === event.id);
    const exceptions = rows.filter((row) => row !== master && row.original !== null);
    const own = exceptions.find((row) => row.original === original && !isCancelled(row));
    const guests = await haveGuests(provider, rows);

    if (!master?.recurrence) {
        // An exception can outlive its series. It then stands alone.
        const row = event.originalStart ? own : master;
        return row ? singleTarget(provider, row, guests, zone) : null;
    }
    if (!own && !(await hasInstance(provider, master, original))) return null;
    const record = own
        ? occurrenceOf(own, own.timing.span, zone)
        : occurrenceOf(master, movedTo(master.timing.span, original), zone);
    const { series } = master;
    // The provider makes no exception to a series that has only a list of dates.
    if (!series) return untouchable(record, messages.customRepeat);
    return seriesTarget(provider, { master, series, exceptions, original, own }, record, guests, zone);
}
