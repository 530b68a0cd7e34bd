import fc from 'fast-check';
import { HOUR, MINUTE } from '@/Limits';
import { cameraFor, floorAt, project, stretchOnScreen } from '@/timeline/camera/camera';
import { framed } from '@/timeline/camera/framing';
import { middleOf, pick, silhouettesOf } from '@/timeline/camera/silhouettes';
import { xOf } from '@/timeline/camera/view';
import { shapeOf } from '@/timeline/layout/capsule';
import { layOut } from '@/timeline/layout/layout';
import { timedTracks } from '@/timeline/layout/tracks';
import {
    anyEvents,
    anyView,
    anyViewport,
    check,
    eventAt,
    NOON,
    OPENING_VIEW,
    PHONE,
    scheduleOf,
} from '../support/timeline';

const silhouettes = (events, view = OPENING_VIEW, viewport = PHONE) =>
    silhouettesOf(layOut(scheduleOf(events), view), view, cameraFor(view.yawDeg, viewport));

test('at the opening yaw every lane shows the whole span, on any screen', () => {
    check(anyViewport, fc.constantFrom(50, -50), (viewport, yaw) => {
        for (const { z } of timedTracks.slice(0, 4)) {
            const { min, max } = stretchOnScreen(cameraFor(yaw, viewport), 0.4, z);
            expect(min).toBeLessThanOrEqual(-9.6);
            expect(max).toBeGreaterThanOrEqual(9.6);
        }
    });
});

test('the camera does not jump as it turns through side on', () => {
    const [before, after] = [-0.01, 0.01].map((yaw) => project(cameraFor(yaw, PHONE), 4, 0, 1));
    expect(Math.hypot(before.x - after.x, before.y - after.y)).toBeLessThan(0.5);
});

test('a point of the floor is found again under its place on screen', () => {
    check(anyView, anyViewport, fc.integer({ min: -9, max: 9 }), ({ yawDeg }, viewport, x) => {
        const camera = cameraFor(yawDeg, viewport);
        const found = floorAt(camera, project(camera, x, 0, 1));
        expect(found.x).toBeCloseTo(x, 5);
        expect(found.z).toBeCloseTo(1, 5);
    });
});

test('a tap on the middle of any capsule on screen picks it', () => {
    check(anyEvents, anyView, anyViewport, (events, view, viewport) => {
        const all = silhouettes(events, view, viewport);
        for (const silhouette of all)
            expect(pick(all, middleOf(silhouette)).capsule.key).toBe(silhouette.capsule.key);
    });
});

test('the smallest capsule is a 44 pt target, and no larger', () => {
    const all = silhouettes([eventAt('far', 11, 0)]);
    const { x, y } = middleOf(all[0]);
    expect(pick(all, { x: x - 21.5, y })).not.toBeNull();
    expect(pick(all, { x: x - 30, y })).toBeNull();
});

test('a tap says where along and across the capsule it fell', () => {
    const all = silhouettes([eventAt('long', -6, 12)], { ...OPENING_VIEW, yawDeg: 0 });
    const { y, z, radius } = all[0].shape;
    const at = project(cameraFor(0, PHONE), 2, y, z);
    const { touch } = pick(all, { x: at.x, y: at.y - radius * at.scale * 0.5 });
    expect(touch.x).toBeCloseTo(2, 1);
    expect(touch.across).toBeCloseTo(0.5, 1);
});

describe('position tells the truth', () => {
    /** How far a capsule's two ends lie beyond a time's line on the floor, on screen, in points. */
    function endsBeyond(time, capsule, view) {
        const camera = cameraFor(view.yawDeg, PHONE);
        const [left, right] = [-1, 1].map((z) => project(camera, xOf(view, time), 0, z));
        const beyond = ({ x, y }) =>
            ((x - left.x) * (right.y - left.y) - (y - left.y) * (right.x - left.x)) /
            Math.hypot(right.x - left.x, right.y - left.y);
        const { from, to, y, z, radius } = shapeOf(capsule, view);
        const outline = [from, to].flatMap((x) =>
            Array.from({ length: 90 }, (_, step) =>
                beyond(
                    project(camera, x + radius * Math.cos(step / 14), y + radius * Math.sin(step / 14), z),
                ),
            ),
        );
        return [Math.min(...outline), Math.max(...outline)];
    }
    const capsulesOf = (events, view) => layOut(scheduleOf(events), view).capsules;

    test('at 11:32 the Now line crosses the meeting of 11:30, and not the one that ended at 11:25', () => {
        const now = NOON - 28 * MINUTE;
        const events = [eventAt('over', -1, 25 / 60), eventAt('running', -0.5, 0.5)];
        const view = framed({ date: '2027-06-09', from: now }, 50, scheduleOf(events));
        const [over, running] = capsulesOf(events, view).map((capsule) => endsBeyond(now, capsule, view));
        expect([over, running].map(([near, far]) => near < 0 && far > 0)).toEqual([false, true]);
    });

    test('in every lane and at any depth, a capsule lies between its two ticks, within 2 pt of each', () => {
        check(fc.integer({ min: -22, max: 14 }), fc.constantFrom(0.5, 1, 2), (quarters, hours) => {
            const view = { ...OPENING_VIEW, spanDays: 0.5 };
            for (const capsule of capsulesOf(
                [...'abcd'].map((id) => eventAt(id, quarters / 4, hours)),
                view,
            )) {
                const gaps = [
                    endsBeyond(capsule.start, capsule, view)[0],
                    -endsBeyond(capsule.end, capsule, view)[1],
                ];
                expect(gaps.filter((gap) => gap <= 0 || gap > 2)).toEqual([]);
            }
        });
    });

    test.each([7, 14])('at %d days, a dinner from 21:00 to 23:00 stays before midnight', (spanDays) => {
        const view = { ...OPENING_VIEW, spanDays };
        const [dinner] = capsulesOf([eventAt('dinner', 9, 2)], view);
        expect(endsBeyond(NOON + 12 * HOUR, dinner, view)[1]).toBeLessThan(0.5);
    });
});
