import { keyOf } from '@/events/time/occurrence';
import { eventOf, useBreakOpen, type Subject } from '@/state/breakOpen';
import { useGuests } from '@/state/guests';
import { entryFor } from '@/state/neighbours';
import { CALM_CORE, coreStateOf, motesOf, type CoreState } from '@/timeline/breakOpen/core';
import type { Guest } from '@/types/Calendar';
import type { Stop } from './inFlight';

const MOTES_RISE_MS = 320;

/** The guests round the core of the card's subject. They load after the tap, so they light up in their own time. */
export const motes = { subject: null as Subject | null, totals: [0, 0, 0, 0], light: 0 };

let counted: Guest[] | null = null;

export function advanceMotes(elapsedMs: number): void {
    const { subject } = useBreakOpen.getState();
    const event = eventOf(subject);
    const { key, guests } = useGuests.getState();
    const known = event !== null && key === keyOf(event) && guests.length > 0;
    if (known && guests !== counted) motes.totals = motesOf((counted = guests));
    motes.subject = subject;
    motes.light = known ? Math.min(1, motes.light + elapsedMs / MOTES_RISE_MS) : 0;
}

export function coreOf({ subject }: Stop): CoreState {
    const event = eventOf(subject);
    return event ? coreStateOf(entryFor(event), event.status === 'cancelled', Date.now()) : CALM_CORE;
}
