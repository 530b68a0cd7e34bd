import { MathUtils } from 'three';
import { keyOf } from '@/events/time/occurrence';
import { firmHaptic, lightHaptic } from '@/services/haptics';
import { eventOf, shows, useBreakOpen, type ShownBreakOpen, type Subject } from '@/state/breakOpen';
import { entryFor, loadNeighbours, useNeighbours } from '@/state/neighbours';
import { showNotice } from '@/state/notice';
import { BEATS, BURST_MS, OPEN_MS } from '@/timeline/breakOpen/beats';
import { CARD_ENTRY } from '@/timeline/breakOpen/cardPose';
import {
    advanceCourse,
    hasOpened,
    isLeaving,
    isOver,
    isQuiet,
    presenceOf,
    releaseCloses,
} from '@/timeline/breakOpen/course';
import { neighbourOf, type Direction } from '@/timeline/breakOpen/steps';
import { noMoreWords, NOT_LOADED } from '@/timeline/breakOpen/stepWords';
import {
    advanceWalk,
    hasArrived,
    headFor,
    isInSight,
    nearestIndex,
    pull,
    stepAskedBy,
    walkFrom,
} from '@/timeline/breakOpen/walk';
import type { Touch } from '@/timeline/camera/silhouettes';
import type { Capsule } from '@/timeline/layout/capsule';
import { byStartThenLongest } from '@/timeline/layout/schedule';
import type { EventRecord } from '@/types/Calendar';
import { wake } from '../loop/frameLoop';
import { showEvent } from '../view/steering';
import {
    breakOpenForm,
    breakOpens,
    goalOf,
    isStill,
    MAX_BREAK_OPENS,
    newBreakOpen,
    stopAt,
    stopOf,
    subjectOf,
    type LiveBreakOpen,
} from './inFlight';
import { glowAt } from './press';

// The one owner of the open event. Everything else asks through these commands.

/** The break-open whose subject is on the card. It keeps the card until the card is out of sight. */
let cardHolder: LiveBreakOpen | undefined;
let sinceFlashMs = Infinity;

export const onCard = (): LiveBreakOpen | undefined => cardHolder;

/** The break-open that the user is looking at, unless it is already on its way out. */
const activeBreakOpen = () => breakOpens.find((breakOpen) => !isLeaving(breakOpen));

function phaseNow(): ShownBreakOpen['phase'] {
    const active = activeBreakOpen();
    if (active) return hasOpened(active) ? 'open' : 'opening';
    return breakOpens.length > 0 ? 'closing' : 'closed';
}

function publish() {
    if (!cardHolder || presenceOf(cardHolder) <= CARD_ENTRY) cardHolder = breakOpens.at(-1);
    const shown = useBreakOpen.getState();
    const next = { subject: cardHolder?.subject ?? null, phase: phaseNow() };
    if (next.subject !== shown.subject || next.phase !== shown.phase) useBreakOpen.setState(next);
}

function steer(change: (breakOpen: LiveBreakOpen) => void, breakOpen = activeBreakOpen()) {
    if (!breakOpen) return;
    change(breakOpen);
    publish();
    wake();
}

/** Opens a capsule, or turns it round if it is closing. */
export function openCapsule(capsule: Capsule, touch?: Touch): void {
    const again = breakOpens.find(
        (other) => other.capsule.key === capsule.key && other.course !== 'scattering' && !other.walk,
    );
    const breakOpen = again ?? newBreakOpen(capsule, touch);
    const others = breakOpens.filter((other) => other !== breakOpen);
    for (const other of others) if (other.course !== 'scattering') leave(other, 'hurrying');
    others.sort((a, b) => presenceOf(a) - presenceOf(b));
    breakOpens.splice(0, breakOpens.length, ...others.slice(1 - MAX_BREAK_OPENS), breakOpen);

    const hasBurst = breakOpen.progress * OPEN_MS >= BURST_MS;
    const subject = subjectOf(capsule);
    steer(
        (own) => Object.assign(own, { course: 'opening', edited: undefined, hasBurst, subject }),
        breakOpen,
    );
}

function leave(breakOpen: LiveBreakOpen, course: LiveBreakOpen['course']) {
    Object.assign(breakOpen, { course, awaited: null });
    if (breakOpen.walk) breakOpen.walk.grip = null;
}

export const closeBreakOpen = (): void => steer((active) => leave(active, 'closing'));

/** Shows one event of the open "+N". Null goes back to its list. */
export const pickEvent = (picked: EventRecord | null): void =>
    steer((active) => {
        if (active.subject.kind === 'overflow' && !active.walk)
            active.subject = { ...active.subject, picked };
    });

/** Runs `change` on the event that the card is heading for, once the card can be seen. */
const steerStep = (change: (active: LiveBreakOpen, event: EventRecord) => void) =>
    steer((active) => {
        const event = eventOf(goalOf(active).subject);
        if (event && active.progress * OPEN_MS >= BEATS.unroll[0]) change(active, event);
    });

function walkTo(active: LiveBreakOpen, event: EventRecord, direction: Direction) {
    active.walk ??= walkFrom(stopOf(active));
    active.awaited = null;
    headFor(active.walk, stopAt(event), direction, ({ subject }) => shows(subject, event));
    showEvent(event);
    lightHaptic();
}

const beside = (event: EventRecord, direction: Direction) =>
    neighbourOf(useNeighbours.getState(), entryFor(event), direction);

