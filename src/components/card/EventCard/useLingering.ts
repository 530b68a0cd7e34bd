import { startTransition, useEffect, useState } from 'react';
import type { Subject } from '@/state/breakOpen';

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
