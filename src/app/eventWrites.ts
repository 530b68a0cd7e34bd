import { startOf } from '@/events/occurrence';
import { closeEdited, closeReveal, scatterReveal } from '@/runtime/reveal';
import { showTime } from '@/runtime/view';
import { calendarStore } from '@/services/calendar/calendarStore';
import { setCalendarShown } from '@/state/preferences';
import { useRegion } from '@/state/region';
import { duringOwnWrite } from '@/state/selection';
import type { EventFields, EventRecord } from '@/types/Calendar';
import type { SavedStart, Scope } from '@/types/CalendarStore';
import type { EditorTask } from '@/types/EditorTask';

async function write({ fields, target }: EditorTask, changes: Partial<EventFields>): Promise<SavedStart> {
    if (!target) return calendarStore.create({ ...fields, ...changes });
    return Object.keys(changes).length ? calendarStore.update(target.event, changes, target.scope) : fields;
}

/** Writes the event, then turns the timeline to it. */
export const saveEvent = (task: EditorTask, changes: Partial<EventFields>): Promise<void> =>
    duringOwnWrite(async () => {
        const saved = await write(task, changes);
        if (task.target) closeEdited({ ...task.target.event, ...changes, ...saved });
        else closeReveal();
        setCalendarShown(changes.calendarId ?? task.fields.calendarId, true);
        showTime(startOf(saved, useRegion.getState().zone));
    });

export const deleteEvent = (event: EventRecord, scope: Scope): Promise<void> =>
    duringOwnWrite(async () => {
        await calendarStore.delete(event, scope);
        scatterReveal();
    });
