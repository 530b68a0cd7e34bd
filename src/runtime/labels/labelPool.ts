import { makeMutable } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';
import { TYPICAL_SHARE } from '@/events/words/textWidth';
import { useOnScreen } from '@/state/onScreen';
import type { Point } from '@/timeline/camera/camera';
import { boxesMeet, type LabelFace } from '@/timeline/labels/label';
import { leaderOf, placeLabels, type PlacedLabel, type Plan } from '@/timeline/labels/planLabels';
import type { Capsule } from '@/timeline/layout/capsule';
import { world } from '../view/world';

type Faces = (LabelFace | null)[];

export const HIDDEN = -1000;
const NO_LEADER = [0, 0, 0, 0];

/** The x and y of each view in the pool. One value, as each write is a job for the UI thread. */
export const labelPlaces = makeMutable<number[]>([]);

/** For the scene to draw: each title's box, and both ends of its leader. */
export const titleMarks = { rows: [] as number[][] };

let plan: Plan = { labels: [], column: [], top: 0 };
let placed: PlacedLabel[] = [];
/** Each label's view in the pool. */
const slots = new Map<string, number>();
/** What React has put in each view. Until that is its own text, a label stays hidden. */
let rendered: Faces = [];
/** As last sent. Reading a shared value back would wait for the UI thread. */
let sent: number[] = [];

export function setRendered(faces: Faces): void {
    rendered = faces;
}

/**
 * Takes up a plan, and returns the faces for React: the same list if none has changed. A label keeps its view,
 * and while `moving` its width too, so that only a change of words costs a commit.
 */
export function adopt(next: Plan, moving: boolean): Faces {
    const before = useOnScreen.getState().faces;
    plan = next;
    const waiting = new Map(plan.labels.map((label) => [label.face.id, label]));
    const faces = before.map((face) => {
        const label = face && waiting.get(face.id);
        if (!face || !label) return null;
        waiting.delete(face.id);
        const { width, backed } = moving && face.kind === 'title' ? face : label.face;
        const same = shallow(face, face.kind === 'title' ? { ...label.face, width, backed } : label.face);
        return same ? (label.face = face) : label.face;
    });
    for (const { face } of waiting.values()) {
        const free = faces.indexOf(null);
        faces[free < 0 ? faces.length : free] = face;
    }
    slots.clear();
    faces.forEach((face, slot) => face && slots.set(face.id, slot));
    return shallow(faces, before) ? before : faces;
}

const sameNumbers = (a: number[], b: number[]) =>
    a.length === b.length && a.every((value, index) => value === b[index]);

/** Moves the labels with the view, without React. Returns whether their marks in the scene have changed. */
export function moveLabels(): boolean {
    placed = placeLabels(plan, world.view, world.camera);
    const places = new Array<number>(2 * rendered.length).fill(HIDDEN);
    const rows: number[][] = [];
    for (const each of placed) {
        const { face, anchor, led } = each.label;
        const { x, y, width, height } = each.box;
        if (anchor && face.kind === 'title') {
            const hazy = face.backed ? 0 : width * TYPICAL_SHARE;
            rows.push(
                [x + (width - hazy) * face.align, y, hazy, height].concat(led ? leaderOf(each) : NO_LEADER),
            );
        }
        const slot = slots.get(face.id)!;
        const shown = rendered[slot];
        if (shown?.id !== face.id || shown.align !== face.align) continue;
        places[2 * slot] = x + face.align * width;
        places[2 * slot + 1] = y;
    }
    if (!sameNumbers(places, sent)) labelPlaces.set((sent = places));

    const before = titleMarks.rows;
    if (rows.length !== before.length || !rows.every((row, index) => sameNumbers(row, before[index])))
        titleMarks.rows = rows;
    return titleMarks.rows !== before;
}

/** A title opens its capsule too. */
export function capsuleTitledAt(point: Point): Capsule | undefined {
    const finger = { ...point, width: 0, height: 0 };
    const key = placed.find(({ label, box }) => label.capsuleKey && boxesMeet(box, finger, 1))?.label
        .capsuleKey;
    return key ? world.layout.byKey.get(key) : undefined;
}
