import { spanOf, within } from '@/events/repeat/span';
import type { Zone } from '@/events/time/zone';
import { storeLimits } from '@/Limits';
import type { EventRecord, TimeRange } from '@/types/Calendar';
import type { Listed } from '../store/CalendarBackend';

// How many items are worked through before a frame may be drawn.
export const RECORDS_IN_SLICE = 100;
export const ROWS_IN_SLICE = 1000;
const EVENTS_IN_PAGE = 500;

const nextTask = () => new Promise((resolve) => setTimeout(resolve));

/** A map that leaves room for frames and touches, however long the list. */
export async function mapInSlices<Item, Result>(
    items: Iterable<Item>,
    size: number,
    map: (item: Item) => Result,
): Promise<Result[]> {
    const results: Result[] = [];
    for (const item of items) {
        if (results.push(map(item)) % size === 0) await nextTask();
    }
    return results;
}

/** Adds to the groups that it is given, if any. */
export async function groupInSlices<Item>(
    items: Item[],
    keyOf: (item: Item) => string,
    groups = new Map<string, Item[]>(),
): Promise<Map<string, Item[]>> {
    await mapInSlices(items, ROWS_IN_SLICE, (item) => {
        const key = keyOf(item);
        const group = groups.get(key);
        if (group) group.push(item);
        else groups.set(key, [item]);
    });
    return groups;
}

function* pagesOf<Item>(items: Iterable<Item>, size: number): Generator<Item[]> {
    let page: Item[] = [];
    for (const item of items) {
        if (page.push(item) < size) continue;
        yield page;
        page = [];
    }
    if (page.length > 0) yield page;
}

/** Gives the record of each occurrence of one event, and reads only once what they share. */
type Reader<Item> = (item: Item) => EventRecord;

/**
 * Turns a phone's occurrences, grouped by event, into records. An event that cannot be read costs only itself.
 * `readersFor` gets a page of ids at a time, because a native answer is taken in without a break.
 */
export async function listedOf<Item>(
    groups: Map<string, Item[]>,
    readersFor: (ids: string[]) => Promise<(id: string) => Reader<Item> | null>,
    range: TimeRange,
    zone: Zone,
): Promise<Listed> {
    const inRange = within(range, zone);
    const listed: Listed = { events: [], unreadable: 0, tooFrequent: 0 };
    let count = 0;
    for (const page of pagesOf(groups, EVENTS_IN_PAGE)) {
        const readerOf = await readersFor(page.map(([id]) => id));
        for (const [id, items] of page) {
            if (items.length > storeLimits.occurrences) {
                listed.tooFrequent++;
                continue;
            }
            let read: Reader<Item> | null = null;
            let failed = false;
            for (const item of items) {
                try {
                    const record = (read ??= readerOf(id))?.(item);
                    if (record && inRange(spanOf(record))) listed.events.push(record);
                } catch {
                    failed = true;
                }
                if (++count % RECORDS_IN_SLICE === 0) await nextTask();
            }
            if (failed) listed.unreadable++;
        }
    }
    return listed;
}
