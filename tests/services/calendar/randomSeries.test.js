import fc from 'fast-check';
import { repeatDates } from '@/events/repeat/repeatDates';
import { DAY, HOUR, MINUTE } from '@/Limits';
import { remind, rule, setUp, STORES } from '../../support/phones';
import { expand, stamp, zoneNamed } from '../../support/phones/expand';
import { me, plant, plantException, PRODUCT } from '../../support/phones/planted';

// Series as other apps leave them, judged against a list of occurrences that this file works out by itself.

const ZONES = ['Europe/Berlin', 'America/Los_Angeles', 'Asia/Tokyo'];
const CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const RUNS = Number(process.env.RANDOM_WRITE_RUNS ?? 150);
/** Stale exceptions and EXDATEs lie this far off an occurrence, so a series that is moved comes upon them. */
const NUDGE = 50 * MINUTE;
const OWN_ALARM = -7;
/** After the last occurrence of any series here. */
const HORIZON = Date.parse('2028-07-01');

const weekdays = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1, maxLength: 3 });
const weeklyText = (days, interval, weekStart) =>
    `FREQ=WEEKLY;INTERVAL=${interval};BYDAY=${days.map((day) => CODES[day])};WKST=${CODES[weekStart]}`;
const anySeries = fc.record({
    pattern: fc.oneof(
        fc.constantFrom(
            'FREQ=DAILY',
            'FREQ=DAILY;INTERVAL=3',
            'FREQ=WEEKLY',
            'FREQ=MONTHLY',
            'FREQ=MONTHLY;BYDAY=-1FR',
        ),
        fc.tuple(weekdays, fc.constantFrom(1, 2, 2), fc.nat(6)).map((parts) => weeklyText(...parts)),
    ),
    count: fc.integer({ min: 3, max: 8 }),
    endsByDate: fc.boolean(),
    day: fc.integer({ min: 5, max: 31 }),
    minutes: fc.constantFrom(540, 1110, 1410),
    timeZone: fc.constantFrom(...ZONES),
    invited: fc.constantFrom(false, false, false, false, true),
    stale: fc.array(
        fc.record({
            as: fc.constantFrom('exdate', 'row', 'cancelled'),
            pick: fc.nat(7),
            by: fc.constantFrom(-NUDGE, NUDGE),
        }),
        { maxLength: 2 },
    ),
});
const anyStep = fc.record({
    pick: fc.nat(20),
    scope: fc.constantFrom('this', 'following'),
    kind: fc.constantFrom('delete', 'title', 'notes', 'alarms', 'hour', 'hour', 'length', 'day'),
    sign: fc.constantFrom(-1, 1),
});
const anyReshaping = fc.record({
    pick: fc.nat(20),
    by: fc.constantFrom(0, 0, -1, 1, 3),
    days: weekdays,
    weekStart: fc.nat(6),
});

const iso = (time) => new Date(time).toISOString();
const timesOf = (start, length) => ({ startDate: iso(start), endDate: iso(start + length) });
const startOf = (event) => Date.parse(event.startDate);
const originalOf = (event) => Date.parse(event.originalStart ?? event.startDate);
const lengthOf = (event) => Date.parse(event.endDate) - startOf(event);
const linesOf = (events) =>
    events
        .map(({ startDate, endDate, title, notes = null, alarms = [] }) =>
            JSON.stringify([startDate, endDate, title, notes, alarms]),
        )
        .sort();
const isStale = (event) => event.location === 'stale';
const isOwn = (value) =>
    Array.isArray(value) ? value[0]?.relativeOffsetMinutes === OWN_ALARM : value?.startsWith('own');
const follows = (event) => (other) =>
    other === event || (other.id === event.id && originalOf(other) > originalOf(event));

/** Stores the series, and gives the occurrences that it should have. */
function plantSeries(world, { pattern, count, endsByDate, day, minutes, timeZone, invited, stale }) {
    const start = zoneNamed(timeZone).at(`2027-03-${String(day).padStart(2, '0')}`, minutes);
    const starts = expand(start, timeZone, `${pattern};COUNT=${count}`, Infinity);
    const rrule = `${pattern};${endsByDate ? `UNTIL=${stamp(starts.at(-1))}` : `COUNT=${count}`}`;
    const off = (as) => stale.filter((one) => one.as === as).map(({ pick, by }) => starts[pick % count] + by);
    const id = plant(world, {
        ...{ start, rrule, timeZone },
        ...(invited && { organizer: PRODUCT, guests: [me('yes')] }),
        ...(world.phone?.provider && { columns: { exdate: off('exdate').map(stamp).join(',') || null } }),
    });
    const takesRows = Boolean(world.phone?.provider?.event(id)._sync_id) && !invited;
    const rows = takesRows ? [...new Set(off('row'))] : [];
    for (const original of rows) plantException(world, id, original, { columns: { eventLocation: 'stale' } });
    for (const original of takesRows ? off('cancelled') : []) {
        if (!rows.includes(original)) plantException(world, id, original, { columns: { eventStatus: 2 } });
    }
    return [...starts, ...rows].map((time) => ({ ...timesOf(time, HOUR), title: 'Meeting' }));
}

