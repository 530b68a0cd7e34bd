import { MathUtils } from 'three';
import { DAY, HOUR, MINUTE } from '@/Limits';
import type { EventRecord, TimeRange } from '@/types/Calendar';
import { lengthWords, type Viewpoint } from '../words/phrases';
import { textWidth } from '../words/textWidth';
import { durationWords } from '../words/timeWords';
import { fallsIn, isOff, keyOf, rangeOf } from './occurrence';
import { takesTime } from './overlaps';
import { addDays, daysBetween } from './plainDate';

/** In points from the strip's left edge, and never far outside it. */
export interface Extent {
    from: number;
    to: number;
}

export interface StripMark extends Extent {
    event: EventRecord;
    /** Lane 0 is the open event's own. */
    lane: number;
    clashes: boolean;
}

/** `x` is its middle. */
export interface StripLabel {
    x: number;
    text: string;
}

export interface DayStrip {
    own: Extent;
    /** Inside the open event's capsule if there is room, and otherwise on the axis. */
    duration: StripLabel & { half: number; inside: boolean };
    marks: StripMark[];
    ticks: number[];
    labels: StripLabel[];
    /** Free time next to the open event. */
    gaps: (StripLabel & { side: 'before' | 'after'; length: string })[];
    /** Beyond the strip if it is too far off to be drawn to scale. */
    now: number;
}

export interface StripRoom {
    width: number;
    fontSize: number;
}

interface Scale extends StripRoom {
    window: TimeRange;
    xOf(time: number): number;
}

const LANES = 3;
const MIN_SPAN = 90 * MINUTE;
const USUAL_SPAN = 4 * HOUR;
const HOUR_STEPS = [30, 60, 120, 180, 360, 720];
const LABEL_SPACING = 12;
const MIN_MARK_WIDTH = 6;
/** Far enough to hide a capsule's round end. */
const BLEED = 16;

/** As much of the day as leaves the event `share` of the strip. It leans towards now when both then fit. */
function hoursWindow({ start, end }: TimeRange, now: number, share: number): TimeRange {
    const length = end - start;
    const widest = length > 0 ? Math.max(MIN_SPAN, length / share) : USUAL_SPAN;
    const usual = Math.min(widest, Math.max(USUAL_SPAN, length + Math.min(2 * length, 6 * HOUR)));
    const [first, last] = [Math.min(start, now), Math.max(end, now)];
    const withNow = Math.max(usual, (last - first) / 0.76);
    const showsNow = withNow <= Math.min(widest, 2 * usual);
    const span = showsNow ? withNow : usual;
    const centred = (start + end - span) / 2;
    const from = showsNow ? MathUtils.clamp(centred, last - 0.88 * span, first - 0.12 * span) : centred;
    return { start: Math.round(from), end: Math.round(from + span) };
}

function extentOf({ start, end }: TimeRange, { xOf, width }: Scale): Extent {
    const [from, to] = [xOf(start), xOf(end)];
    const lack = Math.max(0, MIN_MARK_WIDTH - (to - from)) / 2;
    return { from: Math.max(from - lack, -BLEED), to: Math.min(to + lack, width + BLEED) };
}

function hourAxis({ window, xOf, width, fontSize }: Scale, { zone, formats }: Viewpoint) {
    const room = textWidth(formats.clock(600), fontSize) + LABEL_SPACING;
    const pointsAMinute = (width * MINUTE) / (window.end - window.start);
    const step = (HOUR_STEPS.find((minutes) => minutes * pointsAMinute >= room) ?? 1440) * MINUTE;
    const labels: StripLabel[] = [];
    const last = zone.toWall(window.end);
    for (let wall = Math.ceil(zone.toWall(window.start) / step) * step; wall <= last; wall += step) {
        const time = zone.fromWall(wall);
        // The clocks may skip this hour.
        if (zone.toWall(time) !== wall) continue;
        const isMidnight = wall % DAY === 0;
        labels.push({
            x: xOf(time),
            text: isMidnight ? formats.date(zone.dateOf(time), 'weekday') : formats.time(time),
        });
    }
    return { ticks: labels.map(({ x }) => x), labels };
}

function dayAxis({ window, xOf, width, fontSize }: Scale, { zone, formats }: Viewpoint) {
    const first = zone.dateOf(window.start);
    const count = daysBetween(first, zone.dateOf(window.end)) + 1;
    const dayWidth = (width * DAY) / (window.end - window.start);
    const fits = (sample: string) => textWidth(sample, fontSize) + 4 <= dayWidth;
    const style = fits('Wed 28 May')
        ? 'weekdayDayMonth'
        : fits('Wed') && count <= 10
          ? 'weekday'
          : fits('28')
            ? 'day'
            : 'dayMonth';
    const step =
        style === 'dayMonth' ? Math.ceil((textWidth('28 May', fontSize) + 2 * LABEL_SPACING) / dayWidth) : 1;
    const days = Array.from({ length: Math.ceil(count / step) }, (_, index) => addDays(first, index * step));
    const ticks = days.map((day) => xOf(zone.at(day)));
    const labels = days.map((day, index) => ({
        x: ticks[index] + (step === 1 ? dayWidth / 2 : 0),
        text: formats.date(day, style),
    }));
    return { ticks, labels };
}

