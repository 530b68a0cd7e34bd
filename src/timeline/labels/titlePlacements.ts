/** One place in which a title might stand, relative to its capsule. */
export interface Placement {
    /** -1 is left of the capsule, or above it when the corridor lies flat. */
    side: number;
    gap: number;
    /** The share of the way along the capsule. */
    along: number;
    twoLines: boolean;
    maxWidth: number;
    /** Whether a line joins it to the capsule. */
    led: boolean;
}

export const WIDEST_TITLE = 140;

const combine = (
    gaps: number[],
    alongs: number[],
    shape: Pick<Placement, 'twoLines' | 'maxWidth' | 'led'>,
): Placement[] =>
    gaps.flatMap((gap) => [-1, 1].flatMap((side) => alongs.map((along) => ({ side, gap, along, ...shape }))));

/** Each list runs from best to worst. */
export const CLOSE_PLACEMENTS = [
    ...combine([7, 15], [0.5, 0.15, 0.85], { twoLines: true, maxWidth: WIDEST_TITLE, led: false }),
    ...combine([7, 15], [0.5, 0, 1], { twoLines: false, maxWidth: 110, led: false }),
];
export const FAR_PLACEMENTS = [
    ...combine([26, 40, 56], [0.5, 1], { twoLines: true, maxWidth: WIDEST_TITLE, led: true }),
    ...combine([26, 40, 60, 86, 116], [0.5, 0, 1], { twoLines: false, maxWidth: 100, led: true }),
];
