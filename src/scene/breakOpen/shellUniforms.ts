import { DataTexture, FloatType, Matrix4, RGBAFormat, Vector4 } from 'three';
import { cardPlace } from '@/runtime/breakOpen/cardPlace';
import { pressedSize } from '@/runtime/breakOpen/press';

import { world } from '@/runtime/view/world';
import { OPEN_MS, type BreakOpen } from '@/timeline/breakOpen/course';
import { ROW_TEXELS, SHELL } from '@/timeline/breakOpen/shellFormat';
import { shellPoseOf, traitOf } from '@/timeline/breakOpen/shellPose';
import { stageAbove, stageFor } from '@/timeline/breakOpen/stage';
import { shapeOf } from '@/timeline/layout/capsule';
import { paintOf } from '../capsules/paint';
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

/** The uniforms of one break-open; `beats.glsl.ts` says what each holds. */
export const createShellUniforms = (texture: DataTexture) => ({
    uShells: { value: texture },
    uPose: { value: new Matrix4() },
    uBeat: { value: new Vector4(IDLE_MS, 0, 0, 0) },
    uPaint: { value: new Vector4() },
    uStretch: { value: new Vector4() },
    uTraits: { value: new Vector4() },
});

export type ShellUniforms = ReturnType<typeof createShellUniforms>;

export function fillShellUniforms(shell: ShellUniforms, breakOpen: BreakOpen | undefined): void {
    if (!breakOpen) return void shell.uBeat.value.setX(IDLE_MS);
    const { capsule, progress, scatter, seed } = breakOpen;
    const { width, height, safeTop } = world.viewport;
    const ms = progress * OPEN_MS;
    const stage = stageAbove(stageFor({ width, height, top: safeTop }), safeTop, cardPlace.top, ms);
    const shape = shapeOf(capsule, world.view);
    shape.radius *= pressedSize(capsule);
    const { matrix, before, after, lift, homeX } = shellPoseOf(breakOpen, shape, world.camera, stage);

    shell.uPose.value = matrix;
    shell.uBeat.value.set(ms, lift, scatter, seed % SHELL.PATTERNS);
    // On the stage it takes the calendar's own colour, which the card shows too.
    shell.uPaint.value.set(...paintOf(capsule)).lerp(new Vector4(...paintOf({ ...capsule, shade: 0 })), lift);
    shell.uStretch.value.set(before, after, homeX, shape.radius);
    shell.uTraits.value.set(
        traitOf(seed, 3),
        traitOf(seed, 4),
        Number(capsule.finish === 'glass'),
        (cardPlace.top - stage.y) / stage.radius,
    );
}
