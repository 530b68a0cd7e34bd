import { MathUtils } from 'three';
import { titleOf } from '@/events/time/occurrence';
import { textWidth } from '@/events/words/textWidth';
import { typeSizes } from '@/Tokens';
import { project } from '../camera/camera';
import type { Silhouette } from '../camera/silhouettes';
import { timeAt } from '../camera/view';
import { DETAIL_LINE, LABEL_LINE, type Box, type Label } from './label';
import type { LabelScene, Room } from './labelScene';
import { whenOf } from './labelWords';
import { CLOSE_PLACEMENTS, FAR_PLACEMENTS, WIDEST_TITLE, type Placement } from './titlePlacements';

const MAX_TITLES = 20;
/** In a dense view most capsules have no room for a title, and finding that out takes the longest. */
const MAX_TRIED = 28;
const LONGEST_TEXT = 48;
/** A leader stops this far short of its title, and goes as far into its capsule. */
const LEADER_INSET = 4;

const sizeOf = ({ a, b, shape }: Silhouette) =>
    Math.hypot(b.x - a.x, b.y - a.y) + shape.radius * (a.scale + b.scale);

function leaderOf({ side, gap }: Placement, steep: boolean, { width, height }: Box): Box {
    return steep
        ? {
              x: side < 0 ? width + LEADER_INSET : -gap - LEADER_INSET,
              y: (height - 1) / 2,
              width: gap,
              height: 1,
          }
        : {
              x: (width - 1) / 2,
              y: side < 0 ? height + LEADER_INSET : -gap - LEADER_INSET,
              width: 1,
              height: gap,
          };
}

/** Returns the function that tries one place for a capsule's title, and takes it if it is free. */
function placerFor({ capsule, shape, from, to }: Silhouette, scene: LabelScene, room: Room, steep: boolean) {
    const { view, camera, zone, formats, textScale } = scene;
    const { event } = capsule.entries[0];
    const text = titleOf(event).slice(0, LONGEST_TEXT).replace(/\s+/g, ' ');
    const detail = view.spanDays > 3 && !event.allDay ? undefined : whenOf(capsule, zone, formats);
    const titleWidth = textWidth(text, typeSizes.caption * textScale, WIDEST_TITLE * textScale);
    const detailWidth = textWidth(detail ?? '', typeSizes.fine * textScale);
    const [lineHeight, detailHeight] = [
        Math.ceil(LABEL_LINE * textScale),
        Math.ceil(DETAIL_LINE * textScale),
    ];

    return (placement: Placement): Label | null => {
        const { side, gap, along, twoLines, maxWidth, led } = placement;
        if (twoLines && !detail) return null;
        const x = MathUtils.lerp(from, to, along);
        const at = project(camera, x, shape.y, shape.z);
        const width = Math.ceil(
            Math.max(Math.min(titleWidth, maxWidth * textScale), twoLines ? detailWidth : 0),
        );
        const height = lineHeight + (twoLines ? detailHeight : 0);
        const reach = shape.radius * at.scale + gap;
        const offset = steep
            ? { x: side < 0 ? -reach - width : reach, y: -height / 2 }
            : { x: -width / 2, y: side < 0 ? -reach - height : reach };
        const box = { x: at.x + offset.x, y: at.y + offset.y, width, height };
        if (!room.clear.isFree(box) || !room.unlettered.isFree(box)) return null;

        const leader = led ? leaderOf(placement, steep, box) : undefined;
        if (leader) {
            const line = { ...leader, x: box.x + leader.x, y: box.y + leader.y };
            if (!room.unlettered.isFree(line)) return null;
            room.unlettered.take(line);
        }
        room.unlettered.take(box);

        const align = !steep ? 'center' : side < 0 ? 'right' : 'left';
        const struck = event.status === 'cancelled';
        const face = {
            kind: 'title',
            text,
            detail: twoLines ? detail : undefined,
            width,
            height,
            align,
            leader,
            struck,
        } as const;
        return { id: capsule.key, face, time: timeAt(view, x), y: shape.y, z: shape.z, offset, placement };
    };
}

/**
 * Stands a title beside each capsule that has room for one. A title in `before` stays where it was if it still
 * can, and every capsule tries the close places before any takes a far one. It pauses after each try.
 */
export function* titleLabels(
    scene: LabelScene,
    room: Room,
    before: readonly Label[],
): Generator<void, Label[]> {
    const [near, far] = [project(scene.camera, -1, 0, 0), project(scene.camera, 1, 0, 0)];
    const steep = Math.abs(far.y - near.y) > 0.55 * Math.abs(far.x - near.x);
    const earlier = new Map(before.map(({ id, placement }) => [id, placement ? [placement] : []]));
    const largest = scene.silhouettes
        .filter(({ capsule }) => !capsule.overflow)
        .map((silhouette) => ({ silhouette, size: sizeOf(silhouette) }))
        .sort((a, b) => b.size - a.size)
        .slice(0, MAX_TRIED);

    const labels: Label[] = [];
    const waiting = new Map<string, ReturnType<typeof placerFor>>();
    for (const { silhouette } of largest) {
        yield;
        waiting.set(silhouette.capsule.key, placerFor(silhouette, scene, room, steep));
    }
    for (const round of [null, CLOSE_PLACEMENTS, FAR_PLACEMENTS]) {
        for (const [key, place] of waiting) {
            if (labels.length === MAX_TITLES) return labels;
            yield;
            for (const placement of round ?? earlier.get(key) ?? []) {
                const label = place(placement);
                if (!label) continue;
                labels.push(label);
                waiting.delete(key);
                break;
            }
        }
    }
    return labels;
}
