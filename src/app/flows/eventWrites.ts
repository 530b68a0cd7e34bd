import { eventRemoved, eventSaved } from '@/runtime/breakOpen/openEvent';
import { showEvent } from '@/runtime/view/steering';
import { calendarStore } from '@/services/calendar/calendarStore';
import { awaitOwnWrite } from '@/state/agenda';
import { duringOwnWrite } from '@/state/breakOpen';
import { setCalendarShown } from '@/state/preferences';
import type { EventFields, EventRecord } from '@/types/Calendar';
import type { SavedStart, Scope } from '@/types/CalendarStore';
import type { EditorTask } from '@/types/EditorTask';

async function write(
    { fields, target, copyOf }: EditorTask,
    changes: Partial<EventFields>,
): Promise<SavedStart> {
    if (!target) return calendarStore.create({ ...fields, ...changes, url: copyOf?.url });
    return Object.keys(changes).length ? calendarStore.update(target.event, changes, target.scope) : fields;
}

/** Writes the event, then turns the timeline to it. */
export const saveEvent = (task: EditorTask, changes: Partial<EventFields>): Promise<void> =>
    duringOwnWrite(async () => {
        const saved = await write(task, changes);
        awaitOwnWrite();
        if (task.target) eventSaved(task.target.event, { ...task.target.event, ...changes, ...saved });
        else if (task.copyOf) eventSaved(task.copyOf);
        setCalendarShown(changes.calendarId ?? task.fields.calendarId, true);
        showEvent({ ...task.fields, ...changes, ...saved });
    });

export const deleteEvent = (event: EventRecord, scope: Scope): Promise<void> =>
    duringOwnWrite(async () => {
        await calendarStore.delete(event, scope);
        awaitOwnWrite();
        eventRemoved(event);
    });
