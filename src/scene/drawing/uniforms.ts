import { MathUtils, Matrix4, Vector3, Vector4 } from 'three';
import { HOUR } from '@/Limits';
import { corridorDimming } from '@/runtime/breakOpen/backdrop';
import { ambient } from '@/runtime/loop/frame';
import { world } from '@/runtime/view/world';
import { usePreferences } from '@/state/preferences';
import { useRegion } from '@/state/region';
import { OPENING_YAW, unitsPerMs, xOf } from '@/timeline/camera/view';

/** Close together, because Android promises only 16 bits of depth. */
const NEAR = 1;
const FAR = 48;

/** Shared by every material; `glsl/common.ts` says what each holds. */
export const sceneUniforms = {
    uView: { value: new Matrix4() },
    uProjection: { value: new Matrix4() },
    uScreen: { value: new Vector4() },
    uMood: { value: new Vector4() },
    uClock: { value: new Vector4() },
    uEye: { value: new Vector3() },
};

/** Shaders count hours from the layout's window: as a 32-bit float, an epoch time is only good to two minutes. */
export const hoursOf = (time: number): number => (time - world.layout.window.start) / HOUR;

export const isRich = (): boolean => usePreferences.getState().displayMode === 'richVisuals';

export function updateSceneUniforms(dark: boolean): void {
    const { camera, view, now } = world;
    const { width, height, sceneTop } = camera.viewport;
    const { x, y } = camera.center;
    const atNear = NEAR / camera.focal;
    const hourOfDay = (useRegion.getState().zone.toWall(view.centerTime) / HOUR) % 24;

    sceneUniforms.uView.value = camera.view;
    sceneUniforms.uProjection.value.makePerspective(
        -x * atNear,
        (width - x) * atNear,
        y * atNear,
        (y - height) * atNear,
        NEAR,
        FAR,
    );
    sceneUniforms.uScreen.value.set(
        width,
        height,
        sceneTop,
        MathUtils.clamp(view.yawDeg / OPENING_YAW, -1, 1),
    );
    sceneUniforms.uMood.value.set(Number(dark), Number(isRich()), ambient.phase, corridorDimming());
    sceneUniforms.uClock.value.set(
        hoursOf(view.centerTime),
        unitsPerMs(view) * HOUR,
        MathUtils.clamp(xOf(view, now), -99, 99),
        hourOfDay,
    );
    sceneUniforms.uEye.value = camera.eye;
}
