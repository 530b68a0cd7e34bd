import { BEATS, OPEN_MS } from './beats';
import type { Capsule } from '../layout/capsule';

export type BreakOpenForm = 'shatter' | 'scale' | 'fade';

/** A capsule that is opening, open or closing. Everything drawn for it is a function of these values. */
export interface BreakOpen {
    capsule: Capsule;
    /** Decides how it breaks. */
    seed: number;
    /** As on the capsule: 0 to 1 along its axis, and -1 to 1 across. */
    touch: { along: number; across: number };
    progress: number;
    /** 'hurrying' closes faster, to make way for another. 'held' is under a finger. */
    course: 'opening' | 'held' | 'closing' | 'hurrying' | 'scattering';
    /** 0 to 1, as the fragments of a removed event fly off. */
    scatter: number;
    /** 0 is the burst, with its flash, sparks and ring. At 1 the pieces only glide, as they do in a close. */
    calm: number;
    /** Whether `calm` is heading for 1. */
    quiet: boolean;
}

const OPEN_DURATION: Record<BreakOpenForm, number> = { shatter: OPEN_MS, scale: 380, fade: 260 };
/** A close starts briskly and slows as the capsule settles into its lane. It takes 0.65 of an opening's time. */
const CLOSING_SPEED = { whenOpen: 2.9, whenWhole: 0.7 };
const HURRY = 1.8;
const CALMING_MS = 80;
/** Under three flashes in a second, which is the limit for people whom flashes can harm. */
const FLASH_GAP_MS = 400;
const SCATTER_SPEED = 1.15;

/** How much of the card and the dimmed backdrop it calls for. */
export const presenceOf = ({ progress, scatter }: BreakOpen): number => progress * (1 - scatter) ** 2;

export const isLeaving = ({ course }: BreakOpen): boolean => course !== 'opening' && course !== 'held';

export const isOver = (breakOpen: BreakOpen): boolean => isLeaving(breakOpen) && presenceOf(breakOpen) === 0;

export const hasOpened = ({ course, progress }: BreakOpen): boolean =>
    course === 'held' || (course === 'opening' && progress === 1);

/** Only an opening that is yet to light up can have its burst, and only if the last was long enough ago. */
export function isQuiet({ course, progress, quiet }: BreakOpen, sinceFlashMs: number): boolean {
    if (course !== 'opening') return quiet || course !== 'scattering';
    const untilFlash = BEATS.rays[0] - progress * OPEN_MS;
    return untilFlash > 0 ? sinceFlashMs + untilFlash < FLASH_GAP_MS : quiet;
}

/** Solved exactly, so that a close takes as long at any frame rate. */
function closedBy(progress: number, step: number): number {
    const slowing = CLOSING_SPEED.whenOpen - CLOSING_SPEED.whenWhole;
    const overshoot = CLOSING_SPEED.whenWhole / slowing;
    return Math.max(0, (progress + overshoot) * Math.exp(-slowing * step) - overshoot);
}

export function advanceCourse(breakOpen: BreakOpen, elapsedMs: number, form: BreakOpenForm): void {
    const { course, progress, scatter } = breakOpen;
    const step = elapsedMs / OPEN_DURATION[form];
    const calming = (breakOpen.quiet ? elapsedMs : -elapsedMs) / CALMING_MS;
    breakOpen.calm = Math.max(0, Math.min(1, breakOpen.calm + calming));
    if (course === 'opening') breakOpen.progress = Math.min(1, progress + step);
    else if (course === 'closing') breakOpen.progress = closedBy(progress, step);
    else if (course === 'hurrying') breakOpen.progress = closedBy(progress, step * HURRY);
    else if (course === 'scattering') breakOpen.scatter = Math.min(1, scatter + step * SCATTER_SPEED);
}

/** A released drag closes if, at its speed, it would soon be past the point of no return. */
export const releaseCloses = (progress: number, progressPerSecond: number): boolean =>
    progress + progressPerSecond * 0.2 < 0.72;

/** FNV-1a of the capsule's key, so that an event always breaks in the same way. */
export function seedOf(key: string): number {
    let hash = 0x811c9dc5;
    for (let index = 0; index < key.length; index++)
        hash = Math.imul(hash ^ key.charCodeAt(index), 0x01000193);
    return (hash ^ (hash >>> 15)) >>> 0;
}
