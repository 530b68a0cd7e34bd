import fc from 'fast-check';
import { STEP_MS } from '@/timeline/breakOpen/beats';
import {
    advanceWalk,
    hasArrived,
    headFor,
    isInSight,
    offsetOf,
    pull,
    walkFrom,
} from '@/timeline/breakOpen/walk';
import { check } from '../support/timeline';

const head = (walk, stop, direction) => headFor(walk, stop, direction, (other) => other === stop);

test.each([8, 16, 33])('with frames of %d ms, the new page is all but in place within 250 ms', (frameMs) => {
    const walk = walkFrom('a');
    head(walk, 'b', 1);
    let ms = 0;
    for (; ms + frameMs <= 250; ms += frameMs) advanceWalk(walk, frameMs);
    expect(walk.at).toBeGreaterThan(0.95);
    advanceWalk(walk, STEP_MS - ms + 0.01);
    expect(hasArrived(walk)).toBe(true);
});

test('a step back in mid-step turns round', () => {
    const walk = walkFrom('a');
    head(walk, 'b', 1);
    advanceWalk(walk, 100);
    head(walk, 'a', -1);
    expect(walk.goal).toBe(0);
});

test('where there is no event the page gives a little, and never changes', () => {
    const walk = walkFrom('a');
    pull(walk, 5);
    expect(offsetOf(walk)).toBeCloseTo(0.14);
});

test('a new step never moves the walk or replaces a stop that can be seen, and always gets there', () => {
    const anyStep = fc.tuple(
        fc.constantFrom(...'abcd'),
        fc.constantFrom(1, -1),
        fc.constantFrom(0, 16, 90, 400),
    );
    check(fc.array(anyStep, { minLength: 1, maxLength: 20 }), (steps) => {
        const walk = walkFrom('a');
        for (const [stop, direction, ms] of steps) {
            const seen = () => [walk.at, [...walk.stops].filter(([index]) => isInSight(walk, index))];
            const before = seen();
            head(walk, stop, direction);
            expect(seen()).toEqual(before);
            expect(walk.stops.get(walk.goal)).toBe(stop);
            advanceWalk(walk, ms);
        }
        advanceWalk(walk, 5 * STEP_MS);
        expect(hasArrived(walk)).toBe(true);
    });
});
