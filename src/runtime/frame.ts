import { useAgenda } from '@/state/agenda';
import { onEachMinute } from '@/state/minute';
import { usePreferences } from '@/state/preferences';
import { useRegion } from '@/state/region';
import { useOwnWrites } from '@/state/selection';
import { advanceCardPlace } from './cardPlace';
import { followOpenEvents } from './followOpenEvent';
import { runFrames, wake } from './frameLoop';
import { forgetTouches, refreshOverlay } from './overlay';
import { advancePress } from './press';
import { advanceReveal, revealForm, settleReveal } from './reveal';
import { advanceView } from './view';
import { refreshWorld } from './world';

/** The sky and the halo repeat after this long, so that the shaders' clock stays small and exact. */
const AMBIENT_PERIOD_MS = 240_000;

/** An angle that goes round once in the period. */
export const ambient = { phase: 0 };

let draw: (() => void) | null = null;

/** The Canvas signs in here, each time that it gets a GL context. Returns the way to sign out. */
export function drawWith(drawFrame: () => void): () => void {
    draw = drawFrame;
    wake();
    return () => {
        if (draw === drawFrame) draw = null;
    };
}

function frame(elapsedMs: number, woken: boolean): boolean {
    const gliding = advanceView(elapsedMs);
    refreshWorld();
    followOpenEvents();
    const revealing = advanceReveal(elapsedMs);
    const giving = advancePress(elapsedMs);
    const makingRoom = advanceCardPlace(elapsedMs);
    const alive = revealForm() === 'shatter' && draw !== null;
    if (alive)
        ambient.phase = (ambient.phase + (elapsedMs / AMBIENT_PERIOD_MS) * 2 * Math.PI) % (2 * Math.PI);
    if (woken) draw?.();
    if (gliding || revealing || giving || makingRoom || alive) wake();
    return refreshOverlay(elapsedMs);
}

/** Runs the timeline until the returned function is called. Nothing is drawn outside that time. */
export function runTimeline(): () => void {
    const stops = [
        runFrames(frame),
        onEachMinute(wake),
        ...[useAgenda, useRegion, usePreferences, useOwnWrites].map((store) => store.subscribe(wake)),
    ];

    return () => {
        stops.forEach((stop) => stop());
        forgetTouches();
        settleReveal();
    };
}
