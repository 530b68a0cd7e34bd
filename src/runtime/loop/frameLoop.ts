import { usePreferences } from '@/state/preferences';

/** Does one frame's work, and says whether there is more. `woken` is whether the picture may have changed. */
type Frame = (elapsedMs: number, woken: boolean) => boolean;

/** Display callbacks jitter; without slack a 60 Hz screen would miss every other one. */
const SLACK_MS = 4;
/** After a stall, motion goes on from where it was instead of leaping. */
const MAX_ELAPSED_MS = 100;

let frame: Frame | null = null;
let request: number | null = null;
let lastFrameAt: number | null = null;
let dueAt = 0;
let woken = false;

function tick() {
    request = null;
    const now = performance.now();
    if (now < dueAt - SLACK_MS) return requestFrame();

    const interval = 1000 / (usePreferences.getState().displayMode === 'powerSaver' ? 30 : 60);
    dueAt = Math.max(dueAt, now - SLACK_MS) + interval;
    const elapsedMs = lastFrameAt === null ? interval : Math.min(now - lastFrameAt, MAX_ELAPSED_MS);
    const wasWoken = woken;
    woken = false;
    if (frame?.(elapsedMs, wasWoken)) requestFrame();
    lastFrameAt = request === null ? null : now;
}

/** Asks for a frame of work, which need not be drawn. The loop sleeps again when a frame reports no more. */
export function requestFrame(): void {
    if (frame && request === null) request = requestAnimationFrame(tick);
}

/** Asks for a frame to be drawn. */
export function wake(): void {
    woken = true;
    requestFrame();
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
