import { usePreferences } from '@/state/preferences';

/** Does one frame's work, and says whether anything is still moving. */
type Frame = (elapsedMs: number) => boolean;

/** Display callbacks jitter; without slack a 60 Hz screen would miss every other one. */
const SLACK_MS = 4;
/** After a stall, motion goes on from where it was instead of leaping. */
const MAX_ELAPSED_MS = 100;

let frame: Frame | null = null;
let request: number | null = null;
let lastFrameAt: number | null = null;
let dueAt = 0;

function tick() {
    request = null;
    const now = performance.now();
    if (now < dueAt - SLACK_MS) return wake();

    const interval = 1000 / (usePreferences.getState().displayMode === 'powerSaver' ? 30 : 60);
    dueAt = Math.max(dueAt, now - SLACK_MS) + interval;
    if (frame?.(lastFrameAt === null ? interval : Math.min(now - lastFrameAt, MAX_ELAPSED_MS))) wake();
    lastFrameAt = request === null ? null : now;
}

/** Asks for a frame. The loop sleeps again as soon as a frame reports that nothing moves. */
export function wake(): void {
    if (frame && request === null) request = requestAnimationFrame(tick);
}

/** Runs the app's one loop, until the returned function is called. */
export function runFrames(eachFrame: Frame): () => void {
    frame = eachFrame;
    wake();
    return () => {
        if (request !== null) cancelAnimationFrame(request);
        frame = request = lastFrameAt = null;
    };
}
