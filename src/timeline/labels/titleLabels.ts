import { MathUtils } from 'three';
import { titleOf } from '@/events/occurrence';
import { typeSizes } from '@/Tokens';
import { project } from '../camera';
import type { Silhouette } from '../silhouettes';
import { timeAt } from '../view';
import { whenOf } from '../wording';
import { DETAIL_LINE, LABEL_LINE, textWidth, type Box, type Label } from './label';
import type { LabelScene } from './labelScene';
import type { Occupancy } from './occupancy';

interface Placement {
    /** -1 is left of the capsule, or above it when the corridor lies flat. */
    side: number;
    gap: number;
    /** The share of the way along the capsule. */
    along: number;
    twoLines: boolean;
    maxWidth: number;
}

const MAX_TITLES = 20;
/** In a dense view most capsules have no room for a title, and finding that out takes the longest. */
const MAX_TRIED = 28;
const LEADER_FROM_GAP = 22;
const LEADER_WIDTH = 1;
const LONGEST_TEXT = 48;

const combine = (gaps: number[], alongs: number[], twoLines: boolean, maxWidth: number): Placement[] =>
    gaps.flatMap((gap) =>
        [-1, 1].flatMap((side) => alongs.map((along) => ({ side, gap, along, twoLines, maxWidth }))),
    );

/** From best to worst. Every capsule tries the close places before any takes a far one. */
const CLOSE = [
    ...combine([7, 15], [0.5, 0.15, 0.85], true, 140),
    ...combine([7, 15], [0.5, 0, 1], false, 110),
];
const FAR = [
    ...combine([26, 40, 56], [0.5, 1], true, 140),
    ...combine([26, 40, 60, 86, 116], [0.5, 0, 1], false, 100),
];
const PLACEMENTS = [...CLOSE, ...FAR];

const sizeOf = ({ a, b, shape }: Silhouette) =>
    Math.hypot(b.x - a.x, b.y - a.y) + shape.radius * (a.scale + b.scale);

/**
 * Stands a title beside each capsule that has room for one. `taken` holds all that a title must avoid; `text`
 * holds only labels, as a leader may cross a capsule. A title in `before` stays where it was if it still can.
 */
export function titleLabels(
    scene: LabelScene,
    taken: Occupancy,
    text: Occupancy,
    before: readonly Label[],
): Label[] {
    const { view, camera, zone, formats, textScale } = scene;
    const [near, far] = [project(camera, -1, 0, 0), project(camera, 1, 0, 0)];
    const steep = Math.abs(far.y - near.y) > 0.55 * Math.abs(far.x - near.x);
    const lineHeight = Math.ceil(LABEL_LINE * textScale);
    const labels: Label[] = [];

    const placerFor = ({ capsule, shape, from, to }: Silhouette) => {
        const { event } = capsule.entries[0];
        const title = titleOf(event).slice(0, LONGEST_TEXT).replace(/\s+/g, ' ');
        const detail = whenOf(capsule, zone, formats);
        const titleWidth = textWidth(title, typeSizes.caption * textScale, 140 * textScale);
        const detailWidth = textWidth(detail, typeSizes.fine * textScale);

        return (placement: number): boolean => {
            const { side, gap, along, twoLines, maxWidth } = PLACEMENTS[placement];
            if (twoLines && view.spanDays > 3 && !event.allDay) return false;
            const x = MathUtils.lerp(from, to, along);
            const at = project(camera, x, shape.y, shape.z);
            const width = Math.ceil(
                Math.max(Math.min(titleWidth, maxWidth * textScale), twoLines ? detailWidth : 0),
            );
            const height = lineHeight + (twoLines ? Math.ceil(DETAIL_LINE * textScale) : 0);
            const reach = Math.round(shape.radius * at.scale + gap);
            const offset = steep
                ? { x: side < 0 ? -reach - width : reach, y: -height / 2 }
                : { x: -width / 2, y: side < 0 ? -reach - height : reach };
            const box = { x: at.x + offset.x, y: at.y + offset.y, width, height };
            if (!taken.isFree(box) || !text.isFree(box)) return false;

            let leader: Box | undefined;
            if (gap >= LEADER_FROM_GAP) {
                const length = Math.round(gap - 4 + shape.radius * at.scale * 0.4);
                const start = side < 0 ? 4 - reach : reach - 4 - length;
                const line = steep
                    ? { x: at.x + start, y: at.y - LEADER_WIDTH / 2, width: length, height: LEADER_WIDTH }
                    : { x: at.x - LEADER_WIDTH / 2, y: at.y + start, width: LEADER_WIDTH, height: length };
                if (!text.isFree(line)) return false;
                text.take(line);
                taken.take(line);
                leader = { ...line, x: line.x - box.x, y: line.y - box.y };
            }
            text.take(box);
            taken.take(box);

            const align = !steep ? 'center' : side < 0 ? 'right' : 'left';
            const struck = event.status === 'cancelled';
            const key = [
                capsule.key,
                title,
                twoLines && detail,
                struck,
                width,
                align,
                leader && side * (leader.width + leader.height),
            ].join();
            labels.push({
                face: {
                    key,
                    kind: 'title',
                    text: title,
                    detail: twoLines ? detail : undefined,

                    width,
                    height,
                    align,
                    leader,
                    struck,
                },
                time: timeAt(view, x),
                y: shape.y,
                z: shape.z,
                offset,
                owner: { key: capsule.key, placement },
            });
            return true;
        };
    };

    let waiting = scene.silhouettes
        .filter(({ capsule }) => !capsule.overflow)
        .map((silhouette) => ({ silhouette, size: sizeOf(silhouette) }))
        .sort((a, b) => b.size - a.size)
        .slice(0, MAX_TRIED)
        .map(({ silhouette }) => ({ key: silhouette.capsule.key, place: placerFor(silhouette) }));
    const tryEach = (placementsFor: (key: string) => number[]) => {
        waiting = waiting.filter(
            ({ key, place }) => labels.length < MAX_TITLES && !placementsFor(key).some(place),
        );
    };

    const earlier = new Map(before.flatMap(({ owner }) => (owner ? [[owner.key, [owner.placement]]] : [])));
    const indexes = PLACEMENTS.map((_, index) => index);
    tryEach((key) => earlier.get(key) ?? []);
    for (const round of [indexes.slice(0, CLOSE.length), indexes.slice(CLOSE.length)]) tryEach(() => round);
    return labels;
}
