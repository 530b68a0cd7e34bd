import { create } from 'zustand';
import { useAgenda } from '@/state/agenda';
import { useRegion } from '@/state/region';
import type { Box, LabelFace } from '@/timeline/labels/label';
import { planCaptions, planRuler } from '@/timeline/labels/planLabels';
import { middleOf, silhouettesOf } from '@/timeline/silhouettes';
import { rangeInSight } from '@/timeline/motion';
import { covers, unitsPerMs } from '@/timeline/view';
import { capsuleName, rangeHeading } from '@/timeline/wording';
import { advanceChore, END_OF_FRAME, type Chore } from './chore';
import { requestFrame, wake } from './frameLoop';
import { clearFreeSlots, moveLabels, showLabels, shownCaptions, type LabelSlot } from './labelSlots';
import { world, type World } from './world';

export interface CapsuleSpot {
    key: string;
    name: string;
    x: number;
    y: number;
}

interface OnScreen {
    heading: string;
    /** True once it is known that no event is in sight. */
    empty: boolean;
    /** In order of time. They catch up when the view stops. */
    spots: CapsuleSpot[];
}

/** What React says about the scene. */
export const useOnScreen = create<OnScreen>(() => ({ heading: '', empty: false, spots: [] }));

/** The view counts as still this long after it last moved or a finger lifted, as one gesture often follows another. */
const STILL_MS = 150;
/** While it moves, labels are chosen again no more often than this. */
const REPLAN_MS = 300;
/** Above this many units a second, titles would be gone before they could be read. */
const RUSHING = 24;
const FACES_PER_FRAME = { moving: 1, still: 4 };

let text = { textScale: 1, reserved: null as Box | null };
let seen: (World & { text: typeof text; formats: unknown }) | undefined;
let stillFor = Infinity;
let plannedFor = Infinity;
let speed = 0;
/** The gestures that have a finger. */
const touching = new Set<string>();
/** What the last chore was started for. Any change clears it. */
let planned: 'moving' | 'still' | null = null;
let chore: Chore | null = null;
let placing = false;

export function setLabelRoom(room: Partial<typeof text>): void {
    text = { ...text, ...room };
    wake();
}

export function setTouching(gesture: string, down: boolean): void {
    if (down) touching.add(gesture);
    else touching.delete(gesture);
    if (planned !== 'still') stillFor = 0;
    if (!down && planned !== 'still') requestFrame();
}

/** A slot's new text is on screen, so it can be put in its place. */
export function noteRendered(slot: LabelSlot, face: LabelFace | null): void {
    slot.rendered = face;
    placing = true;
    requestFrame();
}

function* describe(pace: 'moving' | 'still'): Chore {
    const { view, camera, layout, ticks, now } = world;
    const { zone, formats } = useRegion.getState();
    const { range, failure } = useAgenda.getState();
    const silhouettes = silhouettesOf(layout, view, camera);
    const inSight = rangeInSight(view, camera);
    const summary = {
        heading: rangeHeading(inSight, now, zone, formats),
        empty: silhouettes.length === 0 && range !== null && covers(range, inSight) && !failure,
    };
    const before = useOnScreen.getState();
    if (pace === 'still') {
        const spots = [...silhouettes]
            .sort((a, b) => a.capsule.start - b.capsule.start)
            .map((each) => ({
                ...middleOf(each),
                key: each.capsule.key,
                name: capsuleName(each.capsule, formats),
            }));
        useOnScreen.setState({ ...summary, spots });
    } else if (summary.heading !== before.heading || summary.empty !== before.empty) {
        yield END_OF_FRAME;
        useOnScreen.setState(summary);
    }
    yield END_OF_FRAME;

    const scene = { view, camera, ticks, now, silhouettes, zone, formats, ...text };
    const { labels, room } = yield* planRuler(scene);
    yield* showLabels('ruler', labels, FACES_PER_FRAME[pace]);
    // A pinch or twist outdates a title's place at once, so titles wait for it to end.
    const reframing = view.spanDays !== world.view.spanDays || view.yawDeg !== world.view.yawDeg;
    if (pace === 'moving' && (speed > RUSHING || reframing)) return;
    const captions = yield* planCaptions(scene, room, pace === 'moving' ? shownCaptions() : []);
    yield* showLabels('captions', captions, FACES_PER_FRAME[pace]);
    if (pace === 'still') yield* clearFreeSlots(FACES_PER_FRAME.still);
}

/** Keeps the labels, the heading and the capsules' buttons in step. Returns whether it needs more frames. */
export function refreshOnScreen(elapsedMs: number): boolean {
    const { formats } = useRegion.getState();
    const moved = seen !== undefined && seen.view !== world.view;
    const changed =
        seen?.layout !== world.layout ||
        seen.camera !== world.camera ||
        seen.ticks !== world.ticks ||
        seen.now !== world.now ||
        seen.text !== text ||
        seen.formats !== formats;
    speed = seen
        ? (Math.abs(world.view.centerTime - seen.view.centerTime) * unitsPerMs(world.view) * 1000) / elapsedMs
        : 0;
    // A frame that has laid the capsules out again has done its share.
    const busy = moved && seen?.layout !== world.layout;
    stillFor = moved ? 0 : stillFor + elapsedMs;
    plannedFor += elapsedMs;
    if (moved || changed) {
        if (planned === 'still') chore = null;
        seen = { ...world, text, formats };
        planned = null;
    }

    const fingerDown = touching.size > 0;
    const pace = stillFor < STILL_MS || (fingerDown && planned !== 'still') ? 'moving' : 'still';
    if (
        pace === 'still'
            ? planned !== 'still'
            : !planned && !chore && plannedFor >= (speed > RUSHING ? 0 : REPLAN_MS)
    ) {
        planned = pace;
        plannedFor = 0;
        chore = describe(pace);
    }

    const working = chore !== null;
    if (chore && !busy && !advanceChore(chore)) chore = null;
    if (moved || changed || placing || (working && !chore)) moveLabels();
    placing = false;
    return chore !== null || (planned !== 'still' && !fingerDown) || !planned;
}
