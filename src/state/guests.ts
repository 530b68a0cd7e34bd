import { create } from 'zustand';
import { keyOf } from '@/events/time/occurrence';
import { calendarStore } from '@/services/calendar/calendarStore';
import type { EventRecord, Guest } from '@/types/Calendar';
import { useAgenda } from './agenda';
import { eventOf, useBreakOpen } from './breakOpen';

export interface KnownGuests {
    /** The event's. */
    key: string | null;
    guests: Guest[];
    failed: boolean;
}

/** The guests of the open event, once they are known. */
export const useGuests = create<KnownGuests>(() => ({ key: null, guests: [], failed: false }));

/** An event has to stay this long, so that neither a tap nor a run of steps waits for the store. */
const SETTLED_MS = 150;

let timer: ReturnType<typeof setTimeout> | undefined;
let newest: Promise<Guest[]> | undefined;

export async function loadGuests(event: EventRecord): Promise<void> {
    const key = keyOf(event);
    const asked = (newest = calendarStore.listGuests(event));
    const guests = await asked.catch(() => null);
    if (asked !== newest) return;
    if (guests) useGuests.setState({ key, guests, failed: false });
    else if (useGuests.getState().key !== key) useGuests.setState({ key, guests: [], failed: true });
}

function loadOnceSettled() {
    clearTimeout(timer);
    newest = undefined;
    const event = eventOf(useBreakOpen.getState().subject);
    if (event?.organizer) timer = setTimeout(() => loadGuests(event), SETTLED_MS);
    else if (useGuests.getState().key !== null) useGuests.setState(useGuests.getInitialState());
}

useBreakOpen.subscribe(
    (now, before) => eventOf(now.subject) !== eventOf(before.subject) && loadOnceSettled(),
);
// A guest's reply changes nothing in the event itself.
useAgenda.subscribe((now, before) => now.events !== before.events && loadOnceSettled());
