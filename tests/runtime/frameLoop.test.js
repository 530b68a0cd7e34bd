import { runFrames, wake } from '@/runtime/loop/frameLoop';
import { usePreferences } from '@/state/preferences';

let now = 0;
let waiting = new Map();
let stop;

/** Plays a display of this rate for so many seconds. Its callbacks come up to 2 ms late, as on a phone. */
function display(hertz, seconds) {
    const start = now;
    for (let tick = 1; tick <= hertz * seconds; tick++) {
        now = start + (tick * 1000) / hertz + ((tick * 7) % 5) / 2;
        const due = waiting;
        waiting = new Map();
        due.forEach((callback) => callback());
    }
}

beforeEach(() => {
    let id = 0;
    now += 1000;
    jest.spyOn(performance, 'now').mockImplementation(() => now);
    jest.spyOn(globalThis, 'requestAnimationFrame').mockImplementation(
        (callback) => waiting.set(++id, callback) && id,
    );
    jest.spyOn(globalThis, 'cancelAnimationFrame').mockImplementation((request) => waiting.delete(request));
});
afterEach(() => {
    stop();
    jest.restoreAllMocks();
});

test.each([
    ['richVisuals', 60, 60],
    ['richVisuals', 90, 60],
    ['richVisuals', 120, 60],
    ['powerSaver', 60, 30],
    ['powerSaver', 120, 30],
])('%s on a %d Hz display draws %d frames a second', (displayMode, hertz, rate) => {
    usePreferences.setState({ displayMode });
    const frame = jest.fn(() => true);
    stop = runFrames(frame);
    display(hertz, 1);
    frame.mockClear();
    display(hertz, 10);
    expect(frame.mock.calls.length).toBeLessThanOrEqual(10 * rate);
    expect(frame.mock.calls.length).toBeGreaterThanOrEqual(10 * rate - 1);
});

test('it sleeps when nothing moves, and a wake does not count the sleep as elapsed', () => {
    usePreferences.setState({ displayMode: 'richVisuals' });
    const frame = jest.fn(() => false);
    stop = runFrames(frame);
    display(60, 2);
    expect([frame.mock.calls.length, waiting.size]).toEqual([1, 0]);
    wake();
    wake();
    display(60, 2);
    expect(frame.mock.calls).toEqual([
        [1000 / 60, true],
        [1000 / 60, true],
    ]);
});

test('once stopped, nothing wakes it', () => {
    const frame = jest.fn(() => true);
    stop = runFrames(frame);
    stop();
    wake();
    display(60, 1);
    expect(frame).not.toHaveBeenCalled();
});
