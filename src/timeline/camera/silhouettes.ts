import { MathUtils } from 'three';
import { MIN_TOUCH_TARGET } from '@/Limits';
import { shapeOf, type Capsule, type Shape } from '../layout/capsule';
import type { Layout } from '../layout/layout';
import type { Track } from '../layout/tracks';
import { project, stretchOnScreen, type Camera, type Point, type Projected } from './camera';
import { drawnRange, type ViewState } from './view';

/** The part of a capsule that is on screen: its axis runs from `from` to `to`, seen at `a` and `b`. */
export interface Silhouette {
    capsule: Capsule;
    shape: Shape;
    from: number;
    to: number;
    a: Projected;
    b: Projected;
}

/** Where a capsule was touched: x along the corridor, and how far above (1) or below (-1) its axis. */
export interface Touch {
    x: number;
    across: number;
}

export interface Hit {
    capsule: Capsule;
    touch: Touch;
    /** Whether the finger is on the capsule itself, not just near it. */
    direct: boolean;
}

export function silhouettesOf(layout: Layout, view: ViewState, camera: Camera): Silhouette[] {
    const stretches = new Map<Track, { min: number; max: number }>();
    const drawn = drawnRange(view);
    const found: Silhouette[] = [];
    for (const capsule of layout.capsules) {
        if (capsule.start > drawn.end || capsule.end < drawn.start) continue;
        const shape = shapeOf(capsule, view);
        let stretch = stretches.get(capsule.track);
        if (!stretch) stretches.set(capsule.track, (stretch = stretchOnScreen(camera, shape.y, shape.z)));
        const { min, max } = stretch;
        if (shape.to + shape.radius <= min || shape.from - shape.radius >= max || min > max) continue;
        const from = Math.min(Math.max(shape.from, min), max);
        const to = Math.max(Math.min(shape.to, max), min);
        found.push({
            capsule,
            shape,
            from,
            to,
            a: project(camera, from, shape.y, shape.z),
            b: project(camera, to, shape.y, shape.z),
        });
    }
    return found;
}

export const middleOf = ({ a, b }: Silhouette): Point => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });

/** The capsule nearest to a finger, with every capsule counted as at least a touch target thick. */
export function pick(silhouettes: readonly Silhouette[], point: Point): Hit | null {
    let nearest: Hit | null = null;
    let nearestGap = Infinity;
    for (const { capsule, shape, from, to, a, b } of silhouettes) {
        const [runX, runY, offX, offY] = [b.x - a.x, b.y - a.y, point.x - a.x, point.y - a.y];
        const run = Math.hypot(runX, runY) || 1;
        const share = MathUtils.clamp((offX * runX + offY * runY) / (run * run), 0, 1);
        const scale = MathUtils.lerp(a.scale, b.scale, share);
        const radius = shape.radius * scale;
        const distance = Math.hypot(offX - runX * share, offY - runY * share);
        // Inside two at once, the finger is on the one whose axis is relatively nearer.
        const gap = distance < radius ? distance / radius - 1 : distance - radius;
        if (distance > Math.max(radius + 4, MIN_TOUCH_TARGET / 2) || gap >= nearestGap) continue;
        nearestGap = gap;
        const across = MathUtils.clamp((offX * runY - offY * runX) / run / radius, -1, 1);
        nearest = {
            capsule,
            touch: { x: MathUtils.lerp(from, to, (share * b.scale) / scale), across },
            direct: gap < 0,
        };
    }
    return nearest;
}
