import { create } from 'zustand';
import { useAgenda } from '@/state/agenda';
import { useRegion } from '@/state/region';
import { stretchOnScreen, type Point } from '@/timeline/camera';
import type { Box } from '@/timeline/labels/label';
import { planLabels } from '@/timeline/labels/planLabels';
import { middleOf, silhouettesOf, type Silhouette } from '@/timeline/silhouettes';
import { covers, timeAt } from '@/timeline/view';
import { capsuleName, rangeHeading } from '@/timeline/wording';
import { wake } from './frameLoop';
import { moveLabels, showLabels, shownLabels } from './labels';
import { world, type World } from './world';

export interface CapsuleSpot extends Point {
    key: string;
    name: string;
}

interface OnScreen {
    heading: string;
    /** True once it is known that no event is in sight. */
    empty: boolean;
    /** In order of time. They catch up when the view stops. */
    spots: CapsuleSpot[];
}

/** What React says about the scene. */
export const useOnScreen = create<OnScreen>(() => ({ heading: '', empty: false, spots: [] }));

/** While the view moves, labels are only moved; choosing them again, and a React commit, wait this long. */
const REPLAN_MS = 240;
const SETTLE_MS = 120;

let text = { textScale: 1, reserved: null as Box | null };
let described: (World & { text: typeof text; formats: unknown }) | undefined;
let plannedAt = -Infinity;
let settling: ReturnType<typeof setTimeout> | undefined;

export function setLabelRoom(room: Partial<typeof text>): void {
    text = { ...text, ...room };
    wake();
}

function spotsOf(silhouettes: Silhouette[]): CapsuleSpot[] {
    const { formats } = useRegion.getState();
    return [...silhouettes]
        .sort((a, b) => a.capsule.start - b.capsule.start)
        .map((silhouette) => ({
            ...middleOf(silhouette),
            key: silhouette.capsule.key,
            name: capsuleName(silhouette.capsule, formats),
        }));
}

function describe(still: boolean) {
    const { view, camera, layout, ticks, now } = world;
    const { zone, formats } = useRegion.getState();
    const silhouettes = silhouettesOf(layout, view, camera);
    showLabels(
        planLabels(
            { view, camera, ticks, now, silhouettes, zone, formats, ...text },
            still ? [] : shownLabels(),
        ),
    );
    plannedAt = performance.now();

    const { min, max } = stretchOnScreen(camera, 0, 0);
    const inSight =
        min < max
            ? { start: timeAt(view, min), end: timeAt(view, max) }
            : { start: view.centerTime, end: view.centerTime + 1 };
    const { range, failure } = useAgenda.getState();
    useOnScreen.setState({
        heading: rangeHeading(inSight, now, zone, formats),
        empty: silhouettes.length === 0 && range !== null && covers(range, inSight) && !failure,
        ...(still && { spots: spotsOf(silhouettes) }),
    });
}

/** Keeps the labels, the heading and the capsules' buttons in step with the frame. */
export function refreshOnScreen(): void {
    const { formats } = useRegion.getState();
    const before = described;
    const moved = before !== undefined && before.view !== world.view;
    const changed =
        before?.layout !== world.layout ||
        before.camera !== world.camera ||
        before.ticks !== world.ticks ||
        before.now !== world.now ||
        before.text !== text ||
        before.formats !== formats;
    if (!moved && !changed) return;
    described = { ...world, text, formats };
    if (!moved && settling === undefined) return describe(true);

    if (performance.now() - plannedAt >= REPLAN_MS) describe(false);
    else moveLabels();
    clearTimeout(settling);
    settling = setTimeout(() => {
        settling = undefined;
        describe(true);
    }, SETTLE_MS);
}
