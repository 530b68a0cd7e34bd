import { impactAsync } from 'expo-haptics';
import fc from 'fast-check';
import * as reveal from '@/runtime/reveal';
import { usePreferences } from '@/state/preferences';
import { useSelection } from '@/state/selection';
import { capsuleOf } from '@/timeline/layout';
import { CARD_ENTRY } from '@/timeline/stage';
import { check, eventAt, scheduleOf } from '../support/timeline';

jest.mock('expo-haptics', () => ({
    ImpactFeedbackStyle: { Heavy: 'firm', Light: 'light' },
    impactAsync: jest.fn(),
}));

const capsules = scheduleOf([...'abcd'].map((id, index) => eventAt(id, index, 1))).timed.map((entry) =>
    capsuleOf(entry),
);
const haptics = () => impactAsync.mock.calls.flat();
const shownId = () => useSelection.getState().subject?.event.id;

/** Runs frames until nothing moves, and says how long that took. */
function finish(frameMs = 10) {
    let ms = frameMs;
    while (reveal.advanceReveal(frameMs)) ms += frameMs;
    return ms;
}

function reset() {
    reveal.closeReveal();
    reveal.settleReveal();
    usePreferences.setState({ displayMode: 'richVisuals', reduceMotion: false });
    impactAsync.mockReset().mockResolvedValue();
}
beforeEach(reset);

test.each([10, 33])('with frames of %d ms it opens in about 850 ms and closes in about 550', (frameMs) => {
    reveal.revealCapsule(capsules[0]);
    expect(Math.abs(finish(frameMs) - 850)).toBeLessThanOrEqual(frameMs);
    expect(useSelection.getState().phase).toBe('open');
    reveal.closeReveal();
    expect(Math.abs(finish(frameMs) - 550)).toBeLessThanOrEqual(frameMs);
    expect(useSelection.getState()).toEqual({ phase: 'closed', subject: null });
});

test('one firm haptic comes at the burst, and a light one at the seal', () => {
    reveal.revealCapsule(capsules[0]);
    reveal.advanceReveal(279);
    expect(haptics()).toEqual([]);
    reveal.advanceReveal(2);
    expect(haptics()).toEqual(['firm']);
    finish();
    reveal.closeReveal();
    finish();
    expect(haptics()).toEqual(['firm', 'light']);
});

test('scrubbing back and forth over the burst gives no more haptics', () => {
    reveal.revealCapsule(capsules[0]);
    finish();
    for (const progress of [0.1, 0.9, 0, 0.9, 0.2]) {
        reveal.scrubReveal(progress);
        reveal.advanceReveal(16);
    }
    reveal.releaseReveal(5);
    finish();
    expect(useSelection.getState().phase).toBe('open');
    expect(haptics()).toEqual(['firm']);
});

test('a failing haptic harms nothing', async () => {
    impactAsync.mockRejectedValue(new Error('No vibrator'));
    reveal.revealCapsule(capsules[0]);
    finish();
    await Promise.resolve();
    expect(useSelection.getState().phase).toBe('open');
});

test.each([
    [0.9, 0, 'open'],
    [0.9, -2, 'closed'],
    [0.6, 0, 'closed'],
    [0.6, 2, 'open'],
])('let go at %d with speed %d, it ends %s', (progress, speed, phase) => {
    reveal.revealCapsule(capsules[0]);
    finish();
    reveal.scrubReveal(progress);
    reveal.releaseReveal(speed);
    finish();
    expect(useSelection.getState().phase).toBe(phase);
});

test('another capsule opens at once, and gets the card only while the card is out of sight', () => {
    reveal.revealCapsule(capsules[0]);
    finish();
    reveal.revealCapsule(capsules[1]);
    reveal.advanceReveal(16);
    expect(reveal.openings.map(({ progress }) => progress > 0)).toEqual([true, true]);
    while (shownId() === 'a') reveal.advanceReveal(16);
    expect(reveal.openings.every(({ progress }) => progress <= CARD_ENTRY)).toBe(true);
});

test('Reduce motion overrides the display mode', () => {
    usePreferences.setState({ displayMode: 'powerSaver' });
    expect(reveal.revealForm()).toBe('scale');
    usePreferences.setState({ reduceMotion: true });
    expect(reveal.revealForm()).toBe('fade');
});

const anyInterruption = fc.oneof(
    fc.constantFrom(...capsules).map((capsule) => () => reveal.revealCapsule(capsule)),
    fc.constantFrom(reveal.closeReveal, reveal.scatterReveal),
    fc.constantFrom(-3, 0, 3).map((speed) => () => reveal.releaseReveal(speed)),
    fc
        .constantFrom('powerSaver', 'richVisuals')
        .map((displayMode) => () => usePreferences.setState({ displayMode })),
);
const anyJump = fc.oneof(
    fc.constantFrom(0, 0.3, 0.8).map((progress) => () => reveal.scrubReveal(progress)),
    fc.constant(reveal.settleReveal),
);
const sequenceOf = (action) =>
    fc.array(fc.tuple(action, fc.constantFrom(0, 16, 60, 200, 500)), { maxLength: 30, size: 'max' });

test('any sequence of interruptions ends whole or open, with no debris', () => {
    check(sequenceOf(fc.oneof(anyInterruption, anyJump)), (steps) => {
        reset();
        for (const [act, ms] of steps) {
            act();
            reveal.advanceReveal(ms);
            expect(reveal.openings.length).toBeLessThanOrEqual(reveal.MAX_OPENINGS);
        }
        reveal.releaseReveal(0);
        finish();
        const open = reveal.openings[0];
        expect(reveal.openings.map(({ progress, scatter }) => [progress, scatter])).toEqual(
            open ? [[1, 0]] : [],
        );
        expect(useSelection.getState().phase).toBe(open ? 'open' : 'closed');
        expect(shownId()).toBe(open?.capsule.entries[0].event.id);
        expect([reveal.cardProgress.get(), reveal.chromeOpacity.get()]).toEqual(open ? [1, 0] : [0, 1]);
    });
});

test('an interruption turns a capsule round without moving it', () => {
    check(sequenceOf(anyInterruption), (steps) => {
        reset();
        for (const [act, ms] of steps) {
            const before = reveal.openings.map((opening) => [opening, opening.progress]);
            act();
            for (const [opening, progress] of before) expect(opening.progress).toBe(progress);
            if (before.length < reveal.MAX_OPENINGS)
                expect(reveal.openings).toEqual(expect.arrayContaining(before.map(([opening]) => opening)));
            reveal.advanceReveal(ms);
        }
    });
});
