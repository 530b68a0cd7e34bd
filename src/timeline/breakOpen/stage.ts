import { MathUtils } from 'three';
import { BEATS, eased, OPEN_MS } from './beats';
import type { BreakOpen } from './course';

/** Where a capsule breaks open, in points from the screen's top left. */
export interface Stage {
    x: number;
    y: number;
    /** The shell's radius. */
    radius: number;
    /** Where the halo of fragments ends. */
    bottom: number;
}

/** The halo's half-width and half-height, in shell radii. */
const HALO = { width: 3.3, height: 3.15 };

/** `top` is the safe area's top inset. The halo takes the screen's width or its upper half, whichever is less. */
export function stageFor({ width, height, top }: { width: number; height: number; top: number }): Stage {
    const room = height / 2 - top;
    const radius = Math.min(width / 2 / HALO.width, room / 2 / HALO.height, 100);
    const y = top + room / 2 + 4;
    return { x: width / 2, y, radius, bottom: y + radius * HALO.height };
}

/** The halo gives up no more of its size than this; a taller card covers it. */
const MIN_HALO_SHARE = 0.66;

/** As the card unrolls, the halo moves to the middle of the room above it, and shrinks if it must. */
export function stageAbove(
    stage: Stage,
    top: number,
    cardTop: number,
    { progress, calm }: Pick<BreakOpen, 'progress' | 'calm'>,
): Stage {
    const fitting = (cardTop - top - 8) / 2 / HALO.height;
    const settled = MathUtils.clamp(fitting, stage.radius * MIN_HALO_SHARE, stage.radius);
    const settledY = Math.max((top + cardTop) / 2, top + settled * HALO.height * 0.9);
    // A close keeps that size, or the halo would grow as its pieces draw in.
    const share = MathUtils.lerp(eased(progress * OPEN_MS, BEATS.makeRoom), 1, calm);
    const [radius, y] = [
        MathUtils.lerp(stage.radius, settled, share),
        MathUtils.lerp(stage.y, settledY, share),
    ];
    return { x: stage.x, y, radius, bottom: y + radius * HALO.height };
}
