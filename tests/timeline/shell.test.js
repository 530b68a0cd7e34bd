import fc from 'fast-check';
import { Triangle, Vector3 } from 'three';
import shells from '@/scene/breakOpen/shells.json';
import { seedOf } from '@/timeline/breakOpen/course';
import { ROW_TEXELS, SHELL } from '@/timeline/breakOpen/shellFormat';
import { shellPoseOf, tiltOf, traitOf } from '@/timeline/breakOpen/shellPose';
import { stageAbove, stageFor } from '@/timeline/breakOpen/stage';
import { cameraFor } from '@/timeline/camera/camera';
import { shapeOf } from '@/timeline/layout/capsule';
import { capsuleOf } from '@/timeline/layout/layout';
import { bakePattern } from '../../scripts/shells/bake';
import { onShell, signedArea } from '../../scripts/shells/surface';
import { anyView, anyViewport, check, eventAt, scheduleOf } from '../support/timeline';

const rows = Array.from({ length: SHELL.PATTERNS }, (_, row) =>
    shells.slice(row * ROW_TEXELS * 4, (row + 1) * ROW_TEXELS * 4),
);

/** Reads a row as the vertex shader does. */
function wedgesOf(row) {
    const pointAt = (texel) => new Vector3().fromArray(row, 4 * texel).divideScalar(SHELL.UNIT);
    return Array.from({ length: SHELL.OUTLINE_TEXELS - 1 }, (_, texel) => texel)
        .filter((texel) => row[4 * texel + 3] > 0)
        .map((texel) => {
            const piece = Math.floor(row[4 * texel + 3] / SHELL.INSET_STEPS);
            return {
                piece,
                from: pointAt(texel),
                to: pointAt(texel + 1),
                center: pointAt(SHELL.OUTLINE_TEXELS + 3 * piece),
            };
        });
}

function areaOf({ center, from, to }) {
    const at = (corner, ring) => onShell(center.clone().lerp(corner, ring / 5));
    return [0, 1, 2, 3, 4].reduce(
        (sum, ring) =>
            sum +
            new Triangle(at(from, ring), at(from, ring + 1), at(to, ring + 1)).getArea() +
            new Triangle(at(from, ring), at(to, ring + 1), at(to, ring)).getArea(),
        0,
    );
}

test.each(rows.map((row, index) => [index, row]))(
    'pattern %d tiles the capsule with at least 60 pieces',
    (_, row) => {
        const wedges = wedgesOf(row);
        expect(new Set(wedges.map(({ piece }) => piece)).size).toBeGreaterThanOrEqual(60);

        const edges = new Set(wedges.map(({ from, to }) => [...from, ...to].join()));
        expect(edges.size).toBe(wedges.length);
        expect(wedges.filter(({ from, to }) => !edges.has([...to, ...from].join()))).toEqual([]);
        expect(wedges.filter(({ center, from, to }) => signedArea(center, from, to) <= 0)).toEqual([]);

        const wholeArea = 4 * Math.PI * (1 + SHELL.HALF_LENGTH);
        expect(wedges.reduce((sum, wedge) => sum + areaOf(wedge), 0) / wholeArea).toBeCloseTo(1, 2);
    },
);

test('the baked shells come from the script, and stay under 600 kB', () => {
    expect(rows).toContainEqual(bakePattern(1));
    expect(JSON.stringify(shells).length).toBeLessThan(600_000);
});

test('occurrences of one series break in different ways', () => {
    const seeds = Array.from({ length: 100 }, (_, day) => seedOf(`standup@${day}`));
    expect(new Set(seeds.map((seed) => seed % SHELL.PATTERNS)).size).toBe(SHELL.PATTERNS);
    expect(new Set(seeds.map((seed) => traitOf(seed, 3))).size).toBe(100);
});

const anyTouch = fc.record({ along: fc.constantFrom(0, 0.3, 1), across: fc.constantFrom(-1, 0, 0.6) });
const stageOn = ({ width, height, safeTop }) => stageFor({ width, height, top: safeTop });

test('at progress 0 the shell has the place, length and radius of any capsule', () => {
    check(anyView, anyViewport, anyTouch, fc.constantFrom(0, 1, 30, 900), (view, viewport, touch, hours) => {
        const camera = cameraFor(view.yawDeg, viewport);
        const shape = shapeOf(capsuleOf(scheduleOf([eventAt('a', -hours / 2, hours)]).timed[0]), view);
        const { matrix, before, after } = shellPoseOf(
            { progress: 0, touch, calm: 0 },
            tiltOf(5),
            shape,
            camera,
            stageOn(viewport),
        );
        const inWorld = (x, y) =>
            new Vector3(x, y, 0).applyMatrix4(matrix).applyMatrix4(camera.view.clone().invert());
        expect(inWorld(-before, 0).distanceTo(new Vector3(shape.from, shape.y, shape.z))).toBeLessThan(1e-6);
        expect(inWorld(after, 0).distanceTo(new Vector3(shape.to, shape.y, shape.z))).toBeLessThan(1e-6);
        expect(inWorld(0, 1).distanceTo(inWorld(0, 0))).toBeCloseTo(shape.radius, 6);
    });
});

test('the halo ends above a card of any ordinary height', () => {
    check(anyViewport, fc.constantFrom(0.42, 0.5, 0.7), (viewport, share) => {
        const cardTop = viewport.height * share;
        expect(
            stageAbove(stageOn(viewport), viewport.safeTop, cardTop, { progress: 1, calm: 0 }).bottom,
        ).toBeLessThanOrEqual(cardTop);
    });
});
