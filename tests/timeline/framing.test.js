import { createZone } from '@/events/time/zone';
import { DAY, HOUR, MINUTE } from '@/Limits';
import { cameraFor } from '@/timeline/camera/camera';
import { framed, nextHalfHourOn, snapped } from '@/timeline/camera/framing';
import { rangeInSight } from '@/timeline/camera/motion';
import { around } from '@/timeline/camera/view';
import { anyView, check, eventAt, NOON, PHONE, scheduleOf, UTC } from '../support/timeline';

const date = '2027-06-09';

/** The hours of the day at which the span starts and ends. */
function hoursFramed(events, framing) {
    const { start, end } = around(framed({ date, ...framing }, 50, scheduleOf(events)), 0.5);
    return [start, end].map((time) => Math.round(((time - NOON) / HOUR + 12) * 10) / 10);
}

test.each([
    ['fills the span with what is left', -3, [eventAt('a', -2, 1), eventAt('b', 8, 1)], [8.4, 21.1]],
    ['takes at least 8 hours', 0, [eventAt('a', 1, 1)], [11.6, 19.6]],
    ['takes at most 24 hours', -11.9, [eventAt('a', 11, 1)], [-1.1, 22.9]],
    [
        'takes 12 hours when nothing is left',
        10,
        [eventAt('a', 0, 1), eventAt('tomorrow', 21, 1)],
        [21.4, 33.4],
    ],
    ['ignores an event that lasts all week', 0, [eventAt('a', -72, 168)], [11.4, 23.4]],
])('the rest of today %s', (_, hours, events, expected) => {
    expect(hoursFramed(events, { from: NOON + hours * HOUR })).toEqual(expected);
});

test.each([
    ['from its first event to its last', [eventAt('a', -3, 1), eventAt('b', 8, 1)], [8.4, 21.1]],
    ['by daytime, if it is empty', [], [7.4, 19.4]],
    ['within itself, if its one event is late', [eventAt('a', 11, 0.5)], [16.1, 24.1]],
    ['from the end of an event that began the night before', [eventAt('a', -14, 12)], [8.6, 16.6]],
])('a day is framed %s', (_, events, expected) => {
    expect(hoursFramed(events)).toEqual(expected);
});

test('at any span and yaw, now, a first event and a wanted event are brought on screen', () => {
    const schedule = scheduleOf([eventAt('first', -6, 1), eventAt('last', 9, 1)]);
    const including = { start: NOON + 9 * HOUR, end: NOON + 10 * HOUR };
    check(anyView, ({ spanDays, yawDeg }) => {
        for (const [framing, time] of [
            [{ from: NOON }, NOON],
            [{ spanDays }, NOON - 6 * HOUR],
            [{ spanDays, including }, including.start],
        ]) {
            const view = framed({ date, ...framing }, yawDeg, schedule);
            const { start, end } = rangeInSight(view, cameraFor(yawDeg, PHONE));
            expect([start <= time, time <= end, view.yawDeg]).toEqual([true, true, yawDeg]);
        }
    });
});

test('times snap to the local clock', () => {
    const zone = createZone('Asia/Kathmandu');
    expect(snapped(zone.at(date, 14 * 60 + 7), 15, zone)).toBe(zone.at(date, 14 * 60));
    expect(snapped(zone.at(date, 14 * 60 + 7), 30, zone, Math.ceil)).toBe(zone.at(date, 14 * 60 + 30));
});

test('the next half-hour is on the day asked for', () => {
    expect(nextHalfHourOn(date, NOON, UTC)).toBe(NOON + 30 * MINUTE);
    expect(nextHalfHourOn('2027-06-12', NOON, UTC)).toBe(NOON + 3 * DAY + 30 * MINUTE);
});
