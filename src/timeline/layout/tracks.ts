import { LANE_COUNT } from '@/Limits';

/** A line along the corridor on which capsules stand: a lane, an all-day lane, or the "+N" beyond either. */
export interface Track {
    /** Height of the capsules' axis. */
    y: number;
    z: number;
    maxRadius: number;
}

export const FLOOR_HALF_WIDTH = 1.9;
export const LANE_WIDTH = (2 * FLOOR_HALF_WIDTH) / (LANE_COUNT + 1);

const tracksBy = (trackOf: (lane: number) => Track) =>
    Array.from({ length: LANE_COUNT + 1 }, (_, lane) => trackOf(lane));

/** Indexed by lane, from the ruler's side; the last is the "+N" track. */
export const timedTracks = tracksBy((lane) => ({
    y: 0.36,
    z: FLOOR_HALF_WIDTH - (lane + 0.5) * LANE_WIDTH,
    maxRadius: 0.33,
}));

/** Raised over the ruler's rail, where they cross no title. */
export const allDayTracks = tracksBy((lane) => ({
    y: 0.7,
    z: FLOOR_HALF_WIDTH + 0.36 + lane * 0.15 + (lane === LANE_COUNT ? 0.14 : 0),
    maxRadius: lane === LANE_COUNT ? 0.2 : 0.06,
}));
