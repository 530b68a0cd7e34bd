import fc from 'fast-check';
import { layOutMiniRuler } from '@/events/time/miniRuler';
import { DAY, MINUTE } from '@/Limits';

/** All in minutes, counted from the start of the event. */
const layOut = (now, length, reminders = [], width = 300) =>
    layOutMiniRuler({
        range: { start: 0, end: length * MINUTE },
        now: now * MINUTE,
        reminders: reminders.map((minutes) => minutes * MINUTE),
        width,
        capsuleWidth: 150,
        labelWidths: { now: 28, start: 36, end: 36 },
    });

test('it is to scale when that fits, and shows the reminders still to come', () => {
    const { capsule, now, bells, skipped } = layOut(-25, 90, [-60, -10]);
    const pointsPerMinute = (capsule.to - capsule.from) / 90;
    expect(capsule.from - now).toBeCloseTo(25 * pointsPerMinute);
    expect(bells).toEqual([expect.closeTo(capsule.from - 10 * pointsPerMinute)]);
    expect(skipped).toBeNull();
});

test('five minutes before a long event, now still stands clear of it', () => {
    const { capsule, now, skipped } = layOut(-5, 480);
    expect(capsule.from - now).toBeGreaterThan(20);
    expect(skipped).toBeNull();
});

test('the wait for next year is skipped, and the event keeps its room', () => {
    const { capsule, now, bells, skipped } = layOut(-525_600, 60, [-10]);
    expect(capsule.to - capsule.from).toBe(150);
    expect(skipped).toEqual({ from: now, to: bells[0] });
});

test('now moves through a running event, and follows one that has ended', () => {
    expect(layOut(30, 120)).toMatchObject({ capsule: { from: 0, to: 300 }, now: 75 });
    expect(layOut(5, 120).nowLabelled).toBe(false);
    const { capsule, now } = layOut(200, 120);
    expect(now).toBeGreaterThan(capsule.to);
});

test('everything stays on the ruler, in order and apart', () => {
    const year = (365 * DAY) / MINUTE;
    const minutes = fc.oneof(fc.integer({ min: -300, max: 300 }), fc.integer({ min: -year, max: year }));
    const reminders = fc.array(minutes, { maxLength: 8 }).map((list) => list.sort((a, b) => a - b));
    fc.assert(
        fc.property(
            minutes,
            minutes,
            reminders,
            fc.integer({ min: 220, max: 470 }),
            (at, length, times, width) => {
                const { capsule, now, bells, ticks } = layOut(at, Math.abs(length), times, width);
                for (const x of [capsule.from, capsule.to, now, ...bells, ...ticks]) {
                    expect(x).toBeGreaterThanOrEqual(-1e-6);
                    expect(x).toBeLessThanOrEqual(width + 1e-6);
                }
                expect(capsule.to - capsule.from).toBeGreaterThanOrEqual(150);
                if (at >= 0) return expect(bells).toEqual([]);
                const row = [now, ...bells, capsule.from];
                row.slice(1).forEach((x, index) => expect(x - row[index]).toBeGreaterThan(14));
            },
        ),
        { seed: 4, numRuns: 500 },
    );
});