/** What is changed by itself gets a value that shows it. */
function changesFor({ kind, sign }, scope, event, index) {
    const own = scope === 'this';
    const label = `${own ? 'own' : 'all'} ${index}`;
    return {
        delete: null,
        title: { title: label },
        notes: { notes: label },
        alarms: { alarms: own && !event.reply ? remind(-OWN_ALARM, 20 + index) : remind(20 + index) },
        hour: timesOf(startOf(event) + sign * (own ? 7 * MINUTE : NUDGE), lengthOf(event)),
        length: timesOf(startOf(event), HOUR + (index + 1) * 2 * MINUTE + (own ? MINUTE : 0)),
        day: timesOf(startOf(event) + sign * 2 * DAY, lengthOf(event)),
    }[kind];
}

/** What a later occurrence becomes in a "following" edit. Only lengths that were changed by themselves are odd. */
function followed(other, event, changes, seriesZone, keepsDetached) {
    if (other.originalStart && keepsDetached) return other;
    if (!changes.startDate)
        return Object.keys(changes).some((name) => isOwn(other[name])) ? other : { ...other, ...changes };
    if (isStale(other) || startOf(other) !== originalOf(other)) return other;
    const moved = changes.startDate !== event.startDate;
    const shift = moved ? seriesZone.toWall(startOf(changes)) - seriesZone.toWall(originalOf(event)) : 0;
    const keepsLength = moved || (lengthOf(other) / MINUTE) % 2 === 1;
    return {
        ...other,
        ...timesOf(
            seriesZone.fromWall(seriesZone.toWall(startOf(other)) + shift),
            lengthOf(keepsLength ? other : changes),
        ),
    };
}

/** The reason that a write must be refused with, and those that it may be. */
function barsOf({ phone, userZone, series, wasCut }, before, event, changes, scope) {
    if (event.reply) {
        if (changes?.alarms) return { may: phone?.kit && /only your calendar app/ };
        return { must: (changes || scope === 'following') && /Somebody else/ };
    }
    if (scope === 'this') return {};
    const movedAway = userZone.dateOf(startOf(event)) !== userZone.dateOf(originalOf(event));
    if (movedAway || isStale(event) || (phone?.kit && event.originalStart))
        return { must: /another day|by itself/ };
    // A cut gives the series before it an end date.
    const passesEnd =
        (series.endsByDate || wasCut) &&
        before
            .filter(follows(event))
            .every((other) => isStale(other) || originalOf(other) < startOf(changes ?? event));
    const may = [
        before.some((other) => isStale(other) && originalOf(other) < originalOf(event)) && 'earlier event',
        changes?.startDate && series.pattern.includes('MONTHLY') && 'custom repeat|another date',
        changes && (changes.startDate || changes.recurrence) && phone?.kit && 'keep the weeks',
        passesEnd && 'end before',
    ].filter(Boolean);
    return { may: may.length > 0 && new RegExp(may.join('|')) };
}

/** Makes the write. False if it was rightly refused. */
async function attempt(world, before, event, changes, scope) {
    const { must, may } = barsOf(world, before, event, changes, scope);
    const write = changes ? world.store.update(event, changes, scope) : world.store.delete(event, scope);
    const refusal = await write.then(
        () => null,
        ({ message }) => message,
    );
    world.sync();
    if (must || refusal) {
        expect(refusal).toMatch(must || may || /^$/);
        expect(await world.list()).toEqual(before);
    }
    world.wasCut ||= !refusal && scope === 'following';
    return !refusal;
}

/** EventKit splits a series by itself, and decides what becomes of later exceptions when the times change. */
const eventKitDecides = ({ phone }, event) =>
    Object.keys(phone?.kit?.item(event.id)?.exceptions ?? {}).some(
        (original) => original > originalOf(event),
    );