interface TimedEvent extends TimeRange {
    event: EventRecord;
}

/** What takes time gets the first lanes. What finds no lane is left out: the clashes are named in words too. */
function marksOf(event: EventRecord, own: TimeRange, neighbours: TimedEvent[], scale: Scale): StripMark[] {
    const ownExtent = extentOf(own, scale);
    const lanes: Extent[][] = Array.from({ length: LANES }, (_, lane) => (lane === 0 ? [ownExtent] : []));
    const marks: StripMark[] = [];
    for (const off of [false, true])
        for (const neighbour of neighbours) {
            if (isOff(neighbour.event) !== off) continue;
            const { from, to } = extentOf(neighbour, scale);
            const lane = lanes.findIndex((taken) =>
                taken.every((other) => from >= other.to - 0.5 || to <= other.from + 0.5),
            );
            if (lane < 0) continue;
            lanes[lane].push({ from, to });
            const clashes =
                takesTime(event) &&
                takesTime(neighbour.event) &&
                neighbour.start < own.end &&
                neighbour.end > own.start;
            marks.push({ from, to, event: neighbour.event, lane, clashes });
        }
    return marks;
}

/** Only between two events in view, and only where nothing else is drawn. */
function gapsOf(
    own: TimeRange,
    neighbours: TimedEvent[],
    marks: StripMark[],
    scale: Scale,
): DayStrip['gaps'] {
    let [before, after] = [-Infinity, Infinity];
    for (const { event, start, end } of neighbours) {
        if (!takesTime(event)) continue;
        if (start < own.start) before = Math.max(before, end);
        if (end > own.end) after = Math.min(after, start);
    }
    const sides = [
        { side: 'before', start: before, end: own.start },
        { side: 'after', start: own.end, end: after },
    ] as const;
    return sides.flatMap(({ side, start, end }) => {
        if (!Number.isFinite(end - start) || end <= start) return [];
        const [from, to] = [scale.xOf(start), scale.xOf(end)];
        const length = lengthWords(end - start);
        const isClear = !marks.some((mark) => mark.lane === 0 && mark.from < to - 4 && mark.to > from + 4);
        const text = [`${length} free`, 'free'].find(
            (words) => isClear && textWidth(words, scale.fontSize) + 4 <= to - from,
        );
        return { side, length, x: (from + to) / 2, text: text ?? '' };
    });
}

/** The event among `events`, to scale: some hours, or for a long or all-day event its days and one each side. */
export function layOutDayStrip(
    event: EventRecord,
    events: EventRecord[],
    room: StripRoom,
    viewpoint: Viewpoint,
): DayStrip {
    const { now, zone } = viewpoint;
    const { width, fontSize } = room;
    const range = rangeOf(event, zone);
    const text = durationWords(event, zone);
    const durationWidth = textWidth(text, fontSize) + LABEL_SPACING;
    const inDays = event.allDay || range.end - range.start >= DAY;
    const window = inDays
        ? { start: range.start - DAY, end: range.end + DAY }
        : hoursWindow(range, now, (durationWidth + 1) / width);
    const xOf = (time: number) => ((time - window.start) / (window.end - window.start)) * width;
    const scale = { ...room, window, xOf };

    const key = keyOf(event);
    const neighbours: TimedEvent[] = [];
    for (const other of events) {
        if (other.allDay && !inDays) continue;
        const { start, end } = rangeOf(other, zone);
        if (fallsIn({ start, end }, window) && keyOf(other) !== key)
            neighbours.push({ start, end, event: other });
    }

    const own = extentOf(range, scale);
    const duration = {
        x: (own.from + own.to) / 2,
        text,
        half: durationWidth / 2 - 4,
        inside: own.to - own.from >= durationWidth,
    };
    const marks = marksOf(event, range, neighbours, scale);
    const { ticks, labels } = (inDays ? dayAxis : hourAxis)(scale, viewpoint);
    const hasRoom = (label: StripLabel) => {
        const half = textWidth(label.text, fontSize) / 2;
        const underDuration =
            !!text && !duration.inside && Math.abs(label.x - duration.x) < half + durationWidth / 2;
        return label.x >= half && label.x <= width - half && !underDuration;
    };
    return {
        own,
        duration,
        marks,
        ticks: ticks.filter((x) => x > 0 && x < width),
        labels: labels.filter(hasRoom),
        gaps: inDays ? [] : gapsOf(range, neighbours, marks, scale),
        now: xOf(now),
    };
}
