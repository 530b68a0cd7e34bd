import { project, stretchOnScreen } from '../camera/camera';
import { FADE_END, xOf } from '../camera/view';
import { FLOOR_HALF_WIDTH } from '../layout/tracks';
import { countLabels } from './countLabels';
import type { Label } from './label';
import type { LabelScene, Room } from './labelScene';
import { Occupancy } from './occupancy';
import { rulerLabels } from './rulerLabels';
import { titleLabels } from './titleLabels';

const RAIL_Z = FLOOR_HALF_WIDTH + 0.08;

function takeLines({ camera, view, now }: LabelScene, clear: Occupancy) {
    const onFloor = (x: number, z: number) => project(camera, x, 0, z);
    const rail = stretchOnScreen(camera, 0, RAIL_Z);
    if (rail.min < rail.max) clear.takeStroke(onFloor(rail.min, RAIL_Z), onFloor(rail.max, RAIL_Z), 4);
    const nowX = xOf(view, now);
    if (Math.abs(nowX) < FADE_END)
        clear.takeStroke(onFloor(nowX, -FLOOR_HALF_WIDTH), onFloor(nowX, FLOOR_HALF_WIDTH), 1);
}

// Planning takes several frames' worth of time, so it is written as generators that pause between small steps.

/** The ruler comes first, as it matters most. `room` is what it leaves for the rest. */
export function* planRuler(scene: LabelScene): Generator<void, { labels: Label[]; room: Room }> {
    const { viewport } = scene.camera;
    const room = { clear: new Occupancy(viewport), unlettered: new Occupancy(viewport) };
    if (scene.reserved) room.unlettered.take(scene.reserved);
    for (const { a, b, shape } of scene.silhouettes) {
        room.clear.takeStroke(a, b, (shape.radius * (a.scale + b.scale)) / 2);
        yield;
    }
    const placed = yield* rulerLabels(scene, room.clear);
    for (const { box } of placed) room.unlettered.take(box);
    return { labels: placed.map(({ label }) => label), room };
}

/** The counts and titles, none of which overlaps another label. */
export function* planCaptions(
    scene: LabelScene,
    room: Room,
    before: readonly Label[],
): Generator<void, Label[]> {
    const counts = countLabels(scene, room);
    yield;
    takeLines(scene, room.clear);
    return [...counts, ...(yield* titleLabels(scene, room, before))];
}
