import fc from 'fast-check';
import { UserError } from '@/events/UserError';
import { DAY, HOUR } from '@/Limits';
import { HOME, remind, rule, setUp, setZone, STORES, WORK } from '../../support/phones';
import { zoneNamed } from '../../support/phones/expand';
import { copyOf } from '../../support/phones/FakePhone';

const ZONES = ['Europe/Berlin', 'America/Los_Angeles', 'Asia/Tokyo', 'Australia/Lord_Howe'];
const RUNS = Number(process.env.RANDOM_WRITE_RUNS ?? 25);
// Europe, America and Australia all change their clocks in these weeks.
const WINDOW = ['02-01', '05-15'];

const rules = fc
    .tuple(
        fc.constantFrom('daily', 'weekly', 'weekly', 'monthly'),
        fc.integer({ min: 1, max: 2 }),
        fc.option(fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1, maxLength: 3 })),
        fc.oneof(
            fc.record({ occurrence: fc.integer({ min: 1, max: 8 }) }),
            fc.constantFrom({ endDate: '2027-04-12' }, {}),
        ),
    )
    .map(([frequency, interval, days, end]) =>
        rule(frequency, {
            interval: frequency === 'daily' && !end.occurrence ? interval + 3 : interval,
            daysOfWeek: frequency === 'weekly' ? days : null,
            ...end,
        }),
    );

const creates = fc.record({
    kind: fc.constant('create'),
    day: fc.integer({ min: 5, max: 28 }),
    clock: fc.constantFrom('', ' 00:15', ' 09:00', ' 09:00', ' 18:30', ' 23:45'),
    recurrence: fc.option(rules, { freq: 4 }),
    alarms: fc.constantFrom([], remind(10), remind(0, 60)),
});
const picks = { pick: fc.nat(30), scope: fc.constantFrom('this', 'following') };
const steps = fc.oneof(
    creates,
    fc.record({ kind: fc.constantFrom('delete', 'retitle', 'remind', 'allDay', 'calendar'), ...picks }),
    fc.record({
        kind: fc.constant('move'),
        by: fc.constantFrom(-DAY, -2 * HOUR, HOUR, DAY, 3 * DAY),
        ...picks,
    }),
    fc.record({ kind: fc.constant('repeat'), recurrence: fc.option(rules, { freq: 3 }), ...picks }),
    fc.record({ kind: fc.constantFrom('delete', 'retitle'), ...picks }),
    fc.record({ kind: fc.constant('travel'), zoneName: fc.constantFrom(...ZONES) }),
);

const lineOf = ({ calendarId, title, startDate, endDate, notes, alarms }) =>
    JSON.stringify([
        startDate,
        endDate,
        calendarId,
        title,
        notes,
        alarms.map((alarm) => alarm.relativeOffsetMinutes).sort(),
    ]);
const linesOf = (events) => events.map(lineOf).sort();
const originalStartOf = (event) => Date.parse(event.originalStart ?? event.startDate);

/** Removes each expected line once, and gives what is left. */
function without(lines, expected) {
    const rest = [...lines];
    for (const line of expected) {
        expect(rest).toContain(line);
        rest.splice(rest.indexOf(line), 1);
    }
    return rest;
}

function changesFor(step, event, world, label) {
    const shift = (date, by) => new Date(Date.parse(date) + by).toISOString().slice(0, date.length);
    const day = world.local(event.startDate).slice(0, 5);
    const by = event.allDay && Math.abs(step.by) < DAY ? DAY : step.by;
    return {
        retitle: () => ({ title: label }),
        remind: () => ({ alarms: remind(5, 45) }),
        allDay: () => world.dates(event.allDay ? `${day} 11:00` : day),
        calendar: () => ({ calendarId: event.calendarId === HOME ? WORK : HOME }),
        move: () => ({ startDate: shift(event.startDate, by), endDate: shift(event.endDate, by) }),
        repeat: () => ({ recurrence: step.recurrence }),
    }[step.kind]();
}

/** The model: what a write that worked may leave behind, judged from the listing alone. */
function expectOutcome({ step, event, changes, scope }, before, after, saved) {
    if (step.kind === 'create') {
        const added = without(linesOf(after), linesOf(before));
        expect(added.filter((line) => !line.includes(changes.notes))).toEqual([]);
        expect(added.filter((line) => line.startsWith(`["${saved.startDate}"`))).toHaveLength(1);
        return;
    }
    const inScope = before.filter(
        (other) =>
            other === event ||
            (scope === 'following' &&
                other.id === event.id &&
                originalStartOf(other) > originalStartOf(event)),
    );
    const rest = without(linesOf(after), linesOf(before.filter((other) => !inScope.includes(other))));
    const edited = lineOf({ ...event, ...changes });

    if (step.kind === 'delete') expect(rest).toEqual([]);
    // An occurrence may have these reminders by itself. Nothing is changed then, so nothing spreads.
    else if (step.kind === 'remind' && edited === lineOf(event)) expect(rest).toEqual(linesOf(inScope));
    else if (step.kind === 'repeat' && step.recurrence) {
        expect(rest.some((line) => line.startsWith(`["${saved.startDate}"`))).toBe(true);
    } else if (scope === 'this' || step.kind === 'repeat') {
        if (event.recurrence || step.kind !== 'repeat') expect(rest).toEqual([edited]);
    } else if (step.kind === 'retitle' || step.kind === 'remind') {
        const changedByItself = (other) => other !== event && other.originalStart;
        expect(rest.map((line) => JSON.parse(line)[0])).toEqual(
            inScope.map(({ startDate }) => startDate).sort(),
        );
        // What a later changed occurrence takes is judged in randomSeries.test.js.
        without(
            rest,
            linesOf(
                inScope.filter((other) => !changedByItself(other)).map((other) => ({ ...other, ...changes })),
            ),
        );
    } else {
        expect(rest).toContain(edited);
        // A move can take the last ones past an end date or out of the window, and a monthly one into a short month.
        const { occurrence, frequency, interval } = event.recurrence ?? {};
        const whole = occurrence && frequency !== 'monthly' && occurrence * interval < 6;
        if (whole) expect(rest.length).toBeGreaterThanOrEqual(inScope.length);
    }
}

