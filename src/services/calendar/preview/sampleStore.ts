import * as v from 'valibot';
import type { Zone } from '@/events/time/zone';
import { UserError } from '@/events/UserError';
import type { CalendarStore } from '@/types/CalendarStore';
import { createMemoryStore } from '../memory/createMemoryStore';
import type { StoredEvent } from '../memory/storedEvent';
import { alarmsSchema, guestsSchema, personSchema, replySchema, statusSchema } from './previewSchema';
import { sampleCalendars, sampleEvents } from './sampleEvents';

const STORAGE_KEY = 'sampleCalendarChanges';
const FORMAT = 1;

const content = {
    details: v.object({
        calendarId: v.string(),
        title: v.string(),
        location: v.nullable(v.string()),
        notes: v.nullable(v.string()),
        alarms: alarmsSchema,
        url: v.nullable(v.string()),
        status: statusSchema,
        timeZone: v.optional(v.string()),
        organizer: v.optional(personSchema),
        reply: v.optional(replySchema),
    }),
    span: v.object({ start: v.number(), end: v.number(), allDay: v.boolean() }),
};

const entrySchema = v.object({
    ...content,
    id: v.string(),
    rule: v.nullable(v.string()),
    zoneName: v.string(),
    guests: v.optional(guestsSchema),
    exceptions: v.record(v.string(), v.nullable(v.object(content))),
});

const changesSchema = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({
        format: v.literal(FORMAT),
        /** The sample's events that were changed or deleted. */
        replaced: v.array(v.string()),
        entries: v.array(v.unknown()),
    }),
);

export interface TextStorage {
    getItem(key: string): string | null;
    setItem(key: string, value: string): void;
}

/**
 * The sample around today, with the visitor's changes over it. Only the changes are stored, so the sample moves
 * on with the date. The storage is read before each call, so two tabs do not undo each other's changes.
 */
export function createSampleStore(storage: TextStorage, now: number, zone: Zone): CalendarStore {
    const store = createMemoryStore({
        zone,
        calendars: sampleCalendars,
        events: sampleEvents(zone.dateOf(now), zone),
    });
    const sample = new Set(store.storedEvents());
    let replaced = new Set<string>();
    /** Entries that cannot be read are left out, and stay stored. */
    let unread: unknown[] = [];
    let loaded: string | null = null;

    function load() {
        const text = storage.getItem(STORAGE_KEY);
        if (text === loaded) return;
        loaded = text;
        const stored = v.safeParse(changesSchema, text);
        const entries = stored.success ? stored.output.entries : [];
        const own = entries.filter((entry): entry is StoredEvent => v.is(entrySchema, entry));
        unread = entries.filter((entry) => !v.is(entrySchema, entry));
        replaced = new Set(stored.success ? stored.output.replaced : []);
        store.setStoredEvents([...[...sample].filter(({ id }) => !replaced.has(id)), ...own]);
    }

    async function kept<Result>(write: () => Promise<Result>): Promise<Result> {
        load();
        const before = store.storedEvents();
        const result = await write();
        const after = new Set(store.storedEvents());
        const gone = new Set([
            ...replaced,
            ...[...sample].filter((stored) => !after.has(stored)).map(({ id }) => id),
        ]);
        const entries = [...unread, ...[...after].filter((stored) => !sample.has(stored))];
        const text = JSON.stringify({ format: FORMAT, replaced: [...gone], entries });
        try {
            storage.setItem(STORAGE_KEY, text);
        } catch {
            store.setStoredEvents(before);
            throw new UserError("The browser's storage is full or switched off, so nothing was saved.");
        }
        [loaded, replaced] = [text, gone];
        return result;
    }

    return {
        ...store,
        listEvents(calendarIds, range) {
            load();
            return store.listEvents(calendarIds, range);
        },
        create: (fields) => kept(() => store.create(fields)),
        update: (event, changes, scope) => kept(() => store.update(event, changes, scope)),
        delete: (event, scope) => kept(() => store.delete(event, scope)),
    };
}
