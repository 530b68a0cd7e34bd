import fc from 'fast-check';
import { createZone } from '@/events/time/zone';
import { DAY, HOUR } from '@/Limits';
import { cameraFor, project } from '@/timeline/camera/camera';
import {
    centerForMorning,
    centerLeadingWith,
    rangeInSight,
    snapped,
    suggestedStart,
    timeDragged,
    turned,
    zoomed,
} from '@/timeline/camera/motion';
import { timeAt, unitsPerMs } from '@/timeline/camera/view';
import { anyView, check, NOON, OPENING_VIEW, PHONE, scheduleOf, UTC } from '../support/timeline';

const anyFinger = fc.record({ x: fc.integer({ min: 0, max: 390 }), y: fc.integer({ min: 75, max: 774 }) });

test('a drag to the left is later, wherever it is made', () => {
    check(anyView, anyFinger, (view, finger) => {
        const units =
            timeDragged(view, cameraFor(view.yawDeg, PHONE), finger, { x: -100, y: 0 }) * unitsPerMs(view);
        expect(units).toBeGreaterThan(0.5);
    });
});

test('along the corridor, the floor follows the finger', () => {
    check(anyView, fc.integer({ min: -4, max: 4 }), (view, x) => {
        const camera = cameraFor(view.yawDeg, PHONE);
        const [from, to] = [project(camera, x, 0, 1), project(camera, x + 0.1, 0, 1)];
        expect(
            timeDragged(view, camera, from, { x: to.x - from.x, y: to.y - from.y }) * unitsPerMs(view),
        ).toBeCloseTo(-0.1, 2);
    });
});

test('a zoom stays within its limits, and keeps the time under the fingers', () => {
    check(anyView, fc.constantFrom(0.01, 0.9, 1.2, 100), (view, scale) => {
        const after = zoomed(view, scale, 3);
        expect(after.spanDays).toBeGreaterThanOrEqual(0.25);
        expect(after.spanDays).toBeLessThanOrEqual(14);
        expect(Math.abs(timeAt(after, 3) - timeAt(view, 3))).toBeLessThan(1);
    });
});

test('a turn stops at 60°, and turning back answers at once', () => {
    expect(turned(turned(OPENING_VIEW, 90), -5).yawDeg).toBe(55);
    expect(turned(OPENING_VIEW, -200).yawDeg).toBe(-60);
});

test('at any yaw, Today and a flick bring their time on screen', () => {
    check(anyView, (view) => {
        const morning = UTC.at('2027-06-10', 7 * 60);
        const journeys = [
            [NOON, centerLeadingWith(NOON, view)],
            [morning, centerForMorning('2027-06-10', view, scheduleOf([]), UTC)],
        ];
        for (const [time, centerTime] of journeys) {
            expect(
                rangeInSight({ ...view, centerTime }, cameraFor(view.yawDeg, PHONE)).start,
            ).toBeLessThanOrEqual(time);
        }
    });
});

test('times snap to the local clock', () => {
    const zone = createZone('Asia/Kathmandu');
    expect(snapped(zone.at('2027-06-09', 14 * 60 + 7), 15, zone)).toBe(zone.at('2027-06-09', 14 * 60));
    expect(snapped(zone.at('2027-06-09', 14 * 60 + 7), 30, zone, Math.ceil)).toBe(
        zone.at('2027-06-09', 14 * 60 + 30),
    );
});

test('"+" suggests the next half-hour, on the day in view', () => {
    expect(suggestedStart(OPENING_VIEW, NOON, UTC)).toBe(NOON + HOUR / 2);
    expect(suggestedStart({ ...OPENING_VIEW, centerTime: NOON + 3 * DAY + 7 * HOUR }, NOON, UTC)).toBe(
        NOON + 3 * DAY + HOUR / 2,
    );
});
