import { MathUtils, Matrix4, Vector3 } from 'three';
import { FLOOR_HALF_WIDTH } from '../layout/tracks';
import { CORRIDOR_LENGTH, FADE_END, FADE_START, OPENING_YAW } from './view';

export interface Point {
    x: number;
    y: number;
}

/** In points. The scene shows between the top bar and the tab bar. */
export interface Viewport {
    width: number;
    height: number;
    safeTop: number;
    sceneTop: number;
    sceneBottom: number;
}

export interface Camera {
    viewport: Viewport;
    yawDeg: number;
    eye: Vector3;
    /** World to view space, in which the camera looks along -z. */
    view: Matrix4;
    /** Points covered by one unit, one unit away. */
    focal: number;
    /** Where the line of sight meets the screen. */
    center: Point;
}

export interface Projected extends Point {
    /** Points per unit at this depth. */
    scale: number;
}

/** Poses at a yaw of 0°, the opening yaw and the limit. `reach` is the half-length that must fit on screen. */
const poses = [
    { yaw: 0, pitch: 54, roll: 0, distance: 22, lookAt: 0, reach: 4.8 },
    { yaw: OPENING_YAW, pitch: 46, roll: 41, distance: 19.5, lookAt: -3, reach: CORRIDOR_LENGTH / 2 },
    { yaw: 60, pitch: 38, roll: 34, distance: 17, lookAt: -3, reach: CORRIDOR_LENGTH / 2 },
];
const MARGIN = 8;
/** Beside a steep corridor, the ruler's labels need this much, and the titles take up to this much of what is left. */
const RULER_ROOM = 58;
const TITLE_ROOM = 190;
/** For a row of all-day titles. */
const TOP_ROOM = 40;
const UP = new Vector3(0, 1, 0);

function poseAt(yaw: number) {
    const [from, to] = yaw <= OPENING_YAW ? poses : poses.slice(1);
    const share = MathUtils.inverseLerp(from.yaw, to.yaw, yaw);
    return (part: keyof typeof from) => MathUtils.lerp(from[part], to[part], share);
}

/** The share of the span that is sure to be on screen. Side on, the camera crops it. */
export const shareInSight = (yawDeg: number): number =>
    (2 * poseAt(Math.abs(yawDeg))('reach')) / CORRIDOR_LENGTH;

/** Whether the corridor runs up the screen enough for titles to stand beside it. */
export const isSteep = ({ yawDeg }: Camera): boolean => Math.abs(yawDeg) >= 40;

export function project(
    { view, focal, center }: Pick<Camera, 'view' | 'focal' | 'center'>,
    x: number,
    y: number,
    z: number,
): Projected {
    const m = view.elements;
    const scale = -focal / (m[2] * x + m[6] * y + m[10] * z + m[14]);
    return {
        x: center.x + (m[0] * x + m[4] * y + m[8] * z + m[12]) * scale,
        y: center.y - (m[1] * x + m[5] * y + m[9] * z + m[13]) * scale,
        scale,
    };
}

/** Chooses the lens that frames the corridor, so that any screen shows the same stretch of it. */
function fitLens(view: Matrix4, viewport: Viewport, yawDeg: number, reach: number) {
    const turn = MathUtils.clamp(yawDeg / OPENING_YAW, -1, 1);
    const unitLens = { view, focal: 1, center: { x: 0, y: 0 } };
    const corners = [-reach, reach].flatMap((x) => [
        project(unitLens, x, 0, FLOOR_HALF_WIDTH),
        project(unitLens, x, 0.4, -1.3),
    ]);
    const [xs, ys] = [corners.map(({ x }) => x), corners.map(({ y }) => y)];
    const [minX, maxX, minY, maxY] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
    const [top, bottom] = [viewport.sceneTop + TOP_ROOM, viewport.sceneBottom - MARGIN];
    const room = viewport.width - 2 * MARGIN - RULER_ROOM * Math.abs(turn);
    const focal = Math.max(1, Math.min(room / (maxX - minX), (bottom - top) / (maxY - minY)));
    const aside = (turn * (Math.min(room - (maxX - minX) * focal, TITLE_ROOM) - RULER_ROOM)) / 2;
    return {
        focal,
        center: {
            x: (viewport.width - (minX + maxX) * focal) / 2 + aside,
            y: (top + bottom - (minY + maxY) * focal) / 2,
        },
    };
}

let lastSight: { yawDeg: number; eye: Vector3; target: Vector3 } | undefined;

/** Where the camera is and what it looks at. Each capsule's shape asks, so the last answer is kept. */
export function sightAt(yawDeg: number) {
    if (lastSight?.yawDeg === yawDeg) return lastSight;
    const pose = poseAt(Math.abs(yawDeg));
    const target = new Vector3(Math.sign(yawDeg) * pose('lookAt'), 0, 0);
    const [fromAbove, around] = [MathUtils.degToRad(90 - pose('pitch')), MathUtils.degToRad(-yawDeg)];
    const eye = new Vector3().setFromSphericalCoords(pose('distance'), fromAbove, around).add(target);
    return (lastSight = { yawDeg, eye, target });
}

export function cameraFor(yawDeg: number, viewport: Viewport): Camera {
    const pose = poseAt(Math.abs(yawDeg));
    const side = Math.sign(yawDeg);
    const { eye, target } = sightAt(yawDeg);
    const roll = new Matrix4().makeRotationZ(MathUtils.degToRad(-side * pose('roll')));
    const view = new Matrix4().lookAt(eye, target, UP).multiply(roll).setPosition(eye).invert();
    return { viewport, yawDeg, eye, view, ...fitLens(view, viewport, yawDeg, pose('reach')) };
}

/** Past this, the corridor is too faint to count as on screen. */
const SEEN_TO = (FADE_START + FADE_END) / 2;

/** The part of a line along the corridor that is on screen. It is empty when `min` is above `max`. */
export function stretchOnScreen(camera: Camera, y: number, z: number): { min: number; max: number } {
    const { width, sceneTop, sceneBottom } = camera.viewport;
    const [near, far] = [project(camera, -SEEN_TO, y, z), project(camera, SEEN_TO, y, z)];
    const stretch = { min: -SEEN_TO, max: SEEN_TO };
    const insideBy = [
        (p: Point) => p.x,
        (p: Point) => width - p.x,
        (p: Point) => p.y - sceneTop,
        (p: Point) => sceneBottom - p.y,
    ];
    for (const inside of insideBy) {
        // Divided by the scale, the distance to a screen edge is linear in x.
        const [atNear, atFar] = [inside(near) / near.scale, inside(far) / far.scale];
        const crossing = MathUtils.lerp(-SEEN_TO, SEEN_TO, atNear / (atNear - atFar));
        if (atNear < 0) stretch.min = Math.max(stretch.min, atFar < 0 ? Infinity : crossing);
        else if (atFar < 0) stretch.max = Math.min(stretch.max, crossing);
    }
    return stretch;
}

/** The place on the floor under a point of the screen, or the nearest such place. */
export function floorAt(camera: Camera, point: Point): { x: number; z: number } {
    const { eye, center, focal } = camera;
    const ray = new Vector3(point.x - center.x, center.y - point.y, -focal).transformDirection(
        camera.view.clone().transpose(),
    );
    const distance = eye.y / Math.max(-ray.y, 0.05);
    return {
        x: MathUtils.clamp(eye.x + ray.x * distance, -SEEN_TO, SEEN_TO),
        z: MathUtils.clamp(eye.z + ray.z * distance, -FLOOR_HALF_WIDTH, FLOOR_HALF_WIDTH),
    };
}
