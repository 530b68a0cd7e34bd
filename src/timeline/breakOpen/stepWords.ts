import { startOf, titleOf } from '@/events/time/occurrence';
import { dayWords, type Viewpoint } from '@/events/words/phrases';
import { shortened } from '@/events/words/text';
import { covers } from '../camera/view';
import type { Entry } from '../layout/schedule';
import { neighbourOf, placeInDay, surroundingsOf, type Direction, type Stretch } from './steps';

interface NeighbourWords {
    title: string;
    when: string;
    spoken: string;
    exists: boolean;
}

const TITLE_LENGTH = 80;

const only = (when: string, exists = true): NeighbourWords => ({ title: '', when, spoken: when, exists });

export const NO_STEP_WORDS = { place: '', previous: only(''), next: only('') };

export const NOT_LOADED = "Couldn't load more events";

export const noMoreWords = ({ partial }: Stretch, direction: Direction): string =>
    partial ? NOT_LOADED : `No ${direction > 0 ? 'later' : 'earlier'} events within a year`;

/** What the stepping row says. A neighbour's day is named when it is not this event's. */
export function stepWords(
    known: Stretch,
    own: Entry,
    failed: boolean,
    viewpoint: Viewpoint,
): typeof NO_STEP_WORDS {
    const { zone, formats } = viewpoint;

    function wordsFor(direction: Direction): NeighbourWords {
        const event = neighbourOf(known, own, direction);
        if (event === 'none') return only(noMoreWords(known, direction), false);
        if (event === 'unknown') return only(failed ? 'Not loaded. Try again' : 'Loading…');
        const start = startOf(event, zone);
        const date = zone.dateOf(start);
        const day = date === zone.dateOf(own.start) ? '' : dayWords(date, viewpoint);
        const when = event.allDay ? day || 'all day' : `${day} ${formats.time(start)}`.trim();
        const title = shortened(titleOf(event), TITLE_LENGTH).replace(/\s+/g, ' ');
        return { title, when, spoken: `${title}, ${when}`, exists: true };
    }

    const { place, count } = placeInDay(known, own, zone);
    const dayIsKnown = covers(known.range, surroundingsOf({ start: own.start, end: own.start }));
    return { place: dayIsKnown ? `${place} of ${count}` : '', previous: wordsFor(-1), next: wordsFor(1) };
}
