import { DataTexture, FloatType, Matrix4, RGBAFormat, Vector4 } from 'three';
import { cardPlace } from '@/runtime/cardPlace';
import { pressedSize } from '@/runtime/press';

import { world } from '@/runtime/world';
import { shapeOf } from '@/timeline/capsule';
import { OPEN_MS, type Opening } from '@/timeline/opening';
import { ROW_TEXELS, SHELL } from '@/timeline/shellFormat';
import { shellPoseOf, traitOf } from '@/timeline/shellPose';
import { stageAbove, stageFor } from '@/timeline/stage';
import { paintOf } from '../paint';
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
export const createSlot = (texture: DataTexture) => ({
    uShells: { value: texture },
    uPose: { value: new Matrix4() },
    uBeat: { value: new Vector4(IDLE_MS, 0, 0, 0) },
    uPaint: { value: new Vector4() },
    uStretch: { value: new Vector4() },
    uTraits: { value: new Vector4() },
});

export type Slot = ReturnType<typeof createSlot>;

export function fillSlot(slot: Slot, opening: Opening | undefined): void {
    if (!opening) return void slot.uBeat.value.setX(IDLE_MS);
    const { capsule, progress, scatter, seed } = opening;
    const { width, height, safeTop } = world.viewport;
    const ms = progress * OPEN_MS;
    const stage = stageAbove(stageFor({ width, height, top: safeTop }), safeTop, cardPlace.top, ms);
    const shape = shapeOf(capsule, world.view);
    shape.radius *= pressedSize(capsule);
    const { matrix, before, after, lift, homeX } = shellPoseOf(opening, shape, world.camera, stage);

    slot.uPose.value = matrix;
    slot.uBeat.value.set(ms, lift, scatter, seed % SHELL.PATTERNS);
    // On the stage it takes the calendar's own colour, which the card shows too.
    slot.uPaint.value.set(...paintOf(capsule)).lerp(new Vector4(...paintOf({ ...capsule, shade: 0 })), lift);
    slot.uStretch.value.set(before, after, homeX, shape.radius);
    slot.uTraits.value.set(
        traitOf(seed, 3),
        traitOf(seed, 4),
        Number(capsule.finish === 'glass'),
        (cardPlace.top - stage.y) / stage.radius,
    );
}
