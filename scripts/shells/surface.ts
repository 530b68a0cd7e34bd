import { MathUtils, Vector3 } from 'three';
import { SHELL } from '../../src/timeline/breakOpen/shellFormat';

export type Random = (from?: number, to?: number) => number;

export const axisPointOf = (point: Vector3): Vector3 =>
    new Vector3(MathUtils.clamp(point.x, -SHELL.HALF_LENGTH, SHELL.HALF_LENGTH), 0, 0);

export const normalAt = (point: Vector3): Vector3 => point.clone().sub(axisPointOf(point)).normalize();

/** The nearest point of the shell. */
export const onShell = (point: Vector3): Vector3 => axisPointOf(point).add(normalAt(point));

/** The point reached from the impact by going `along` the shell towards an end, then `around` it. */
export function walked(along: number, around: number): Vector3 {
    const straight = MathUtils.clamp(along, -SHELL.HALF_LENGTH, SHELL.HALF_LENGTH);
    const ring = Math.cos(along - straight);
    return new Vector3(
        straight + Math.sin(along - straight),
        ring * Math.sin(around),
        ring * Math.cos(around),
    );
}

/** Positive when the corners run anticlockwise, seen from outside. */
export const signedArea = (a: Vector3, b: Vector3, c: Vector3): number =>
    b.clone().sub(a).cross(c.clone().sub(a)).dot(normalAt(a)) / 2;
