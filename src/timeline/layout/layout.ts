import { DAY, MIN_CAPSULE_LENGTH } from '@/Limits';
import type { TimeRange } from '@/types/Calendar';
import { around, CORRIDOR_LENGTH, covers, drawnRange, type ViewState } from '../camera/view';
import { SHADES, type Capsule } from './capsule';
import { OVERFLOW, packLanes } from './lanes';
import { gatherOverflow } from './overflow';
import type { Entry, Schedule } from './schedule';
import { allDayTracks, timedTracks, type Track } from './tracks';

/** The capsules near the view. Lanes hold their number down, however many events there are. */
export interface Layout {
    schedule: Schedule;
    window: TimeRange;
    /** The time that the shortest capsule covers. */
    minLength: number;
    /** Far lanes first, so that a soft edge blends with what stands behind it. */
    capsules: Capsule[];
    byKey: Map<string, Capsule>;
}

const WINDOW_SPANS = 1.05;
const PACKINGS_PER_DOUBLING = 3;

/** Rounded up to a few levels, so that a pinch repacks now and then, not on every frame. */
function minLengthFor({ spanDays }: ViewState): number {
    const level = Math.ceil(Math.log2(spanDays) * PACKINGS_PER_DOUBLING - 1e-9) / PACKINGS_PER_DOUBLING;
    return Math.round((2 ** level * DAY * MIN_CAPSULE_LENGTH) / CORRIDOR_LENGTH);
}

export function capsuleOf(entry: Entry, lane = 0, shade = 0): Capsule {
    const { key, start, end, color, event } = entry;
    const track = (event.allDay ? allDayTracks : timedTracks)[lane];
    const finish = event.status === 'cancelled' ? 'dimmed' : event.allDay ? 'glass' : 'solid';
    return { key, start, end, lane, track, color, shade, finish, overflow: false, entries: [entry] };
}

function entriesIn(entries: readonly Entry[], from: number, to: number): Entry[] {
    const found: Entry[] = [];
    for (let index = 0; index < entries.length && entries[index].start < to; index++) {
        if (entries[index].end >= from) found.push(entries[index]);
    }
    return found;
}

function keptLanes(entries: readonly Entry[], previous: Layout): Uint8Array {
    const lanes = new Uint8Array(entries.length).fill(OVERFLOW);
    entries.forEach(({ key, start, end }, index) => {
        const before = previous.byKey.get(key);
        if (before && before.start === start && before.end === end) lanes[index] = before.lane;
    });
    return lanes;
}

export function layOut(schedule: Schedule, view: ViewState, previous?: Layout): Layout {
    const window = around(view, WINDOW_SPANS);
    const minLength = minLengthFor(view);
    const capsules: Capsule[] = [];
    const lastShades = new Map<string, number>();

    const place = (all: Entry[], tracks: Track[]) => {
        const entries = entriesIn(all, window.start - minLength, window.end);
        const kept = previous?.minLength === minLength ? keptLanes(entries, previous) : undefined;
        const lanes = packLanes(entries, minLength, kept);
        const hidden: Entry[] = [];
        const byLane = tracks.map((): Capsule[] => []);
        for (let index = 0; index < entries.length; index++) {
            const entry = entries[index];
            if (lanes[index] === OVERFLOW) {
                hidden.push(entry);
                continue;
            }
            const shade =
                previous?.byKey.get(entry.key)?.shade ??
                ((lastShades.get(entry.color) ?? -1) + 1) % SHADES.length;
            lastShades.set(entry.color, shade);
            byLane[lanes[index]].push(capsuleOf(entry, lanes[index], shade));
        }
        byLane[OVERFLOW] = gatherOverflow(hidden, 2 * minLength, tracks[OVERFLOW]);
        for (const lane of byLane.reverse()) capsules.push(...lane);
    };
    place(schedule.allDay, allDayTracks);
    place(schedule.timed, timedTracks);

    const byKey = new Map<string, Capsule>();
    for (const capsule of capsules) byKey.set(capsule.key, capsule);
    return { schedule, window, minLength, capsules, byKey };
}

export const stillServes = (layout: Layout, schedule: Schedule, view: ViewState): boolean =>
    layout.schedule === schedule &&
    layout.minLength === minLengthFor(view) &&
    covers(layout.window, drawnRange(view));

/** The event's own capsule, or the "+N" that holds it. */
export const capsuleHolding = (layout: Layout, key: string): Capsule | undefined =>
    layout.byKey.get(key) ??
    layout.capsules.find(({ overflow, entries }) => overflow && entries.some((entry) => entry.key === key));
