import { MathUtils } from 'three';
import { textWidth } from '@/events/words/textWidth';
import { MIN_RULER_SPACING } from '@/Limits';
import { typeSizes } from '@/Tokens';
import type { PlainDate } from '@/types/Calendar';
import { project, stretchOnScreen, type Point } from '../camera/camera';
import { xOf } from '../camera/view';
import { FLOOR_HALF_WIDTH } from '../layout/tracks';
import { boxesMeet, LABEL_LINE, type Box, type Label } from './label';
import type { LabelScene } from './labelScene';
import type { Occupancy } from './occupancy';
import { RULER_Z, type Tick } from './ruler';

type RulerKind = 'time' | 'date' | 'now';

interface Placed {
    label: Label;
    box: Box;
    at: Point;
}

const PADDING: Record<RulerKind, Point> = { time: { x: 0, y: 0 }, date: { x: 6, y: 1 }, now: { x: 8, y: 3 } };
const EDGE = 4;
const GAP = 1.5;
/** Where a date or a capsule is in its way, the now label stands further out, or across the floor. */
const NOW_PLACES = [
    { side: 1, push: 0 },
    { side: 1, push: 30 },
    { side: 1, push: 62 },
    { side: -1, push: 0 },
    { side: -1, push: 40 },
    { side: -1, push: 80 },
];

/** Dates come first, then now, then times. None meets another, or what is `taken` if it has any other place. */
export function* rulerLabels(
    { view, camera, ticks, now, formats, textScale, reserved }: LabelScene,
    taken: Occupancy,
): Generator<void, Placed[]> {
    const { viewport } = camera;
    const { min, max } = stretchOnScreen(camera, 0, FLOOR_HALF_WIDTH);
    const inSight = ({ time }: { time: number }) => xOf(view, time) >= min && xOf(view, time) <= max;
    const placed: Placed[] = [];

    const beside = (kind: RulerKind, time: number, text: string, { side, push } = NOW_PLACES[0]): Placed => {
        const x = xOf(view, time);
        const [rail, at] = [
            project(camera, x, 0, side * FLOOR_HALF_WIDTH),
            project(camera, x, 0, side * RULER_Z),
        ];
        const length = Math.hypot(at.x - rail.x, at.y - rail.y);
        const [outX, outY] = [(at.x - rail.x) / length, (at.y - rail.y) / length];
        const width = textWidth(text, typeSizes.caption * textScale) + 2 * PADDING[kind].x;
        const height = Math.ceil(LABEL_LINE * textScale) + 2 * PADDING[kind].y;
        const reach = Math.min(width / 2 / Math.abs(outX), height / 2 / Math.abs(outY)) + 2 + push;
        const left = at.x + outX * reach - width / 2;
        const box = {
            // It slides over the floor's edge instead of off the screen.
            x: MathUtils.clamp(left, EDGE, viewport.width - EDGE - width),
            y: at.y + outY * reach - height / 2,
            width,
            height,
        };
        const face = { kind, text, width, height, align: 'center' } as const;
        return {
            box,
            at,
            label: {
                id: kind === 'now' ? kind : String(time),
                face,
                time,
                y: 0,
                z: side * RULER_Z,
                offset: { x: box.x - at.x, y: box.y - at.y },
            },
        };
    };
    const fits = ({ box }: Placed, instead?: Placed) =>
        box.x >= 0 &&
        box.x + box.width <= viewport.width &&
        box.y >= viewport.sceneTop &&
        box.y + box.height <= viewport.sceneBottom &&
        !(reserved && boxesMeet(box, reserved)) &&
        placed.every((other) => other === instead || !boxesMeet(box, other.box, GAP));
    const placeFirst = (options: Placed[]) => {
        const possible = options.filter((option) => fits(option));
        const chosen = possible.find(({ box }) => taken.isFree(box)) ?? possible[0];
        if (chosen) placed.push(chosen);
        return chosen;
    };

    const seen = ticks.filter((tick) => (tick.major || tick.date) && inSight(tick));
    if (camera.yawDeg < 0) seen.reverse();

    // Every day gets its number before any gets its weekday, so that a long label never costs a neighbour its own.
    const days: { short: Placed; date: PlainDate }[] = [];
    for (const { time, date } of [
        ...seen.filter(({ major }) => major),
        ...seen.filter(({ major }) => !major),
    ]) {
        const short = date && placeFirst([beside('date', time, formats.date(date, 'day'))]);
        if (short) days.push({ short, date });
        yield;
    }
    for (const { short, date } of days) {
        const long = beside(
            'date',
            short.label.time,
            `${formats.date(date, 'weekday')} ${short.label.face.text}`,
        );
        if (fits(long, short) && taken.isFree(long.box)) placed[placed.indexOf(short)] = long;
        yield;
    }

    if (inSight({ time: now })) {
        const texts = view.spanDays > 3 ? ['Now'] : [`Now ${formats.time(now)}`, 'Now'];
        placeFirst(NOW_PLACES.flatMap((place) => texts.map((text) => beside('now', now, text, place))));
    }

    function* placeTimes(among: Tick[]) {
        for (const { time } of among.filter(({ date }) => !date)) {
            const option = beside('time', time, formats.time(time));
            const crowds = ({ at, label }: Placed) =>
                label.face.kind !== 'now' &&
                Math.hypot(at.x - option.at.x, at.y - option.at.y) < MIN_RULER_SPACING;
            if (!placed.some(crowds) && taken.isFree(option.box)) placeFirst([option]);
            yield;
        }
    }
    yield* placeTimes(seen);
    // On a small screen one step can be most of what is in sight, and a single label gives no scale.
    if (placed.length < 2) yield* placeTimes(ticks.filter(inSight));
    return placed;
}
