import { create } from 'zustand';
import { fallsIn } from '@/events/time/occurrence';
import { neighbourOf, surroundingsOf, widened, type Stretch } from '@/timeline/breakOpen/steps';
import { covers } from '@/timeline/camera/view';
import { byStartThenLongest, entryOf, type Entry } from '@/timeline/layout/schedule';
import type { EventRecord, TimeRange } from '@/types/Calendar';
import { listVisible, useAgenda } from './agenda';
import { eventOf, useBreakOpen } from './breakOpen';
import { useRegion } from './region';

export interface Neighbours extends Stretch {
    /** Those of `entries`. */
    events: EventRecord[];
    failed: boolean;
}

/** The visible calendars' events round the open one, whatever the zoom: for its clashes, its day and the steps. */
export const useNeighbours = create<Neighbours>(() => ({
    entries: [],
    events: [],
    range: { start: 0, end: 0 },
    failed: false,
}));

let fetching = false;
/** The agenda's events when the neighbours were read. It reloads whenever the calendar may have changed. */
let readWith: EventRecord[] | null = null;

export const entryFor = (event: EventRecord): Entry => entryOf(event, undefined, useRegion.getState().zone);

const stretchOf = (events: EventRecord[], range: TimeRange, partial: boolean): Stretch => ({
    entries: events.map(entryFor).sort(byStartThenLongest),
    range,
    partial,
});

function publish(stretch: Stretch, agendaEvents: EventRecord[]) {
    readWith = agendaEvents;
    useNeighbours.setState({ ...stretch, events: stretch.entries.map(({ event }) => event), failed: false });
}

const surrounds = ({ range }: Stretch, own: Entry) => covers(range, surroundingsOf(own));

const suffices = (stretch: Stretch, own: Entry) =>
    surrounds(stretch, own) &&
    neighbourOf(stretch, own, 1) !== 'unknown' &&
    neighbourOf(stretch, own, -1) !== 'unknown';

/** The open event, if more must be known round it. */
function wanting(): Entry | null {
    const event = eventOf(useBreakOpen.getState().subject);
    const own = event && entryFor(event);
    return own && (readWith !== useAgenda.getState().events || !suffices(useNeighbours.getState(), own))
        ? own
        : null;
}

/** The agenda often holds all that is needed. It is sifted by text, as parsing a fortnight would hold up a tap. */
function takeFromAgenda(own: Entry) {
    const { events, range: loaded, failure } = useAgenda.getState();
    if (!loaded) return;
    const wanted = surroundingsOf(own, true);
    const range = { start: Math.max(loaded.start, wanted.start), end: Math.min(loaded.end, wanted.end) };
    const { start, end } = surroundingsOf(wanted);
    const [from, to] = [start, end].map((time) => new Date(time).toISOString().slice(0, 10));
    const near = events.filter(({ startDate, endDate }) => startDate.slice(0, 10) <= to && endDate >= from);
    const stretch = stretchOf(near, range, failure !== null);
    const knewNothing = !fallsIn(own, useNeighbours.getState().range);
    if (knewNothing || suffices(stretch, own)) publish(stretch, events);
}

/** Loads until the open event's surroundings and both its neighbours are known. */
export async function loadNeighbours(): Promise<void> {
    const first = wanting();
    if (first) takeFromAgenda(first);
    if (fetching) return;
    fetching = true;
    try {
        for (let own = wanting(); own; own = wanting()) {
            const range = widened(useNeighbours.getState(), own, useRegion.getState().zone);
            const { calendars, events } = useAgenda.getState();
            const listed = await listVisible(range, calendars, useNeighbours.getState().events);
            publish(stretchOf(listed.events, range, listed.failed.length > 0), events);
        }
    } catch {
        useNeighbours.setState({ failed: true });
    }
    fetching = false;
}

useBreakOpen.subscribe((now, before) => now.subject !== before.subject && loadNeighbours());
useAgenda.subscribe((now, before) => {
    if (now.events === before.events) return;
    // An open card keeps what it shows until the answer comes. The next one must not start from that.
    if (useBreakOpen.getState().subject) void loadNeighbours();
    else useNeighbours.setState(useNeighbours.getInitialState(), true);
});
