import { DataTexture, FloatType, MathUtils, Matrix4, RGBAFormat, Vector4 } from 'three';
import { cardPlace } from '@/runtime/breakOpen/cardPlace';
import { coreOf, motes } from '@/runtime/breakOpen/coreLight';
import type { Shell } from '@/runtime/breakOpen/inFlight';
import { pressedSize } from '@/runtime/breakOpen/press';
import { world } from '@/runtime/view/world';
import { OPEN_MS } from '@/timeline/breakOpen/beats';
import type { CoreState } from '@/timeline/breakOpen/core';
import { ROW_TEXELS, SHELL } from '@/timeline/breakOpen/shellFormat';
import { shellPoseOf, tiltOf, traitOf } from '@/timeline/breakOpen/shellPose';
import { stageAbove, stageFor } from '@/timeline/breakOpen/stage';
import { shapeOf } from '@/timeline/layout/capsule';
import { clearnessOf, paintOf } from '../capsules/paint';
import shells from './shells.json';

/** Every baked pattern, so that a tap only has to name a row. It is read unfiltered, which any phone can do. */
export function shellTexture(): DataTexture {
    const texture = new DataTexture(
        new Float32Array(shells as number[]),
        ROW_TEXELS,
        SHELL.PATTERNS,
        RGBAFormat,
        FloatType,
    );
    texture.needsUpdate = true;
    return texture;
}

/** A time before the start, at which the shaders draw nothing. */
const IDLE_MS = -1;

/** The uniforms of one shell; `beats.glsl.ts` and the core's shader say what each holds. */
export const createShellUniforms = (texture: DataTexture) => ({
    uShells: { value: texture },
    uPose: { value: new Matrix4() },
    uBeat: { value: new Vector4(IDLE_MS, 0, 0, 0) },
    uPaint: { value: new Vector4() },
    uStretch: { value: new Vector4() },
    uTraits: { value: new Vector4() },
    uTemper: { value: new Vector4() },
    uCore: { value: new Vector4() },
    uMotes: { value: new Vector4() },
});

export type ShellUniforms = ReturnType<typeof createShellUniforms>;

const vectorOf = ({ ring, warmth, burning, spent }: CoreState) => new Vector4(ring, warmth, burning, spent);

export function fillShellUniforms(uniforms: ShellUniforms, shell: Shell | undefined): void {
    if (!shell) return void uniforms.uBeat.value.setX(IDLE_MS);
    const { breakOpen, stop, other = stop, away } = shell;
    const { capsule, seed } = stop;
    const { width, height, safeTop } = world.viewport;
    const stage = stageAbove(stageFor({ width, height, top: safeTop }), safeTop, cardPlace.top, breakOpen);
    const shape = shapeOf(capsule, world.view);
    shape.radius *= pressedSize(capsule);
    const tilt = MathUtils.lerp(tiltOf(seed), tiltOf(other.seed), Math.abs(away));
    const { matrix, before, after, lift, homeX } = shellPoseOf(breakOpen, tilt, shape, world.camera, stage);
    const core = coreOf(stop);
    const motesLight = stop.subject === motes.subject ? motes.light * Math.max(0, 1 - 2 * Math.abs(away)) : 0;

    uniforms.uPose.value = matrix;
    uniforms.uBeat.value.set(breakOpen.progress * OPEN_MS, lift, breakOpen.scatter, seed % SHELL.PATTERNS);
    // On the stage it takes the calendar's own colour, which the card shows too.
    uniforms.uPaint.value
        .set(...paintOf(capsule, world.now))
        .lerp(new Vector4(...paintOf({ ...capsule, shade: 0 })), lift);
    uniforms.uStretch.value.set(before, after, homeX, shape.radius);
    uniforms.uTraits.value.set(
        traitOf(seed, 3),
        traitOf(seed, 4),
        clearnessOf(capsule),
        (cardPlace.shownTop - stage.y) / stage.radius,
    );
    uniforms.uTemper.value.set(breakOpen.calm, away, core.spent, motesLight);
    uniforms.uCore.value = vectorOf(core).lerp(vectorOf(coreOf(other)), Math.abs(away));
    uniforms.uMotes.value.fromArray(motes.totals);
}
