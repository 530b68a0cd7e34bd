import { create } from 'zustand';
import { keyOf } from '@/events/time/occurrence';
import type { EventRecord } from '@/types/Calendar';
import { useBetweenFrames } from './betweenFrames';

export type Subject =
    | { kind: 'event'; event: EventRecord }
    | { kind: 'overflow'; events: EventRecord[]; picked: EventRecord | null };

/** Null for the list of a "+N" capsule. */
export const eventOf = (subject: Subject | null): EventRecord | null =>
    subject?.kind === 'event' ? subject.event : (subject?.picked ?? null);

/** Changes when the card turns to another event or to a list, but not when the event is only updated. */
export function pageOf(subject: Subject | null): string {
    const event = eventOf(subject);
    return event ? keyOf(event) : (subject?.kind ?? '');
}

export function shows(subject: Subject, event: EventRecord): boolean {
    const shown = eventOf(subject);
    return shown !== null && keyOf(shown) === keyOf(event);
}

export interface ShownBreakOpen {
    /** What the card shows. It stays while the card closes. */
    subject: Subject | null;
    phase: 'closed' | 'opening' | 'open' | 'closing';
}

/** Only runtime/breakOpen/openEvent.ts writes it. */
export const useBreakOpen = create<ShownBreakOpen>(() => ({ subject: null, phase: 'closed' }));

export const isCardUp = ({ phase }: ShownBreakOpen): boolean => phase === 'opening' || phase === 'open';

/** For what lies behind the card. It can give way a moment after the tap, which then has less to do. */
export const useBehindCard = (): boolean => useBetweenFrames(useBreakOpen, isCardUp);

export const useOwnWrites = create(() => ({ pending: 0 }));

/** Our own edit or delete must not be reported as an outside change to the open event. */
export async function duringOwnWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    useOwnWrites.setState(({ pending }) => ({ pending: pending + 1 }));
    try {
        return await write();
    } finally {
        useOwnWrites.setState(({ pending }) => ({ pending: pending - 1 }));
    }
}
