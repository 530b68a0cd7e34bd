import { RULER_STEPS } from '@/Limits';
import type { TimeRange } from '@/types/Calendar';

export interface MiniRulerInput {
    range: TimeRange;
    now: number;
    reminders: number[];
    width: number;
    /** The least that the capsule needs, to hold its words. */
    capsuleWidth: number;
    labelWidths: { now: number; start: number; end: number };
}

interface Stretch {
    from: number;
    to: number;
}

/** In points from the ruler's left edge. */
export interface MiniRulerLayout {
    capsule: Stretch;
    now: number;
    /** Whether "Now" has room between the other labels. */
    nowLabelled: boolean;
    bells: number[];
    ticks: number[];
    /** The part of the axis that stands for more time than it has room for. */
    skipped: Stretch | null;
}

const BELL_SPACING = 20;
const MAX_BELLS = 3;
const MIN_TICK_SPACING = 18;
const LABEL_GAP = 6;

const clamp = (value: number, low: number, high: number) => Math.max(low, Math.min(high, value));

/** Bells keep their true places where they can, and otherwise queue up before the capsule. */
function placeBells(wanted: number[], now: number, capsuleStart: number): number[] {
    const count = Math.min(wanted.length, MAX_BELLS, Math.floor((capsuleStart - now) / BELL_SPACING) - 1);
    let limit = capsuleStart - BELL_SPACING * 0.75;
    return wanted
        .slice(0, Math.max(0, count))
        .map((x, index) => Math.max(x, now + (index + 1) * BELL_SPACING))
        .reverse()
        .map((x) => {
            const placed = Math.min(x, limit);
            limit = placed - BELL_SPACING;
            return placed;
        })
        .reverse();
}

function placeTicks(capsule: Stretch, length: number, axis: Stretch): number[] {
    const scale = (capsule.to - capsule.from) / length;
    const step = length > 0 && RULER_STEPS.find((one) => one * scale >= MIN_TICK_SPACING);
    if (!step) return [];
    const spacing = step * scale;
    const first = Math.ceil((axis.from - capsule.from) / spacing);
    const last = Math.floor((axis.to - capsule.from) / spacing);
    return Array.from({ length: last - first + 1 }, (_, index) => capsule.from + (first + index) * spacing);
}

/**
 * Lays out now, the reminders still to come and the event on one short axis. It is to scale while that stays
 * readable. A wait too short to see is widened, and one too long to fit is skipped.
 */
export function layOutMiniRuler(input: MiniRulerInput): MiniRulerLayout {
    const { range, now, width, labelWidths } = input;
    const length = range.end - range.start;
    const ahead = now < range.start;
    const over = !ahead && now >= range.end;
    const wait = ahead ? range.start - now : now - range.end;
    const pending = ahead ? input.reminders.filter((time) => time > now && time <= range.start) : [];

    // The distance from the now pin to the capsule.
    const margin = labelWidths.now / 2;
    const room = width - margin;
    const narrowest = Math.max(
        margin + 2 * LABEL_GAP,
        (Math.min(pending.length, MAX_BELLS) + 1) * BELL_SPACING,
    );
    const widest = Math.max(margin + LABEL_GAP, room - input.capsuleWidth);
    const trueGap = length > 0 ? (room * wait) / (wait + length) : widest;
    const gap = Math.min(Math.max(trueGap, narrowest), widest);

    const capsule = { from: ahead ? margin + gap : 0, to: over ? room - gap : width };
    const nowX = ahead ? margin : over ? room : (width * (now - range.start)) / length;
    const isSkipped = (ahead || over) && trueGap > gap * 1.25;
    const isToScale = !(ahead || over) || Math.abs(trueGap - gap) < 1;
    const pointsPerMs = isSkipped ? 0 : gap / wait;
    const bells = placeBells(
        pending.map((time) => capsule.from - (range.start - time) * pointsPerMs),
        nowX + (isSkipped ? BELL_SPACING / 2 : 0),
        capsule.from,
    );

    const between = ahead ? { from: nowX, to: bells[0] ?? capsule.from } : { from: capsule.to, to: nowX };
    const clear = clamp(
        nowX,
        labelWidths.start + margin + LABEL_GAP,
        width - labelWidths.end - margin - LABEL_GAP,
    );
    return {
        capsule,
        now: nowX,
        nowLabelled: ahead || over || (clear === nowX && nowX + margin + labelWidths.end < width),
        bells,
        ticks: placeTicks(capsule, length, isToScale ? { from: 0, to: width } : capsule),
        skipped: isSkipped ? between : null,
    };
}
