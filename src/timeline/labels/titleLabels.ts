import { MathUtils } from 'three';
import { isSteep, project, type Projected } from '../camera/camera';
import { rangeOfDay } from '../camera/framing';
import type { Silhouette } from '../camera/silhouettes';
import { CORRIDOR_LENGTH, timeAt } from '../camera/view';
import type { Entry } from '../layout/schedule';
import { SCREEN_EDGE, type Label, type LabelFace, type LabelScene, type Standing } from './label';
import { spread } from './spread';
import { standingOf, standsOut, titleFace, titleHeight } from './titleFaces';

/** An event that could be titled, and the point of its capsule that its title would like to be level with. */
interface Wish {
    entry: Entry;
    silhouette: Silhouette;
    standing: Standing;
    x: number;
    at: Projected;
}

const RANKS: Record<Standing, number> = { next: 0, running: 1, later: 2, off: 2, past: 3 };
/** In a view of one day, this many titles push their way in. Any more only take a place that is free. */
const INSISTING = 20;
const MOST_TITLES = 28;
const MOST_FLAGS = 12;
/** A long capsule is titled near its start, so that titles keep the order of time. */
const FROM_START = 0.45;
const CAPSULE_GAP = 7;
const WIDEST_FLAG = 210;

function wishesOf(scene: LabelScene): Wish[] {
    const wishes = new Map<string, Wish>();
    for (const silhouette of scene.silhouettes) {
        const { capsule, shape, from, to } = silhouette;
        if (capsule.entries[0].event.allDay) continue;
        const x = Math.min((from + to) / 2, from + FROM_START);
        const at = project(scene.camera, x, shape.y, shape.z);
        for (const entry of capsule.entries) {
            const standing = standingOf(entry, scene);
            if (!capsule.overflow || standsOut(standing))
                wishes.set(entry.key, { entry, silhouette, standing, x, at });
        }
    }
    return [...wishes.values()];
}

/** The wishes that get a title, in order of time. The past gives way first. */
function granted(scene: LabelScene, most: number, along: 'x' | 'y'): Wish[] {
    const { day, zone, now, textScale } = scene;
    const pitch = titleHeight(textScale);
    const rankOf = ({ standing, entry }: Wish) =>
        RANKS[standing === 'off' && entry.end <= now ? 'past' : standing];
    // Within a day the sooner event matters more; over several, the longer one says more about its day.
    const orderOf = ({ entry }: Wish) => (day ? entry.start : entry.start - entry.end);
    const ranked = wishesOf(scene).sort((a, b) => rankOf(a) - rankOf(b) || orderOf(a) - orderOf(b));
    const dayEnd = day ? rangeOfDay(day, zone).end : -Infinity;
    const insists = ({ standing, entry, x }: Wish) =>
        standsOut(standing) || (entry.start < dayEnd && (entry.end > now || x > -CORRIDOR_LENGTH / 2));

    const chosen = new Set(ranked.filter(insists).slice(0, Math.min(most, INSISTING)));
    const taken = spread(
        [...chosen].map(({ at }) => ({ y: at[along], height: pitch })).sort((a, b) => a.y - b.y),
    );
    const takeWhere = (within: number, fewerThan: number) => {
        for (const wish of ranked) {
            if (chosen.size >= most) return;
            const place = wish.at[along];
            let near = 0;
            for (let index = 0; index < taken.length; index++)
                if (Math.abs(taken[index] - place) < within) near++;
            if (near >= fewerThan || chosen.has(wish)) continue;
            chosen.add(wish);
            taken.push(place);
        }
    };
    takeWhere(pitch, 1);
    // Over several days the nights are free, and each day's titles can spread into them.
    if (!day) takeWhere(2 * pitch, 3);
    return [...chosen].sort((a, b) => a.entry.start - b.entry.start || a.x - b.x);
}

/** `x` is the point of the capsule's axis that the label is anchored to, and `place` is on screen. */
function labelOf(
    { view, camera }: LabelScene,
    { capsule, shape }: Silhouette,
    x: number,
    face: LabelFace,
    place: { x: number; y: number },
    led: boolean,
): Label {
    const { y, z } = shape;
    const at = project(camera, x, y, z);
    const anchor = { time: timeAt(view, x), y, z, scale: at.scale };
    return { face, anchor, offset: { x: place.x - at.x, y: place.y - at.y }, capsuleKey: capsule.key, led };
}

/** The share of the way along a capsule that is nearest to a height on screen. */
const shareAt = ({ a, b }: Silhouette, y: number) => MathUtils.clamp((y - a.y) / (b.y - a.y || 1), 0, 1);

