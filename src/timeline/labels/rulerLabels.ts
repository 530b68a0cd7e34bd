import { textWidth } from '@/events/words/textWidth';
import { MIN_RULER_SPACING } from '@/Limits';
import { typeSizes } from '@/Tokens';
import { isSteep, project, stretchOnScreen, type Point } from '../camera/camera';
import { xOf } from '../camera/view';
import { FLOOR_HALF_WIDTH } from '../layout/tracks';
import { boxAt, boxesMeet, LABEL_LINE, type Box, type Label, type LabelScene } from './label';
import { RULER_Z, type Tick } from './ruler';

type RulerKind = 'time' | 'date' | 'now';

interface Option {
    label: Label;
    box: Box;
    at: Point;
    /** Whether it stands clear of the floor, where the screen's edge would otherwise push it. */
    clear: boolean;
}

const PADDING: Record<RulerKind, Point> = { time: { x: 0, y: 0 }, date: { x: 5, y: 1 }, now: { x: 6, y: 2 } };
const GAP = 1.5;
const TICK_GAP = 3;
/** About the length of a tick. */
const MOST_SLIDE = 14;

/** Dates come first, then now, then times. None meets another. */
export function rulerLabels({ view, camera, ticks, now, formats, textScale, top }: LabelScene): Label[] {
    const { width: screenWidth, sceneBottom } = camera.viewport;
    const { min, max } = stretchOnScreen(camera, 0, FLOOR_HALF_WIDTH);
    const inSight = ({ time }: { time: number }) => xOf(view, time) >= min && xOf(view, time) <= max;
    const align = !isSteep(camera) && Math.abs(camera.yawDeg) < 12 ? 0.5 : camera.yawDeg < 0 ? 1 : 0;
    const placed: Option[] = [];

    /** `rows` moves it down by so many times its own height. */
    const beside = (kind: RulerKind, time: number, text: string, rows = 0): Option => {
        const at = project(camera, xOf(view, time), 0, RULER_Z);
        const width = textWidth(text, typeSizes.fine * textScale) + 2 * PADDING[kind].x;
        const height = Math.ceil(LABEL_LINE * textScale) + 2 * PADDING[kind].y;
        const face = { id: kind === 'now' ? kind : String(time), kind, text, width, height, align } as const;
        const below = isSteep(camera) ? 0 : height / 2 + (align === 0.5 ? TICK_GAP : 0);
        const offset = { x: (1 - 2 * align) * TICK_GAP, y: below + rows * (height + GAP) };
        const box = boxAt(face, at.x + offset.x, at.y + offset.y, screenWidth);
        const clear = align === 0.5 || Math.abs(box.x + align * width - at.x) <= MOST_SLIDE;
        return {
            label: { face, anchor: { time, y: 0, z: RULER_Z, scale: at.scale }, offset },
            box,
            at,
            clear,
        };
    };
    const fits = ({ box }: Option, instead?: Option) =>
        box.y >= top &&
        box.y + box.height <= sceneBottom &&
        placed.every((other) => other === instead || !boxesMeet(box, other.box, GAP));
    const place = (option: Option) => fits(option) && placed.push(option) > 0;

    const seen = ticks.filter((tick) => (tick.major || tick.date) && inSight(tick));
    if (camera.yawDeg < 0) seen.reverse();

    // Every day gets its number before any gets its weekday, so that a long label never costs a neighbour its own.
    const days = [...seen.filter(({ major }) => major), ...seen.filter(({ major }) => !major)].filter(
        ({ time, date }) => date && place(beside('date', time, formats.date(date, 'day'))),
    );
    days.forEach(({ time, date }, index) => {
        const long =
            date && beside('date', time, `${formats.date(date, 'weekday')} ${placed[index].label.face.text}`);
        if (long && fits(long, placed[index])) placed[index] = long;
    });

    if (inSight({ time: now })) {
        const timed = `Now ${formats.time(now)}`;
        const text = view.spanDays <= 3 && beside('now', now, timed).clear ? timed : 'Now';
        [0, 0.5, -0.5, 1, -1].some((rows) => place(beside('now', now, text, rows)));
    }

    const placeTimes = (among: Tick[]) => {
        for (const { time } of among.filter(({ date }) => !date)) {
            const option = beside('time', time, formats.time(time));
            const crowds = ({ at, label }: Option) =>
                label.face.kind !== 'now' &&
                Math.hypot(at.x - option.at.x, at.y - option.at.y) < MIN_RULER_SPACING;
            if (!placed.some(crowds)) place(option);
        }
    };
    placeTimes(seen);
    // On a small screen one step can be most of what is in sight, and a single label gives no scale.
    if (placed.length < 2) placeTimes(ticks.filter(inSight));
    return placed.map(({ label }) => label);
}
