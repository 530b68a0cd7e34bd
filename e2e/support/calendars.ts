export const WORK = { id: 'work', title: 'Work', color: '#3D8BFF', writable: true, source: 'Local' };
export const HOME = { id: 'home', title: 'Home', color: '#2FBF71', writable: true, source: 'Local' };

/** A `previewCalendar`. Each event needs only what the test is about, and its two dates. */
export const calendarOf = (events: object[], calendars = [WORK, HOME]) => ({
    permission: 'granted',
    calendars,
    events: events.map((event, index) => ({
        id: `event-${index}`,
        calendarId: calendars[0]?.id,
        title: `Event ${index}`,
        allDay: false,
        location: null,
        notes: null,
        recurrence: null,
        alarms: [],
        ...event,
    })),
});
