import { useAgenda } from '@/state/agenda';
import { thisMinute } from '@/state/minute';
import { usePreferences } from '@/state/preferences';
import { useRegion } from '@/state/region';
import { cameraFor, type Camera, type Viewport } from '@/timeline/camera/camera';
import type { Framing } from '@/timeline/camera/framing';
import { silhouettesOf, type Silhouette } from '@/timeline/camera/silhouettes';
import { OPENING_YAW, type ViewState } from '@/timeline/camera/view';
import { rulerStep, ticksIn, type Tick } from '@/timeline/labels/ruler';
import { layOut, stillServes, type Layout } from '@/timeline/layout/layout';
import { buildSchedule, type Schedule } from '@/timeline/layout/schedule';

/** What a frame shows. Each part is replaced when it changes, never altered, so readers compare by identity. */
export interface World {
    view: ViewState;
    /** What the view was last sent to, until it is moved by hand. */
    framing: Framing | null;
    viewport: Viewport;
    camera: Camera;
    layout: Layout;
    ticks: Tick[];
    /** The current minute. */
    now: number;
}

/** Remembers the result for the last arguments. */
export function latest<Inputs extends unknown[], Result>(compute: (...inputs: Inputs) => Result) {
    let last: { inputs: Inputs; result: Result } | undefined;
    return (...inputs: Inputs): Result => {
        if (!last?.inputs.every((input, index) => input === inputs[index]))
            last = { inputs, result: compute(...inputs) };
        return last.result;
    };
}

const currentCamera = latest(cameraFor);
const currentSchedule = latest(buildSchedule);
const currentSilhouettes = latest(silhouettesOf);
const currentTicks = latest(ticksIn);

export function loadedSchedule(): Schedule {
    const { events, calendars } = useAgenda.getState();
    return currentSchedule(events, calendars, useRegion.getState().zone);
}

function derive(view: ViewState, viewport: Viewport, previous?: Layout): Omit<World, 'framing'> {
    const { zone } = useRegion.getState();
    const camera = currentCamera(view.yawDeg, viewport);
    const schedule = loadedSchedule();
    const layout =
        previous && stillServes(previous, schedule, view) ? previous : layOut(schedule, view, previous);
    const ticks = currentTicks(
        layout.window,
        rulerStep(view, camera),
        zone,
        usePreferences.getState().weekStart,
    );
    return { view, viewport, camera, layout, ticks, now: thisMinute() };
}

/** It lives outside React and the Canvas, because a phone may remount the Canvas at any time. */
export const world: World = {
    framing: null,
    ...derive(
        { centerTime: Date.now(), spanDays: 0.5, yawDeg: OPENING_YAW },
        { width: 390, height: 844, safeTop: 0, sceneTop: 0, sceneBottom: 844 },
    ),
};

/** Brings everything that follows from the view, the viewport and the loaded events up to date. */
export function refreshWorld(): void {
    Object.assign(world, derive(world.view, world.viewport, world.layout));
}

/** The capsules on screen. The labels have mostly worked them out before a finger asks. */
export const silhouettesInSight = (): Silhouette[] =>
    currentSilhouettes(world.layout, world.view, world.camera);
