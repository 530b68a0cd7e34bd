import { useEffect, useState } from 'react';
import { onResume } from '@/services/appActivity';
import { calendarStore } from '@/services/calendar/calendarStore';
import type { CalendarRef } from '@/types/Calendar';

/** The phone's calendars, kept current. Apart from the agenda, which loads only once the timeline has drawn. */
export function useCalendarList(): CalendarRef[] | 'loading' | 'failed' {
    const [list, setList] = useState<ReturnType<typeof useCalendarList>>('loading');
    useEffect(() => {
        const load = () => calendarStore.listCalendars().then(setList, () => setList('failed'));
        const stops = [calendarStore.subscribe(load), onResume(load)];
        load();
        return () => stops.forEach((stop) => stop());
    }, []);
    return list;
}
