import type { App, AppOptions } from '../../e2e/support/app';
import { calendarOf } from '../../e2e/support/calendars';
import { cardOf, openCard, settle } from '../../e2e/support/card';
import { photograph } from '../../e2e/support/photograph';
import { ready } from '../../e2e/support/timeline';
import { pointOf } from '../../e2e/support/touch';
import { writeSheet, type Jobs, type Launch } from '../lib/sheets';

const CALENDARS = [
    { id: 'work', title: 'Work', color: '#1FD2F4', writable: true, source: 'Local' },
    { id: 'home', title: 'Home', color: '#FF5C9A', writable: true, source: 'Local' },
    { id: 'health', title: 'Health', color: '#FFBE3D', writable: true, source: 'Local' },
];

const invitation = (replies: Record<string, number>) => ({
    organizer: { name: 'Product', email: 'product@example.com' },
    guests: Object.entries(replies).flatMap(([reply, count]) =>
        Array.from({ length: count }, (_, index) => ({
            name: `Team ${reply} ${index}`,
            email: `${reply}${index}@example.com`,
            reply,
            isMe: reply === 'yes' && index === 0,
        })),
    ),
    notes: 'Bring the numbers for both options.\n\nhttps://zoom.us/j/5550001111?pwd=abc\nMeeting ID: 555 000 1111\nPasscode: 482913',
});

const at = (title: string, from: string, to: string, more: object = {}) => ({
    title,
    startDate: `2027-06-09T${from}:00Z`,
    endDate: `2027-06-09T${to}:00Z`,
    ...more,
});

/** At noon these are over, nearly over, just begun, minutes away, within the hour, distant and cancelled. */
const DAY = {
    now: '2027-06-09T12:00:00Z',
    timezoneId: 'UTC',
    calendar: calendarOf(
        [
            at('Breakfast', '10:45', '11:50', { calendarId: 'home', location: 'Canal Street Kitchen' }),
            at(
                'Quarterly planning, part two',
                '11:00',
                '12:15',
                invitation({ yes: 30, maybe: 4, none: 9, no: 3 }),
            ),
            at('Physio', '11:58', '13:00', { calendarId: 'health' }),
            at('Roadmap review', '12:08', '13:00', invitation({ yes: 5, maybe: 1, none: 2, no: 1 })),
            at('Lunch', '12:40', '13:30', { calendarId: 'home', location: '14 Canal Street, Leeds' }),
            at('Interview: backend', '16:00', '17:00', invitation({ yes: 2, none: 1 })),
            at('Vendor call', '17:00', '18:00', { status: 'cancelled' }),
        ],
        CALENDARS,
    ),
};

async function opened(launch: Launch, title: string, options: AppOptions): Promise<App> {
    const app = await ready(await launch({ ...DAY, ...options }));
    await openCard(app, new RegExp(`^${title}`));
    await app.page.addStyleTag({ content: ':focus-visible { outline: none }' });
    await settle(app, 500);
    return app;
}

async function film(app: App, count: number, everyMs: number): Promise<Buffer[]> {
    const pictures = [];
    while (pictures.length < count) pictures.push(await photograph(app, everyMs, everyMs));
    return pictures;
}

async function dragged(app: App, axis: 'x' | 'y', offsets: number[]): Promise<Buffer[]> {
    const start = { ...(await pointOf(cardOf(app.page).getByRole('heading'))), x: 290 };
    await app.touch.down(start);
    for (const by of [10, 16, 20])
        await app.touch.move({ ...start, [axis]: start[axis] + by * Math.sign(offsets[0]) });
    const pictures = [];
    for (const by of offsets) {
        await app.touch.move({ ...start, [axis]: start[axis] + by });
        pictures.push(await photograph(app, 160, 32));
    }
    return pictures;
}

const SCENES: Record<string, [title: string, act: (app: App) => Promise<Buffer[]>]> = {
    step: ['Roadmap', (app) => app.page.keyboard.press('ArrowRight').then(() => film(app, 10, 32))],
    swipe: ['Roadmap', (app) => dragged(app, 'x', [-50, -90, -125, -165, -210])],
    drag: ['Roadmap', (app) => dragged(app, 'y', [45, 90, 180, 290, 400])],
    close: ['Roadmap', (app) => app.page.keyboard.press('Escape').then(() => film(app, 12, 64))],
    core: [
        'Physio',
        async (app) => {
            for (const key of ['ArrowLeft', 'ArrowLeft']) await app.page.keyboard.press(key);
            const pictures = [];
            while (pictures.length < 7) {
                await settle(app, 500);
                pictures.push(await photograph(app, 500));
                await app.page.keyboard.press('ArrowRight');
            }
            return pictures;
        },
    ],
};

export const stepSheets: Jobs = Object.fromEntries(
    Object.entries(SCENES).flatMap(([name, [title, act]]) =>
        (['dark', 'light'] as const).map((colorScheme) => [
            `${name}-${colorScheme}`,
            async (launch: Launch) => {
                const app = await opened(launch, title, { colorScheme });
                const pictures = await act(app);
                await writeSheet(
                    `out/sheets/${name}-${colorScheme}.png`,
                    pictures,
                    pictures.length % 5 ? 4 : 5,
                );
                await app.close();
            },
        ]),
    ),
);
