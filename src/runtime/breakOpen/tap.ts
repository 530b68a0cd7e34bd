import { DOUBLE_TAP_MS, MIN_TOUCH_TARGET } from '@/Limits';
import { shieldLastTap } from '@/state/doubleTap';
import { BURST_MS } from '@/timeline/breakOpen/beats';
import type { Point } from '@/timeline/camera/camera';
import type { Touch } from '@/timeline/camera/silhouettes';
import type { Capsule } from '@/timeline/layout/capsule';
import { backdropMs } from './backdrop';
import { breakOpenForm } from './inFlight';
import { closeBreakOpen, openCapsule } from './openEvent';

type Hit = { capsule: Capsule; touch?: Touch } | null;

let last = { x: NaN, y: NaN, at: -Infinity };

export function tapCapsule(point: Point, hit: Hit): void {
    if (!hit) return;
    last = { x: point.x, y: point.y, at: performance.now() };
    openCapsule(hit.capsule, hit.touch);
    // With no burst to wait for, the card is under the finger at once.
    if (breakOpenForm() !== 'shatter') shieldLastTap();
}

/** What a touch beside the card will do if it turns out to be a tap. It is judged by what the finger came down on. */
export function tapBesideCard(point: Point, capsuleAt: (point: Point) => Hit): () => void {
    const sameSpot = Math.hypot(point.x - last.x, point.y - last.y) < MIN_TOUCH_TARGET / 3;
    if (sameSpot && performance.now() - last.at <= DOUBLE_TAP_MS) return () => {};
    const hit = backdropMs() < BURST_MS ? capsuleAt(point) : null;
    return hit ? () => tapCapsule(point, hit) : closeBreakOpen;
}