/** Goes to the next or the previous event. If that is still loading, it goes there when it is known. */
export const step = (direction: Direction): void =>
    steerStep((active, event) => {
        const neighbour = beside(event, direction);
        if (typeof neighbour === 'object') return walkTo(active, neighbour, direction);
        active.awaited = neighbour === 'unknown' ? direction : null;
        if (active.awaited) void loadNeighbours();
        else showNotice(noMoreWords(useNeighbours.getState(), direction));
    });

useNeighbours.subscribe(({ failed }) => {
    const active = activeBreakOpen();
    if (!active?.awaited) return;
    if (!failed) return step(active.awaited);
    active.awaited = null;
    showNotice(NOT_LOADED);
});

/** The user has turned to the event that is on the card, so a step that is still loading must not take it away. */
export const stayOnEvent = (): void => steer((active) => (active.awaited = null));

export const stepTo = (event: EventRecord): void =>
    steerStep((active, from) => {
        if (keyOf(event) === keyOf(from)) return;
        walkTo(active, event, byStartThenLongest(entryFor(event), entryFor(from)) > 0 ? 1 : -1);
    });

/** A finger has pulled the card this many steps since it took hold. */
export const scrubStep = (steps: number): void =>
    steerStep((active, event) => {
        const walk = (active.walk ??= walkFrom(stopOf(active)));
        for (const direction of walk.grip === null ? ([1, -1] as const) : []) {
            const index = walk.goal + direction;
            // Those that it has yet to pass stay as they are.
            if (isInSight(walk, index) || (walk.at - walk.goal) * direction >= 1) continue;
            const neighbour = beside(event, direction);
            if (typeof neighbour === 'object') walk.stops.set(index, stopAt(neighbour));
            else walk.stops.delete(index);
        }
        pull(walk, steps);
    });

export function releaseStep(steps: number, stepsPerSecond: number): void {
    const walk = activeBreakOpen()?.walk;
    if (!walk || walk.grip === null) return;
    walk.grip = null;
    const direction = stepAskedBy(steps, stepsPerSecond);
    if (direction) step(direction);
    wake();
}

/** Gives a break-open its capsule and subject as they are now, after the calendar has changed. */
export const rehome = (breakOpen: LiveBreakOpen, capsule: Capsule, subject: Subject): void =>
    steer((own) => Object.assign(own, { capsule, subject }), breakOpen);

/** A late answer must touch only its own event, whichever is open by then. */
function steerEvent(event: EventRecord, change: (own: LiveBreakOpen) => void) {
    const own = breakOpens.find(
        (other) => other.course !== 'scattering' && shows(goalOf(other).subject, event),
    );
    if (own) steer(change, own);
}

/** The editor has saved this event as `edited`, or has saved a copy of it. */
export const eventSaved = (event: EventRecord, edited?: EventRecord): void =>
    steerEvent(event, (own) => {
        own.edited = edited;
        if (!isLeaving(own)) leave(own, 'closing');
    });

/** Its fragments have nothing to return to. */
export const scatter = (breakOpen: LiveBreakOpen): void =>
    steer((gone) => leave(gone, 'scattering'), breakOpen);

export const eventRemoved = (event: EventRecord): void => steerEvent(event, scatter);

export const scrubBreakOpen = (progress: number): void =>
    steer((active) => Object.assign(active, { course: 'held', progress: MathUtils.clamp(progress, 0, 1) }));

export const releaseBreakOpen = (progressPerSecond: number): void =>
    steer((active) => {
        if (releaseCloses(active.progress, progressPerSecond)) leave(active, 'closing');
        else active.course = 'opening';
    });

function advanceSteps(breakOpen: LiveBreakOpen, elapsedMs: number) {
    const { walk } = breakOpen;
    if (!walk) return;
    // It must be on its last stop before the shell starts for home.
    advanceWalk(walk, isLeaving(breakOpen) ? 4 * elapsedMs : elapsedMs);
    Object.assign(breakOpen, walk.stops.get(nearestIndex(walk)));
    if (hasArrived(walk)) breakOpen.walk = null;
}

/** Returns whether anything is still on its way. */
export function advanceBreakOpens(elapsedMs: number, { silent = false } = {}): boolean {
    sinceFlashMs += elapsedMs;
    if (breakOpens.length === 0) return false;
    for (const breakOpen of [...breakOpens]) {
        const before = breakOpen.progress * OPEN_MS;
        breakOpen.quiet = isQuiet(breakOpen, sinceFlashMs - elapsedMs);
        advanceCourse(breakOpen, elapsedMs, breakOpenForm());
        advanceSteps(breakOpen, elapsedMs);
        const ms = breakOpen.progress * OPEN_MS;
        if (!breakOpen.quiet && before < BEATS.rays[0] && ms >= BEATS.rays[0])
            sinceFlashMs = ms - BEATS.rays[0];
        if (breakOpen.course === 'opening' && !breakOpen.hasBurst && ms >= BURST_MS) {
            breakOpen.hasBurst = true;
            if (!silent) firmHaptic();
        }
        if (!isOver(breakOpen)) continue;
        breakOpens.splice(breakOpens.indexOf(breakOpen), 1);
        if (breakOpen.course !== 'closing' || !breakOpen.hasBurst || silent) continue;
        lightHaptic();
        glowAt(breakOpen.capsule);
    }
    publish();
    return !breakOpens.every(isStill);
}

/** Jumps to where everything was heading, for when no more frames will be drawn. */
export function settleBreakOpens(): void {
    const active = activeBreakOpen();
    if (active) leave(active, 'opening');
    advanceBreakOpens(Infinity, { silent: true });
}
