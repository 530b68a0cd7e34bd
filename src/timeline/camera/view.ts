import { DAY } from '@/Limits';
import type { TimeRange } from '@/types/Calendar';

export interface ViewState {
    centerTime: number;
    spanDays: number;
    yawDeg: number;
}

/** At this length, the shortest capsule is exactly half an hour of a one-day span. */
export const CORRIDOR_LENGTH = 19.2;
/** The corridor fades out between these distances from its centre. */
export const FADE_START = 10.5;
export const FADE_END = 14.5;
export const OPENING_YAW = 50;

export const unitsPerMs = (view: Pick<ViewState, 'spanDays'>): number =>
    CORRIDOR_LENGTH / (view.spanDays * DAY);

export const xOf = (view: ViewState, time: number): number => (time - view.centerTime) * unitsPerMs(view);

export const timeAt = (view: ViewState, x: number): number => view.centerTime + x / unitsPerMs(view);

/** The time within so many spans of the view's centre. */
export const around = (view: ViewState, spans: number): TimeRange => ({
    start: Math.floor(view.centerTime - spans * view.spanDays * DAY),
    end: Math.ceil(view.centerTime + spans * view.spanDays * DAY),
});

export const drawnRange = (view: ViewState): TimeRange => around(view, FADE_END / CORRIDOR_LENGTH);

export const covers = (outer: TimeRange, inner: TimeRange): boolean =>
    outer.start <= inner.start && inner.end <= outer.end;
