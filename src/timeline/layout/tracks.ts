import { LANE_COUNT } from '@/Limits';

/** A line along the corridor on which capsules stand: a lane, an all-day lane, or the "+N" above either. */
export interface Track {
    /** Height of the capsule's axis. Null rests it on the floor. */
    y: number | null;
    z: number;
    maxRadius: number;
}

export const FLOOR_HALF_WIDTH = 1.9;
export const FLOOR_CLEARANCE = 0.07;
export const LANE_WIDTH = 0.86;

const lanes = Array.from({ length: LANE_COUNT }, (_, lane) => lane);
// Higher lanes also stand further out, so that none hides another from the camera.
const raised = (step: number, maxRadius: number): Track => ({
    y: 1.62 + step * 0.22,
    z: -1.66 - step * 0.24,
    maxRadius,
});

/** Indexed by lane; the last of each is the "+N" track. */
export const timedTracks: Track[] = [
    ...lanes.map((lane) => ({ y: null, z: (1.5 - lane) * LANE_WIDTH, maxRadius: 0.35 })),
    { y: 1.0, z: -1.55, maxRadius: 0.29 },
];
export const allDayTracks: Track[] = [
    ...lanes.map((lane) => raised(lane, 0.15)),
    raised(LANE_COUNT + 0.4, 0.24),
];
