import fc from 'fast-check';
import { createFormats } from '@/events/time/formats';
import { cameraFor, project } from '@/timeline/camera/camera';
import { silhouettesOf } from '@/timeline/camera/silhouettes';
import { xOf } from '@/timeline/camera/view';
import { boxesMeet } from '@/timeline/labels/label';
import { planCaptions, planRuler } from '@/timeline/labels/planLabels';
import { rulerStep, ticksIn } from '@/timeline/labels/ruler';
import { layOut } from '@/timeline/layout/layout';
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
    UTC,
} from '../support/timeline';

const formats = createFormats('en-GB', true, UTC);

function finished(plan) {
    let step = plan.next();
    while (!step.done) step = plan.next();
    return step.value;
}

function labelsFor(events, view = OPENING_VIEW, viewport = PHONE, more = {}) {
    const camera = cameraFor(view.yawDeg, viewport);
    const layout = layOut(scheduleOf(events), view);
    const ticks = ticksIn(layout.window, rulerStep(view, camera), UTC, 1);
    const silhouettes = silhouettesOf(layout, view, camera);
    const scene = {
        view,
        camera,
        ticks,
        silhouettes,
        now: NOON,
        zone: UTC,
        formats,
        textScale: 1,
        reserved: null,
        ...more,
    };
    const { labels, room } = finished(planRuler(scene));
    return [...labels, ...finished(planCaptions(scene, room, []))].map(({ id, face, time, y, z, offset }) => {
        const at = project(camera, xOf(view, time), y, z);
        return { ...face, id, x: at.x + offset.x, y: at.y + offset.y };
    });
}

const textsOf = (labels, kind) => labels.filter((label) => label.kind === kind).map(({ text }) => text);

test('labels stay on screen, and never meet each other or a banner', () => {
    const reserved = { x: 30, y: 80, width: 260, height: 44 };
    check(anyEvents, anyView, anyViewport, fc.constantFrom(1, 1.4), (events, view, viewport, textScale) => {
        const labels = labelsFor(events, view, viewport, { textScale, reserved });
        const faults = labels.filter(
            (label, index) =>
                label.x < 0 ||
                label.x + label.width > viewport.width + 1e-6 ||
                label.y < viewport.sceneTop ||
                label.y + label.height > viewport.sceneBottom ||
                [reserved, ...labels.slice(0, index)].some((other) => boxesMeet(label, other)),
        );
        expect(faults).toEqual([]);
        expect(new Set(labels.map(({ id }) => id)).size).toBe(labels.length);
    });
});

test('on an ordinary day every capsule has its title', () => {
    const events = [
        eventAt('Swim', -3, 1),
        eventAt('Review', -1, 1.5),
        eventAt('Workshop', 2.5, 2.5),
        eventAt('Dentist', 2.75, 1),
        eventAt('Film', 8, 2, { title: ' ' }),
    ];
    expect(textsOf(labelsFor(events), 'title').sort()).toEqual([
        '(No title)',
        'Dentist',
        'Review',
        'Swim',
        'Workshop',
    ]);
});

test('in a fortnight no day of the span loses its date', () => {
    const days = textsOf(labelsFor([], { ...OPENING_VIEW, spanDays: 14 }), 'date').map((text) =>
        Number(text.match(/\d+/)[0]),
    );
    expect(days).toEqual(expect.arrayContaining([3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16]));
});

test('a "+N" carries its count', () => {
    expect(textsOf(labelsFor([...'abcdefg'].map((id) => eventAt(id, 0, 1))), 'count')).toEqual(['+3']);
});
