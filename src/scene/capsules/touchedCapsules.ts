import { MathUtils } from 'three';
import { breakOpenForm, MAX_BREAK_OPENS, shellsInFlight } from '@/runtime/breakOpen/inFlight';
import { landing, press, pressedSize } from '@/runtime/breakOpen/press';
import { world } from '@/runtime/view/world';
import { BEATS, eased, OPEN_MS } from '@/timeline/breakOpen/beats';
import { presenceOf, type BreakOpen } from '@/timeline/breakOpen/course';
import type { Capsule } from '@/timeline/layout/capsule';

type Look = [size: number, opacity: number, poolOpacity: number];

/** For each shell, the capsule under the finger and the one that has just landed. */
export const TOUCHED_ROWS = MAX_BREAK_OPENS + 2;

/** An instance and its look, in each row. */
const touched = new Float32Array(4 * TOUCHED_ROWS);

export const touchedUniforms = { uTouched: { value: touched } };

/** Without fragments, the capsule itself swells and fades, or only fades. With them, the shell takes its place. */
function lookOf(breakOpen: BreakOpen): Look {
    const form = breakOpenForm();
    if (breakOpen.course === 'scattering') return [1, 0, 0];
    if (form === 'shatter') return [1, 0, 1 - eased(breakOpen.progress * OPEN_MS, BEATS.poolFade)];
    const share = Math.min(1, presenceOf(breakOpen) / 0.7);
    const opacity = 1 - MathUtils.smoothstep(share, 0.15, 1);
    return [form === 'scale' ? 1 + 1.1 * share * (2 - share) : 1, opacity, opacity];
}

/** An opacity above 1 is light. It wells up from nothing, as the shell must turn into its capsule unseen. */
function landingLook(): Look {
    const glow =
        MathUtils.smoothstep(landing.age, 0.08, 0.25) * (1 - MathUtils.smoothstep(landing.age, 0.25, 1));
    return [1 + 0.12 * glow, 1 + 0.7 * glow, 1 + 2.5 * glow];
}

const setRow = (row: number, capsule: Capsule, look: Look) =>
    touched.set([world.layout.capsules.findIndex(({ key }) => key === capsule.key), ...look], 4 * row);

export function updateTouched(): void {
    touched.fill(-1);
    shellsInFlight().forEach(({ breakOpen, stop, away }, row) => {
        // A step fades one capsule back into its lane, and the next out of its own.
        const [size, opacity, pool] = lookOf(breakOpen);
        setRow(row, stop.capsule, [away ? 1 : size, Math.max(opacity, Math.abs(away)), pool]);
    });
    if (press.capsule) setRow(MAX_BREAK_OPENS, press.capsule, [pressedSize(press.capsule), 1, 1]);
    if (landing.capsule) setRow(MAX_BREAK_OPENS + 1, landing.capsule, landingLook());
}
