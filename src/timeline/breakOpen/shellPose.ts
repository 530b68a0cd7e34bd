import { MathUtils, Matrix4, Quaternion, Vector3 } from 'three';
import { project, type Camera } from '../camera/camera';
import type { Shape } from '../layout/capsule';
import { BEATS, eased, OPEN_MS, through } from './beats';
import type { BreakOpen } from './course';
import { SHELL } from './shellFormat';
import type { Stage } from './stage';

/** Where the shell is as a whole. What its fragments do within that is up to the vertex shader. */
export interface ShellPose {
    /** From the shell's own space, in radii with the impact at (0, 0, 1), to view space. */
    matrix: Matrix4;
    /** The length of its straight part on each side of the impact, in radii. */
    before: number;
    after: number;
    /** 0 in its lane, 1 on the stage. */
    lift: number;
    /** The impact's x in the corridor. */
    homeX: number;
}

/** Nearer than any capsule, so that nothing in the corridor comes in front of it. */
const STAGE_DEPTH = 4.5;
const X_AXIS = new Vector3(1, 0, 0);
const Z_AXIS = new Vector3(0, 0, 1);

/** One of several independent shares, from 0 to 1, that an event's seed stands for. */
export const traitOf = (seed: number, trait: number): number =>
    (Math.imul(seed ^ (seed >>> 13), 0x9e3779b1 + 0x3c6ef372 * trait) >>> 0) / 2 ** 32;

/** How far an event's shell leans on the stage, in radians. */
export const tiltOf = (seed: number): number =>
    MathUtils.lerp(0.1, 0.32, traitOf(seed, 1)) * (traitOf(seed, 2) < 0.3 ? -0.7 : 1);

/** Keeps the axis, and rolls the impact side towards the eye. */
function facing(axis: Vector3, place: Vector3): Quaternion {
    const up = new Vector3().crossVectors(axis, place).normalize();
    return new Quaternion().setFromRotationMatrix(
        new Matrix4().makeBasis(axis, up, new Vector3().crossVectors(axis, up)),
    );
}

export function shellPoseOf(
    { progress, touch, calm }: Pick<BreakOpen, 'progress' | 'touch' | 'calm'>,
    ownTilt: number,
    shape: Shape,
    camera: Camera,
    stage: Stage,
): ShellPose {
    const ms = progress * OPEN_MS;
    const left = 1 - through(ms, BEATS.lift);
    const lift = 1 - left ** 3 * (3 - 2 * left);
    // The impact stays near the finger's place on the shell until the burst, then drifts to the halo's centre.
    const offCenter = 1 - eased(ms, BEATS.centre);
    const shift = (2 * touch.along - 1) * 0.42 * SHELL.HALF_LENGTH * offCenter;

    // It travels evenly on screen, not in space, where it would seem to wait and then rush at the eye.
    const homeX = MathUtils.lerp(shape.from, shape.to, touch.along);
    const home = project(camera, homeX, shape.y, shape.z);
    const scale = MathUtils.lerp(home.scale, camera.focal / STAGE_DEPTH, lift);
    const inViewAt = (x: number, y: number, at: number) =>
        new Vector3(x - camera.center.x, camera.center.y - y, -camera.focal).divideScalar(at);
    const place = inViewAt(
        MathUtils.lerp(home.x, stage.x + shift * stage.radius, lift),
        MathUtils.lerp(home.y, stage.y, lift),
        scale,
    );

    const press = Math.sin(Math.PI * through(ms, BEATS.dent));
    const swell = eased(ms, BEATS.swell) * offCenter * (1 - calm);
    const radius =
        (MathUtils.lerp(shape.radius * home.scale, stage.radius, lift * lift * (2 - lift)) / scale) *
        (1 - 0.07 * press + 0.035 * swell);

    const tilt = camera.yawDeg < 0 ? -ownTilt : ownTilt;
    const inLane = facing(X_AXIS.clone().transformDirection(camera.view), inViewAt(home.x, home.y, 1));
    const onStage = facing(X_AXIS.clone().applyAxisAngle(Z_AXIS, tilt), inViewAt(stage.x, stage.y, 1));
    const roll = -Math.asin(touch.across * 0.9) * MathUtils.lerp(1, 0.35 * offCenter, lift);
    const turn = inLane.slerp(onStage, lift).multiply(new Quaternion().setFromAxisAngle(X_AXIS, roll));

    // In ratios, so that a capsule weeks long draws in as promptly as a short one grows.
    const drawnIn = 1 - (1 - lift) ** 2;
    const reach = (length: number, final: number) =>
        (1 + length / shape.radius) ** (1 - drawnIn) * (1 + final) ** drawnIn - 1;
    return {
        matrix: new Matrix4().compose(place, turn, new Vector3().setScalar(radius)),
        before: reach(homeX - shape.from, SHELL.HALF_LENGTH + shift),
        after: reach(shape.to - homeX, SHELL.HALF_LENGTH - shift),
        lift,
        homeX,
    };
}
