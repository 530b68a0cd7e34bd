import type { Zone } from '@/events/time/zone';
import { messages } from '../messages';
import { savedStartOf } from '../records';
import { refuse } from '../writeRules';
import type { NewEvent, CalendarBackend } from './CalendarBackend';
import { reachAround } from './locate';
import type { Deadline } from './turns';

/** A create can fail or time out and yet store the event, so a failure is checked and a retry looks before it writes. */
export function createOnce(backend: CalendarBackend) {
    let unsettled: { key: string; knownIds: string[] } | null = null;

    return async (event: NewEvent, zone: Zone, deadline: Deadline): Promise<void> => {
        const { details, span, series } = event;
        const key = JSON.stringify([details, span, series?.rule]);
        const { startDate } = savedStartOf(span);
        const lookalikes = async () =>
            (await backend.list([details.calendarId], reachAround(span.start), zone)).events.filter(
                (other) => other.title === details.title && other.startDate === startDate,
            );

        async function wasStored(knownIds: string[]): Promise<boolean> {
            const stored = (await lookalikes()).find(({ id }) => !knownIds.includes(id));
            if (!stored || !backend.discard || stored.alarms.length >= details.alarms.length) return !!stored;
            await backend.discard(stored);
            return false;
        }

        const earlier = unsettled?.key === key ? unsettled : null;
        if (!earlier || !(await wasStored(earlier.knownIds))) {
            const knownIds = (await lookalikes()).map(({ id }) => id);
            if (deadline.passed) refuse(messages.writeTimedOut);
            unsettled = { key, knownIds };
            try {
                await backend.create(event, zone);
            } catch (error) {
                if (!(await wasStored(knownIds))) throw error;
            }
        }
        if (!deadline.passed) unsettled = null;
    };
}
