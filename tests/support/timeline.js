import fc from 'fast-check';
import { createZone } from '@/events/time/zone';
import { DAY, HOUR, MINUTE } from '@/Limits';
import { buildSchedule } from '@/timeline/layout/schedule';

export const NOON = Date.parse('2027-06-09T12:00Z');
export const UTC = createZone('UTC');
export const CALENDAR = { id: 'work', title: 'Work', color: '#1FD2F4', writable: true, source: 'Local' };

const viewportOf = (width, height) => ({
    width,
    height,
    safeTop: 20,
    sceneTop: 75,
    sceneBottom: height - 70,
});
export const PHONE = viewportOf(390, 844);
export const OPENING_VIEW = { centerTime: NOON, spanDays: 1, yawDeg: 50 };

/** An event that starts so many hours after noon. */
export function eventAt(id, hours, lengthHours, more = {}) {
    const startDate = new Date(NOON + Math.round(hours * HOUR)).toISOString();
    const endDate = new Date(NOON + Math.round((hours + lengthHours) * HOUR)).toISOString();
    const blank = { location: null, notes: null, recurrence: null, alarms: [], url: null };
    const kind = { allDay: false, recurring: false, status: 'confirmed' };
    return {
        ...blank,
        ...kind,
        id,
        calendarId: 'work',
        title: id,
        startDate,
        endDate,
        instanceStart: startDate,
        ...more,
    };
}

export const scheduleOf = (events) => buildSchedule(events, [CALENDAR], UTC);

const between = (min, max) =>
    fc.integer({ min: 0, max: 1000 }).map((step) => min + ((max - min) * step) / 1000);

export const anyView = fc.record({
    centerTime: fc.integer({ min: NOON - DAY, max: NOON + DAY }),
    spanDays: between(-2, Math.log2(14)).map((doublings) => 2 ** doublings),
    yawDeg: between(-60, 60),
});

export const anyViewport = fc.constantFrom(
    viewportOf(320, 568),
    PHONE,
    viewportOf(820, 1180),
    viewportOf(1180, 820),
);

/** Crowded, with events from no length to weeks. */
export const anyEvents = fc
    .array(
        fc.tuple(
            fc.integer({ min: -160, max: 160 }),
            fc.constantFrom(0, 5, 30, 30, 60, 90, 240, 3000, 40_000),
        ),
        { maxLength: 150, size: 'max' },
    )
    .map((rows) =>
        rows.map(([quarter, minutes], index) =>
            eventAt(`Event ${index}`, quarter / 4, (minutes * MINUTE) / HOUR),
        ),
    );

export const check = (...parts) => fc.assert(fc.property(...parts), { seed: 7, numRuns: 60 });
