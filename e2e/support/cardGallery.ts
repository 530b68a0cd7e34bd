import { zoomInvitation } from '../../src/services/calendar/preview/sampleInvitations';
import { calendarOf } from './calendars';

/** Tuesday 11 May 2027, 10:35 in London. */
export const GALLERY_NOW = '2027-05-11T09:35:00Z';

const calendar = (id: string, title: string, color: string, writable = true) => ({
    id,
    title,
    color,
    writable,
    source: 'Local',
});
const CALENDARS = [
    calendar('studio', 'Studio', '#1FD2F4'),
    calendar('home', 'Home', '#FF5C9A'),
    calendar('health', 'Health', '#FFBE3D'),
    calendar('white', 'front.desk@a-rather-long-company-name.example.com', '#FFFFFF'),
    calendar('black', 'Travel', '#000000'),
    calendar('holidays', 'Public holidays', '#2FBF71', false),
];

/** Clock times in London, on the gallery's day unless they name another. */
function between(start: string, end: string) {
    const instant = (time: string) =>
        new Date(`${time.includes('T') ? '' : '2027-05-11T'}${time}+01:00`).toISOString();
    return { startDate: instant(start), endDate: instant(end) };
}
const before = (...minutes: number[]) => minutes.map((lead) => ({ relativeOffsetMinutes: -lead }));

export const TEAMS_NOTES = `<html><head><style>p { margin: 0 }</style></head><body>
<p>Hi all, here is the <a href="https://example.com/plan">plan for the quarter</a>.</p>
<p><b>Agenda</b></p><ol><li>Numbers so far</li><li>Hiring<ul><li>Design</li><li>Support</li></ul></li></ol>
<div>${'_'.repeat(80)}</div><div><b>Microsoft Teams meeting</b></div>
<div><a href="https://teams.microsoft.com/l/meetup-join/19%3ameeting_x%40thread.v2/0">Click here to join</a></div>
<div>Meeting ID: 234 567 890 123 4</div><div>Passcode: aB3cD4eF</div>
<div>Or call in: +1 202-555-0143,,123456#</div><img src="https://example.com/logo.png"></body></html>`;

const team = (name: string) => ({ name, email: `${name.toLowerCase().replaceAll(' ', '-')}@example.com` });
const TEAMS = ['Product', 'Design', 'Finance', 'Support', 'Sales', 'Legal', 'Room 4'];

/** An invitation from Product to the user and `count` teams. */
export function invited(reply: string, count = TEAMS.length) {
    const others = Array.from({ length: count }, (_, index) => ({
        ...team(TEAMS[index] ?? `Team ${index}`),
        reply: ['yes', 'yes', 'none', 'yes', 'no', 'none', 'yes', 'maybe'][index % 8],
    }));
    return { organizer: team('Product'), guests: [...others, { ...team('Me'), reply, isMe: true }] };
}

const workingDay = [
    { title: 'Inbox', ...between('09:30', '10:00') },
    { title: 'Stand-up', ...between('10:00', '10:25') },
    { title: 'Vendor call', ...between('11:15', '11:45') },
    { title: 'Hiring sync', ...between('11:45', '12:15') },
    { title: 'Lunch', calendarId: 'home', ...between('12:30', '13:15') },
    { title: 'Interview: backend', ...between('13:15', '14:15') },
];
const roadmap = {
    title: 'Roadmap review',
    notes: zoomInvitation.notes,
    ...invited('yes'),
    alarms: before(10),
};

const crowd = [
    'Keynote',
    'Workshop: shaders',
    'Lightning talks',
    'Open space',
    'Mentoring hour',
    'Sprint planning for the documentation rewrite',
    'Coffee break',
    'Poster session',
];

