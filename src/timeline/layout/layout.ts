import type { Zone } from '@/events/time/zone';
import { DAY, MIN_CAPSULE_LENGTH } from '@/Limits';
import type { TimeRange } from '@/types/Calendar';
import { around, CORRIDOR_LENGTH, covers, drawnRange, type ViewState } from '../camera/view';
import { finishOf, SHADES, type Capsule } from './capsule';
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

export function capsuleOf(entry: Entry, lane = 0, shade = 0, latestEnd = Infinity): Capsule {
    const { key, start, end, color, event } = entry;
    const track = (event.allDay ? allDayTracks : timedTracks)[lane];
    const finish = finishOf(event);
    return {
        key,
        start,
        end,
        latestEnd,
        lane,
        track,
        color,
        shade,
        finish,
        overflow: false,
        entries: [entry],
    };
}

/** The time that an entry's capsule takes up in its lane. */
interface Drawn extends TimeRange {
    entry: Entry;
    latestEnd: number;
}

/** The entries in a range, in order. One that is stretched begins early, if it would else cross a midnight. */
function drawnIn(entries: readonly Entry[], range: TimeRange, minLength: number, zone: Zone): Drawn[] {
    const found: Drawn[] = [];
    let midnight = -Infinity;
    let inOrder = true;
    for (let index = 0; index < entries.length && entries[index].start < range.end + minLength; index++) {
        const entry = entries[index];
        const { start, end } = entry;
        if (end < range.start - minLength) continue;
        if (start >= midnight) midnight = zone.fromWall((Math.floor(zone.toWall(start) / DAY) + 1) * DAY);
        const latestEnd = end > midnight ? Infinity : midnight;
        const early = latestEnd - minLength;
        inOrder &&= start <= early;
        found.push(
            start <= early ? { start, end, entry, latestEnd } : { start: early, end, entry, latestEnd },
        );
    }
    return inOrder ? found : found.sort((a, b) => a.start - b.start);
}

function keptLanes(entries: readonly Drawn[], previous: Layout): Uint8Array {
    const lanes = new Uint8Array(entries.length).fill(OVERFLOW);
    entries.forEach(({ entry: { key, start, end } }, index) => {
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
        const entries = drawnIn(all, window, minLength, schedule.zone);
        const kept = previous?.minLength === minLength ? keptLanes(entries, previous) : undefined;
        const lanes = packLanes(entries, minLength, kept);
        const hidden: Entry[] = [];
        const byLane = tracks.map((): Capsule[] => []);
        for (let index = 0; index < entries.length; index++) {
            const { entry, latestEnd } = entries[index];
            if (lanes[index] === OVERFLOW) {
                hidden.push(entry);
                continue;
            }
            const shade =
                previous?.byKey.get(entry.key)?.shade ??
                ((lastShades.get(entry.color) ?? -1) + 1) % SHADES.length;
            lastShades.set(entry.color, shade);
            byLane[lanes[index]].push(capsuleOf(entry, lanes[index], shade, latestEnd));
        }
        byLane[OVERFLOW] = gatherOverflow(
            hidden.sort((a, b) => a.start - b.start),
            2 * minLength,
            tracks[OVERFLOW],
        );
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
