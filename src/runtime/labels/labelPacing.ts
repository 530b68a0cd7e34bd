import { shallow } from 'zustand/shallow';
import { useBreakOpen } from '@/state/breakOpen';
import { useRegion } from '@/state/region';
import { unitsPerMs } from '@/timeline/camera/view';
import type { LabelFace } from '@/timeline/labels/label';
import { requestFrame } from '../loop/frameLoop';
import { world } from '../view/world';
import { describeScene, type LabelRoom, type Pace } from './describeScene';
import { moveLabels, type PooledLabel } from './labelPool';
import { advanceWork, type SlicedWork } from './slicedWork';

/** The view counts as still this long after it last moved or a finger lifted, as one gesture often follows another. */
const STILL_MS = 150;
/** How long each pace waits between one description of the scene and the next. */
const PAUSE_MS: Record<Pace, number> = { still: 0, moving: 400, rushing: 0 };
const RUSHING_UNITS_PER_MS = 0.024;

/** The gestures that have a finger. */
const touching = new Set<string>();
let labelRoom: LabelRoom = { textScale: 1, reserved: null };
let last = { view: world.view, layout: world.layout, inputs: [] as unknown[] };
let stillFor = Infinity;
let sinceDescribed = Infinity;
/** The pace for which the scene, as it is now, was last described. */
let described: Pace | null = null;
let work: SlicedWork | null = null;
let newlyRendered = false;

export function setLabelRoom(room: Partial<LabelRoom>): void {
    labelRoom = { ...labelRoom, ...room };
    requestFrame();
}

export function setTouching(gesture: string, down: boolean): void {
    if (down) touching.add(gesture);
    else touching.delete(gesture);
    if (described === 'still') return;
    stillFor = 0;
    requestFrame();
}

/** For when the timeline stops, as a gesture that was cut short may never report its end. */
export const forgetTouches = (): void => touching.clear();

/** A pooled label's new text is on screen, so it can be put in its place. */
export function noteRendered(pooled: PooledLabel, face: LabelFace | null): void {
    pooled.rendered = face;
    newlyRendered = true;
    requestFrame();
}

function paceNow(elapsedMs: number): Pace {
    if (stillFor >= STILL_MS && (touching.size === 0 || described === 'still')) return 'still';
    const units = Math.abs(world.view.centerTime - last.view.centerTime) * unitsPerMs(world.view);
    return units / elapsedMs > RUSHING_UNITS_PER_MS ? 'rushing' : 'moving';
}

/** Keeps all that lies over the scene in step with it. Returns whether it needs more frames. */
export function refreshLabels(elapsedMs: number): boolean {
    // Labels are hidden behind a card, and catch up as it closes.
    const { phase } = useBreakOpen.getState();
    if (phase === 'opening' || phase === 'open') return false;
    const { view, layout, camera, ticks, now } = world;
    const inputs = [view, layout, camera, ticks, now, labelRoom, useRegion.getState().formats];
    const changed = !shallow(inputs, last.inputs);
    const moved = view !== last.view;
    stillFor = moved ? 0 : stillFor + elapsedMs;
    sinceDescribed += elapsedMs;
    if (changed) {
        // One begun in motion is finished even so, or a long pan would never get new labels.
        if (described === 'still') work = null;
        described = null;
    }

    const pace = paceNow(elapsedMs);
    const due = pace === 'still' ? described !== 'still' : !described && !work;
    if (due && sinceDescribed >= PAUSE_MS[pace]) {
        work = describeScene(pace, labelRoom);
        described = pace;
        sinceDescribed = 0;
    }

    // A frame of motion that has laid the capsules out again has done its share.
    const finished = work !== null && !(moved && layout !== last.layout) && !advanceWork(work);
    if (finished) work = null;
    if (changed || newlyRendered || finished) moveLabels();
    newlyRendered = false;
    last = { view, layout, inputs };
    return work !== null || !described || (described !== 'still' && touching.size === 0);
}
