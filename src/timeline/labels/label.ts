import type { Point } from '../camera/camera';
import type { Placement } from './titlePlacements';

export interface Box extends Point {
    width: number;
    height: number;
}

/** What React renders for a label. */
export interface LabelFace {
    kind: 'time' | 'date' | 'now' | 'count' | 'title';
    text: string;
    width: number;
    height: number;
    align: 'left' | 'center' | 'right';
    /** A title's second line. */
    detail?: string;
    /** The line from a title to its capsule, relative to the label. */
    leader?: Box;
    struck?: boolean;
}

/** A label is pinned to a place in the corridor, with its top left corner at an offset from it on screen. */
export interface Label {
    /** The same from plan to plan. For a title or a count, it is the capsule's key. */
    id: string;
    face: LabelFace;
    time: number;
    y: number;
    z: number;
    offset: Point;
    /** For a title: which of the possible places it took. */
    placement?: Placement;
}

export const LABEL_LINE = 16;
export const DETAIL_LINE = 14;

export const sameFace = (a: LabelFace, b: LabelFace | null): boolean =>
    JSON.stringify(a) === JSON.stringify(b);

export const boxesMeet = (a: Box, b: Box, gap = 0): boolean =>
    a.x < b.x + b.width + gap &&
    b.x < a.x + a.width + gap &&
    a.y < b.y + b.height + gap &&
    b.y < a.y + a.height + gap;
