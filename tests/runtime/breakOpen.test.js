import { impactAsync } from 'expo-haptics';
import fc from 'fast-check';
import { backdropMs } from '@/runtime/breakOpen/backdrop';
import { breakOpenForm, breakOpens, MAX_BREAK_OPENS } from '@/runtime/breakOpen/inFlight';
import * as owner from '@/runtime/breakOpen/openEvent';
import { useBreakOpen } from '@/state/breakOpen';
import { usePreferences } from '@/state/preferences';
import { BEATS, BURST_MS, OPEN_MS } from '@/timeline/breakOpen/beats';
import { CARD_ENTRY } from '@/timeline/breakOpen/cardPose';
import { capsuleOf } from '@/timeline/layout/layout';
import { check, eventAt, scheduleOf } from '../support/timeline';

jest.mock('expo-haptics', () => ({
    ImpactFeedbackStyle: { Heavy: 'firm', Light: 'light' },
    AndroidHaptics: {},
    impactAsync: jest.fn(),
}));

const capsules = scheduleOf([...'abcd'].map((id, index) => eventAt(id, index, 1))).timed.map((entry) =>
    capsuleOf(entry),
);
const haptics = () => impactAsync.mock.calls.flat();
const shownId = () => useBreakOpen.getState().subject?.event.id;

/** Runs frames until nothing moves, and says how long that took. */
function finish(frameMs = 10) {
    let ms = frameMs;
    while (owner.advanceBreakOpens(frameMs)) ms += frameMs;
    return ms;
}

function reset() {
    owner.closeBreakOpen();
    owner.settleBreakOpens();
    usePreferences.setState({ displayMode: 'richVisuals', reduceMotion: false });
    impactAsync.mockReset().mockResolvedValue();
}
beforeEach(reset);

test.each([10, 33])('with frames of %d ms it opens in about 850 ms and closes in about 550', (frameMs) => {
    owner.openCapsule(capsules[0]);
    expect(Math.abs(finish(frameMs) - 850)).toBeLessThanOrEqual(frameMs);
    expect(useBreakOpen.getState().phase).toBe('open');
    owner.closeBreakOpen();
    expect(Math.abs(finish(frameMs) - 550)).toBeLessThanOrEqual(frameMs);
    expect(useBreakOpen.getState()).toEqual({ phase: 'closed', subject: null });
});

test('one firm haptic comes at the burst, and a light one at the seal', () => {
    owner.openCapsule(capsules[0]);
    owner.advanceBreakOpens(279);
    expect(haptics()).toEqual([]);
    owner.advanceBreakOpens(2);
    expect(haptics()).toEqual(['firm']);
    finish();
    owner.closeBreakOpen();
    finish();
    expect(haptics()).toEqual(['firm', 'light']);
});

test('scrubbing back and forth over the burst gives no more haptics', () => {
    owner.openCapsule(capsules[0]);
    finish();
    for (const progress of [0.1, 0.9, 0, 0.9, 0.2]) {
        owner.scrubBreakOpen(progress);
        owner.advanceBreakOpens(16);
    }
    owner.releaseBreakOpen(5);
    finish();
    expect(useBreakOpen.getState().phase).toBe('open');
    expect(haptics()).toEqual(['firm']);
});

test('a failing haptic harms nothing', async () => {
    impactAsync.mockRejectedValue(new Error('No vibrator'));
    owner.openCapsule(capsules[0]);
    finish();
    await Promise.resolve();
    expect(useBreakOpen.getState().phase).toBe('open');
});

test.each([
    [0.9, 0, 'open'],
    [0.9, -2, 'closed'],
    [0.6, 0, 'closed'],
    [0.6, 2, 'open'],
])('let go at %d with speed %d, it ends %s', (progress, speed, phase) => {
    owner.openCapsule(capsules[0]);
    finish();
    owner.scrubBreakOpen(progress);
    owner.releaseBreakOpen(speed);
    finish();
    expect(useBreakOpen.getState().phase).toBe(phase);
});

test('another capsule opens at once, and gets the card only while the card is out of sight', () => {
    owner.openCapsule(capsules[0]);
    finish();
    owner.openCapsule(capsules[1]);
    owner.advanceBreakOpens(16);
    expect(breakOpens.map(({ progress }) => progress > 0)).toEqual([true, true]);
    while (shownId() === 'a') owner.advanceBreakOpens(16);
    expect(breakOpens.every(({ progress }) => progress <= CARD_ENTRY)).toBe(true);
});

test.each([owner.eventRemoved, owner.eventSaved])('a late %p leaves another open event alone', (answer) => {
    owner.openCapsule(capsules[0]);
    finish();
    owner.closeBreakOpen();
    owner.openCapsule(capsules[1]);
    finish();
    answer(capsules[0].entries[0].event);
    finish();
    expect([shownId(), useBreakOpen.getState().phase]).toEqual(['b', 'open']);
});

