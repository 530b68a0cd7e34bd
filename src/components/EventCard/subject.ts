import { keyOf } from '@/events/occurrence';
import type { Subject } from '@/state/selection';
import type { EventRecord } from '@/types/Calendar';

/** Null for the list of a "+N" capsule. */
export const eventOf = (subject: Subject | null): EventRecord | null =>
    subject?.kind === 'event' ? subject.event : (subject?.picked ?? null);

/** Changes when the card turns to another event or to a list, but not when the event is only updated. */
export function pageOf(subject: Subject | null): string {
    const event = eventOf(subject);
    return event ? keyOf(event) : (subject?.kind ?? '');
}
