import type { Zone } from '@/events/time/zone';
import type { CalendarRef } from '@/types/Calendar';
import type { CalendarStore, Permission } from '@/types/CalendarStore';
import { createStore } from '../store/createStore';
import { deviceZone } from '../zones';
import { createMemoryBackend, storedWith, type Memory } from './memoryBackend';
import { storedEventOf, type GivenEvent, type StoredEvent } from './storedEvent';

export interface MemoryOptions {
    permission?: Permission;
    /** What the user answers when asked for permission. */
    answer?: 'granted' | 'denied';
    calendars?: CalendarRef[];
    events?: GivenEvent[];
    /** The device's, if not given. */
    zone?: Zone;
}

/** A calendar store with the controls that a test needs to play the phone and other apps. */
export interface MemoryStore extends CalendarStore {
    setPermission(permission: Permission): void;
    /** Every later call answers after this many milliseconds. */
    setDelay(ms: number): void;
    /** Every later write fails with this message, until it is null again. */
    failWrites(message: string | null): void;
    /** These calendars fail to list. */
    failCalendars(ids: string[]): void;
    setCalendars(calendars: CalendarRef[]): void;
    /** Adds an event or series, or replaces the one with its id. */
    putEvent(event: GivenEvent): void;
    removeEvent(id: string): void;
    notify(): void;
    storedEvents(): StoredEvent[];
    setStoredEvents(events: StoredEvent[]): void;
}

export function createMemoryStore(options: MemoryOptions = {}): MemoryStore {
    const zone = () => options.zone ?? deviceZone();
    const firstZone = zone();
    const { permission = 'granted', answer = 'granted', calendars = [], events = [] } = options;
    const seen = new Set<string>();
    const memory: Memory = {
        permission,
        answer,
        calendars,
        events: events.map((event) => storedEventOf(event, firstZone)),
        sharedIds: events.map(({ id }) => id).filter((id) => seen.has(id) || !seen.add(id)),
        delay: 0,
        writeFailure: null,
        failingCalendars: [],
        watchers: new Set(),
    };

    const notify = () => [...memory.watchers].forEach((watcher) => watcher());
    function change(values: Partial<Memory>) {
        Object.assign(memory, values);
        notify();
    }

    return {
        ...createStore(createMemoryBackend(memory), zone),
        setPermission: (value) => void (memory.permission = value),
        setDelay: (ms) => void (memory.delay = ms),
        failWrites: (message) => void (memory.writeFailure = message),
        failCalendars: (ids) => void (memory.failingCalendars = ids),
        setCalendars: (calendars) => change({ calendars }),
        putEvent(event) {
            const old = storedWith(memory, event);
            change({
                events: [...memory.events.filter((stored) => stored !== old), storedEventOf(event, zone())],
            });
        },
        removeEvent: (id) => change({ events: memory.events.filter((stored) => stored.id !== id) }),
        notify,
        storedEvents: () => memory.events,
        setStoredEvents: (events) => change({ events }),
    };
}