/** Fails the write at each of its native calls in turn. It must then have happened wholly, or not at all. */
async function expectSafeUnderFailure(world, write, start, { calls, before, after }) {
    const { phone } = world;
    const now = async () => linesOf(await world.list(...WINDOW));
    const end = phone.data;
    for (let failing = 1; failing <= calls.length; failing++) {
        const isWrite = /update|delete|create|applyBatch/.test(calls[failing - 1]);
        for (const when of isWrite ? ['before', 'after'] : ['before']) {
            phone.data = copyOf(start);
            phone.calls = [];
            phone.fault = (_, number) => (number === failing ? when : null);
            const error = await write().then(
                () => null,
                (reason) => reason,
            );
            phone.fault = () => null;
            if (error) {
                expect(error).toBeInstanceOf(UserError);
                expect(error.message).not.toContain('native');
                const secondStep = calls
                    .slice(0, when === 'after' ? failing : failing - 1)
                    .filter((name) => name === 'update');
                if (secondStep.length && calls.lastIndexOf('update') > calls.indexOf('update')) {
                    // iOS needs two updates for a few edits. Stopped between them, nothing else may have changed.
                    without(await now(), world.outOfScope);
                    continue;
                }
                expect([before, after]).toContainEqual(await now());
                await write().catch((reason) => expect(reason).toBeInstanceOf(UserError));
            }
            expect(await now()).toEqual(after);
        }
    }
    phone.data = end;
}

async function play(world, step, label, tally) {
    const { store, phone } = world;
    if (step.kind === 'travel') return setZone(zoneNamed(step.zoneName).name);
    const before = await world.list(...WINDOW);
    const candidates = before.filter(({ startDate }) => startDate > '2027-02-20' && startDate < '2027-04-10');
    const event = candidates[step.pick % candidates.length];
    if (step.kind !== 'create' && !event) return;

    const scope = !event?.recurring ? 'this' : step.kind === 'repeat' ? 'following' : step.scope;
    let changes = {};
    let write = () => store.delete(event, scope);
    if (step.kind === 'create') {
        const { day, clock, recurrence, alarms } = step;
        changes = world.fields(`03-${String(day).padStart(2, '0')}${clock}`, {
            recurrence,
            alarms,
            notes: label,
        });
        write = () => store.create(changes);
    } else if (step.kind !== 'delete') {
        changes = changesFor(step, event, world, label);
        write = () => store.update(event, changes, scope);
    }

    const start = phone && copyOf(phone.data);
    if (phone) phone.calls = [];
    const outcome = await write().then(
        (saved) => ({ saved }),
        (error) => ({ error }),
    );
    const calls = phone?.calls.slice();
    const after = await world.list(...WINDOW);
    if (outcome.error) {
        expect(outcome.error.message).toMatch(
            /cannot move to another|end before its first|by itself|custom repeat|another day|another date|keep the weeks/,
        );
        return expect(after).toEqual(before);
    }

    expectOutcome({ step, event, changes, scope }, before, after, outcome.saved);
    tally[`${step.kind} ${scope}`] = true;
    if (!phone) return;
    world.outOfScope = linesOf(
        before.filter((other) => other.id !== event?.id || originalStartOf(other) < originalStartOf(event)),
    );
    await expectSafeUnderFailure(world, write, start, {
        calls,
        before: linesOf(before),
        after: linesOf(after),
    });
    if (phone.provider) {
        // The provider's cache of occurrences must hold what a fresh expansion gives.
        world.sync();
        phone.data.window = null;
        expect(linesOf(await world.list(...WINDOW))).toEqual(linesOf(after));
    }
}

test.each(STORES)(
    '%s: random writes change their scope and nothing else, wherever a native call fails',
    async (kind) => {
        const tally = {};
        await fc.assert(
            fc.asyncProperty(
                fc.constantFrom(...ZONES),
                fc.tuple(creates, creates),
                fc.array(steps, { minLength: 6, maxLength: 10 }),
                async (zoneName, opening, rest) => {
                    const world = setUp(kind, { zoneName });
                    for (const [index, step] of [...opening, ...rest].entries()) {
                        await play(world, step, `step ${index}.`, tally);
                    }
                },
            ),
            { seed: 2027, numRuns: RUNS },
        );
        for (const write of ['delete', 'retitle', 'move']) {
            expect(tally).toMatchObject({ [`${write} this`]: true, [`${write} following`]: true });
        }
    },
    RUNS * 4000,
);
