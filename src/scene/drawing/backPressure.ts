import type { ExpoWebGLRenderingContext } from 'expo-gl';

const FRAMES_BETWEEN_WAITS = 8;

let framesQueued = 0;

/**
 * expo-gl queues frames without limit, so a GPU that cannot keep up would fall further behind for ever. This is
 * the one call that waits for it. A GPU that does keep up has nothing left to do by then.
 */
export function keepQueueShort(context: WebGLRenderingContext, mayWait: boolean): void {
    if (++framesQueued < FRAMES_BETWEEN_WAITS || !mayWait) return;
    framesQueued = 0;
    (context as ExpoWebGLRenderingContext).flushEXP();
}
