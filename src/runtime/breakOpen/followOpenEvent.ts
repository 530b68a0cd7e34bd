import { shallow } from 'zustand/shallow';
import { keyOf } from '@/events/time/occurrence';
import { calendarStore } from '@/services/calendar/calendarStore';
import { useAgenda } from '@/state/agenda';
import { eventOf, useOwnWrites } from '@/state/breakOpen';
import { entryFor, useNeighbours } from '@/state/neighbours';
import { showNotice } from '@/state/notice';
import { isLeaving } from '@/timeline/breakOpen/course';
import { covers } from '@/timeline/camera/view';
import type { Layout } from '@/timeline/layout/layout';
import type { EventRecord } from '@/types/Calendar';
import { world } from '../view/world';
import { breakOpens, homeOf, subjectOf, type LiveBreakOpen } from './inFlight';
import { rehome, scatter } from './openEvent';

let homedIn: Layout | undefined;
/** What each break-open was last checked against. */
const checked = new WeakMap<LiveBreakOpen, unknown[]>();

const findIn = (events: EventRecord[], event: EventRecord) =>
    events.find((loaded) => loaded.id === event.id && keyOf(loaded) === keyOf(event));

/** Notes can be long, and compare faster by themselves. */
const readsAlike = (a: EventRecord, b: EventRecord) =>
    a === b ||
    (a.notes === b.notes && JSON.stringify({ ...a, notes: null }) === JSON.stringify({ ...b, notes: null }));

async function currentFormOf(event: EventRecord, edited?: EventRecord): Promise<EventRecord | null> {
    const { events, range } = useAgenda.getState();
    if (edited) {
        const { calendarId, startDate, title } = edited;
        return (
            events.find(
                (loaded) =>
                    loaded.startDate === startDate &&
                    loaded.calendarId === calendarId &&
                    loaded.title === title,
            ) ?? edited
        );
    }
    // After a step to another day, the agenda has yet to catch up.
    const isAhead = !range || !covers(range, entryFor(event));
    const loaded =
        findIn(events, event) ?? (isAhead ? findIn(useNeighbours.getState().events, event) : undefined);
    // Missing from the list, it may only have moved. If the store cannot tell, the card stays as it is.
    return loaded ?? calendarStore.locate(event).catch(() => event);
}

function lose(breakOpen: LiveBreakOpen) {
    if (!isLeaving(breakOpen)) showNotice('Event was removed');
    scatter(breakOpen);
}

async function followEvent(breakOpen: LiveBreakOpen, event: EventRecord) {
    const inputs = checked.get(breakOpen);
    const current = await currentFormOf(event, breakOpen.edited);
    const { subject, walk } = breakOpen;
    if (checked.get(breakOpen) !== inputs || eventOf(subject) !== event || !breakOpens.includes(breakOpen))
        return;
    if (walk) return void checked.delete(breakOpen);
    if (!current) return lose(breakOpen);
    const home = homeOf(current);
    if (subject.kind === 'overflow') rehome(breakOpen, home, subjectOf(home, current));
    else rehome(breakOpen, home, readsAlike(event, current) ? subject : { kind: 'event', event: current });
}

/** A "+N" is gone once its events have found lanes, but its list stays for as long as any of them does. */
function followList(breakOpen: LiveBreakOpen, listed: EventRecord[]) {
    const capsule = world.layout.byKey.get(breakOpen.capsule.key);
    if (capsule?.overflow) return rehome(breakOpen, capsule, subjectOf(capsule));
    const events = listed.flatMap((event) => findIn(useAgenda.getState().events, event) ?? []);
    if (events.length === 0) lose(breakOpen);
    else rehome(breakOpen, homeOf(events[0]), { kind: 'overflow', events, picked: null });
}

/** Keeps each open capsule in step with the calendar: its card, and the place that its fragments return to. */
export function followOpenEvents(): void {
    if (useOwnWrites.getState().pending > 0) return;
    const { layout } = world;
    for (const breakOpen of breakOpens.filter(({ course, walk }) => course !== 'scattering' && !walk)) {
        const { subject, capsule } = breakOpen;
        const event = eventOf(subject);
        if (layout !== homedIn)
            breakOpen.capsule =
                layout.byKey.get(capsule.key) ?? (event && !breakOpen.edited ? homeOf(event) : capsule);
        const inputs = event ? [layout.schedule, useNeighbours.getState().events, event] : [layout.schedule];
        const before = checked.get(breakOpen);
        if (shallow(inputs, before)) continue;
        checked.set(breakOpen, inputs);
        if (event) void followEvent(breakOpen, event);
        else if (subject.kind === 'overflow' && before && before[0] !== layout.schedule)
            followList(breakOpen, subject.events);
    }
    homedIn = layout;
}
