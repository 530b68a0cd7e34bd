import { OVERFLOW_COLOR } from '@/Tokens';
import type { Capsule } from './capsule';
import { OVERFLOW } from './lanes';
import type { Entry } from './schedule';
import type { Track } from './tracks';

/**
 * Gathers the events that found no lane into "+N" capsules, by the cell of time in which they start. The cells
 * are a fixed grid, so panning never regroups them. A capsule is as long as its events, up to the next one,
 * which takes over those that go on for longer.
 */
export function gatherOverflow(hidden: readonly Entry[], cellLength: number, track: Track): Capsule[] {
    const groups: Capsule[] = [];
    let group: Capsule | undefined;
    for (const entry of hidden) {
        if (!group || entry.start >= group.start + cellLength) {
            const start = Math.floor(entry.start / cellLength) * cellLength;
            const cellEnd = start + cellLength;
            const entries: Entry[] =
                group && group.end > cellEnd ? group.entries.filter(({ end }) => end > cellEnd) : [];
            const end = Math.max(cellEnd, group?.end ?? cellEnd);
            if (group) group.end = Math.min(group.end, start);
            group = {
                key: `+${entry.event.allDay ? 'days' : 'hours'}@${start}`,
                start,
                end,
                lane: OVERFLOW,
                track,
                color: OVERFLOW_COLOR,
                shade: 0,
                finish: 'solid',
                latestEnd: Infinity,
                overflow: true,
                entries,
            };
            groups.push(group);
        }
        group.entries.push(entry);
        if (entry.end > group.end) group.end = entry.end;
    }
    return groups;
}
