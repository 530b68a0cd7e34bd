import { movedTo, type Span } from '@/events/repeat/span';
import { originalStartOf } from '@/events/repeat/timingEdit';
import type { Zone } from '@/events/time/zone';
import type { Alarm, EventRecord } from '@/types/Calendar';
import type { Refusals } from '@/types/CalendarStore';
import { messages } from '../messages';
import { noWrites, type Target, type Writes } from '../store/CalendarBackend';
import { cutRefusal, invitationRefusals, refusalsOf, refuse } from '../writeRules';
import { Batch } from './batch';
import { hasInstance, occurrenceOf, readRows, type EventRow } from './eventRows';
import { guestsOf } from './invitation';
import { lostInCopy } from './links';
import type { Operation, Provider } from './provider';
import { timingValues } from './timing';
import {
    deleteFollowing,
    deleteThis,
    editFollowing,
    editSingle,
    editThis,
    exceptionsOf,
    isCancelled,
    takesExceptions,
    type InSeries,
} from './writes';

/** What bars a write to any of the rows that make up an event. */
interface Bars {
    onlyReminders: boolean;
    hasGuests: boolean;
    /** Why a copy would lose something other than guests. */
    lostInCopy: string | null;
}

const barsOf = async (provider: Provider, rows: EventRow[]): Promise<Bars> => ({
    onlyReminders: rows.some(
        ({ invitation, columns }) => invitation.fromOthers && columns.guestsCanModify !== '1',
    ),
    hasGuests: rows.some(({ details }) => details.organizer),
    lostInCopy: await lostInCopy(provider, rows),
});

async function commit<Result>(provider: Provider, fill: (batch: Batch) => Result) {
    const batch = new Batch();
    const result = fill(batch);
    const ids = await provider.apply(batch.operations);
    return { result, insertedIds: ids.filter((_, index) => batch.operations[index].path === 'events') };
}

const remindAll = (provider: Provider, rows: EventRow[]) => async (alarms: Alarm[]) =>
    void (await commit(provider, (batch) => rows.forEach((row) => batch.update(row, { alarms }))));

function singleWrites(provider: Provider, row: EventRow, bars: Bars, zone: Zone): Writes {
    const { onlyReminders, hasGuests, lostInCopy: move } = bars;
    const following = row.original === null ? null : messages.changedByItself;
    return {
        refusals: onlyReminders ? invitationRefusals() : { ...refusalsOf(null, following), hasGuests, move },
        update: async (edit) =>
            (await commit(provider, (batch) => editSingle(batch, row, edit, zone))).result,
        setReminders: remindAll(provider, [row]),
        delete: async () => void (await commit(provider, (batch) => batch.delete(row))),
    };
}

function seriesRefusals(at: InSeries, { onlyReminders, hasGuests, lostInCopy }: Bars, zone: Zone): Refusals {
    const { master, series, exceptions, original, own } = at;
    const custom = master.recurrence?.foreign === '' ? messages.customRepeat : null;
    const byExdate = takesExceptions(master) ? null : custom;
    if (onlyReminders) return invitationRefusals(byExdate);

    const fromFirst = original <= series.first.start;
    // Such a row matches no occurrence, and would go with its series.
    const stray = fromFirst && exceptions.some((row) => Number(row.original) < original && !isCancelled(row));
    const uncuttable =
        custom ??
        (own && cutRefusal(series, original, own.timing.span, zone)) ??
        (stray ? messages.strayBefore : null);
    const guests = hasGuests ? messages.guests : null;
    const staysInPlace = fromFirst && exceptions.length === 0;
    return {
        ...refusalsOf(byExdate, uncuttable),
        edit: {
            this: own || takesExceptions(master) ? null : (custom ?? guests ?? lostInCopy),
            following: uncuttable ?? guests ?? (staysInPlace ? null : lostInCopy),
        },
        hasGuests,
        repeat: {
            first: series.first,
            rule: series.rule,
            zoneName: master.timing.zoneName,
            exceptions: exceptionsOf(at),
        },
    };
}

function seriesWrites(provider: Provider, at: InSeries, zone: Zone): Pick<Writes, 'update' | 'delete'> {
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
    const readers = await readRows(provider, '(_id = ? OR original_id = ?)', [event.id, event.id]);
    const rows = [...readers.values()].map((read) => read());
    const original = originalStartOf(event);
    const master = rows.find(({ id }) => id === event.id);
    const exceptions = rows.filter((row) => row !== master && row.original !== null);
    const own = exceptions.find((row) => row.original === original && !isCancelled(row));
    // An exception can outlive its series. It then stands alone.
    const row = master?.recurrence ? (own ?? master) : event.originalStart ? own : master;
    if (!row || (row.recurrence && !(await hasInstance(provider, row, original)))) return null;

    const span = row.recurrence ? movedTo(row.timing.span, original) : row.timing.span;
    const reads = {
        record: occurrenceOf(row, span, zone),
        guests: async () => (row.details.organizer ? guestsOf(row.attendees, row.columns) : []),
        open: () => provider.view(row.id, span),
    };
    const shown = rows.filter((other) => other === master || !isCancelled(other));
    const bars = await barsOf(provider, shown);
    if (!master?.recurrence) return { ...reads, ...singleWrites(provider, row, bars, zone) };
    const { series } = master;
    // The provider makes no exception to a series that has only a list of dates.
    if (!series) return { ...reads, ...noWrites(messages.customRepeat) };
    const at = { master, series, exceptions, original, own };
    return {
        ...reads,
        ...seriesWrites(provider, at, zone),
        refusals: seriesRefusals(at, bars, zone),
        setReminders: remindAll(provider, shown),
    };
}