/** Very different cards. The first event of each is the one to open. */
const EVENTS = {
    soon: [{ ...roadmap, ...between('10:45', '11:45') }, ...workingDay],
    late: [
        {
            ...roadmap,
            title: 'Roadmap review: pricing options for the spring release',
            ...between('10:33', '11:30'),
            ...invited('none', 199),
            timeZone: 'America/New_York',
        },
        ...workingDay,
    ],
    declined: [{ ...roadmap, ...between('13:00', '13:30'), ...invited('no') }, ...workingDay],
    lunch: [
        {
            title: 'Lunch with Design',
            calendarId: 'home',
            ...between('15:30', '16:15'),
            location: 'Cafe Rosa, 12 Mill Lane, Leeds, +44 113 496 0000',
            notes: 'Table by the window.',
        },
        { title: 'Print check', ...between('17:15', '18:00') },
        ...workingDay,
    ],
    conference: [
        { title: 'Summit', ...between('09:00', '2027-05-15T17:30'), ...invited('maybe', 1999) },
        ...['12', '13', '14', '15'].map((day) => ({
            title: `Dinner on the ${day}th`,
            calendarId: 'home',
            ...between(`2027-05-${day}T15:00`, `2027-05-${day}T21:00`),
        })),
    ],
    everyday: [
        {
            title: 'Design review',
            ...between('11:00', '12:30'),
            location: 'North room, 3rd floor',
            notes: 'Bring the printed layouts. Pick the cover and agree the dates for the autumn run.',
            recurrence: { frequency: 'weekly' },
            alarms: before(10, 60),
        },
    ],
    bare: [{ title: null, calendarId: 'home', ...between('10:40', '18:40') }],
    running: [
        {
            title: 'Stand-up',
            ...between('10:15', '10:45'),
            location: 'https://us02web.zoom.us/j/81234567890?pwd=abc',
            notes: 'Dial in: +12025550143,,123456#',
            recurrence: { frequency: 'weekly', daysOfWeek: [1, 2, 3, 4, 5] },
        },
    ],
    invitation: [
        {
            title: 'Quarterly planning with the whole product group',
            calendarId: 'white',
            status: 'tentative',
            ...between('14:00', '16:00'),
            location: 'Microsoft Teams Meeting',
            notes: TEAMS_NOTES,
            ...invited('maybe'),
            recurrence: { frequency: 'monthly', interval: 3, foreign: 'FREQ=MONTHLY;INTERVAL=3;BYDAY=2TU' },
            alarms: before(15),
        },
    ],
    clash: [
        {
            title: 'Dentist',
            calendarId: 'health',
            ...between('13:00', '14:00'),
            location: '12 Harley Street, London W1G 9PG',
            alarms: before(5, 30, 120),
        },
        { title: 'Team lunch', calendarId: 'home', ...between('12:30', '13:30') },
        { title: 'Print check', ...between('13:45', '15:00') },
    ],
    holiday: [
        {
            title: 'Liberation Day',
            calendarId: 'holidays',
            allDay: true,
            startDate: '2027-05-11',
            endDate: '2027-05-11',
            recurrence: { frequency: 'yearly' },
        },
    ],
    trip: [
        {
            title: 'Lisbon ✈️🌞',
            calendarId: 'black',
            allDay: true,
            startDate: '2027-05-10',
            endDate: '2027-05-16',
            url: 'https://www.example.com/bookings/AB12CD',
            notes: '<b>Pack</b><ul><li>Passport</li><li>Charger &amp; adapter</li></ul>',
            alarms: before(900),
        },
    ],
    overnight: [
        {
            title: 'Sleeper to Inverness',
            calendarId: 'black',
            ...between('21:15', '2027-05-12T08:40'),
            location: 'London Euston',
            alarms: before(90),
        },
    ],
    cancelled: [
        {
            title: 'Yoga',
            calendarId: 'health',
            status: 'cancelled',
            ...between('12:00', '13:00'),
            recurrence: { frequency: 'weekly', interval: 2, daysOfWeek: [2, 4], endDate: '2027-07-29' },
        },
    ],
    instant: [
        {
            title: 'Tax return due',
            calendarId: 'home',
            ...between('17:00', '17:00'),
            notes: 'If income < £1,000 & no gains, skip part 3.',
            alarms: before(0, 60),
        },
    ],
    ended: [
        {
            title: 'Swim',
            calendarId: 'health',
            ...between('08:45', '09:45'),
            recurrence: { frequency: 'daily', occurrence: 20 },
        },
    ],
    hebrew: [
        {
            title: 'ארוחת ערב עם המשפחה',
            calendarId: 'home',
            ...between('19:00', '21:30'),
            location: 'רחוב הרצל 12, תל אביב',
            notes: 'להביא יין וקינוח.\nלהתקשר לסבתא לפני שיוצאים!',
        },
    ],
    nextYear: [
        {
            title: 'Eclipse trip',
            calendarId: 'home',
            ...between('2028-07-20T09:00', '2028-07-24T17:00'),
            location: 'Sydney',
            alarms: before(1440, 10080),
        },
    ],
    endless: [
        {
            title: 'A talk whose whole abstract was pasted into its title, as happens at conferences. '
                .repeat(7)
                .slice(0, 500),
            calendarId: 'holidays',
            ...between('11:30', '12:00'),
            notes: 'The minutes go on and on, and link to https://example.com/minutes as they do.\n'.repeat(
                1300,
            ),
        },
    ],
    crowd: crowd.map((title, index) => ({
        title,
        calendarId: CALENDARS[index % 3].id,
        ...between(`11:${index}0`.replace(/:[6-9]/, ':5'), '13:00'),
    })),
};

export type GalleryName = keyof typeof EVENTS;

export const GALLERY_NAMES = Object.keys(EVENTS) as GalleryName[];

/** How to open the app with one of the events on screen, and the name of the capsule to tap. */
export function openingOf(name: GalleryName) {
    const [{ title, startDate }] = EVENTS[name];
    return {
        calendar: calendarOf(EVENTS[name], CALENDARS),
        now: name === 'nextYear' || name === 'ended' ? startDate : GALLERY_NOW,
        capsule: name === 'crowd' ? '+4 more events' : (title?.slice(0, 20) ?? '(No title)'),
    };
}
