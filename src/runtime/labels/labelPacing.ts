import { shallow } from 'zustand/shallow';
import { isCardUp, useBreakOpen } from '@/state/breakOpen';
import type { OnScreen } from '@/state/onScreen';
import { useRegion } from '@/state/region';
import { unitsPerMs } from '@/timeline/camera/view';
import { requestFrame } from '../loop/frameLoop';
import { world } from '../view/world';
import { describeScene, type LabelRoom } from './describeScene';
import { moveLabels, setRendered } from './labelPool';

/** The view counts as still this long after it last moved or a finger lifted, as one gesture often follows another. */
const STILL_MS = 120;
/** In motion, labels are chosen again this often, unless the corridor rushes by too fast to be read. */
const MOVING_PAUSE_MS = 450;
const RUSHING_UNITS_PER_MS = 0.02;

/** The gestures that have a finger. */
const touching = new Set<string>();
let labelRoom: LabelRoom = { textScale: 1, bannerBottom: 0 };
let last = { view: world.view, layout: world.layout, inputs: [] as unknown[] };
let stillFor = Infinity;
let sinceDescribed = Infinity;
/** How the scene, as it is now, was last described. */
let described: 'still' | 'moving' | null = null;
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

/** New text is on screen, so it can be put in its place. */
export function noteRendered(faces: OnScreen['faces']): void {
    setRendered(faces);
    newlyRendered = true;
    requestFrame();
}

/** Keeps all that lies over the scene in step with it. Says whether it needs more frames, and this one drawn. */
export function refreshLabels(elapsedMs: number): { busy: boolean; redraw: boolean } {
    // Labels are hidden behind a card, and catch up as it closes.
    if (isCardUp(useBreakOpen.getState())) return { busy: false, redraw: false };

    const { view, layout, camera, ticks, now, framing } = world;
    const inputs = [view, layout, camera, ticks, now, framing, labelRoom, useRegion.getState().formats];
    const changed = !shallow(inputs, last.inputs);
    const moved = view !== last.view;
    stillFor = moved ? 0 : stillFor + elapsedMs;
    // The labels that a finger finds in place serve for the start of its gesture.
    sinceDescribed = described === 'still' && touching.size > 0 ? 0 : sinceDescribed + elapsedMs;
    if (changed) described = null;

    const still = stillFor >= STILL_MS && touching.size === 0;
    const speed = (Math.abs(view.centerTime - last.view.centerTime) * unitsPerMs(view)) / elapsedMs;
    // A frame of motion that has laid the capsules out again has done its share.
    const spare = speed < RUSHING_UNITS_PER_MS && !(moved && layout !== last.layout);
    const due = still ? described !== 'still' : !described && spare && sinceDescribed >= MOVING_PAUSE_MS;
    if (due) {
        describeScene(!still, labelRoom);
        described = still ? 'still' : 'moving';
        sinceDescribed = 0;
    }

    const redraw = (changed || due || newlyRendered) && moveLabels();
    newlyRendered = false;
    last = { view, layout, inputs };
    return { busy: !described || (described === 'moving' && touching.size === 0), redraw };
}
