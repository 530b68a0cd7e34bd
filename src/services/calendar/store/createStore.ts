import { beginSeries } from '@/events/repeat/begin';
import { spanOf, type Span } from '@/events/repeat/span';
import { changesTiming, wholeSeconds } from '@/events/repeat/timingEdit';
import type { Zone } from '@/events/time/zone';
import { UserError } from '@/events/UserError';
import type { EventFields, EventRecord } from '@/types/Calendar';
import type { CalendarStore, Refusals, Scope } from '@/types/CalendarStore';
import { messages } from '../messages';
import { savedStartOf } from '../records';
import {
    changesNothing,
    editOf,
    isWritable,
    refusalsOf,
    refuse,
    requireWritable,
    type Edit,
} from '../writeRules';
import { deviceZone } from '../zones';
import type { CalendarBackend, Target } from './CalendarBackend';
import { createOnce } from './createOnce';
import { listEvents } from './listing';
import { locate } from './locate';
import { createTurns, inTime, type Deadline } from './turns';

type Work<Result> = (zone: Zone, deadline: Deadline) => Promise<Result>;

/** Adds what holds on every backend. */
function allRefusals({ record, refusals }: Target, writable: boolean): Refusals {
    const { hasGuests, edit, repeat } = refusals;
    if (!writable) return { ...refusalsOf(messages.readOnly), hasGuests };
    const move = refusals.move ?? (hasGuests ? messages.guests : null);
    return {
        ...refusals,
        move: record.recurring ? messages.seriesCannotMove : move,
        repeat: edit.following ? null : repeat,
    };
}

async function save(target: Target, edit: Edit, scope: Scope): Promise<Span> {
    const { onlyReminders } = target.refusals;
    if (changesNothing(edit)) return edit.to;
    if (!onlyReminders) return target.update(edit, scope);
    const { alarms, ...others } = edit.details;
    if (!alarms || changesTiming(edit) || Object.keys(others).length > 0) throw new UserError(onlyReminders);
    await target.setReminders(alarms);
    return edit.to;
}

export function createStore(backend: CalendarBackend, userZone = deviceZone): CalendarStore {
    const listeners = new Set<() => void>();
    const create = createOnce(backend);
    const inTurn = createTurns(backend.admit);

    /** A native error never reaches the user. */
    async function explain(failure: string, cause: unknown): Promise<never> {
        const permission = await backend.getPermission().catch(() => 'granted');
        if (permission !== 'granted') refuse(messages.noAccess);
        throw cause instanceof UserError ? cause : new UserError(failure, { cause });
    }

    const read = <Result>(work: Work<Result>) =>
        inTurn('read', (deadline) =>
            work(userZone(), deadline).catch((cause) => explain(messages.notRead, cause)),
        );
    const write = <Result>(failure: string, work: Work<Result>) =>
        inTurn('write', (deadline) =>
            work(userZone(), deadline)
                .catch((cause) => explain(failure, cause))
                .finally(() => [...listeners].forEach((listener) => listener())),
        );

    async function targetOf(event: EventRecord, zone: Zone) {
        const found = await backend.find(event, zone);
        // The user chose a scope for what they saw. If it has since become a series, that choice is void.
        if (!found || found.record.recurring !== event.recurring) throw new UserError(messages.gone);
        const { calendars } = await backend.calendars();
        const refusals = allRefusals(found, isWritable(calendars, found.record.calendarId));
        return { target: { ...found, refusals }, calendars };
    }

    const seriesStarts = new WeakMap<EventRecord, number>();

    /** A save that seemed to fail may have moved the series, so that its retry finds the next occurrence in its place. */
    function refuseIfShifted(event: EventRecord, { repeat }: Refusals) {
        if (!repeat) return;
        if ((seriesStarts.get(event) ?? repeat.first.start) !== repeat.first.start) refuse(messages.gone);
        seriesStarts.set(event, repeat.first.start);
    }

    const storable = <Fields extends Partial<EventFields>>(fields: Fields): Fields =>
        fields.recurrence && !backend.keepsWeekStart
            ? { ...fields, recurrence: { ...fields.recurrence, weekStart: undefined } }
            : fields;

    return {
        keepsWeekStart: backend.keepsWeekStart,
        getPermission: () =>
            inTime(messages.readTimedOut, async () => {
                await backend.admit?.('read');
                return backend.getPermission();
            }),
        request: backend.request,
        listCalendars: () => read(async () => (await backend.calendars()).calendars),
        defaultCalendarId: () =>
            read(async () => {
                const { calendars, preferredId } = await backend.calendars();
                const writable = calendars.filter((calendar) => calendar.writable);
                return (writable.find(({ id }) => id === preferredId) ?? writable[0])?.id ?? null;
            }),
        listEvents: (calendarIds, range) => read((zone) => listEvents(backend, calendarIds, range, zone)),
        locate: (event) => read((zone) => locate(backend, event, zone)),
        listGuests: (event) => read(async (zone) => (await backend.find(event, zone))?.guests() ?? []),
        refusals: (event) => read(async (zone) => (await targetOf(event, zone)).target.refusals),
        create: (fields) =>
            write(messages.notSaved, async (zone, deadline) => {
                const {
                    calendarId,
                    title,
                    location,
                    notes,
                    alarms,
                    recurrence,
                    url = null,
                } = storable(fields);
                requireWritable((await backend.calendars()).calendars, calendarId);
                const given = wholeSeconds(spanOf(fields));
                const series = recurrence && beginSeries(given, recurrence, zone);
                const span = series?.first ?? given;
                const details = { calendarId, title, location, notes, alarms, url };
                await create({ details, span, series }, zone, deadline);
                return savedStartOf(span);
            }),
        update: (event, changes, scope) =>
            write(messages.notSaved, async (zone, deadline) => {
                const { target, calendars } = await targetOf(event, zone);
                refuse(target.refusals.edit[scope]);
                refuseIfShifted(event, target.refusals);
                const edit = editOf(target.record, event, storable(changes), scope);
                if (edit.details.calendarId) {
                    refuse(target.refusals.move);
                    requireWritable(calendars, edit.details.calendarId);
                }
                if (deadline.passed) refuse(messages.writeTimedOut);
                return savedStartOf(await save(target, edit, scope));
            }),
        delete: (event, scope) =>
            write(messages.notDeleted, async (zone, deadline) => {
                const { target } = await targetOf(event, zone);
                refuse(target.refusals.delete[scope]);
                if (deadline.passed) refuse(messages.writeTimedOut);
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
            const target = await read((zone) => backend.find(event, zone));
            if (!target) throw new UserError(messages.gone);
            await target.open().catch((cause) => explain(messages.notOpened, cause));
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
