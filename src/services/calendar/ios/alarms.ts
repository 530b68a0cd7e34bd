import type { Alarm as LibraryAlarm, AlarmLocation } from 'expo-calendar';
import type { Alarm } from '@/types/Calendar';

/** The library reads a place's position as `coord`, and writes it as `coords`. */
type ReadPlace = AlarmLocation & { coord?: AlarmLocation['coords'] };

export function alarmOfLibrary({
    relativeOffset = 0,
    absoluteDate,
    structuredLocation,
}: LibraryAlarm): Alarm {
    const relativeOffsetMinutes = Math.round(relativeOffset) || 0;
    if (structuredLocation) return { relativeOffsetMinutes, trigger: 'location' };
    return absoluteDate ? { relativeOffsetMinutes, absoluteDate } : { relativeOffsetMinutes };
}

/** The places of location alarms come from the event's stored ones. A new event has none to take. */
export function libraryAlarmsOf(alarms: Alarm[], stored: LibraryAlarm[] = []): LibraryAlarm[] {
    const places: ReadPlace[] = stored.flatMap(({ structuredLocation }) => structuredLocation ?? []);
    return alarms.flatMap(({ relativeOffsetMinutes, absoluteDate, trigger }): LibraryAlarm[] => {
        if (absoluteDate) return [{ absoluteDate: new Date(absoluteDate).toISOString() }];
        if (trigger !== 'location') return [{ relativeOffset: relativeOffsetMinutes }];
        const { title, proximity, radius, coord } = places.shift() ?? {};
        if (typeof coord?.latitude !== 'number') return [];
        return [{ structuredLocation: { title: title ?? '', proximity, radius, coords: coord } }];
    });
}
