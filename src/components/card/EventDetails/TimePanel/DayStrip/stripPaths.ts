import type { Extent, StripMark } from '@/events/time/dayStrip';

/** The strip's rows, in points from its top. */
export const ROWS = { pin: 5, middle: 21, axis: 43, labels: 46 };

const OWN_HEIGHT = 24;
const LANES = [
    { middle: ROWS.middle, height: 14 },
    { middle: 37.5, height: 6 },
    { middle: 5, height: 5 },
];
/** Parts events that follow each other without a break. */
const SEAM = 1;

function capsulePath({ from, to }: Extent, middle: number, height: number): string {
    const [left, right] = [from + SEAM, to - SEAM];
    const radius = Math.min(height, right - left) / 2;
    const [long, tall] = [right - left - 2 * radius, height - 2 * radius];
    const corner = (x: number, y: number) => `a${radius} ${radius} 0 0 1 ${x * radius} ${y * radius}`;
    const outline = `h${long}${corner(1, 1)}v${tall}${corner(-1, 1)}h${-long}${corner(-1, -1)}v${-tall}${corner(1, -1)}`;
    return `M${left + radius} ${middle - height / 2}${outline}Z`;
}

export const ownPath = (own: Extent): string => capsulePath(own, ROWS.middle, OWN_HEIGHT);

export const markPath = (mark: StripMark): string =>
    capsulePath(mark, LANES[mark.lane].middle, LANES[mark.lane].height);

export const axisPath = (ticks: number[], width: number): string =>
    `M0 ${ROWS.axis}H${width}${ticks.map((x) => `M${x} ${ROWS.axis}V${ROWS.pin}`).join('')}`;

/** A pin, or an arrow at the edge that now lies beyond. It stays out of the event's words. */
export function nowPath(now: number, width: number, behind: Extent | null): string {
    if (now < 4) return `M6 ${ROWS.axis}l4 -2.5v5Z`;
    if (now > width - 4) return `M${width - 6} ${ROWS.axis}l-4 -2.5v5Z`;
    const skipped = behind && now > behind.from && now < behind.to ? 7 : 0;
    const stem = `M${now} ${ROWS.axis}V${ROWS.middle + skipped}M${now} ${ROWS.middle - skipped}V${ROWS.pin}`;
    return `${stem}m-2 0a2 2 0 0 1 4 0a2 2 0 0 1 -4 0`;
}
