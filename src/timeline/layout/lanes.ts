import { LANE_COUNT } from '@/Limits';
import type { TimeRange } from '@/types/Calendar';

/** The lane of an item that fits in none. */
export const OVERFLOW = LANE_COUNT;

/** For each lane, the starts of the items that keep it, latest first. */
function reservedStarts(items: readonly TimeRange[], kept: Uint8Array): number[][] {
    const starts = Array.from({ length: LANE_COUNT }, () => [Infinity]);
    for (let index = items.length - 1; index >= 0; index--) {
        if (kept[index] !== OVERFLOW) starts[kept[index]].push(items[index].start);
    }
    return starts;
}

/**
 * Gives each item the lowest lane that is free for its drawn length. Items must be sorted by start.
 * Those that have a lane in `kept` stay in it, so that loading more never moves what is on screen.
 */
export function packLanes(items: readonly TimeRange[], minLength: number, kept?: Uint8Array): Uint8Array {
    const lanes = kept ? kept.slice() : new Uint8Array(items.length).fill(OVERFLOW);
    const reserved = kept && reservedStarts(items, kept);
    const freeFrom = new Array<number>(LANE_COUNT).fill(-Infinity);
    const laneCount = freeFrom.length;

    for (let index = 0, count = items.length; index < count; index++) {
        const { start, end } = items[index];
        const drawnEnd = end - start < minLength ? start + minLength : end;
        let lane = lanes[index];
        if (lane < laneCount) {
            reserved?.[lane].pop();
        } else {
            for (lane = 0; lane < laneCount; lane++) {
                if (freeFrom[lane] > start) continue;
                if (!reserved || reserved[lane][reserved[lane].length - 1] >= drawnEnd) break;
            }
            if (lane === laneCount) continue;
            lanes[index] = lane;
        }
        freeFrom[lane] = drawnEnd;
    }
    return lanes;
}