/** Beside a steep corridor, each title is level with its capsule and ends just short of the outermost one there. */
function column(scene: LabelScene, align: 0 | 1): Label[] {
    const { camera, silhouettes, textScale, top } = scene;
    const { width, sceneBottom } = camera.viewport;
    const outward = align ? -1 : 1;
    const pitch = titleHeight(textScale);
    const wishes = granted(
        scene,
        Math.min(MOST_TITLES, Math.floor((sceneBottom - top) / (pitch + 4)) - 1),
        'y',
    );
    if (align) wishes.reverse();

    const bodies = silhouettes.map((silhouette) => {
        const { a, b, shape } = silhouette;
        const reach = shape.radius * Math.max(a.scale, b.scale) + pitch / 4;
        return { silhouette, top: Math.min(a.y, b.y) - reach, bottom: Math.max(a.y, b.y) + reach };
    });
    /** How far out, from the screen's edge on the titles' side, a capsule reaches at a height. */
    const roomBeside = (silhouette: Silhouette, y: number) => {
        const { a, b, shape } = silhouette;
        const share = shareAt(silhouette, y);
        const edge =
            MathUtils.lerp(a.x, b.x, share) +
            outward * shape.radius * MathUtils.lerp(a.scale, b.scale, share);
        return (align ? edge : width - edge) - SCREEN_EDGE - CAPSULE_GAP;
    };
    const fitAt = ({ silhouette }: Wish, y: number) => {
        const own = roomBeside(silhouette, y);
        const { a, b } = silhouette;
        const pushed = Math.abs(y - MathUtils.lerp(a.y, b.y, shareAt(silhouette, y)));
        let [room, led] = [own, pushed > pitch / 3];
        for (const other of bodies) {
            if (y < other.top || y > other.bottom || other.silhouette === silhouette) continue;
            const { capsule } = other.silhouette;
            if (capsule.entries[0].event.allDay) continue;
            room = Math.min(room, roomBeside(other.silhouette, y));
            led ||= capsule.track !== silhouette.capsule.track;
        }
        // A leader needs some length to be seen, and more the steeper it runs.
        return { room: room - (led ? Math.min(5 + pushed / 4, 14) : 0), led };
    };

    // Only the next event's height depends on its room, so it is settled where the title would like to be.
    const early = wishes.map((wish) =>
        wish.standing === 'next' ? titleFace(wish.entry, scene, align, fitAt(wish, wish.at.y).room) : null,
    );
    const rows = wishes.map(({ at, standing }, index) => ({
        y: at.y,
        height:
            (early[index]?.height ?? titleHeight(textScale, standsOut(standing))) +
            (standsOut(standing) ? 2 : 0),
    }));
    return spread(rows, top, sceneBottom - 2).map((y, index) => {
        const wish = wishes[index];
        const { silhouette } = wish;
        const { room, led } = fitAt(wish, y);
        const face = early[index] ?? titleFace(wish.entry, scene, align, room);
        const x = MathUtils.lerp(silhouette.from, silhouette.to, shareAt(silhouette, y));
        return labelOf(
            scene,
            silhouette,
            x,
            face,
            { x: align ? SCREEN_EDGE + room : width - SCREEN_EDGE - room, y },
            led,
        );
    });
}

/** Over a flat corridor, titles are flags on their leaders, each a step above the last. */
function flags(scene: LabelScene, align: 0 | 1): Label[] {
    const { camera, silhouettes, textScale, top } = scene;
    const { width } = camera.viewport;
    const behind = Math.min(...silhouettes.map(({ shape }) => shape.z)) - 0.8;
    const [near, far] = [project(camera, -1, 0.4, behind), project(camera, 1, 0.4, behind)];
    const skylineAt = (x: number) => near.y + ((x - near.x) * (far.y - near.y)) / (far.x - near.x);
    const fitting = Math.floor((skylineAt(width / 2) - top) / titleHeight(textScale, true)) - 1;
    const wishes = granted(scene, MathUtils.clamp(fitting, 2, MOST_FLAGS), 'x');
    if (!align) wishes.reverse();

    let floor = Infinity;
    const labels = wishes.map(({ entry, silhouette, x, at }) => {
        const room = (align ? at.x : width - at.x) - SCREEN_EDGE;
        const face = titleFace(entry, scene, align, Math.min(room, WIDEST_FLAG * textScale));
        const end = align ? at.x + Math.max(0, face.width - room) : at.x - Math.max(0, face.width - room);
        floor = Math.min(floor, skylineAt(end)) - face.height;
        return labelOf(scene, silhouette, x, face, { x: end, y: floor + face.height / 2 }, true);
    });
    return labels.reverse();
}

/** One line for each event that has room, in order of time, on the side away from the ruler. From the top. */
export function titleLabels(scene: LabelScene): Label[] {
    const align = scene.camera.yawDeg > 1 ? 1 : 0;
    return isSteep(scene.camera) ? column(scene, align) : flags(scene, align);
}
