import { createFormats } from '@/events/time/formats';
import { createZone } from '@/events/time/zone';
import { DAY, HOUR, MINUTE } from '@/Limits';
import { cameraFor } from '@/timeline/camera/camera';
import { rangeHeading } from '@/timeline/labels/labelWords';
import { rulerStep, ticksIn } from '@/timeline/labels/ruler';
import { NOON, OPENING_VIEW, PHONE, UTC } from '../support/timeline';

const dayIn = (zone, date, nextDate) => ({ start: zone.at(date), end: zone.at(nextDate) });
const within = (range, ticks) => ticks.filter(({ time }) => time >= range.start && time < range.end);

test.each([
    [0.25, HOUR],
    [1, 3 * HOUR],
    [7, DAY],
    [14, 2 * DAY],
])('a span of %d days takes the smallest step that leaves 64 pt', (spanDays, step) => {
    expect(rulerStep({ ...OPENING_VIEW, spanDays }, cameraFor(50, PHONE))).toBe(step);
});

test.each([
    ['Europe/Berlin', '2027-03-28', '2027-03-29', 23],
    ['Europe/Berlin', '2027-10-31', '2027-11-01', 25],
    ['Asia/Kathmandu', '2027-06-09', '2027-06-10', 24],
    ['America/Santiago', '2027-09-05', '2027-09-06', 23],
])('in %s, %s has a tick on each of its hours and one date', (name, date, nextDate, hours) => {
    const zone = createZone(name);
    const day = dayIn(zone, date, nextDate);
    const ticks = within(day, ticksIn(day, HOUR, zone, 1));
    expect(ticks.filter(({ major }) => major).map(({ time }) => (time - day.start) / HOUR)).toEqual([
        ...Array(hours).keys(),
    ]);
    expect(ticks.map((tick) => tick.date).filter(Boolean)).toEqual([date]);
    expect(ticks.every(({ time }) => zone.toWall(time) % (15 * MINUTE) === 0)).toBe(true);
});

test.each([
    [0, ['2027-06-06', '2027-06-13']],
    [1, ['2027-06-07', '2027-06-14']],
])('weekly ticks fall on the first day of the week (%d)', (weekStart, dates) => {
    const fortnight = dayIn(UTC, '2027-06-02', '2027-06-16');
    const ticks = within(fortnight, ticksIn(fortnight, 7 * DAY, UTC, weekStart));
    expect(ticks.filter(({ major }) => major).map(({ date }) => date)).toEqual(dates);
});

test.each([
    ['en-GB', '2027-06-09', '2027-06-10', 'Wed 9 Jun'],
    ['en-GB', '2027-06-09', '2027-06-11', 'Wed 9 – Thu 10 Jun'],
    ['en-US', '2027-06-09', '2027-06-11', 'Wed Jun 9 – Thu 10'],
    ['en-GB', '2027-06-30', '2027-07-02', 'Wed 30 Jun – Thu 1 Jul'],
    ['en-GB', '2028-06-09', '2028-06-11', 'Fri 9 – Sat 10 Jun 2028'],
    ['en-GB', '2027-12-31', '2028-01-02', 'Fri 31 Dec 2027 – Sat 1 Jan 2028'],
])('in %s, the heading from %s up to %s is "%s"', (locale, from, to, heading) => {
    const text = rangeHeading(dayIn(UTC, from, to), NOON, UTC, createFormats(locale, true, UTC));
    expect(text.replaceAll('\u00A0', ' ')).toBe(heading);
});
