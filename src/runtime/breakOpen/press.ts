import type { Capsule } from '@/timeline/layout/capsule';
import { wake } from '../loop/frameLoop';
import { breakOpenForm } from './inFlight';

// How a capsule in its lane answers: to a finger, and to its shell coming home.

const GIVE = 0.14;
const GIVE_MS = 70;
const GLOW_MS = 620;

/** The capsule under a finger that has not yet lifted. It gives a little, and swells back when let go. */
export const press = { capsule: null as Capsule | null, held: false, depth: 0 };

export function pressCapsule(capsule: Capsule): void {
    if (breakOpenForm() === 'fade') return;
    Object.assign(press, { capsule, held: true, depth: capsule === press.capsule ? press.depth : 0 });
    wake();
}

export function releasePress(): void {
    press.held = false;
    if (press.capsule) wake();
}

/** The share of its radius that a capsule has now. */
export const pressedSize = (capsule: Capsule): number =>
    capsule.key === press.capsule?.key ? 1 - GIVE * press.depth * (2 - press.depth) : 1;

/** The capsule that has just closed, and how far its glow has run. */
export const landing = { capsule: null as Capsule | null, age: 0 };

export function glowAt(capsule: Capsule): void {
    if (breakOpenForm() === 'shatter') Object.assign(landing, { capsule, age: 0 });
}

/** Returns whether a capsule is still giving, swelling back or glowing. */
export function advancePress(elapsedMs: number): boolean {
    const step = elapsedMs / GIVE_MS;
    press.depth = press.held ? Math.min(1, press.depth + step) : Math.max(0, press.depth - step);
    if (!press.held && press.depth === 0) press.capsule = null;
    landing.age += elapsedMs / GLOW_MS;
    if (landing.age >= 1) landing.capsule = null;
    return (press.depth > 0 && press.depth < 1) || landing.capsule !== null;
}
