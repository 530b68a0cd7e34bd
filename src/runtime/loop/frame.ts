import { useAgenda } from '@/state/agenda';
import { useOwnWrites } from '@/state/breakOpen';
import { onEachMinute } from '@/state/minute';
import { useNeighbours } from '@/state/neighbours';
import { usePreferences } from '@/state/preferences';
import { useRegion } from '@/state/region';
import { fadeBackdrop } from '../breakOpen/backdrop';
import { advanceCardPlace } from '../breakOpen/cardPlace';
import { advanceMotes } from '../breakOpen/coreLight';
import { followOpenEvents } from '../breakOpen/followOpenEvent';
import { breakOpenForm } from '../breakOpen/inFlight';
import { advanceBreakOpens, settleBreakOpens } from '../breakOpen/openEvent';
import { advancePress } from '../breakOpen/press';
import { forgetTouches, refreshLabels } from '../labels/labelPacing';
import { advanceView } from '../view/steering';
import { refreshWorld } from '../view/world';
import { runFrames, wake } from './frameLoop';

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
    const breaking = advanceBreakOpens(elapsedMs);
    followOpenEvents();
    const giving = advancePress(elapsedMs);
    const makingRoom = advanceCardPlace(elapsedMs);
    advanceMotes(elapsedMs);
    fadeBackdrop();
    const alive = breakOpenForm() === 'shatter' && draw !== null;
    if (alive)
        ambient.phase = (ambient.phase + (elapsedMs / AMBIENT_PERIOD_MS) * 2 * Math.PI) % (2 * Math.PI);
    const labels = refreshLabels(elapsedMs);
    if (woken || labels.redraw) draw?.();
    if (gliding || breaking || giving || makingRoom || alive) wake();
    return labels.busy;
}

/** Runs the timeline until the returned function is called. Nothing is drawn outside that time. */
export function runTimeline(): () => void {
    const stops = [
        runFrames(frame),
        onEachMinute(wake),
        ...[useAgenda, useRegion, usePreferences, useOwnWrites, useNeighbours].map((store) =>
            store.subscribe(wake),
        ),
    ];

    return () => {
        stops.forEach((stop) => stop());
        forgetTouches();
        settleBreakOpens();
    };
}
