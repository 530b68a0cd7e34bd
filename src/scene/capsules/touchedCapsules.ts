import { MathUtils } from 'three';
import { MAX_BREAK_OPENS, breakOpens, breakOpenForm } from '@/runtime/breakOpen/openEvent';
import { press, pressedSize } from '@/runtime/breakOpen/press';
import { world } from '@/runtime/view/world';
import { presenceOf, type BreakOpen } from '@/timeline/breakOpen/course';
import type { Capsule } from '@/timeline/layout/capsule';

type Look = [size: number, opacity: number, poolOpacity: number];

/** An instance and its look, for each break-open and for the capsule under the finger. */
const touched = new Float32Array(4 * (MAX_BREAK_OPENS + 1));

export const touchedUniforms = { uTouched: { value: touched } };

/** Without fragments, the capsule itself swells and fades, or only fades. With them, the shell takes its place. */
function lookOf(breakOpen: BreakOpen): Look {
    const form = breakOpenForm();
    if (breakOpen.course === 'scattering') return [1, 0, 0];
    if (form === 'shatter') return [1, 0, 1 - MathUtils.smoothstep(breakOpen.progress, 0, 0.1)];
    const share = Math.min(1, presenceOf(breakOpen) / 0.7);
    const opacity = 1 - MathUtils.smoothstep(share, 0.15, 1);
    return [form === 'scale' ? 1 + 1.1 * share * (2 - share) : 1, opacity, opacity];
}

const setRow = (row: number, capsule: Capsule, look: Look) =>
    touched.set([world.layout.capsules.indexOf(capsule), ...look], 4 * row);

export function updateTouched(): void {
    touched.fill(-1);
    breakOpens.forEach((breakOpen, row) => setRow(row, breakOpen.capsule, lookOf(breakOpen)));
    if (press.capsule) setRow(MAX_BREAK_OPENS, press.capsule, [pressedSize(press.capsule), 1, 1]);
}
