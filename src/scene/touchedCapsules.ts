import { MathUtils } from 'three';
import { press, pressedSize } from '@/runtime/press';
import { MAX_OPENINGS, openings, revealForm } from '@/runtime/reveal';
import { world } from '@/runtime/world';
import type { Capsule } from '@/timeline/capsule';
import { presenceOf, type Opening } from '@/timeline/opening';

type Look = [size: number, opacity: number, poolOpacity: number];

/** An instance and its look, for each opening and for the capsule under the finger. */
const touched = new Float32Array(4 * (MAX_OPENINGS + 1));

export const touchedUniforms = { uTouched: { value: touched } };

/** Without fragments, the capsule itself swells and fades, or only fades. With them, the shell takes its place. */
function lookOf(opening: Opening): Look {
    const form = revealForm();
    if (opening.course === 'scattering') return [1, 0, 0];
    if (form === 'shatter') return [1, 0, 1 - MathUtils.smoothstep(opening.progress, 0, 0.1)];
    const share = Math.min(1, presenceOf(opening) / 0.7);
    const opacity = 1 - MathUtils.smoothstep(share, 0.15, 1);
    return [form === 'scale' ? 1 + 1.1 * share * (2 - share) : 1, opacity, opacity];
}

const setRow = (row: number, capsule: Capsule, look: Look) =>
    touched.set([world.layout.capsules.indexOf(capsule), ...look], 4 * row);

export function updateTouched(): void {
    touched.fill(-1);
    openings.forEach((opening, row) => setRow(row, opening.capsule, lookOf(opening)));
    if (press.capsule) setRow(MAX_OPENINGS, press.capsule, [pressedSize(press.capsule), 1, 1]);
}
