import fc from 'fast-check';
import { HOUR, MINUTE } from '@/Limits';
import { CALM_CORE, coreStateOf, MAX_MOTES, motesOf } from '@/timeline/breakOpen/core';
import { check, NOON } from '../support/timeline';

const meeting = { start: NOON, end: NOON + 2 * HOUR };

test.each([
    [-300, CALM_CORE],
    [-15, { ring: 0.75, warmth: 1, burning: 0, spent: 0 }],
    [30, { ring: 0.75, warmth: 1, burning: 1, spent: 0 }],
    [121, { ring: 0, warmth: 1, burning: 1, spent: 1 }],
])('%d minutes after the start', (minutes, state) => {
    expect(coreStateOf(meeting, false, NOON + minutes * MINUTE)).toEqual(state);
});

test('a cancelled event is an ember before it would have begun', () => {
    expect(coreStateOf(meeting, true, NOON - MINUTE)).toMatchObject({ ring: 0, spent: 1 });
});

test('nothing jumps from one frame to the next, even for an event of no length', () => {
    const nearAnEdge = fc.tuple(fc.constantFrom(-HOUR, 0, HOUR), fc.integer({ min: -40, max: 2000 }));
    check(fc.constantFrom(0, HOUR), nearAnEdge, (length, [edge, ms]) => {
        const at = (now) => coreStateOf({ start: NOON, end: NOON + length }, false, NOON + edge + now);
        for (const [part, value] of Object.entries(at(ms)))
            expect(Math.abs(at(ms + 16)[part] - value)).toBeLessThan(0.02);
    });
});

test('each guest is a mote, and a crowd keeps every kind of reply within the limit', () => {
    const replies = ['yes', 'maybe', 'none', 'no'];
    check(fc.array(fc.constantFrom(0, 1, 2, 7, 500), { minLength: 4, maxLength: 4 }), (counts) => {
        const guests = replies.flatMap((reply, kind) => Array(counts[kind]).fill({ reply }));
        const totals = motesOf(guests);
        const motes = totals.map((total, kind) => total - (totals[kind - 1] ?? 0));
        expect(totals[3]).toBe(Math.min(guests.length, MAX_MOTES));
        expect(motes.map(Boolean)).toEqual(counts.map(Boolean));
        if (guests.length <= MAX_MOTES) expect(motes).toEqual(counts);
    });
});
