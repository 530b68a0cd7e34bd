import { calendarStore } from '@/services/calendar/calendarStore';
import { setCalendarShown } from '@/state/preferences';
import type { EventFields, EventRecord } from '@/types/Calendar';
import type { SavedStart, Scope } from '@/types/CalendarStore';
import type { EditorTask } from '@/types/EditorTask';

async function write({ fields, target }: EditorTask, changes: Partial<EventFields>): Promise<SavedStart> {
    if (!target) return calendarStore.create({ ...fields, ...changes });
    return Object.keys(changes).length ? calendarStore.update(target.event, changes, target.scope) : fields;
}

export async function saveEvent(task: EditorTask, changes: Partial<EventFields>): Promise<void> {
    await write(task, changes);
    setCalendarShown(changes.calendarId ?? task.fields.calendarId, true);
}

export const deleteEvent = (event: EventRecord, scope: Scope): Promise<void> =>
    calendarStore.delete(event, scope);
