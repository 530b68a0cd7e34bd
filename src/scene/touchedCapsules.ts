import { MathUtils } from 'three';
import { press, pressedSize } from '@/runtime/press';
import { MAX_OPENINGS, openings, revealForm } from '@/runtime/reveal';
import { world } from '@/runtime/world';
import { presenceOf, type Opening } from '@/timeline/opening';

/** Rows of instance, size and opacity: one for each opening, and one for the capsule under the finger. */
const touched = new Float32Array(3 * (MAX_OPENINGS + 1));

export const touchedUniforms = { uTouched: { value: touched } };

/** Without fragments, the capsule itself swells and fades, or only fades. With them, the shell takes its place. */
function sizeAndOpacity(opening: Opening): [number, number] {
    const form = revealForm();
    if (form === 'shatter' || opening.course === 'scattering') return [1, 0];
    const share = MathUtils.clamp(presenceOf(opening) / 0.7, 0, 1);
    return [form === 'scale' ? 1 + 1.1 * share * (2 - share) : 1, 1 - MathUtils.smoothstep(share, 0.15, 1)];
}

export function updateTouched(): void {
    touched.fill(-1);
    openings.forEach((opening, row) => {
        touched.set([world.layout.capsules.indexOf(opening.capsule), ...sizeAndOpacity(opening)], 3 * row);
    });
    if (press.capsule)
        touched.set(
            [world.layout.capsules.indexOf(press.capsule), pressedSize(press.capsule), 1],
            3 * MAX_OPENINGS,
        );
}
