import { keyOf } from '@/events/time/occurrence';
import { eventOf, type Subject } from '@/state/breakOpen';

/** Changes when the card turns to another event or to a list, but not when the event is only updated. */
export function pageOf(subject: Subject | null): string {
    const event = eventOf(subject);
    return event ? keyOf(event) : (subject?.kind ?? '');
}