async function play(world, step, index, tally) {
    const before = await world.list();
    const event = before[step.pick % before.length];
    if (!event) return;
    const scope = event.recurring && step.kind !== 'day' ? step.scope : 'this';
    const changes = changesFor(step, scope, event, index);
    const seriesZone = zoneNamed(world.series.timeZone);
    if (scope === 'following' && changes?.startDate) {
        // Another day is for `reshape`, and the small hours, which clocks skip, have tests of their own.
        const otherDay = world.userZone.dateOf(startOf(changes)) !== world.userZone.dateOf(startOf(event));
        if (otherDay || Math.abs(seriesZone.minutesOf(startOf(changes)) - 135) < 80) return;
    }
    const undecided = scope === 'following' && step.kind === 'hour' && eventKitDecides(world, event);
    if (!(await attempt(world, before, event, changes, scope))) return void tally.add('refused');
    tally.add(`${step.kind} ${scope}`);

    const inScope =
        event.reply && changes ? () => true : scope === 'this' ? (other) => other === event : follows(event);
    const after = linesOf(await world.list());
    const untouched = before.filter((other) => !inScope(other));
    if (undecided)
        return expect(after).toEqual(
            expect.arrayContaining(linesOf([...untouched, { ...event, ...changes }])),
        );
    const changed = (other) =>
        other === event
            ? { ...event, ...changes }
            : followed(other, event, changes, seriesZone, Boolean(world.phone?.kit));
    expect(after).toEqual(linesOf([...untouched, ...(changes ? before.filter(inScope).map(changed) : [])]));
}

/** Gives the following occurrences another day or rule. They must be those that the form has announced. */
async function reshape(world, { pick, by, days, weekStart }, tally) {
    const { store, userZone } = world;
    const before = await world.list();
    const event = before[pick % before.length];
    if (!event?.recurring) return;
    const recurrence = rule('weekly', {
        interval: 2,
        daysOfWeek: days,
        occurrence: 5,
        weekStart: store.keepsWeekStart ? weekStart : undefined,
    });
    const changes = by
        ? timesOf(userZone.fromWall(userZone.toWall(startOf(event)) + by * DAY), lengthOf(event))
        : { recurrence };
    const { repeat } = await store.refusals(event);
    const announced = repeat && repeatDates(event, changes, repeat, userZone);
    if (!(await attempt(world, before, event, changes, 'following'))) return;
    tally.add(by ? 'day following' : 'rule following');

    const rest = linesOf(await world.list());
    for (const line of linesOf(before.filter((other) => !follows(event)(other)))) {
        expect(rest).toContain(line);
        rest.splice(rest.indexOf(line), 1);
    }
    const dates = rest.map((line) => userZone.dateOf(Date.parse(JSON.parse(line)[0])));
    expect(announced).toEqual({ next: dates.slice(0, 4), total: dates.length, last: dates.at(-1) });

    const isPlain =
        !repeat.exceptions.length &&
        !world.series.pattern.includes('INTERVAL=2') &&
        world.series.timeZone === userZone.name;
    if (by || !isPlain) return;
    let wall = userZone.toWall(startOf(event));
    while (!days.includes(new Date(wall).getUTCDay())) wall += DAY;
    const text = `${weeklyText(days, 2, recurrence.weekStart ?? 1)};COUNT=5`;
    expect(dates).toEqual(expand(userZone.fromWall(wall), userZone.name, text, HORIZON).map(userZone.dateOf));
}

test.each(STORES)(
    '%s: each write leaves exactly the occurrences that it should',
    async (kind) => {
        const tally = new Set();
        await fc.assert(
            fc.asyncProperty(
                fc.constantFrom(...ZONES),
                anySeries,
                fc.array(anyStep, { minLength: 2, maxLength: 7 }),
                anyReshaping,
                async (zoneName, series, steps, reshaping) => {
                    const { list, ...rest } = setUp(kind, { zoneName });
                    const world = {
                        ...rest,
                        list: () => list('01-01', HORIZON),
                        series,
                        userZone: zoneNamed(zoneName),
                    };
                    const planted = plantSeries(world, series);
                    expect(linesOf(await world.list())).toEqual(linesOf(planted));
                    for (const [index, step] of steps.entries()) await play(world, step, index, tally);
                    await reshape(world, reshaping, tally);
                },
            ),
            { seed: 2027, numRuns: RUNS },
        );
        const writes = ['delete', 'title', 'alarms', 'hour', 'length', 'day'].flatMap((write) => [
            `${write} this`,
            `${write} following`,
        ]);
        expect([...tally]).toEqual(expect.arrayContaining([...writes, 'rule following', 'refused']));
    },
    RUNS * 1000,
);