test('Reduce motion overrides the display mode', () => {
    usePreferences.setState({ displayMode: 'powerSaver' });
    expect(breakOpenForm()).toBe('scale');
    usePreferences.setState({ reduceMotion: true });
    expect(breakOpenForm()).toBe('fade');
});

const anyInterruption = fc.oneof(
    fc.constantFrom(...capsules).map((capsule) => () => owner.openCapsule(capsule)),
    fc.constant(owner.closeBreakOpen),
    fc.constantFrom(...capsules).map((capsule) => () => owner.eventRemoved(capsule.entries[0].event)),
    fc.constantFrom(-3, 0, 3).map((speed) => () => owner.releaseBreakOpen(speed)),
    fc
        .constantFrom('powerSaver', 'richVisuals')
        .map((displayMode) => () => usePreferences.setState({ displayMode })),
);
const anyJump = fc.oneof(
    fc.constantFrom(0, 0.3, 0.8).map((progress) => () => owner.scrubBreakOpen(progress)),
    fc.constant(owner.settleBreakOpens),
);
const sequenceOf = (action) =>
    fc.array(fc.tuple(action, fc.constantFrom(0, 16, 60, 200, 500)), { maxLength: 30, size: 'max' });

test('any sequence of interruptions ends whole or open, with no debris', () => {
    check(sequenceOf(fc.oneof(anyInterruption, anyJump)), (steps) => {
        reset();
        for (const [act, ms] of steps) {
            act();
            owner.advanceBreakOpens(ms);
            expect(breakOpens.length).toBeLessThanOrEqual(MAX_BREAK_OPENS);
        }
        owner.releaseBreakOpen(0);
        finish();
        const open = breakOpens[0];
        expect(breakOpens.map(({ progress, scatter }) => [progress, scatter])).toEqual(open ? [[1, 0]] : []);
        expect(useBreakOpen.getState().phase).toBe(open ? 'open' : 'closed');
        expect(shownId()).toBe(open?.capsule.entries[0].event.id);
        expect([owner.onCard(), backdropMs()]).toEqual([open, open ? 850 : 0]);
    });
});

test('an interruption turns a capsule round without moving it', () => {
    check(sequenceOf(anyInterruption), (steps) => {
        reset();
        for (const [act, ms] of steps) {
            const before = breakOpens.map((opening) => [opening, opening.progress]);
            act();
            for (const [opening, progress] of before) expect(opening.progress).toBe(progress);
            if (before.length < MAX_BREAK_OPENS)
                expect(breakOpens).toEqual(expect.arrayContaining(before.map(([opening]) => opening)));
            owner.advanceBreakOpens(ms);
        }
    });
});

test('a close is calm before it reaches the burst, and the next opening has its burst again', () => {
    owner.openCapsule(capsules[0]);
    finish();
    owner.closeBreakOpen();
    while (breakOpens[0].progress * OPEN_MS > BEATS.shockRing[1]) owner.advanceBreakOpens(16);
    expect(breakOpens[0].calm).toBe(1);
    while (breakOpens[0].progress > 0.05) owner.advanceBreakOpens(16);
    owner.openCapsule(capsules[0]);
    while (breakOpens[0].progress * OPEN_MS < BURST_MS) owner.advanceBreakOpens(16);
    expect(breakOpens[0].calm).toBe(0);
});

test('however fast the taps come, there are at most three flashes in a second, and no light jumps', () => {
    const tap = fc.constantFrom(
        ...capsules.map((capsule) => () => owner.openCapsule(capsule)),
        owner.closeBreakOpen,
    );
    check(
        fc.array(fc.tuple(tap, fc.integer({ min: 1, max: 22 })), { maxLength: 40, size: 'max' }),
        (taps) => {
            reset();
            const flashes = [];
            let now = 0;
            for (const [act, frames] of taps) {
                act();
                for (let frame = 0; frame < frames; frame++, now += 16) {
                    const before = breakOpens.map((own) => [own, own.progress * OPEN_MS, own.calm]);
                    owner.advanceBreakOpens(16);
                    for (const [own, ms, calm] of before) {
                        expect(Math.abs(own.calm - calm)).toBeLessThan(0.25);
                        // A burst that is turned round twice within a few frames is still one flash.
                        if (
                            ms < BURST_MS &&
                            own.progress * OPEN_MS >= BURST_MS &&
                            own.calm < 1 &&
                            !(now - flashes.at(-1) < 100)
                        )
                            flashes.push(now);
                    }
                }
            }
            flashes
                .slice(3)
                .forEach((fourth, index) => expect(fourth - flashes[index]).toBeGreaterThan(1000));
        },
    );
});
