import { useAgenda } from '@/state/agenda';
import { useOnScreen, type OnScreen } from '@/state/onScreen';
import { useRegion } from '@/state/region';
import { rangeInSight } from '@/timeline/camera/motion';
import { middleOf, silhouettesOf, type Silhouette } from '@/timeline/camera/silhouettes';
import { covers } from '@/timeline/camera/view';
import type { Box } from '@/timeline/labels/label';
import { capsuleName, rangeHeading } from '@/timeline/labels/labelWords';
import { planCaptions, planRuler } from '@/timeline/labels/planLabels';
import { world } from '../view/world';
import { clearFreeLabels, showLabels, shownCaptions } from './labelPool';
import { END_OF_FRAME, type SlicedWork } from './slicedWork';

export interface LabelRoom {
    textScale: number;
    reserved: Box | null;
}

/** 'rushing' is too fast for a title to be read. */
export type Pace = 'still' | 'moving' | 'rushing';

function summaryOf(silhouettes: Silhouette[]): Omit<OnScreen, 'spots'> {
    const { zone, formats } = useRegion.getState();
    const { range, failure } = useAgenda.getState();
    const inSight = rangeInSight(world.view, world.camera);
    return {
        heading: rangeHeading(inSight, world.now, zone, formats),
        empty: silhouettes.length === 0 && range !== null && covers(range, inSight) && !failure,
    };
}

function spotsOf(silhouettes: Silhouette[]): OnScreen['spots'] {
    const { formats } = useRegion.getState();
    return [...silhouettes]
        .sort((a, b) => a.capsule.start - b.capsule.start)
        .map((each) => ({
            ...middleOf(each),
            key: each.capsule.key,
            name: capsuleName(each.capsule, formats),
        }));
}

/** Brings the heading, the labels and the capsules' buttons up to date, doing less the faster the view moves. */
export function* describeScene(pace: Pace, labelRoom: LabelRoom): SlicedWork {
    const { view, camera, layout, ticks, now } = world;
    const { zone, formats } = useRegion.getState();
    const still = pace === 'still';

    const silhouettes = silhouettesOf(layout, view, camera);

    const [summary, before] = [summaryOf(silhouettes), useOnScreen.getState()];
    if (still) {
        useOnScreen.setState({ ...summary, spots: spotsOf(silhouettes) });
    } else if (summary.heading !== before.heading || summary.empty !== before.empty) {
        yield END_OF_FRAME;
        useOnScreen.setState(summary);
    }
    yield END_OF_FRAME;

    const scene = { view, camera, ticks, now, silhouettes, zone, formats, ...labelRoom };
    const { labels, room } = yield* planRuler(scene);
    yield* showLabels('ruler', labels);

    // A pinch or twist outdates a title's place at once, so titles wait for it to end.
    const reframing = view.spanDays !== world.view.spanDays || view.yawDeg !== world.view.yawDeg;
    if (pace === 'rushing' || reframing) return;
    const captions = yield* planCaptions(scene, room, still ? [] : shownCaptions());
    yield* showLabels('captions', captions);
    if (still) yield* clearFreeLabels();
}
