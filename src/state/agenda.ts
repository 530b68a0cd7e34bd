import { create } from 'zustand';
import { fallsIn } from '@/events/time/occurrence';
import { onResume } from '@/services/appActivity';
import { calendarStore } from '@/services/calendar/calendarStore';
import { covers } from '@/timeline/camera/view';
import type { CalendarRef, EventRecord, TimeRange } from '@/types/Calendar';
import { usePreferences } from './preferences';

export interface Agenda {
    /** Every calendar, hidden ones included. */
    calendars: CalendarRef[];
    /** The loaded events of the visible calendars. */
    events: EventRecord[];
    /** What `events` covers. Null until the first answer. */
    range: TimeRange | null;
    /** Says what could not be loaded the last time. */
    failure: string | null;
}

export const useAgenda = create<Agenda>(() => ({ calendars: [], events: [], range: null, failure: null }));

let wanted: TimeRange | null = null;
let fetching = false;
let outdated = false;

async function load(range: TimeRange): Promise<Agenda> {
    const calendars = await calendarStore.listCalendars();
    const { hiddenCalendarIds } = usePreferences.getState();
    const visibleIds = calendars.map(({ id }) => id).filter((id) => !hiddenCalendarIds.includes(id));
    const { events, failedCalendarIds } = await calendarStore.listEvents(visibleIds, range);
    if (failedCalendarIds.length === 0) return { calendars, events, range, failure: null };

    const lastKnown = useAgenda
        .getState()
        .events.filter(({ calendarId }) => failedCalendarIds.includes(calendarId));
    const titles = calendars.filter(({ id }) => failedCalendarIds.includes(id)).map(({ title }) => title);
    return {
        calendars,
        events: events.concat(lastKnown),
        range,
        failure: `Couldn't load ${titles.join(', ')}`,
    };
}

/** One fetch runs at a time, so answers come in order, and a burst of requests costs one more fetch. */
export async function refetchAgenda(): Promise<void> {
    outdated = true;
    if (fetching) return;
    fetching = true;
    while (outdated && wanted) {
        outdated = false;
        const range = wanted;
        const answer = await load(range).catch(() => ({ failure: "Couldn't load your calendars" }));
        if (wanted && fallsIn(range, wanted)) useAgenda.setState(answer);
    }
    fetching = false;
}

/** Fetches the buffer when the part that is drawn has left the last one. */
export function keepLoaded(drawn: TimeRange, buffer: TimeRange): void {
    if (wanted && covers(wanted, drawn)) return;
    wanted = buffer;
    void refetchAgenda();
}

/** Refetches whenever the events may have changed. Returns the way to stop, which also forgets them. */
export function followCalendar(): () => void {
    const stops = [
        calendarStore.subscribe(refetchAgenda),
        onResume(refetchAgenda),
        usePreferences.subscribe(
            (now, before) => now.hiddenCalendarIds !== before.hiddenCalendarIds && refetchAgenda(),
        ),
    ];
    return () => {
        stops.forEach((stop) => stop());
        wanted = null;
        useAgenda.setState(useAgenda.getInitialState());
    };
}
