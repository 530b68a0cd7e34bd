import { keyOf } from '@/events/time/occurrence';
import { calendarStore } from '@/services/calendar/calendarStore';
import { useAgenda } from '@/state/agenda';
import { eventOf, useOwnWrites } from '@/state/breakOpen';
import { showNotice } from '@/state/notice';
import { isLeaving } from '@/timeline/breakOpen/course';
import type { Layout } from '@/timeline/layout/layout';
import type { EventRecord } from '@/types/Calendar';
import { world } from '../view/world';
import { homeOf } from './home';
import { breakOpens, rehome, scatter, type LiveBreakOpen } from './openEvent';

let followed: Layout | undefined;

async function currentFormOf(event: EventRecord, edited?: EventRecord): Promise<EventRecord | null> {
    const { events } = useAgenda.getState();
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
    // Missing from the list, it may only have moved. If the store cannot tell, the card stays as it is.
    return (
        events.find((loaded) => loaded.id === event.id && keyOf(loaded) === keyOf(event)) ??
        calendarStore.locate(event).catch(() => event)
    );
}

async function followEvent(breakOpen: LiveBreakOpen, event: EventRecord) {
    const { schedule } = world.layout;
    const current = await currentFormOf(event, breakOpen.edited);
    const overtaken =
        schedule !== world.layout.schedule ||
        eventOf(breakOpen.subject) !== event ||
        !breakOpens.includes(breakOpen);
    if (overtaken) return;
    if (current) return rehome(breakOpen, homeOf(current), current);
    if (!isLeaving(breakOpen)) showNotice('Event was removed');
    scatter(breakOpen);
}

/** Keeps each open capsule in step with the calendar: its card, and the place that its fragments return to. */
export function followOpenEvents(): void {
    const { layout } = world;
    if (layout === followed || useOwnWrites.getState().pending > 0) return;
    const reloaded = layout.schedule !== followed?.schedule;
    followed = layout;

    for (const breakOpen of breakOpens.filter(({ course }) => course !== 'scattering')) {
        const capsule = layout.byKey.get(breakOpen.capsule.key);
        const event = eventOf(breakOpen.subject);
        if (capsule) breakOpen.capsule = capsule;
        if (!reloaded) continue;
        if (event) void followEvent(breakOpen, event);
        else if (capsule) rehome(breakOpen, capsule, null);
        else scatter(breakOpen);
    }
}
