import type { AppOptions } from '../../e2e/support/app';
import { calendarOf, denseWeek } from '../../e2e/support/calendars';
import { enlargeLabels, goToDate, ready, steer } from '../../e2e/support/timeline';
import { photograph } from '../../e2e/support/photograph';
import type { ViewState } from '../../src/timeline/camera/view';
import { writeSheet, type Jobs, type Launch } from '../lib/sheets';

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
            timed('Half off', 'red', '09T00:00', '09T09:50'),
            timed('Amber', 'amber', '09T13:00', '09T15:00'),
            timed('White', 'white', '09T13:30', '09T15:30'),
            timed('Black', 'black', '09T15:45', '09T17:30'),
            ...['One', 'Two', 'Three', 'Four', 'Five'].map((title) =>
                timed(title, 'pink', '09T19:00', '09T20:00'),
            ),
            timed('Far', 'cyan', '09T21:30', '09T22:30'),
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

/** A working Wednesday at 11:32, eight minutes before a meeting, in a week of the same. */
export const DENSE_DAY: AppOptions = { now: '2027-06-09T11:32+01:00', calendar: denseWeek() };

type Shot = AppOptions & { view?: Partial<ViewState>; textScale?: number };

const at = (time: string): Shot => ({ now: `2027-06-${time}+01:00` });
const TIMES = [
    at('09T06:00'),
    at('09T11:32'),
    at('09T22:00'),
    at('13T10:00'),
    { ...at('07T08:00'), view: { spanDays: 7 } },
];
const SMALL = { viewport: { width: 360, height: 640 }, locale: 'en-US' };

const sheetOf = (name: string, shots: Shot[]) => async (launch: Launch) => {
    const pictures = [];
    for (const { view, textScale, ...options } of shots) {
        const app = await ready(await launch({ ...DENSE_DAY, deviceScaleFactor: 2, ...options }));
        if (textScale) await enlargeLabels(app, textScale);
        if (view) await steer(app, view);
        if (view?.spanDays) await goToDate(app, '2027-06-07');
        pictures.push(await photograph(app));
        await app.close();
    }
    await writeSheet(`out/sheets/${name}.png`, pictures, pictures.length);
};

export const daySheets: Jobs = {
    'day-dark': sheetOf(
        'day-dark',
        TIMES.map((shot) => ({ ...shot, colorScheme: 'dark' })),
    ),
    'day-light': sheetOf('day-light', TIMES),
    'day-small': sheetOf('day-small', [
        { ...SMALL, ...at('09T08:40'), colorScheme: 'dark' },
        SMALL,
        { ...SMALL, textScale: 1.4, colorScheme: 'dark' },
        { ...SMALL, paint: true, settings: { displayMode: 'powerSaver' } },
    ]),
    'day-turned': sheetOf(
        'day-turned',
        [60, 25, 0, -50].map((yawDeg) => ({ view: { yawDeg }, colorScheme: 'dark' })),
    ),
};
