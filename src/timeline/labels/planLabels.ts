import { textWidth } from '@/events/words/textWidth';
import { typeSizes } from '@/Tokens';
import { project, type Camera, type Point } from '../camera/camera';
import { FADE_END, timeAt, xOf, type ViewState } from '../camera/view';
import { boxAt, boxesMeet, LABEL_LINE, type Box, type Label, type LabelScene } from './label';
import { rulerLabels } from './rulerLabels';
import { spread } from './spread';
import { allDayLabels } from './titleFaces';
import { titleLabels } from './titleLabels';

export interface Plan {
    /** Most important first. */
    labels: Label[];
    /** The titles among them that stand in the column, from the top. */
    column: Label[];
    top: number;
}

export interface PlacedLabel {
    label: Label;
    box: Box;
    /** Where its anchor is on screen. */
    at: Point;
}

const CORNER = { x: 0, y: 0, scale: 1 };
/** Boxes that only touch do not count as meeting. */
const TOLERANCE = 0.01;
const LEADER_GAP = 3;

/** The "+N" written on each overflow capsule. */
function countLabels({ view, camera, silhouettes, textScale }: LabelScene): Label[] {
    return silhouettes
        .filter(({ capsule }) => capsule.overflow)
        .map(({ capsule, shape: { y, z }, from, to }) => {
            const [text, x] = [`+${capsule.entries.length}`, (from + to) / 2];
            const width = textWidth(text, typeSizes.fine * textScale) + 4;
            const height = Math.ceil((LABEL_LINE - 3) * textScale);
            return {
                face: { id: capsule.key, kind: 'count', text, width, height, align: 0.5 },
                anchor: { time: timeAt(view, x), y, z, scale: project(camera, x, y, z).scale },
                offset: CORNER,
            };
        });
}

/** Chooses the labels and their words. They serve for as long as the view stays about the same. */
export function planLabels(scene: LabelScene): Plan {
    const allDay = allDayLabels(scene);
    const top = Math.max(scene.top, ...allDay.map(({ face, offset }) => offset.y + face.height / 2 + 2));
    const below = { ...scene, top };
    const column = titleLabels(below);
    return { labels: [...allDay, ...column, ...rulerLabels(below), ...countLabels(scene)], column, top };
}

/** Where a plan's labels are in a view, but for those that have left it or met a more important one. */
export function placeLabels({ labels, column, top }: Plan, view: ViewState, camera: Camera): PlacedLabel[] {
    const { width, sceneTop, sceneBottom } = camera.viewport;
    const candidates: PlacedLabel[] = [];
    const rows: Box[] = [];
    let row = 0;
    for (const label of labels) {
        const { anchor, offset, face } = label;
        const inColumn = label === column[row] && ++row > 0;
        const x = anchor ? xOf(view, anchor.time) : 0;
        const at = anchor ? project(camera, x, anchor.y, anchor.z) : CORNER;
        const gone = at.y < sceneTop - 1 || at.y > sceneBottom + 1 || at.x < -30 || at.x > width + 30;
        if (anchor && (gone || Math.abs(x) > FADE_END)) continue;
        const box = boxAt(face, at.x + (offset.x * at.scale) / (anchor?.scale ?? 1), at.y + offset.y, width);
        candidates.push({ label, box, at });
        if (inColumn) rows.push(box);
    }
    // Perspective has brought some closer together since they were planned.
    const middles = spread(
        rows.map(({ y, height }) => ({ y: y + height / 2, height })),
        top,
        sceneBottom,
    );
    rows.forEach((box, index) => (box.y = middles[index] - box.height / 2));

    const placed: PlacedLabel[] = [];
    for (const candidate of candidates) {
        const { box, label } = candidate;
        let free = !label.anchor || (box.y > top - TOLERANCE && box.y + box.height < sceneBottom + TOLERANCE);
        for (let index = 0; free && index < placed.length; index++)
            free = !boxesMeet(box, placed[index].box, -TOLERANCE);
        if (free) placed.push(candidate);
    }
    return placed;
}

/** The x and y of a leader's two ends: at the title's side, or under it, and on the capsule. */
export function leaderOf({ box: { x, y, width, height }, at }: PlacedLabel): number[] {
    const fromX = Math.max(x - LEADER_GAP, Math.min(at.x, x + width + LEADER_GAP));
    return [fromX, fromX === at.x ? y + height : y + height / 2, at.x, at.y];
}
