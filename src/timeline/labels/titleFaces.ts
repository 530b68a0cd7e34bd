import { isOff, titleOf } from '@/events/time/occurrence';
import { textWidth } from '@/events/words/textWidth';
import { HOUR, MINUTE } from '@/Limits';
import { sizes, typeSizes } from '@/Tokens';
import { isUnsure } from '../layout/capsule';
import type { Entry } from '../layout/schedule';
import {
    DOT_SIZE,
    LABEL_LINE,
    TITLE_GAP,
    TITLE_PADDING,
    type Label,
    type LabelFace,
    type LabelScene,
    type Standing,
} from './label';
import { whenOf } from './labelWords';

const LONGEST_TEXT = 48;
/** A title is not worth much with fewer letters than this. */
const LEAST_LETTERS = 12;
const ALL_DAY_TITLES = 4;

export function standingOf({ start, end, event }: Entry, { now, nextStart }: LabelScene): Standing {
    if (isOff(event)) return 'off';
    if (end <= now) return 'past';
    if (event.allDay) return 'later';
    return start <= now ? 'running' : start === nextStart ? 'next' : 'later';
}

export const standsOut = (standing?: Standing): boolean => standing === 'running' || standing === 'next';

export const titleHeight = (textScale: number, chip = false): number =>
    Math.ceil(LABEL_LINE * textScale) + (chip ? 7 : 3);

/** An event's title, cut to fit `room`. One that would keep too few letters is wider than that, and backed. */
export function titleFace(
    entry: Entry,
    scene: LabelScene,
    align: LabelFace['align'],
    room: number,
): LabelFace {
    const { textScale, now } = scene;
    const { event } = entry;
    const standing = standingOf(entry, scene);
    const text = titleOf(event).slice(0, LONGEST_TEXT).replace(/\s+/g, ' ');
    const when = whenOf(entry, scene);
    const wait = entry.start - now;
    const soon = standing === 'next' && wait <= HOUR ? `in ${Math.ceil(wait / MINUTE)} min` : undefined;
    const color = event.allDay ? entry.color : undefined;

    const fine = (part?: string) => (part ? TITLE_GAP + textWidth(part, typeSizes.fine * textScale) : 0);
    const whole = textWidth(text, typeSizes.caption * textScale);
    const least = Math.min(
        whole,
        textWidth(`${text.slice(0, LEAST_LETTERS)}m`, typeSizes.caption * textScale),
    );
    const times = fine(when) + fine(soon);
    const chip = standsOut(standing) || event.allDay;
    const trim = (chip ? 2 * TITLE_PADDING : 0) + (color ? DOT_SIZE + TITLE_GAP : 0);
    const stacked = soon !== undefined && trim + least + times > room;
    const widthWith = (name: number) => trim + (stacked ? Math.max(name, times) : name + times);
    return {
        id: entry.key,
        kind: 'title',
        text,
        width: Math.floor(Math.max(widthWith(least), Math.min(widthWith(whole), room))),
        height: titleHeight(textScale, chip) + (stacked ? Math.ceil(LABEL_LINE * textScale) : 0),
        align,
        when,
        standing,
        unsure: isUnsure(event),
        soon,
        stacked,
        backed: chip || widthWith(least) > room,
        color,
    };
}

/** All-day titles stand in rows of their own under the top bar, from the rods' side. */
export function allDayLabels(scene: LabelScene): Label[] {
    const { camera, silhouettes, day, zone } = scene;
    const { width } = camera.viewport;
    const align = camera.yawDeg < 0 ? 0 : 1;
    const room = width - 2 * sizes.gutter;
    const dayStart = day ? zone.at(day) : -Infinity;
    const rods = silhouettes
        .map(({ capsule }) => capsule)
        .filter(({ overflow, entries, end }) => !overflow && entries[0].event.allDay && end > dayStart)
        .sort((a, b) => a.start - b.start || a.lane - b.lane)
        .slice(0, ALL_DAY_TITLES);

    let [taken, row] = [0, 0];
    return rods.map(({ key, entries }) => {
        const face = titleFace(entries[0], scene, align, rods.length > 1 ? (room - TITLE_GAP) / 2 : room);
        if (taken > 0 && taken + face.width > room) [taken, row] = [0, row + 1];
        const inset = sizes.gutter + taken;
        taken += face.width + TITLE_GAP;
        const offset = { x: align ? width - inset : inset, y: scene.top + (row + 0.5) * (face.height + 4) };
        return { face, anchor: null, offset, capsuleKey: key };
    });
}
