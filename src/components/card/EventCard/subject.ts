import { startTransition, useEffect, useState } from 'react';
import { keyOf } from '@/events/time/occurrence';
import { eventOf, type Subject } from '@/state/breakOpen';

/** Changes when the card turns to another event or to a list, but not when the event is only updated. */
export function pageOf(subject: Subject | null): string {
    const event = eventOf(subject);
    return event ? keyOf(event) : (subject?.kind ?? '');
}

const LINGER_MS = 400;

/** The closed card is emptied only after a pause: that costs a frame, and the next tap may make it needless. */
export function useLingering(subject: Subject | null): Subject | null {
    const [last, setLast] = useState(subject);
    if (subject && subject !== last) setLast(subject);
    useEffect(() => {
        if (subject) return;
        const timer = setTimeout(() => startTransition(() => setLast(null)), LINGER_MS);
        return () => clearTimeout(timer);
    }, [subject]);
    return subject ?? last;
}
