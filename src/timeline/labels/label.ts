import type { Formats } from '@/events/time/formats';
import type { Zone } from '@/events/time/zone';
import type { PlainDate, TimeRange } from '@/types/Calendar';
import type { Camera, Point } from '../camera/camera';
import type { Silhouette } from '../camera/silhouettes';
import type { ViewState } from '../camera/view';
import type { Tick } from './ruler';

export interface Box extends Point {
    width: number;
    height: number;
}

/** Where an event stands in the day. One that is 'off' is cancelled or declined. */
export type Standing = 'running' | 'next' | 'later' | 'past' | 'off';

/** What React renders for a label. */
export interface LabelFace {
    /** The same from plan to plan. */
    id: string;
    kind: 'time' | 'date' | 'now' | 'count' | 'title';
    text: string;
    width: number;
    height: number;
    /** The share of its width that lies left of its place. */
    align: 0 | 0.5 | 1;
    /** The rest is for titles. */
    when?: string;
    standing?: Standing;
    /** An invitation that is not accepted yet. */
    unsure?: boolean;
    /** "in 8 min". It takes the time to a second line where the first has no room. */
    soon?: string;
    stacked?: boolean;
    /** It has a backing, as it may lie over capsules. */
    backed?: boolean;
    /** An all-day event's, which matches it to its rod. */
    color?: string;
}

export interface Label {
    face: LabelFace;
    /** A place in the corridor, and its points per unit when the label was planned. Null is the screen's corner. */
    anchor: { time: number; y: number; z: number; scale: number } | null;
    /** From the anchor to the label's place, which is halfway up it. */
    offset: Point;
    /** For a title: the capsule that it opens. */
    capsuleKey?: string;
    /** Whether a leader joins it to its anchor. */
    led?: boolean;
}

/** All that the choice of labels depends on. */
export interface LabelScene {
    view: ViewState;
    camera: Camera;
    ticks: Tick[];
    silhouettes: Silhouette[];
    inSight: TimeRange;
    /** The one day that the heading names. Null in a wider span. */
    day: PlainDate | null;
    now: number;
    /** When the next event starts, if that is known. */
    nextStart: number | null;
    zone: Zone;
    formats: Formats;
    /** The user's text size, as far as labels follow it. */
    textScale: number;
    /** Labels keep below this, clear of the top bar, a banner and the all-day titles. */
    top: number;
}

export const LABEL_LINE = 16;
export const SCREEN_EDGE = 6;
/** Inside a title that stands out, on each side, and between a title's parts. */
export const TITLE_PADDING = 7;
export const TITLE_GAP = 5;
export const DOT_SIZE = 8;

export const boxesMeet = (a: Box, b: Box, gap = 0): boolean =>
    a.x < b.x + b.width + gap &&
    b.x < a.x + a.width + gap &&
    a.y < b.y + b.height + gap &&
    b.y < a.y + a.height + gap;

/** The box of a face at a place. It slides sideways instead of leaving the screen. */
export function boxAt({ width, height, align }: LabelFace, x: number, y: number, screenWidth: number): Box {
    const left = Math.max(SCREEN_EDGE, Math.min(x - align * width, screenWidth - SCREEN_EDGE - width));
    return { x: left, y: y - height / 2, width, height };
}
