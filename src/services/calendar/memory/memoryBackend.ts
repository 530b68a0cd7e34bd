import { startsAt, type Series } from '@/events/repeat/series';
import { isReadable } from '@/events/repeat/span';
import { originalStartOf } from '@/events/repeat/timingEdit';
import type { Zone } from '@/events/time/zone';
import { UserError } from '@/events/UserError';
import type { CalendarRef, EventRecord } from '@/types/Calendar';
import type { Permission, Refusals } from '@/types/CalendarStore';
import { messages } from '../messages';
import type { CalendarBackend, Target } from '../store/CalendarBackend';
import { cutRefusal, invitationRefusals, refusalsOf, refuse } from '../writeRules';
import { occurrenceAt, occurrencesIn, seriesOf, singleRecordOf, type StoredEvent } from './storedEvent';
import {
    editFollowing,
    editOccurrence,
    editSingle,
    exceptionsOf,
    seriesBefore,
    withException,
    withReminders,
    type Rewrite,
} from './storedWrites';

/** All that a phone would hold, and the ways in which it can be made to misbehave. */
export interface Memory {
    permission: Permission;
    answer: Permission;
    calendars: CalendarRef[];
    events: StoredEvent[];
    /** Ids that more than one calendar has. Any other event is found in whichever calendar it has moved to. */
    sharedIds: string[];
    delay: number;
    writeFailure: string | null;
    failingCalendars: string[];
    watchers: Set<() => void>;
}

export const storedWith = (memory: Memory, { id, calendarId }: Pick<EventRecord, 'id' | 'calendarId'>) =>
    memory.events.find(
        (stored) =>
            stored.id === id && (stored.details.calendarId === calendarId || !memory.sharedIds.includes(id)),
    );

function refusalsAt(stored: StoredEvent, series: Series | null, original: number, zone: Zone): Refusals {
    const { organizer } = stored.details;
    if (organizer && !organizer.isMe) return invitationRefusals();
    const own = stored.exceptions[original];
    const uncuttable = series && own ? cutRefusal(series, original, own.span, zone) : null;
    return {
        ...refusalsOf(null, stored.unreadable ? messages.customRepeat : uncuttable),
        hasGuests: Boolean(organizer),
        repeat: series && {
            first: series.first,
            rule: series.rule,
            zoneName: stored.zoneName,
            exceptions: exceptionsOf(stored),
        },
    };
}

export function createMemoryBackend(memory: Memory): CalendarBackend {
    let idCount = 0;

    function newId(): string {
        const id = `event-${++idCount}`;
        return memory.events.some((stored) => stored.id === id) ? newId() : id;
    }

    function requireReadable(...calendarIds: string[]) {
        if (memory.permission !== 'granted') refuse(messages.noAccess);
        if (calendarIds.some((id) => memory.failingCalendars.includes(id))) refuse(messages.notRead);
    }

    async function wait() {
        if (memory.delay) await new Promise((resolve) => setTimeout(resolve, memory.delay));
    }

    function targetOf(stored: StoredEvent, original: number, zone: Zone): Target | null {
        const series = seriesOf(stored);
        if (!isReadable(stored.span) || (series && !startsAt(series, original))) return null;
        const record = series ? occurrenceAt(stored, series, original, zone) : singleRecordOf(stored);
        if (!record) return null;

        const replace = (replacements: StoredEvent[]) => {
            memory.events = [...memory.events.filter((other) => other !== stored), ...replacements];
        };
        const commit = ({ events, saved }: Rewrite) => (replace(events), saved);

        return {
            record,
            refusals: refusalsAt(stored, series, original, zone),
            open: () => Promise.reject(new UserError('The preview has no calendar app to open.')),
            setReminders: async (alarms) => replace([withReminders(stored, alarms)]),
            guests: async () => stored.guests ?? [],
            async update(edit, scope) {
                if (!series) return commit(editSingle(stored, edit, zone));
                if (scope === 'this') return commit(editOccurrence(stored, original, edit));
                return commit(editFollowing(stored, series, original, edit, zone, newId));
            },
            async delete(scope) {
                if (!series) replace([]);
                else if (scope === 'this') replace([withException(stored, original, null)]);
                else replace(seriesBefore(stored, series, original));
            },
        };
    }

    return {
        keepsWeekStart: true,
        getPermission: async () => memory.permission,
        async request() {
            await wait();
            if (memory.permission === 'undetermined') memory.permission = memory.answer;
            return memory.permission;
        },
        watch(onChange) {
            memory.watchers.add(onChange);
            return () => void memory.watchers.delete(onChange);
        },
        async admit(kind) {
            await wait();
            if (kind === 'write') refuse(memory.writeFailure);
        },
        async calendars() {
            requireReadable();
            return { calendars: memory.calendars };
        },
        async list(calendarIds, range, zone) {
            requireReadable(...calendarIds);
            const wanted = new Set(calendarIds);
            return occurrencesIn(
                memory.events.filter(({ details }) => wanted.has(details.calendarId)),
                range,
                zone,
            );
        },
        async find(event, zone) {
            requireReadable(event.calendarId);
            const stored = storedWith(memory, event);
            return stored ? targetOf(stored, originalStartOf(event), zone) : null;
        },
        async create({ details, span, series }, zone) {
            const stored: StoredEvent = {
                id: newId(),
                details: { ...details, status: 'confirmed' },
                span,
                rule: series?.rule ?? null,
                zoneName: zone.name,
                exceptions: {},
            };
            memory.events = [...memory.events, stored];
        },
    };
}
