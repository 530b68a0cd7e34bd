import { typeSizes } from '@/Tokens';
import { project, stretchOnScreen } from '../camera';
import { FLOOR_HALF_WIDTH } from '../tracks';
import { FADE_END, timeAt, xOf } from '../view';
import { LABEL_LINE, textWidth, type Box, type Label } from './label';
import type { LabelScene } from './labelScene';
import { Occupancy } from './occupancy';
import { rulerLabels } from './rulerLabels';
import { titleLabels } from './titleLabels';

const RAIL_Z = FLOOR_HALF_WIDTH + 0.08;

/** The "+N" written on each overflow capsule. */
function countLabels({ view, camera, silhouettes, textScale }: LabelScene, text: Occupancy): Label[] {
    return silhouettes.flatMap(({ capsule, shape, from, to }) => {
        if (!capsule.overflow) return [];
        const count = `+${capsule.entries.length}`;
        const [width, height] = [
            textWidth(count, typeSizes.fine * textScale),
            Math.ceil((LABEL_LINE - 3) * textScale),
        ];
        const offset = { x: -width / 2, y: -height / 2 };
        const x = (from + to) / 2;
        const at = project(camera, x, shape.y, shape.z);
        const box = { x: at.x + offset.x, y: at.y + offset.y, width, height };
        if (!text.isFree(box)) return [];
        text.take(box);
        const face = {
            key: `${capsule.key}${count}`,
            kind: 'count',
            text: count,
            width,
            height,
            align: 'center',
        } as const;
        return [{ face, time: timeAt(view, x), y: shape.y, z: shape.z, offset }];
    });
}

/** Chooses the labels and their places, most important first. None overlaps another. */
export function planLabels(scene: LabelScene, before: readonly Label[] = []): Label[] {
    const { camera, view, now, reserved } = scene;
    const [taken, text] = [new Occupancy(camera.viewport), new Occupancy(camera.viewport)];
    const takeBoth = (box: Box) => [taken, text].forEach((occupancy) => occupancy.take(box));

    for (const { a, b, shape } of scene.silhouettes)
        taken.takeStroke(a, b, (shape.radius * (a.scale + b.scale)) / 2);
    const ruler = rulerLabels(scene, taken);
    for (const { box } of ruler) takeBoth(box);
    if (reserved) takeBoth(reserved);
    const counts = countLabels(scene, text);

    const rail = stretchOnScreen(camera, 0, RAIL_Z);
    if (rail.min < rail.max)
        taken.takeStroke(project(camera, rail.min, 0, RAIL_Z), project(camera, rail.max, 0, RAIL_Z), 4);
    const nowX = xOf(view, now);
    if (Math.abs(nowX) < FADE_END) {
        taken.takeStroke(
            project(camera, nowX, 0, -FLOOR_HALF_WIDTH),
            project(camera, nowX, 0, FLOOR_HALF_WIDTH),
            1,
        );
    }

    return [...ruler.map(({ label }) => label), ...counts, ...titleLabels(scene, taken, text, before)];
}
