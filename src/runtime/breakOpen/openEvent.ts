import { makeMutable } from 'react-native-reanimated';
import { MathUtils } from 'three';
import { firmHaptic, lightHaptic } from '@/services/haptics';
import { shows, useBreakOpen, type ShownBreakOpen, type Subject } from '@/state/breakOpen';
import { usePreferences } from '@/state/preferences';
import {
    advanceCourse,
    BURST_MS,
    isLeaving,
    isOver,
    isStill,
    OPEN_MS,
    presenceOf,
    releaseCloses,
    seedOf,
    type BreakOpen,
    type BreakOpenForm,
} from '@/timeline/breakOpen/course';
import { CARD_ENTRY } from '@/timeline/breakOpen/stage';
import type { Touch } from '@/timeline/camera/silhouettes';
import { shapeOf, type Capsule } from '@/timeline/layout/capsule';
import type { EventRecord } from '@/types/Calendar';
import type { Settings } from '@/types/Settings';
import { wake } from '../loop/frameLoop';
import { world } from '../view/world';
import { homeOf } from './home';

export interface LiveBreakOpen extends BreakOpen {
    subject: Subject;
    /** Each break-open gives one firm haptic, however it is scrubbed afterwards. */
    hasBurst: boolean;
    /** The event as our own editor saved it. That can give it a new id, so it is then found by these fields. */
    edited?: EventRecord;
}

/** Earlier capsules finish closing while a new one opens. A hand cannot get more than this many going. */
export const MAX_BREAK_OPENS = 3;

/** Oldest first. Only the last can be opening or open. */
export const breakOpens: LiveBreakOpen[] = [];

export const cardProgress = makeMutable(0);
/** For the top bar and the tab bar. */
export const chromeOpacity = makeMutable(1);
export const labelOpacity = makeMutable(1);

/** The break-open whose subject is on the card. It keeps the card until the card is out of sight. */
let cardHolder: LiveBreakOpen | undefined;

const formOf = ({ reduceMotion, displayMode }: Settings): BreakOpenForm =>
    reduceMotion ? 'fade' : displayMode === 'powerSaver' ? 'scale' : 'shatter';

export const breakOpenForm = (): BreakOpenForm => formOf(usePreferences.getState());

export const useBreakOpenForm = (): BreakOpenForm => usePreferences(formOf);

/** The break-open that the user is looking at, unless it is already on its way out. */
const activeBreakOpen = (): LiveBreakOpen | undefined =>
    breakOpens.find((breakOpen) => !isLeaving(breakOpen));

/** How far the corridor has given way, in milliseconds of the break-open. */
export const backdropMs = (): number => Math.max(0, ...breakOpens.map(presenceOf)) * OPEN_MS;

function phaseNow(): ShownBreakOpen['phase'] {
    const active = activeBreakOpen();
    if (active) return isStill(active) ? 'open' : 'opening';
    return breakOpens.length > 0 ? 'closing' : 'closed';
}

function publish() {
    const shown = useBreakOpen.getState();
    if (!cardHolder || presenceOf(cardHolder) <= CARD_ENTRY) cardHolder = breakOpens.at(-1);

    const ms = backdropMs();
    cardProgress.set(cardHolder ? presenceOf(cardHolder) : 0);
    chromeOpacity.set(1 - MathUtils.smoothstep(ms, 40, 220));
    labelOpacity.set(1 - MathUtils.smoothstep(ms, 0, 70));

    const next = { subject: cardHolder?.subject ?? null, phase: phaseNow() };
    if (next.subject !== shown.subject || next.phase !== shown.phase) useBreakOpen.setState(next);
}

function steer(change: (breakOpen: LiveBreakOpen) => void, breakOpen = activeBreakOpen()) {
    if (!breakOpen) return;
    change(breakOpen);
    publish();
    wake();
}

function subjectOf({ overflow, entries }: Capsule, picked: EventRecord | null): Subject {
    const events = entries.map(({ event }) => event);
    return overflow ? { kind: 'overflow', events, picked } : { kind: 'event', event: events[0] };
}

function newBreakOpen(capsule: Capsule, touch: Touch | undefined, picked: EventRecord | null): LiveBreakOpen {
    const { from, to } = shapeOf(capsule, world.view);
    const x = touch?.x ?? MathUtils.clamp(0, from, to);
    const along = !touch && to - from < 4 ? 0.5 : MathUtils.clamp(MathUtils.inverseLerp(from, to, x), 0, 1);
    return {
        capsule,
        subject: subjectOf(capsule, picked),
        seed: seedOf(capsule.key),
        touch: { along, across: touch?.across ?? 0 },
        progress: 0,
        scatter: 0,
        course: 'opening',
        hasBurst: false,
    };
}

