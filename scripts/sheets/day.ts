import type { AppOptions } from '../../e2e/support/app';
import { calendarOf } from '../../e2e/support/calendars';

const COLORS = {
    cyan: '#1FD2F4',
    pink: '#FF5C9A',
    amber: '#FFBE3D',
    green: '#2FBF71',
    red: '#D50000',
    white: '#FFFFFF',
    black: '#000000',
};

const calendars = Object.entries(COLORS).map(([id, color]) => ({
    id,
    title: 'Personal',
    color,
    writable: true,
    source: 'Local',
}));

const timed = (title: string, calendarId: string, from: string, to: string) => ({
    title,
    calendarId,
    startDate: `2027-06-${from}:00Z`,
    endDate: `2027-06-${to}:00Z`,
    location: 'North room',
    notes: 'Bring the printed layouts.',
    alarms: [{ relativeOffsetMinutes: -10 }],
});

/** A day with a capsule of every kind, length and colour. */
export const VARIED_DAY: AppOptions = {
    now: '2027-06-09T09:35:00Z',
    calendar: calendarOf(
        [
            timed('Everyday', 'cyan', '09T10:00', '09T11:30'),
            timed('Instant', 'pink', '09T12:00', '09T12:00'),
            timed('Weeks', 'green', '01T08:00', '25T16:00'),
            timed('Half off', 'red', '09T00:00', '09T06:30'),
            timed('Amber', 'amber', '09T13:00', '09T15:00'),
            timed('White', 'white', '09T13:30', '09T15:30'),
            timed('Black', 'black', '09T15:45', '09T17:30'),
            ...['One', 'Two', 'Three', 'Four', 'Five'].map((title) =>
                timed(title, 'pink', '09T19:00', '09T20:00'),
            ),
            timed('Far', 'cyan', '10T03:30', '10T04:30'),
            {
                title: 'All day',
                calendarId: 'pink',
                allDay: true,
                startDate: '2027-06-09',
                endDate: '2027-06-09',
            },
        ],
        calendars,
    ),
};
