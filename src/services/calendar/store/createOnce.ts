import type { Zone } from '@/events/time/zone';
import { reachAround } from './nearestOccurrence';
import { savedStartOf } from '../records';
import type { NewEvent, CalendarBackend } from './CalendarBackend';

/** A create can fail after the event was stored, so a failure is checked and its retry looks before it writes. */
export function createOnce(backend: CalendarBackend): (event: NewEvent, zone: Zone) => Promise<void> {
    let unsettled: { key: string; knownIds: string[] } | null = null;

    return async (event, zone) => {
        const { details, span, series } = event;
        const key = JSON.stringify([details, span, series?.rule]);
        const { startDate } = savedStartOf(span);
        const lookalikes = async () =>
            (await backend.list(details.calendarId, reachAround(span.start), zone)).filter(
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
            unsettled = { key, knownIds };
            try {
                await backend.create(event, zone);
            } catch (error) {
                if (!(await wasStored(knownIds))) throw error;
            }
        }
        unsettled = null;
    };
}
