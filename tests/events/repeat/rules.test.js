import fc from 'fast-check';
import { beginSeries } from '@/events/repeat/begin';
import { ruleOf } from '@/events/repeat/rule';
import { ruleBefore, startsBetween } from '@/events/repeat/series';
import { movedTo } from '@/events/repeat/span';
import { split, tailOf } from '@/events/repeat/split';
import { DAY, HOUR } from '@/Limits';
import { expand, zoneNamed } from '../../support/phones/expand';

const berlin = zoneNamed('Europe/Berlin');
const hourFrom = (start) => ({ start, end: start + HOUR, allDay: false });
const tuesday = hourFrom(berlin.at('2027-05-04', 18 * 60));
const seriesWith = (rule) => ({ first: tuesday, rule, zone: berlin });
const read = (rule) => ruleOf(seriesWith(rule));

test.each([
    'FREQ=WEEKLY;WKST=SU;BYDAY=TU,TH;',
    'freq=daily;interval=2',
    'FREQ=MONTHLY;BYMONTHDAY=4',
    'FREQ=YEARLY;BYMONTH=5;BYMONTHDAY=4',
])('%s can be edited', (rule) => expect(read(rule)).not.toHaveProperty('foreign'));

test.each([
    'FREQ=MONTHLY;BYDAY=1TU',
    'FREQ=MONTHLY;BYDAY=MO,TU;BYSETPOS=-1',
    'FREQ=MONTHLY;BYMONTHDAY=4,20',
    'FREQ=YEARLY;BYMONTHDAY=4',
    'FREQ=DAILY;BYDAY=MO,TU',
    'FREQ=WEEKLY;BYMONTH=5',
    'FREQ=HOURLY',
    'FREQ=DAILY;INTERVAL=100',
    'FREQ=DAILY;COUNT=1000',
])('%s is foreign and kept whole', (rule) => expect(read(rule).foreign).toBe(rule));

test.each(['', 'nonsense', 'FREQ=DAILY;UNTIL=soon', 'FREQ=DAILY\nFREQ=WEEKLY'])('%j is unreadable', (rule) =>
    expect(read(rule).foreign).toBe(''),
);

test.each([
    ['20270518T160000Z', '2027-05-18'],
    ['20270518T155959Z', '2027-05-17'],
    ['20270518T180000', '2027-05-18'],
    ['20270518', '2027-05-18'],
])('a series at 18:00 until %s has %s as its last day', (until, endDate) => {
    expect(read(`FREQ=DAILY;UNTIL=${until}`).endDate).toBe(endDate);
});

test('a start that is off the rule is an occurrence and uses up one of the count', () => {
    const starts = startsBetween(seriesWith('FREQ=WEEKLY;BYDAY=FR;COUNT=2'), 0, tuesday.start + 30 * DAY);
    expect(starts.map(berlin.dateOf)).toEqual(['2027-05-04', '2027-05-07']);
});

test('a rule that names its hours cannot be moved to another', () => {
    const edit = { cut: tuesday.start, from: tuesday, to: hourFrom(tuesday.start + HOUR), userZone: berlin };
    expect(() => tailOf(seriesWith('FREQ=DAILY;BYHOUR=18'), edit)).toThrow('custom repeat');
});

const anySeries = fc
    .record({
        zone: fc.constantFrom('Europe/Berlin', 'America/Santiago', 'Asia/Kathmandu').map(zoneNamed),
        date: fc.constantFrom('2027-01-31', '2027-03-20', '2027-08-29', '2028-02-29'),
        minutes: fc.constantFrom(null, 90, 540, 1425),
        frequency: fc.constantFrom('daily', 'weekly', 'monthly', 'yearly'),
        interval: fc.integer({ min: 1, max: 3 }),
        days: fc.option(fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 })),
        end: fc.constantFrom({}, { occurrence: 1 }, { occurrence: 12 }, { endDate: '2028-04-30' }),
    })
    .map(({ zone, date, minutes, frequency, interval, days, end }) => {
        const midnight = Date.parse(date);
        const span = minutes
            ? hourFrom(zone.at(date, minutes))
            : { start: midnight, end: midnight + DAY, allDay: true };
        const daysOfWeek = frequency === 'weekly' ? days : null;
        const rule = { frequency, interval, daysOfWeek, endDate: null, occurrence: null, ...end };
        return { rule, series: beginSeries(span, rule, zone) };
    });
const HORIZON = Date.UTC(2029, 5);
const startsOf = (series) => startsBetween(series, 0, HORIZON);

test('a rule reads back as it was written, and expands as a day-by-day walk does', () => {
    fc.assert(
        fc.property(anySeries, ({ rule, series }) => {
            const { first, zone } = series;
            expect(ruleOf(series)).toEqual(rule);
            expect(startsOf(series)).toEqual(
                expand(first.start, first.allDay ? 'UTC' : zone.name, series.rule, HORIZON),
            );
        }),
        { seed: 1 },
    );
});

test('the two halves of a split are together the whole series', () => {
    fc.assert(
        fc.property(anySeries, fc.nat(20), ({ series }, pick) => {
            const whole = startsOf(series);
            const cut = whole[pick % whole.length];
            const from = movedTo(series.first, cut);
            const head = ruleBefore(series, cut);
            const tail = tailOf(series, { cut, from, to: from, userZone: series.zone });
            expect([...(head ? startsOf({ ...series, rule: head }) : []), ...startsOf(tail)]).toEqual(whole);
        }),
        { seed: 1 },
    );
});

test('a window far into a series holds what a walk from its start finds there', () => {
    fc.assert(
        fc.property(anySeries, fc.nat(400), ({ series }, days) => {
            const from = series.first.start + days * DAY;
            expect(startsBetween(series, from, HORIZON)).toEqual(
                startsOf(series).filter((start) => start >= from),
            );
        }),
        { seed: 1 },
    );
});

test('the work of a split grows no faster than its deleted days', () => {
    function clockReadings(count) {
        const fromWall = jest.fn(berlin.fromWall);
        const series = { ...seriesWith('FREQ=DAILY;COUNT=900'), zone: { ...berlin, fromWall } };
        const deleted = expand(
            tuesday.start,
            berlin.name,
            `FREQ=DAILY;INTERVAL=2;COUNT=${count + 1}`,
            Infinity,
        ).slice(1);
        const edit = {
            cut: tuesday.start,
            from: tuesday,
            to: hourFrom(tuesday.start + HOUR),
            userZone: berlin,
        };
        const { exceptions } = split(
            series,
            edit,
            deleted.map((original) => ({ original, span: null })),
        );
        expect(exceptions.map(({ start }) => start)).toEqual(deleted.map((start) => start + HOUR));
        return fromWall.mock.calls.length;
    }
    for (const count of [30, 300]) expect(clockReadings(count)).toBeLessThanOrEqual(7 * count);
});
