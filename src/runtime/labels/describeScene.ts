import { shallow } from 'zustand/shallow';
import { useAgenda } from '@/state/agenda';
import { useOnScreen, type OnScreen } from '@/state/onScreen';
import { useRegion } from '@/state/region';
import { showsOneDay } from '@/timeline/camera/framing';
import { rangeInSight } from '@/timeline/camera/motion';
import { middleOf, type Silhouette } from '@/timeline/camera/silhouettes';
import { covers } from '@/timeline/camera/view';
import { capsuleHint, capsuleName, rangeHeading } from '@/timeline/labels/labelWords';
import { planLabels } from '@/timeline/labels/planLabels';
import { nextStartIn } from '@/timeline/layout/schedule';
import { bearing } from '../view/steering';
import { silhouettesInSight, world } from '../view/world';
import { adopt } from './labelPool';

export interface LabelRoom {
    textScale: number;
    /** Where a banner ends. */
    bannerBottom: number;
}

function spotsOf(silhouettes: Silhouette[]): OnScreen['spots'] {
    const { formats } = useRegion.getState();
    return [...silhouettes]
        .sort((a, b) => a.capsule.start - b.capsule.start)
        .map((each) => ({
            ...middleOf(each),
            key: each.capsule.key,
            name: capsuleName(each.capsule, formats),
            hint: capsuleHint(each.capsule),
        }));
}

/** Brings the heading and the labels up to date, in one commit at most. The capsules' buttons wait for rest. */
export function describeScene(moving: boolean, { textScale, bannerBottom }: LabelRoom): void {
    const { view, camera, layout, ticks, now } = world;
    const { zone, formats } = useRegion.getState();
    const { range } = useAgenda.getState();
    const silhouettes = silhouettesInSight();
    const inSight = rangeInSight(view, camera);
    const { date, view: resting } = bearing();
    const day = showsOneDay(resting) ? date : null;
    const nextStart = range && range.start <= now ? nextStartIn(layout.schedule, now) : null;
    const top = Math.max(camera.viewport.sceneTop, bannerBottom) + 2;
    const plan = planLabels({
        view,
        camera,
        ticks,
        silhouettes,
        inSight,
        day,
        now,
        nextStart,
        zone,
        formats,
        textScale,
        top,
    });

    const before = useOnScreen.getState();
    const next: OnScreen = {
        heading: rangeHeading(
            { start: zone.at(date), end: day ? zone.at(day) + 1 : rangeInSight(resting, camera).end },
            now,
            zone,
            formats,
        ),
        date,
        content: !range || !covers(range, inSight) ? 'loading' : silhouettes.length > 0 ? 'events' : 'empty',
        spots: moving ? before.spots : spotsOf(silhouettes),
        faces: adopt(plan, moving),
    };
    if (!shallow(next, before)) useOnScreen.setState(next);
}