/** Opens a capsule, or turns it round if it is closing. `picked` chooses one event of a "+N". */
export function openCapsule(capsule: Capsule, touch?: Touch, picked: EventRecord | null = null): void {
    const again = breakOpens.find(
        (breakOpen) => breakOpen.capsule.key === capsule.key && breakOpen.course !== 'scattering',
    );
    const breakOpen = again ?? newBreakOpen(capsule, touch, picked);
    const others = breakOpens.filter((other) => other !== breakOpen);
    for (const other of others) if (other.course !== 'scattering') other.course = 'hurrying';
    others.sort((a, b) => presenceOf(a) - presenceOf(b));
    breakOpens.splice(0, breakOpens.length, ...others.slice(1 - MAX_BREAK_OPENS), breakOpen);

    breakOpen.course = 'opening';
    breakOpen.edited = undefined;
    breakOpen.hasBurst = breakOpen.progress * OPEN_MS >= BURST_MS;
    if (again && picked) rehome(again, capsule, picked);
    publish();
    wake();
}

export function openEvent(event: EventRecord): void {
    openCapsule(homeOf(event), undefined, event);
}

/** Gives a break-open its capsule as it is now, for the card to show and the fragments to return to. */
export function rehome(breakOpen: LiveBreakOpen, capsule: Capsule, picked: EventRecord | null): void {
    Object.assign(breakOpen, { capsule, subject: subjectOf(capsule, picked) });
    publish();
    wake();
}

export const closeBreakOpen = (): void => steer((active) => (active.course = 'closing'));

/** Shows one event of the open "+N". Null goes back to its list. */
export const pickEvent = (picked: EventRecord | null): void =>
    steer((active) => (active.subject = subjectOf(active.capsule, picked)));

/** A late answer must touch only its own event, whichever is open by then. */
function steerEvent(event: EventRecord, change: (own: LiveBreakOpen) => void) {
    const own = breakOpens.find(({ subject, course }) => course !== 'scattering' && shows(subject, event));
    if (own) steer(change, own);
}

/** The editor has saved this event as `edited`, or has saved a copy of it. */
export const eventSaved = (event: EventRecord, edited?: EventRecord): void =>
    steerEvent(event, (own) =>
        Object.assign(own, { edited, course: isLeaving(own) ? own.course : 'closing' }),
    );

/** Its fragments have nothing to return to. */
export const scatter = (breakOpen: LiveBreakOpen): void =>
    steer((gone) => (gone.course = 'scattering'), breakOpen);

export const eventRemoved = (event: EventRecord): void => steerEvent(event, scatter);

export const scrubBreakOpen = (progress: number): void =>
    steer((active) => Object.assign(active, { course: 'held', progress: MathUtils.clamp(progress, 0, 1) }));

export const releaseBreakOpen = (progressPerSecond: number): void =>
    steer(
        (active) =>
            (active.course = releaseCloses(active.progress, progressPerSecond) ? 'closing' : 'opening'),
    );

/** Returns whether anything is still on its way. */
export function advanceBreakOpens(elapsedMs: number, { silent = false } = {}): boolean {
    if (breakOpens.length === 0) return false;
    const moving = !breakOpens.every(isStill);
    for (const breakOpen of [...breakOpens]) {
        advanceCourse(breakOpen, elapsedMs, breakOpenForm());
        if (
            breakOpen.course === 'opening' &&
            !breakOpen.hasBurst &&
            breakOpen.progress * OPEN_MS >= BURST_MS
        ) {
            breakOpen.hasBurst = true;
            if (!silent) firmHaptic();
        }
        if (!isOver(breakOpen)) continue;
        breakOpens.splice(breakOpens.indexOf(breakOpen), 1);
        if (breakOpen.course === 'closing' && breakOpen.hasBurst && !silent) lightHaptic();
    }
    if (moving) publish();
    return !breakOpens.every(isStill);
}

/** Jumps to where everything was heading, for when no more frames will be drawn. */
export function settleBreakOpens(): void {
    const active = activeBreakOpen();
    if (active) active.course = 'opening';
    advanceBreakOpens(Infinity, { silent: true });
}
