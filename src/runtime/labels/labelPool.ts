import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { create, createStore, type StoreApi } from 'zustand';
import { project, type Point } from '@/timeline/camera/camera';
import { FADE_END, xOf } from '@/timeline/camera/view';
import { boxesMeet, sameFace, type Box, type Label, type LabelFace } from '@/timeline/labels/label';
import type { Capsule } from '@/timeline/layout/capsule';
import { world } from '../view/world';
import { END_OF_FRAME, type SlicedWork } from './slicedWork';

/** A view that stays mounted and shows one label after another, as mounting costs several times a change of text. */
export interface PooledLabel {
    face: StoreApi<LabelFace | null>;
    /** Null hides it. */
    position: SharedValue<Point | null>;
    label: Label | null;
    /** The face that React has put on screen. Until that is the label's, the view stays hidden. */
    rendered: LabelFace | null;
    /** As last sent. Reading a shared value back would wait for the UI thread. */
    box: Box | null;
}

export type LabelGroup = 'ruler' | 'captions';

/** A commit has a fixed cost of about one label, so a few share it, and still leave most of the frame free. */
const FACES_PER_FRAME = 6;

export const useLabelPool = create<{ pool: PooledLabel[] }>(() => ({ pool: [] }));

/** The views in use, most important first. */
const groups: Record<LabelGroup, PooledLabel[]> = { ruler: [], captions: [] };

/** Where a label is now, unless it has left the screen or run into a more important one. */
function boxOf({ time, y, z, offset, face }: Label, shown: Box[]): Box | null {
    const x = xOf(world.view, time);
    if (Math.abs(x) > FADE_END) return null;
    const { width, sceneTop, sceneBottom } = world.viewport;
    const at = project(world.camera, x, y, z);
    const box = { x: at.x + offset.x, y: at.y + offset.y, width: face.width, height: face.height };
    if (box.x + box.width < 0 || box.x > width || box.y < sceneTop - 1 || box.y > sceneBottom) return null;
    for (let index = 0; index < shown.length; index++) if (boxesMeet(box, shown[index])) return null;
    shown.push(box);
    return box;
}

function send(pooled: PooledLabel, box: Box | null) {
    if (box?.x !== pooled.box?.x || box?.y !== pooled.box?.y)
        pooled.position.set(box && { x: box.x, y: box.y });
    pooled.box = box;
}

/** Moves the labels with the view, without React. */
export function moveLabels(): void {
    const shown: Box[] = [];
    for (const pooled of groups.ruler.concat(groups.captions)) {
        send(
            pooled,
            pooled.label && pooled.rendered === pooled.face.getState() ? boxOf(pooled.label, shown) : null,
        );
    }
}

/** Best of all is one that still holds the wanted text. */
function freeLabel(wanted: LabelFace): PooledLabel {
    const { pool } = useLabelPool.getState();
    const free = pool.filter(({ label }) => !label);
    if (free.length > 0) return free.find(({ face }) => face.getState()?.text === wanted.text) ?? free[0];
    const face = createStore<LabelFace | null>(() => null);
    const pooled = {
        face,
        position: makeMutable<Point | null>(null),
        label: null,
        rendered: null,
        box: null,
    };
    useLabelPool.setState({ pool: [...pool, pooled] });
    return pooled;
}

/** Puts a plan on screen. Text that has to change does so a few labels a frame, each keeping its old text till then. */
export function* showLabels(group: LabelGroup, labels: Label[]): SlicedWork {
    const planned = new Map(labels.map((label) => [label.id, label]));
    const kept = new Map<string, PooledLabel>();
    for (const pooled of groups[group]) {
        const label = pooled.label && planned.get(pooled.label.id);
        if (!label) send(Object.assign(pooled, { label: null }), null);
        else kept.set(label.id, pooled);
        if (label && pooled.label && sameFace(label.face, pooled.label.face)) pooled.label = label;
    }
    groups[group] = [...kept.values()];

    const changed = labels.filter((label) => kept.get(label.id)?.label !== label);
    for (const [index, label] of changed.entries()) {
        if (index % FACES_PER_FRAME === 0) yield END_OF_FRAME;
        const pooled = kept.get(label.id) ?? freeLabel(label.face);
        if (!pooled.label) groups[group].push(pooled);
        pooled.label = label;
        if (!sameFace(label.face, pooled.face.getState())) pooled.face.setState(label.face, true);
    }
    if (changed.length > 0) yield END_OF_FRAME;
}

/** A free view keeps its last text, out of sight, until there is time to clear it. */
export function* clearFreeLabels(): SlicedWork {
    const stale = useLabelPool.getState().pool.filter(({ label, face }) => !label && face.getState());
    for (const [index, { face }] of stale.entries()) {
        if (index % FACES_PER_FRAME === 0) yield END_OF_FRAME;
        face.setState(null, true);
    }
}

export const shownCaptions = (): Label[] => groups.captions.flatMap(({ label }) => label ?? []);

/** A title opens its capsule too. */
export function capsuleTitledAt(point: Point): Capsule | undefined {
    const finger = { ...point, width: 0, height: 0 };
    const pooled = groups.captions.find(
        ({ label, box }) => label?.face.kind === 'title' && box && boxesMeet(box, finger, 2),
    );
    return pooled?.label ? world.layout.byKey.get(pooled.label.id) : undefined;
}
