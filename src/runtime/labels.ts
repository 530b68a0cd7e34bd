import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { create } from 'zustand';
import { project, type Point } from '@/timeline/camera';
import type { Capsule } from '@/timeline/capsule';
import { boxesMeet, type Box, type Label, type LabelFace } from '@/timeline/labels/label';
import { FADE_END, xOf } from '@/timeline/view';
import { world } from './world';

export interface LiveLabel {
    face: LabelFace;
    /** Null hides it. */
    position: SharedValue<Point | null>;
}

export const useLabels = create<{ labels: LiveLabel[] }>(() => ({ labels: [] }));

interface Tracked {
    label: Label;
    live: LiveLabel;
    /** As last sent. Reading a shared value back would wait for the UI thread. */
    box: Box | null;
}

let tracked: Tracked[] = [];

/** Where a label is now, unless it has left the screen or run into a more important one. */
function boxOf({ time, y, z, offset, face }: Label, shown: Box[]): Box | null {
    const x = xOf(world.view, time);
    if (Math.abs(x) > FADE_END) return null;
    const { width, sceneTop, sceneBottom } = world.viewport;
    const at = project(world.camera, x, y, z);
    const box = { x: at.x + offset.x, y: at.y + offset.y, width: face.width, height: face.height };
    const outside = box.x + box.width < 0 || box.x > width || box.y < sceneTop - 1 || box.y > sceneBottom;
    if (outside || shown.some((other) => boxesMeet(box, other))) return null;
    shown.push(box);
    return box;
}

/** Moves the labels with the view, without React. */
export function moveLabels(): void {
    const shown: Box[] = [];
    for (const item of tracked) {
        const box = boxOf(item.label, shown);
        if (box?.x !== item.box?.x || box?.y !== item.box?.y)
            item.live.position.set(box && { x: box.x, y: box.y });
        item.box = box;
    }
}

/** React hears of it only if the set of labels has changed. */
export function showLabels(labels: Label[]): void {
    const before = new Map(tracked.map((item) => [item.label.face.key, item]));
    const shown: Box[] = [];
    const changed = labels.length !== before.size || labels.some(({ face }) => !before.has(face.key));
    tracked = labels.map((label) => {
        const box = boxOf(label, shown);
        const known = before.get(label.face.key);
        return known
            ? { ...known, label }
            : { label, box, live: { face: label.face, position: makeMutable<Point | null>(box) } };
    });
    moveLabels();
    if (changed) useLabels.setState({ labels: tracked.map(({ live }) => live) });
}

export const shownLabels = (): Label[] => tracked.map(({ label }) => label);

/** A title opens its capsule too. */
export function capsuleTitledAt(point: Point): Capsule | undefined {
    const finger = { ...point, width: 0, height: 0 };
    const owner = tracked.find(({ label, box }) => label.owner && box && boxesMeet(box, finger, 2))?.label
        .owner;
    return owner && world.layout.byKey.get(owner.key);
}
