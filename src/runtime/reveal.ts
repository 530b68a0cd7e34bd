import { makeMutable } from 'react-native-reanimated';
import { MathUtils } from 'three';
import { firmHaptic, lightHaptic } from '@/services/haptics';
import { usePreferences } from '@/state/preferences';
import { useSelection, type Selection, type Subject } from '@/state/selection';
import { shapeOf, type Capsule } from '@/timeline/capsule';
import {
    advanceOpening,
    BURST_MS,
    isLeaving,
    isOver,
    isStill,
    OPEN_MS,
    presenceOf,
    releaseCloses,
    seedOf,
    type Opening,
    type RevealForm,
} from '@/timeline/opening';
import type { Touch } from '@/timeline/silhouettes';
import { CARD_ENTRY } from '@/timeline/stage';
import type { EventRecord } from '@/types/Calendar';
import type { Settings } from '@/types/Settings';
import { wake } from './frameLoop';
import { homeOf } from './home';
import { world } from './world';

export interface Reveal extends Opening {
    subject: Subject;
    /** Each opening gives one firm haptic, however it is scrubbed afterwards. */
    hasBurst: boolean;
    /** The event as our own editor saved it. That can give it a new id, so it is then found by these fields. */
    edited?: EventRecord;
}

/** Earlier capsules finish closing while a new one opens. A hand cannot get more than this many going. */
export const MAX_OPENINGS = 3;

/** Oldest first. Only the last can be opening or open. */
export const openings: Reveal[] = [];

export const cardProgress = makeMutable(0);
/** For the top bar and the tab bar. */
export const chromeOpacity = makeMutable(1);
export const labelOpacity = makeMutable(1);

/** The opening whose subject is on the card. It keeps the card until the card is out of sight. */
let cardHolder: Reveal | undefined;

// The card changes its own subject when an event is picked from a "+N" list.
useSelection.subscribe(({ subject }) => {
    if (cardHolder && subject) cardHolder.subject = subject;
});

const formOf = ({ reduceMotion, displayMode }: Settings): RevealForm =>
    reduceMotion ? 'fade' : displayMode === 'powerSaver' ? 'scale' : 'shatter';

export const revealForm = (): RevealForm => formOf(usePreferences.getState());

export const useRevealForm = (): RevealForm => usePreferences(formOf);

/** The opening that the user is looking at, unless it is already on its way out. */
const activeOpening = (): Reveal | undefined => openings.find((opening) => !isLeaving(opening));

/** How far the corridor has given way, in milliseconds of the break-open. */
export const backdropMs = (): number => Math.max(0, ...openings.map(presenceOf)) * OPEN_MS;

function phaseNow(): Selection['phase'] {
    const active = activeOpening();
    if (active) return isStill(active) ? 'open' : 'opening';
    return openings.length > 0 ? 'closing' : 'closed';
}

function publish() {
    const shown = useSelection.getState();
    if (!cardHolder || presenceOf(cardHolder) <= CARD_ENTRY) cardHolder = openings.at(-1);

    const ms = backdropMs();
    cardProgress.set(cardHolder ? presenceOf(cardHolder) : 0);
    chromeOpacity.set(1 - MathUtils.smoothstep(ms, 40, 220));
    labelOpacity.set(1 - MathUtils.smoothstep(ms, 0, 70));

    const next = { subject: cardHolder?.subject ?? null, phase: phaseNow() };
    if (next.subject !== shown.subject || next.phase !== shown.phase) useSelection.setState(next);
}

function steer(change: (active: Reveal) => void) {
    const active = activeOpening();
    if (!active) return;
    change(active);
    publish();
    wake();
}

function subjectOf({ overflow, entries }: Capsule, picked: EventRecord | null): Subject {
    const events = entries.map(({ event }) => event);
    return overflow ? { kind: 'overflow', events, picked } : { kind: 'event', event: events[0] };
}

function newReveal(capsule: Capsule, touch: Touch | undefined, picked: EventRecord | null): Reveal {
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
export function revealCapsule(capsule: Capsule, touch?: Touch, picked: EventRecord | null = null): void {
    const again = openings.find(
        (opening) => opening.capsule.key === capsule.key && opening.course !== 'scattering',
    );
    const reveal = again ?? newReveal(capsule, touch, picked);
    const others = openings.filter((opening) => opening !== reveal);
    for (const other of others) if (other.course !== 'scattering') other.course = 'hurrying';
    others.sort((a, b) => presenceOf(a) - presenceOf(b));
    openings.splice(0, openings.length, ...others.slice(1 - MAX_OPENINGS), reveal);

    reveal.course = 'opening';
    reveal.edited = undefined;
    reveal.hasBurst = reveal.progress * OPEN_MS >= BURST_MS;
    if (again && picked) rehome(again, capsule, picked);
    publish();
    wake();
}

export function revealEvent(event: EventRecord): void {
    revealCapsule(homeOf(event), undefined, event);
}

/** Gives an opening its capsule as it is now, for the card to show and the fragments to return to. */
export function rehome(reveal: Reveal, capsule: Capsule, picked: EventRecord | null): void {
    Object.assign(reveal, { capsule, subject: subjectOf(capsule, picked) });
    publish();
    wake();
}

export const closeReveal = (): void => steer((active) => (active.course = 'closing'));

export const closeEdited = (edited: EventRecord): void =>
    steer((active) => Object.assign(active, { course: 'closing', edited }));

/** For an event that is gone: its fragments have nothing to return to. */
export const scatterReveal = (): void => steer((active) => (active.course = 'scattering'));

export const scrubReveal = (progress: number): void =>
    steer((active) => Object.assign(active, { course: 'held', progress: MathUtils.clamp(progress, 0, 1) }));

export const releaseReveal = (progressPerSecond: number): void =>
    steer(
        (active) =>
            (active.course = releaseCloses(active.progress, progressPerSecond) ? 'closing' : 'opening'),
    );

/** Returns whether anything is still on its way. */
export function advanceReveal(elapsedMs: number, { silent = false } = {}): boolean {
    if (openings.length === 0) return false;
    const moving = !openings.every(isStill);
    for (const opening of [...openings]) {
        advanceOpening(opening, elapsedMs, revealForm());
        if (opening.course === 'opening' && !opening.hasBurst && opening.progress * OPEN_MS >= BURST_MS) {
            opening.hasBurst = true;
            if (!silent) firmHaptic();
        }
        if (!isOver(opening)) continue;
        openings.splice(openings.indexOf(opening), 1);
        if (opening.course === 'closing' && opening.hasBurst && !silent) lightHaptic();
    }
    if (moving) publish();
    return !openings.every(isStill);
}

/** Jumps to where everything was heading, for when no more frames will be drawn. */
export function settleReveal(): void {
    const active = activeOpening();
    if (active) active.course = 'opening';
    advanceReveal(Infinity, { silent: true });
}
