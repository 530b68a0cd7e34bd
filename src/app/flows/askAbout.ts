import { keyOf } from '@/events/time/occurrence';
import { calendarStore } from '@/services/calendar/calendarStore';
import { useAgenda } from '@/state/agenda';
import { showNotice } from '@/state/notice';
import { ask, dismissQuestion, type Question } from '@/state/question';
import type { EventRecord } from '@/types/Calendar';

/** A question about an event, which closes if another app removes that event. */
export function askAbout<const Value>(
    event: EventRecord,
    question: Question<Value>,
): Promise<Value | undefined> {
    const key = keyOf(event);
    let open = true;
    const stop = useAgenda.subscribe(async ({ events }, before) => {
        if (events === before.events || events.some((loaded) => keyOf(loaded) === key)) return;
        // It may only have moved. If the store cannot tell, the question stays.
        const current = await calendarStore.locate(event).catch(() => event);
        if (current || !open) return;
        dismissQuestion();
        showNotice('Event was removed');
    });
    return ask(question).finally(() => {
        open = false;
        stop();
    });
}
