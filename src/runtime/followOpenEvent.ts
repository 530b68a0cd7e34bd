import { keyOf } from '@/events/occurrence';
import { calendarStore } from '@/services/calendar/calendarStore';
import { useAgenda } from '@/state/agenda';
import { showNotice } from '@/state/notice';
import { eventOf, useOwnWrites } from '@/state/selection';
import type { Layout } from '@/timeline/layout';
import { isLeaving } from '@/timeline/opening';
import type { EventRecord } from '@/types/Calendar';
import { wake } from './frameLoop';
import { homeOf } from './home';
import { openings, rehome, scatterReveal, type Reveal } from './reveal';
import { world } from './world';

let followed: Layout | undefined;

function lose(reveal: Reveal) {
    if (!isLeaving(reveal)) return scatterReveal();
    reveal.course = 'scattering';
    wake();
}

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

async function followEvent(reveal: Reveal, event: EventRecord) {
    const { schedule } = world.layout;
    const current = await currentFormOf(event, reveal.edited);
    const overtaken =
        schedule !== world.layout.schedule || eventOf(reveal.subject) !== event || !openings.includes(reveal);
    if (overtaken) return;
    if (current) return rehome(reveal, homeOf(current), current);
    if (!isLeaving(reveal)) showNotice('Event was removed');
    lose(reveal);
}

/** Keeps each open capsule in step with the calendar: its card, and the place that its fragments return to. */
export function followOpenEvents(): void {
    const { layout } = world;
    if (layout === followed || useOwnWrites.getState().pending > 0) return;
    const reloaded = layout.schedule !== followed?.schedule;
    followed = layout;

    for (const reveal of openings.filter(({ course }) => course !== 'scattering')) {
        const capsule = layout.byKey.get(reveal.capsule.key);
        const event = eventOf(reveal.subject);
        if (capsule) reveal.capsule = capsule;
        if (!reloaded) continue;
        if (event) void followEvent(reveal, event);
        else if (capsule) rehome(reveal, capsule, null);
        else lose(reveal);
    }
}
