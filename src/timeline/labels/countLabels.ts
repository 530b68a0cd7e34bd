import { textWidth } from '@/events/words/textWidth';
import { typeSizes } from '@/Tokens';
import { project } from '../camera/camera';
import { timeAt } from '../camera/view';
import { LABEL_LINE, type Label } from './label';
import type { LabelScene, Room } from './labelScene';

/** The "+N" written on each overflow capsule. */
export function countLabels(
    { view, camera, silhouettes, textScale }: LabelScene,
    { unlettered }: Room,
): Label[] {
    const height = Math.ceil((LABEL_LINE - 3) * textScale);
    return silhouettes.flatMap(({ capsule, shape, from, to }): Label[] => {
        if (!capsule.overflow) return [];
        const text = `+${capsule.entries.length}`;
        const width = textWidth(text, typeSizes.fine * textScale);
        const offset = { x: -width / 2, y: -height / 2 };
        const x = (from + to) / 2;
        const at = project(camera, x, shape.y, shape.z);
        const box = { x: at.x + offset.x, y: at.y + offset.y, width, height };
        if (!unlettered.isFree(box)) return [];
        unlettered.take(box);
        const face = { kind: 'count', text, width, height, align: 'center' } as const;
        return [{ id: capsule.key, face, time: timeAt(view, x), y: shape.y, z: shape.z, offset }];
    });
}
