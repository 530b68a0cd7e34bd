import { MathUtils } from 'three';
import { keyOf } from '@/events/time/occurrence';
import { useAgenda } from '@/state/agenda';
import type { Subject } from '@/state/breakOpen';
import { usePreferences } from '@/state/preferences';
import { useRegion } from '@/state/region';
import { hasOpened, seedOf, type BreakOpen, type BreakOpenForm } from '@/timeline/breakOpen/course';
import type { Direction } from '@/timeline/breakOpen/steps';
import { offsetOf, otherStop, type Walk } from '@/timeline/breakOpen/walk';
import type { Touch } from '@/timeline/camera/silhouettes';
import { shapeOf, type Capsule } from '@/timeline/layout/capsule';
import { capsuleHolding, capsuleOf } from '@/timeline/layout/layout';
import { entryOf } from '@/timeline/layout/schedule';
import type { EventRecord } from '@/types/Calendar';
import type { Settings } from '@/types/Settings';
import { world } from '../view/world';

/** What a break-open shows. A step changes it. */
export interface Stop {
    capsule: Capsule;
    subject: Subject;
    seed: number;
}

export interface LiveBreakOpen extends BreakOpen, Stop {
    walk: Walk<Stop> | null;
    /** A step that waits for its event to load. */
    awaited: Direction | null;
    /** Each break-open gives one firm haptic, however it is scrubbed afterwards. */
    hasBurst: boolean;
    /** The event as our own editor saved it. That can give it a new id, so it is then found by these fields. */
    edited?: EventRecord;
}

/** Earlier capsules finish closing while a new one opens. A hand cannot get more than this many going. */
export const MAX_BREAK_OPENS = 3;

/** Oldest first. Only the last can be opening or open. `openEvent.ts` steers them. */
export const breakOpens: LiveBreakOpen[] = [];

const formOf = ({ reduceMotion, displayMode }: Settings): BreakOpenForm =>
    reduceMotion ? 'fade' : displayMode === 'powerSaver' ? 'scale' : 'shatter';

export const breakOpenForm = (): BreakOpenForm => formOf(usePreferences.getState());

/** The capsule that an event is in. One that is far from the view gets a stand-in, out where the corridor fades. */
export function homeOf(event: EventRecord): Capsule {
    const calendar = useAgenda.getState().calendars.find(({ id }) => id === event.calendarId);
    return (
        capsuleHolding(world.layout, keyOf(event)) ??
        capsuleOf(entryOf(event, calendar?.color, useRegion.getState().zone))
    );
}

export function subjectOf({ overflow, entries }: Capsule, picked: EventRecord | null = null): Subject {
    const events = entries.map(({ event }) => event);
    return overflow ? { kind: 'overflow', events, picked } : { kind: 'event', event: events[0] };
}

export const stopAt = (event: EventRecord): Stop => ({
    capsule: homeOf(event),
    subject: { kind: 'event', event },
    seed: seedOf(keyOf(event)),
});

export const stopOf = ({ capsule, subject, seed }: Stop): Stop => ({ capsule, subject, seed });

/** Where it will be when its steps are over. */
export const goalOf = (breakOpen: LiveBreakOpen): Stop =>
    breakOpen.walk?.stops.get(breakOpen.walk.goal) ?? breakOpen;

export function newBreakOpen(capsule: Capsule, touch: Touch | undefined): LiveBreakOpen {
    const { from, to } = shapeOf(capsule, world.view);
    const x = touch?.x ?? MathUtils.clamp(0, from, to);
    const along = !touch && to - from < 4 ? 0.5 : MathUtils.clamp(MathUtils.inverseLerp(from, to, x), 0, 1);
    return {
        capsule,
        subject: subjectOf(capsule),
        seed: seedOf(capsule.key),
        touch: { along, across: touch?.across ?? 0 },
        progress: 0,
        scatter: 0,
        calm: 0,
        quiet: false,
        course: 'opening',
        walk: null,
        awaited: null,
        hasBurst: false,
    };
}

export const isStill = (breakOpen: LiveBreakOpen): boolean =>
    hasOpened(breakOpen) && breakOpen.calm === Number(breakOpen.quiet) && breakOpen.walk?.grip !== null;

/** One event's shell. In a step a break-open has two, and `away` is how far each is from its rest, up to ±1. */
export interface Shell {
    breakOpen: LiveBreakOpen;
    stop: Stop;
    other?: Stop;
    away: number;
}

/** Newest first, and the nearer of a step's two before the other. */
export const shellsInFlight = (): Shell[] =>
    breakOpens
        .toReversed()
        .flatMap((breakOpen): Shell[] => {
            const [away, other] = [offsetOf(breakOpen.walk), otherStop(breakOpen.walk)];
            const own = { breakOpen, stop: breakOpen, other, away };
            return other
                ? [own, { breakOpen, stop: other, other: breakOpen, away: away - Math.sign(away) }]
                : [own];
        })
        .slice(0, MAX_BREAK_OPENS);
