import fc from 'fast-check';
import { OPEN_MS } from '@/timeline/breakOpen/beats';
import { CARD_ENTRY, PILL_HEIGHT, poseAt, progressOfSlide } from '@/timeline/breakOpen/cardPose';

const MOTIONS = ['shatter', 'scale', 'fade', 'slide'];
const card = { height: 400, toCore: -200, travel: 416 };
const AT_REST = { scale: 1, translateY: 0, rolledUp: 0, roundness: 0, heat: 0, titleHeat: 0, outline: 0 };
const near = (values) =>
    Object.fromEntries(Object.entries(values).map(([key, n]) => [key, expect.closeTo(n)]));
const progress = fc.double({ min: 0, max: 1, noNaN: true });

test.each(MOTIONS)('%s is invisible up to the entry, and at rest at the end', (motion) => {
    for (const early of [0, 0.2, CARD_ENTRY]) expect(poseAt(early, motion, card).opacity).toBe(0);
    expect(poseAt(1, motion, card)).toMatchObject(near({ ...AT_REST, opacity: 1 }));
});

test('a card that has not been measured yet still ends at rest', () => {
    const unmeasured = { ...card, height: 0 };
    expect(poseAt(1, 'shatter', unmeasured)).toMatchObject(near({ ...AT_REST, opacity: 1 }));
});

test('the title leaves the core white-hot, is full size but still glowing at 400 ms, and cools after the face', () => {
    const born = poseAt(CARD_ENTRY, 'shatter', card);
    expect([born.heat, born.titleHeat]).toEqual([1, 1]);
    expect(born.translateY + (PILL_HEIGHT * born.scale) / 2).toBeCloseTo(card.toCore);

    const readable = poseAt(400 / OPEN_MS, 'shatter', card);
    expect(readable.opacity).toBe(1);
    expect(readable.scale).toBeGreaterThan(0.85);
    expect(readable.titleHeat).toBeGreaterThan(readable.heat);
});

test('by 500 ms the card has unrolled past the middle of its main button', () => {
    const { rolledUp, scale } = poseAt(500 / OPEN_MS, 'shatter', { ...card, height: 500 });
    expect(rolledUp).toBeLessThan(36);
    expect(scale).toBeGreaterThan(0.99);
});

test('a closing card does not heat up again', () => {
    expect(poseAt(0.42, 'shatter', card, 1)).toMatchObject({ heat: 0, titleHeat: 0 });
});

test('the card only ever grows and descends as it opens', () => {
    fc.assert(
        fc.property(progress, progress, (a, b) => {
            const [early, late] = [Math.min(a, b), Math.max(a, b)].map((at) => poseAt(at, 'shatter', card));
            expect(late.scale).toBeGreaterThanOrEqual(early.scale - 1e-9);
            expect(late.rolledUp).toBeLessThanOrEqual(early.rolledUp + 1e-9);
            expect(late.translateY).toBeGreaterThanOrEqual(early.translateY - 1);
        }),
        { seed: 3 },
    );
});

test('Power Saver has no glow, and Reduce motion changes nothing but opacity', () => {
    fc.assert(
        fc.property(progress, (at) => {
            expect(poseAt(at, 'scale', card)).toMatchObject(near({ heat: 0, outline: 0, rolledUp: 0 }));
            expect(poseAt(at, 'fade', card)).toMatchObject(near(AT_REST));
        }),
        { seed: 3 },
    );
    expect(poseAt(0.5, 'scale', card).scale).toBeLessThan(0.95);
});

test('a dragged card is exactly as far down as the finger', () => {
    for (const points of [1, 120, 400])
        expect(poseAt(1 + progressOfSlide(points, card), 'slide', card).translateY).toBeCloseTo(points);
});
