import { beginSeries } from '@/events/repeat/begin';
import { spanOf, within } from '@/events/repeat/span';
import type { Zone } from '@/events/time/zone';
import { UserError } from '@/events/UserError';
import { DAY } from '@/Limits';
import type { EventRecord } from '@/types/Calendar';
import type { CalendarStore, Listing } from '@/types/CalendarStore';
import { messages } from '../messages';
import { nearestOccurrence } from './nearestOccurrence';
import { savedStartOf } from '../records';
import {
    changesNothing,
    editOf,
    isWritable,
    refusalsOf,
    refuse,
    requireWritable,
    originalStartOf,
    wholeSeconds,
} from '../writeRules';
import { deviceZone } from '../zones';
import type { CalendarBackend, Target } from './CalendarBackend';
import { createOnce } from './createOnce';

/** How far an event that cannot be fetched by its id is looked for. */
const SEARCH_REACH = 31 * DAY;

export function createStore(backend: CalendarBackend, userZone = deviceZone): CalendarStore {
    const accessWasLost = async () => (await backend.getPermission().catch(() => 'granted')) !== 'granted';
    const listeners = new Set<() => void>();
    const create = createOnce(backend);
    let lastInQueue: Promise<unknown> = Promise.resolve();

    /** Calls take turns, so a write acts on what it has just read. A native error never reaches the user. */
    function queued<Result>(failure: string, work: (zone: Zone) => Promise<Result>): Promise<Result> {
        const turn = lastInQueue
            .then(() => work(userZone()))
            .catch(async (cause: unknown) => {
                if (await accessWasLost()) throw new UserError(messages.noAccess);
                throw cause instanceof UserError ? cause : new UserError(failure, { cause });
            });
        lastInQueue = turn.catch(() => {});
        return turn;
    }

    async function read<Result>(work: (zone: Zone) => Promise<Result>) {
        await backend.admit?.('read');
        return queued(messages.notRead, work);
    }
    async function write<Result>(failure: string, work: (zone: Zone) => Promise<Result>) {
        await backend.admit?.('write');
        return queued(failure, work).finally(() => [...listeners].forEach((listener) => listener()));
    }

    async function targetOf(event: EventRecord, zone: Zone): Promise<Target> {
        const target = await backend.find(event, zone);
        // The user chose a scope for what they saw. If it has since become a series, that choice is void.
        if (!target || target.record.recurring !== event.recurring) throw new UserError(messages.gone);
        const { calendars } = await backend.calendars();
        const writable = isWritable(calendars, target.record.calendarId);
        return writable ? target : { ...target, refusals: refusalsOf(messages.readOnly) };
    }

    async function search(event: EventRecord, zone: Zone): Promise<EventRecord | null> {
        const { calendars } = await backend.calendars();
        if (!calendars.some(({ id }) => id === event.calendarId)) return null;
        const original = originalStartOf(event);
        const range = { start: original - SEARCH_REACH, end: original + SEARCH_REACH };
        const nearby = await backend.list(event.calendarId, range, zone);
        if (!event.recurring) return nearby.find(({ id }) => id === event.id) ?? null;
        // iOS may give an occurrence an id of its own when it is first changed by itself.
        const changed = nearby.find(
            (other) =>
                other.originalStart && originalStartOf(other) === original && other.title === event.title,
        );
        return changed ?? nearestOccurrence(event, nearby);
    }

    return {
        async getPermission() {
            await backend.admit?.('read');
            return backend.getPermission();
        },
        request: backend.request,
        listCalendars: () => read(async () => (await backend.calendars()).calendars),
        defaultCalendarId: () =>
            read(async () => {
                const { calendars, preferredId } = await backend.calendars();
                const writable = calendars.filter((calendar) => calendar.writable);
                return (writable.find(({ id }) => id === preferredId) ?? writable[0])?.id ?? null;
            }),
        listEvents: (calendarIds, range) =>
            read(async (zone) => {
                const inRange = within(range, zone);
                const listing: Listing = { events: [], failedCalendarIds: [], notice: null };
                for (const id of calendarIds) {
                    try {
                        const events = await backend.list(id, range, zone);
                        for (const event of events) if (inRange(spanOf(event))) listing.events.push(event);
                    } catch (error) {
                        if (await accessWasLost()) throw error;
                        listing.failedCalendarIds.push(id);
                    }
                }
                return listing;
            }),
        locate: (event) =>
            read(async (zone) => (await backend.find(event, zone))?.record ?? search(event, zone)),
        listGuests: (event) => read(async (zone) => (await backend.find(event, zone))?.guests() ?? []),
        refusals: (event) => read(async (zone) => (await targetOf(event, zone)).refusals),
        create: (fields) =>
            write(messages.notSaved, async (zone) => {
                const { calendarId, title, location, notes, alarms, recurrence } = fields;
                requireWritable((await backend.calendars()).calendars, calendarId);
                const given = wholeSeconds(spanOf(fields));
                const series = recurrence && beginSeries(given, recurrence, zone);
                const span = series?.first ?? given;
                await create({ details: { calendarId, title, location, notes, alarms }, span, series }, zone);
                return savedStartOf(span);
            }),
        update: (event, changes, scope) =>
            write(messages.notSaved, async (zone) => {
                const target = await targetOf(event, zone);
                refuse(target.refusals.edit[scope]);
                const edit = editOf(target.record, event, changes, scope);
                const { calendarId } = edit.details;
                if (calendarId) requireWritable((await backend.calendars()).calendars, calendarId);
                return savedStartOf(changesNothing(edit) ? edit.to : await target.update(edit, scope));
            }),
        delete: (event, scope) =>
            write(messages.notDeleted, async (zone) => {
                const target = await targetOf(event, zone);
                refuse(target.refusals.delete[scope]);
                const isGone = async () => !(await backend.find(event, zone));
                try {
                    await target.delete(scope);
                } catch (error) {
                    if (await isGone()) return;
                    throw error;
                }
                if (!(await isGone().catch(() => true))) refuse(messages.notDeleted);
            }),
        async openInSystemCalendar(event) {
            const show = await queued(messages.notOpened, (zone) => backend.viewer(event, zone));
            await show().catch((cause: unknown) =>
                Promise.reject(new UserError(messages.notOpened, { cause })),
            );
        },
        subscribe(onChange) {
            const stopWatching = backend.watch(() => onChange());
            listeners.add(onChange);
            return () => {
                stopWatching();
                listeners.delete(onChange);
            };
        },
    };
}
