import fc from 'fast-check';
import { cameraFor, floorAt, project, stretchOnScreen } from '@/timeline/camera/camera';
import { middleOf, pick, silhouettesOf } from '@/timeline/camera/silhouettes';
import { layOut } from '@/timeline/layout/layout';
import { timedTracks } from '@/timeline/layout/tracks';
import {
    anyEvents,
    anyView,
    anyViewport,
    check,
    eventAt,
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
