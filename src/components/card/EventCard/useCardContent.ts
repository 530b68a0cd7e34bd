import { startTransition, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { reportCardPage } from '@/runtime/breakOpen/cardPlace';
import { useBetweenFrames } from '@/state/betweenFrames';
import { pageOf, useBreakOpen, type ShownBreakOpen, type Subject } from '@/state/breakOpen';
import { useGuests, type KnownGuests } from '@/state/guests';
import { useNeighbours, type Neighbours } from '@/state/neighbours';

export interface CardContent {
    subject: Subject | null;
    neighbours: Neighbours;
    guests: KnownGuests;
}

const LINGER_MS = 400;

const subjectIn = ({ subject }: ShownBreakOpen) => subject;
const whole = <State>(state: State) => state;

/** The closed card is emptied only after a pause, as the next tap may make that needless. */
function useLingering(subject: Subject | null): Subject | null {
    const [last, setLast] = useState(subject);
    if (subject && subject !== last) setLast(subject);
    useEffect(() => {
        if (subject) return;
        const timer = setTimeout(() => startTransition(() => setLast(null)), LINGER_MS);
        return () => clearTimeout(timer);
    }, [subject]);
    return subject ?? last;
}

/**
 * What the card shows. A page takes longer than a frame to render, so React does it in slices between frames.
 * The parts of a page must get these as props: one that read the stores would be rendered at once.
 */
export function useCardContent(): CardContent {
    const subject = useLingering(useBetweenFrames(useBreakOpen, subjectIn));
    const neighbours = useBetweenFrames(useNeighbours, whole<Neighbours>);
    const guests = useBetweenFrames(useGuests, whole<KnownGuests>);
    useLayoutEffect(() => reportCardPage(pageOf(subject)), [subject]);
    return useMemo(() => ({ subject, neighbours, guests }), [subject, neighbours, guests]);
}
