import fc from 'fast-check';
import { cameraFor, project } from '@/timeline/camera/camera';
import { isFlick, timeDragged, turned, zoomed } from '@/timeline/camera/motion';
import { timeAt, unitsPerMs } from '@/timeline/camera/view';
import { anyView, check, OPENING_VIEW, PHONE } from '../support/timeline';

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

test('a flick is a swipe that is brief and fast, however far it goes', () => {
    expect([isFlick(100, 1800), isFlick(190, 2000), isFlick(240, 2000), isFlick(100, 150)]).toEqual([
        true,
        true,
        false,
        false,
    ]);
});
