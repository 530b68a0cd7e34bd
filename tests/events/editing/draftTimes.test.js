import fc from 'fast-check';
import { instantDates, momentOf, withAllDay, withEnd, withStart } from '@/events/editing/draftTimes';
import { createZone } from '@/events/time/zone';
import { DAY, HOUR, MINUTE } from '@/Limits';

const berlin = createZone('Europe/Berlin');
const timed = (start, end) => ({
    allDay: false,
    ...instantDates({ start: Date.parse(start), end: Date.parse(end) }),
});
const lengthOf = ({ startDate, endDate }) => Date.parse(endDate) - Date.parse(startDate);

const anyZone = fc.constantFrom(
    ...['America/Los_Angeles', 'Asia/Tokyo', 'Australia/Lord_Howe'].map(createZone),
);
const anyTime = fc.integer({ min: 0, max: 365 * 96 }).map((step) => Date.UTC(2027, 0) + step * 15 * MINUTE);
const anyTimes = fc
    .tuple(anyTime, fc.integer({ min: 0, max: 3 * DAY }))
    .map(([start, length]) => ({ allDay: false, ...instantDates({ start, end: start + length }) }));

test('moving the start keeps the length that the clock shows', () => {
    fc.assert(
        fc.property(anyZone, anyTimes, anyTime, (zone, times, time) => {
            const moment = { date: zone.dateOf(time), minutes: zone.minutesOf(time) };
            const moved = withStart(times, moment, zone);
            expect(momentOf(moved, 'startDate', zone)).toEqual(moment);
            const offsets = [times, moved].flatMap(({ startDate, endDate }) =>
                [startDate, endDate].map(Date.parse).map((edge) => zone.toWall(edge) - edge),
            );
            const clocksChange = offsets[0] !== offsets[1] || offsets[2] !== offsets[3];
            expect(Math.abs(lengthOf(moved) - lengthOf(times))).toBeLessThanOrEqual(
                clocksChange ? 2 * HOUR : 0,
            );
        }),
        { seed: 1 },
    );
});

test.each([
    ['out of', ['2027-10-30T09:00+01:00', '2027-11-01T17:00Z'], '2027-11-06', '2027-11-08T17:00Z'],
    ['into', ['2027-11-06T09:00Z', '2027-11-08T17:00Z'], '2027-10-30', '2027-11-01T17:00Z'],
])('an event moved %s a clock change still ends at 17:00', (_, edges, date, end) => {
    const moved = withStart(timed(...edges), { date, minutes: 9 * 60 }, createZone('Europe/London'));
    expect(Date.parse(moved.endDate)).toBe(Date.parse(end));
});

test('an hour across midnight becomes one day', () => {
    expect(withAllDay(timed('2027-05-05T23:30+02:00', '2027-05-06T00:30+02:00'), true, berlin)).toMatchObject(
        {
            startDate: '2027-05-05',
            endDate: '2027-05-05',
        },
    );
});

test('moving an all-day start over a clock change keeps the number of days', () => {
    const times = { allDay: true, startDate: '2027-03-10', endDate: '2027-03-12' };
    expect(withStart(times, { date: '2027-03-27', minutes: 0 }, berlin)).toMatchObject({
        startDate: '2027-03-27',
        endDate: '2027-03-29',
    });
});

test('an end that is before the start stays put while the start is moved to mend it', () => {
    const early = { date: '2027-05-05', minutes: 8 * 60 };
    const broken = withEnd(timed('2027-05-05T10:00+02:00', '2027-05-05T11:00+02:00'), early, berlin);
    expect(withStart(broken, { ...early, minutes: 7 * 60 }, berlin)).toEqual(
        timed('2027-05-05T07:00+02:00', '2027-05-05T08:00+02:00'),
    );
});

test('switching all-day on and off brings the times back', () => {
    fc.assert(
        fc.property(anyZone, anyTimes, (zone, times) => {
            expect(withAllDay(withAllDay(times, true, zone), false, zone)).toEqual(times);
        }),
        { seed: 2 },
    );
});

test('all-day takes the local date, just after midnight too', () => {
    const times = timed('2027-05-12T00:20+09:00', '2027-05-12T01:20+09:00');
    expect(withAllDay(times, true, createZone('Asia/Tokyo'))).toMatchObject({
        startDate: '2027-05-12',
        endDate: '2027-05-12',
    });
});

test('an event that ends at midnight becomes one day, and keeps its clock times on another', () => {
    const allDay = withAllDay(timed('2027-05-05T22:00+02:00', '2027-05-06T00:00+02:00'), true, berlin);
    expect(allDay.endDate).toBe('2027-05-05');
    const moved = withStart(allDay, { date: '2027-12-01', minutes: 0 }, berlin);
    expect(withAllDay(moved, false, berlin)).toEqual(
        timed('2027-12-01T22:00+01:00', '2027-12-02T00:00+01:00'),
    );
});

test('a stored all-day event becomes a morning hour', () => {
    const times = { allDay: true, startDate: '2027-05-05', endDate: '2027-05-05' };
    expect(withAllDay(times, false, berlin)).toEqual(
        timed('2027-05-05T09:00+02:00', '2027-05-05T10:00+02:00'),
    );
});

test('two nights cut to one day do not come back ending before they start', () => {
    const allDay = withAllDay(timed('2027-05-05T22:00+02:00', '2027-05-07T02:00+02:00'), true, berlin);
    const cut = withEnd(allDay, { date: '2027-05-05', minutes: 0 }, berlin);
    expect(withAllDay(cut, false, berlin)).toEqual(timed('2027-05-05T22:00+02:00', '2027-05-05T23:00+02:00'));
});
