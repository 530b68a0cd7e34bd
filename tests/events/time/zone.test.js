import fc from 'fast-check';
import { DateTime } from 'luxon';
import { createFormats } from '@/events/time/formats';
import { createZone } from '@/events/time/zone';
import { HOUR } from '@/Limits';

const zones = [
    'Europe/Berlin',
    'America/New_York',
    'Australia/Lord_Howe',
    'Asia/Kathmandu',
    'America/Santiago',
];
const instants = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2029, 0) });

test.each(zones)('%s reads the same date and clock as luxon, and converts back', (name) => {
    const zone = createZone(name);
    fc.assert(
        fc.property(instants, (time) => {
            const expected = DateTime.fromMillis(time, { zone: name });
            expect(zone.dateOf(time)).toBe(expected.toISODate());
            expect(zone.minutesOf(time)).toBe(expected.hour * 60 + expected.minute);
            expect(zone.toWall(zone.fromWall(zone.toWall(time)))).toBe(zone.toWall(time));
        }),
        { seed: 1 },
    );
});

test('days are 23 and 25 hours long when the clocks change', () => {
    const berlin = createZone('Europe/Berlin');
    expect(berlin.at('2027-03-29') - berlin.at('2027-03-28')).toBe(23 * HOUR);
    expect(berlin.at('2027-11-01') - berlin.at('2027-10-31')).toBe(25 * HOUR);
});

test('a skipped clock reading moves forward, and a repeated one is its first', () => {
    const berlin = createZone('Europe/Berlin');
    expect(berlin.at('2027-03-28', 150)).toBe(Date.parse('2027-03-28T03:30+02:00'));
    expect(berlin.at('2027-10-31', 150)).toBe(Date.parse('2027-10-31T02:30+02:00'));
});

test('the clock setting wins over the locale', () => {
    const zone = createZone('UTC');
    const afternoon = Date.UTC(2027, 4, 11, 15, 30);
    expect(createFormats('en-US', true, zone).time(afternoon)).toBe('15:30');
    expect(createFormats('en-US', false, zone).time(afternoon)).toMatch(/^3:30\sPM$/);
});
