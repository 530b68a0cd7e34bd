import type { GivenEvent } from '../memory/storedEvent';
import { ownMeeting, teamsInvitation, zoomInvitation } from './sampleInvitations';

type Extras = Partial<Omit<GivenEvent, 'id' | 'calendarId' | 'title' | 'startDate' | 'endDate'>>;
export type Plan = [start: string, minutes: number, title: string, calendarId: string, extras?: Extras];

const remind = (...minutes: number[]) => minutes.map((before) => ({ relativeOffsetMinutes: -before }));

const review: Extras = { ...ownMeeting, location: 'Studio 2, Harbour Building', alarms: remind(10) };
const workshop: Extras = {
    location: 'The Loft, 4th floor',
    notes: '<p><b>Bring</b> a laptop &amp; one open question.</p><ul><li>Map the journey</li><li>Sketch in pairs</li><li>Vote</li></ul><p><a href="https://docs.example.com/workshop">Reading list</a></p>',
    alarms: remind(30, 5),
};
const call: Extras = { ...zoomInvitation, alarms: remind(5) };
const budget: Extras = { ...teamsInvitation, alarms: remind(15) };
const at = (location: string, notes?: string, ...minutes: number[]): Extras => ({
    location,
    notes,
    alarms: remind(...minutes),
});

/** Days take these in turn. Their number is not seven, so no two weeks in a row look alike. */
export const dayPlans: Plan[][] = [
    [
        ['11:00', 105, 'Design review', 'work', review],
        ['12:45', 60, 'Lunch', 'home', at('Canal Kitchen', 'Table by the window is booked.')],
        ['14:30', 150, 'Workshop', 'work', workshop],
        ['15:00', 60, 'Dentist', 'health', at('18 Orchard Lane', 'Check-up and clean.', 60)],
        ['15:45', 120, 'Delivery', 'home', at('Home', 'The bookshelf. Clear the hallway first.')],
        ['18:30', 75, 'Yoga', 'health', at('Riverside Studio', undefined, 30)],
        ['20:30', 150, 'Film night', 'home', at('The Roxy', 'Row F, seats 7 and 8.', 45)],
    ],
    [
        ['10:30', 120, 'Planning', 'work', review],
        ['13:00', 75, 'Picnic', 'home', at('Botanic Garden', 'Bring the blanket and the flask.')],
        ['14:30', 90, 'Roadmap call', 'work', call],
        ['15:30', 75, 'Physio', 'health', at('Northside Clinic', 'Ask about the knee exercises.', 30)],
        ['17:15', 105, 'Pottery', 'home', at('Kiln Yard', 'Glazing week. Wear old clothes.', 30)],
        ['19:15', 60, 'Run', 'health', at('Towpath')],
        ['21:00', 120, 'Jazz trio', 'town', at('Blue Cellar', 'Doors open half an hour before.')],
    ],
    [
        ['10:45', 135, 'Focus time', 'work', { notes: 'Finish the launch checklist.' }],
        ['13:15', 60, 'Market', 'home', at('Corn Square', 'Bread, lemons, coffee beans.')],
        ['14:45', 120, 'User interviews', 'work', call],
        ['16:00', 90, 'Bike service', 'home', { ...at('Spoke & Chain'), status: 'tentative' }],
        ['17:45', 105, 'Climbing', 'health', at('The Boulder Shed', undefined, 30)],
        ['20:15', 150, 'Dinner', 'home', at('Little Lisbon', 'Booked for six.', 60)],
    ],
    [
        ['10:30', 90, 'Demo', 'work', call],
        ['12:30', 75, 'Team lunch', 'work', at('Noodle Bar')],
        ['14:15', 60, 'Eye test', 'health', at('High Street Opticians', undefined, 60)],
        ['15:00', 150, 'Launch prep', 'work', workshop],
        ['16:15', 75, 'Plumber', 'home', at('Home', 'Kitchen tap.', 15)],
        ['18:30', 105, 'Choir', 'home', at('Old Chapel', 'Bring the blue folder.', 30)],
        ['21:00', 120, 'Stargazing', 'town', at('Hill Observatory', 'Only if the sky is clear.')],
    ],
    [
        ['11:00', 120, 'Prototype test', 'work', review],
        ['13:15', 60, 'Walk', 'health', at('Harbour loop')],
        ['14:45', 105, 'Gallery', 'home', at('Print Museum', 'The map exhibition is on the top floor.')],
        ['15:30', 120, 'Budget', 'work', budget],
        ['18:00', 90, 'Tennis', 'health', at('Court 3', undefined, 30)],
        ['20:30', 135, 'Board games', 'home', at('Home', 'Make the dough by six.')],
    ],
];

/** With the first plan's three, six events overlap in the afternoon. */
export const rush: Plan[] = [
    ['14:45', 105, 'Offsite', 'work', at('Boathouse')],
    ['15:15', 75, 'Bank', 'home', at('Market Street branch')],
    ['15:30', 60, 'Flu jab', 'health', at('Corner Pharmacy')],
];

export const mornings: { plan: Plan; daysOfWeek: number[] }[] = [
    { plan: ['08:45', 90, 'Swim', 'health', at('City Baths', undefined, 15)], daysOfWeek: [1, 3, 5] },
    {
        plan: ['08:30', 90, 'Spanish class', 'home', at('Library, room 2', undefined, 15)],
        daysOfWeek: [2, 4],
    },
    { plan: ['08:00', 120, 'Long run', 'health', at('Forest car park')], daysOfWeek: [0, 6] },
];

/** By the day of a ten-day cycle on which they start. */
export const allDayPlans: Record<number, [days: number, title: string, calendarId: string]> = {
    0: [1, 'Open studio day', 'home'],
    2: [1, 'Release day', 'work'],
    4: [3, 'Walking festival', 'health'],
    8: [1, 'Food fair', 'town'],
};
