import { STEP_MS } from './beats';
import type { Direction } from './steps';

/** Steps that are under way. The stops stand at whole numbers, and the card is at the nearest. */
export interface Walk<Stop> {
    stops: Map<number, Stop>;
    at: number;
    goal: number;
    /** Where it was when a finger took it. */
    grip: number | null;
}

/** How far a finger can pull where there is no event. */
const GIVE = 0.14;
/** A released swipe steps if, at its speed, it would soon be this far on. */
const TAKEN = 0.3;
const SOON_SECONDS = 0.15;

export const walkFrom = <Stop>(stop: Stop): Walk<Stop> => ({
    stops: new Map([[0, stop]]),
    at: 0,
    goal: 0,
    grip: null,
});

export const nearestIndex = ({ at }: Walk<unknown>): number => Math.floor(at + 0.5);

/** How far it has gone from the nearest stop, from -0.5 to 0.5. */
export const offsetOf = (walk: Walk<unknown> | null): number => (walk ? walk.at - nearestIndex(walk) : 0);

/** The stop that shares the stage with the nearest one. */
export function otherStop<Stop>(walk: Walk<Stop> | null): Stop | undefined {
    const offset = offsetOf(walk);
    return walk && offset ? walk.stops.get(nearestIndex(walk) + Math.sign(offset)) : undefined;
}

export const isInSight = ({ at, stops }: Walk<unknown>, index: number): boolean =>
    stops.has(index) && Math.abs(at - index) < 1;

/** Heads for one stop more. No stop is replaced while it can be seen, so it may take the other way round. */
export function headFor<Stop>(
    walk: Walk<Stop>,
    stop: Stop,
    direction: Direction,
    isSame: (other: Stop) => boolean,
): void {
    const index = walk.goal + direction;
    const inSight = isInSight(walk, index) ? walk.stops.get(index) : undefined;
    walk.goal = inSight && !isSame(inSight) ? walk.goal - direction : index;
    if (!isInSight(walk, walk.goal)) walk.stops.set(walk.goal, stop);
    walk.grip = null;
}

/** Follows a finger that has gone `steps` since it took hold, up to the stop on each side of the goal. */
export function pull(walk: Walk<unknown>, steps: number): void {
    const grip = (walk.grip ??= walk.at);
    const beyond = grip + steps - walk.goal;
    const side = Math.sign(beyond);
    const reach = Math.max(1, (grip - walk.goal) * side);
    walk.at =
        walk.goal +
        (walk.stops.has(walk.goal + side)
            ? side * Math.min(Math.abs(beyond), reach)
            : GIVE * Math.tanh(beyond * 3));
}

/** The step that a finger asks for as it lifts, if any. */
export function stepAskedBy(steps: number, stepsPerSecond: number): Direction | null {
    const soon = steps + stepsPerSecond * SOON_SECONDS;
    return Math.abs(soon) < TAKEN || soon * steps < 0 ? null : soon > 0 ? 1 : -1;
}

/** It brakes evenly, so one step takes STEP_MS at any frame rate, and several take little more. */
export function advanceWalk(walk: Walk<unknown>, elapsedMs: number): void {
    if (walk.grip !== null) return;
    const left = walk.goal - walk.at;
    const time = Math.max(0, Math.sqrt(Math.abs(left)) - elapsedMs / STEP_MS);
    walk.at = walk.goal - Math.sign(left) * time * time;
}

export const hasArrived = ({ at, goal, grip }: Walk<unknown>): boolean => grip === null && at === goal;
