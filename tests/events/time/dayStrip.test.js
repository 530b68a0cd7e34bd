import fc from 'fast-check';
import { layOutDayStrip } from '@/events/time/dayStrip';
import { textWidth } from '@/events/words/textWidth';
import { MINUTE } from '@/Limits';
import { eventFrom, viewpointAt } from '../../support/wording';

const ROOM = { width: 330, fontSize: 11 };

const at = (from, to, fields) => eventFrom(`2027-05-11T${from}`, `2027-05-11T${to}`, { id: from, ...fields });
const stripOf = (event, others = [], viewpoint = viewpointAt()) =>
    layOutDayStrip(event, [event, ...others], ROOM, viewpoint);
const textsOf = ({ labels }) => labels.map(({ text }) => text);

test('the event, its neighbours, the hours and now are drawn to one scale', () => {
    const { own, marks, labels, now, duration } = stripOf(at('11:00', '12:00'), [at('12:30', '13:00')]);
    const xAt = (hours) => expect.closeTo(own.from + (hours - 11) * (own.to - own.from));
    expect(marks).toMatchObject([{ from: xAt(12.5), to: xAt(13), lane: 0, clashes: false }]);
    expect(labels).toContainEqual({ text: '12:00', x: xAt(12) });
    expect(now).toEqual(xAt(10 + 35 / 60));
    expect(duration).toMatchObject({ text: '1 hour', inside: true });
});

test('an overlap is a clash unless it is declined or cancelled, and one that only touches is none', () => {
    const others = [
        at('10:00', '11:00'),
        at('11:00', '11:20', { id: 'no', reply: 'no' }),
        at('11:25', '11:40', { status: 'cancelled' }),
        at('11:45', '12:30'),
    ];
    const { marks } = stripOf(at('11:00', '12:00'), others);
    expect(Object.fromEntries(marks.map(({ event, lane, clashes }) => [event.id, [lane, clashes]]))).toEqual({
        '10:00': [0, false],
        no: [1, false],
        '11:25': [1, false],
        '11:45': [1, true],
    });
});

test('a gap runs to the nearest event that takes time', () => {
    const others = [at('13:00', '13:45'), at('16:00', '16:10', { reply: 'no' }), at('16:30', '17:00')];
    expect(stripOf(at('15:00', '15:45'), others).gaps).toMatchObject([
        { side: 'before', length: '1 h 15 min' },
        { side: 'after', length: '45 min' },
    ]);
    expect(stripOf(at('15:00', '15:45'), [at('14:00', '15:10')]).gaps).toEqual([]);
});

test('a long or an all-day event gets a strip of days', () => {
    const conference = eventFrom('2027-05-12T00:00', '2027-05-15T00:00');
    expect(textsOf(stripOf(conference))).toEqual(['Tue', 'Wed', 'Thu', 'Fri', 'Sat']);
    const { own } = stripOf(eventFrom('2027-05-11', '2027-05-11'));
    expect([own.from, own.to]).toEqual([expect.closeTo(110), expect.closeTo(220)]);
});

test('the hour that the clocks skip has no label and no room', () => {
    // 01:00 in winter to 04:00 in summer.
    const strip = stripOf(eventFrom('2027-03-28T02:00', '2027-03-28T04:00'));
    const xOf = (text) => strip.labels.find((label) => label.text === text)?.x;
    expect([strip.duration.text, xOf('02:00')]).toEqual(['2 hours', undefined]);
    expect(xOf('03:00') - xOf('01:00')).toBeCloseTo(xOf('04:00') - xOf('03:00'));
});

test('for any event and time, it is in view, and no label leaves the strip or meets another', () => {
    const { now } = viewpointAt();
    const length = fc.oneof(fc.nat(300), fc.nat(3000), fc.nat(600_000));
    const iso = (minutes) => new Date(now + minutes * MINUTE).toISOString();
    const holds = (start, minutes, clock24) => {
        const event = { ...eventFrom(), startDate: iso(start), endDate: iso(start + minutes) };
        const { own, labels } = stripOf(event, [], viewpointAt(undefined, { clock24 }));
        expect(own.from >= 0 && own.to <= ROOM.width && own.to > own.from).toBe(true);
        const edges = labels.flatMap(({ x, text }) =>
            [-0.5, 0.5].map((side) => x + side * textWidth(text, 11)),
        );
        const inOrder = [0, ...edges, ROOM.width];
        expect(inOrder).toEqual([...inOrder].sort((a, b) => a - b));
    };
    fc.assert(fc.property(fc.integer({ min: -2000, max: 2000 }), length, fc.boolean(), holds), {
        seed: 13,
        numRuns: 300,
    });
});
