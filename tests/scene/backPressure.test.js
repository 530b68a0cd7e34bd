import { keepQueueShort } from '@/scene/drawing/backPressure';

test('the phone waits for its GPU every eighth frame, but never while a capsule is in flight', () => {
    const context = { flushEXP: jest.fn() };
    const draw = (frames, mayWait) => Array.from({ length: frames }, () => keepQueueShort(context, mayWait));
    draw(80, true);
    expect(context.flushEXP).toHaveBeenCalledTimes(10);
    draw(50, false);
    expect(context.flushEXP).toHaveBeenCalledTimes(10);
    draw(1, true);
    expect(context.flushEXP).toHaveBeenCalledTimes(11);
});
