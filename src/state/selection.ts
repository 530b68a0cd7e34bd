import { create } from 'zustand';
import type { EventRecord } from '@/types/Calendar';

export type Subject =
    | { kind: 'event'; event: EventRecord }
    | { kind: 'overflow'; events: EventRecord[]; picked: EventRecord | null };

/** Null for the list of a "+N" capsule. */
export const eventOf = (subject: Subject | null): EventRecord | null =>
    subject?.kind === 'event' ? subject.event : (subject?.picked ?? null);

export interface Selection {
    /** What the card shows. It stays while the card closes. */
    subject: Subject | null;
    phase: 'closed' | 'opening' | 'open' | 'closing';
}

export const useSelection = create<Selection>(() => ({ subject: null, phase: 'closed' }));

/** Null goes back to the list. */
export function pickFromOverflow(picked: EventRecord | null): void {
    const { subject } = useSelection.getState();
    if (subject?.kind === 'overflow') useSelection.setState({ subject: { ...subject, picked } });
}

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
