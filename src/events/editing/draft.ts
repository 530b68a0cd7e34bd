import type { EventFields } from '@/types/Calendar';
import type { EditorTask } from '@/types/EditorTask';
import type { Zone } from '../time/zone';
import { alarmsOf, onMorningBefore, type DraftReminder } from './draftReminders';
import { draftRepeatOf, ruleOfDraft, type DraftRepeat, type RepeatAnchor } from './draftRepeat';
import { momentOf, withAllDay, type DraftTimes } from './draftTimes';
import { editableNotes } from './editableNotes';

/** The editor's form. */
export interface Draft {
    title: string;
    calendarId: string;
    times: DraftTimes;
    location: string;
    notes: string;
    repeat: DraftRepeat;
    reminders: DraftReminder[];
}

/** The task, its form as it opened, and its form now. */
export interface Editing {
    task: EditorTask;
    opened: Draft;
    draft: Draft;
    zone: Zone;
}

export const draftOf = ({ startDate, endDate, allDay, ...fields }: EventFields): Draft => ({
    title: fields.title,
    calendarId: fields.calendarId,
    times: { startDate, endDate, allDay },
    location: fields.location ?? '',
    notes: editableNotes(fields.notes ?? ''),
    repeat: draftRepeatOf(fields.recurrence),
    reminders: fields.alarms.map((alarm) => ({ alarm })),
});

export const anchorOf = ({ task, opened, draft, zone }: Editing): RepeatAnchor => ({
    rule: task.fields.recurrence,
    openedOn: momentOf(opened.times, 'startDate', zone).date,
    startsOn: momentOf(draft.times, 'startDate', zone).date,
    weekStart: task.weekStart,
});

/** Why the repeat cannot be changed. A detached occurrence was changed by itself, and comes without its rule. */
export function repeatLockOf({ target }: EditorTask): 'oneOccurrence' | 'detached' | 'custom' | null {
    if (!target?.event.recurring) return null;
    if (target.scope === 'this') return 'oneOccurrence';
    if (!target.event.recurrence) return 'detached';
    return target.event.recurrence.foreign === undefined ? null : 'custom';
}

/** A new event's default reminder goes along with the switch, or it would ring just before midnight. */
export function allDayChange({ task, opened, draft, zone }: Editing, allDay: boolean): Partial<Draft> {
    const times = withAllDay(draft.times, allDay, zone);
    const [usual] = opened.reminders;
    if (task.target || task.copyOf || !usual || !('alarm' in usual)) return { times };
    const follow = (entry: DraftReminder): DraftReminder => {
        if (allDay) return entry === usual ? { alarm: onMorningBefore(usual.alarm), standsIn: true } : entry;
        return 'standsIn' in entry ? usual : entry;
    };
    return { times, reminders: draft.reminders.map(follow) };
}

/** Each field in a form that can be compared, whichever way it was written. */
function fieldsOf({ times, ...draft }: Draft, anchor: RepeatAnchor): EventFields {
    const normal = (date: string) => (times.allDay ? date : new Date(date).toISOString());
    return {
        calendarId: draft.calendarId,
        title: draft.title.trim(),
        startDate: normal(times.startDate),
        endDate: normal(times.endDate),
        allDay: times.allDay,
        location: draft.location.trim() || null,
        notes: draft.notes.trim() || null,
        recurrence: ruleOfDraft(draft.repeat, anchor),
        alarms: alarmsOf(draft.reminders),
    };
}

// JSON alone would write a number that cannot be read as null, which is also "no count".
const spelled = (value: unknown) => JSON.stringify(value, (_, part) => (Number.isNaN(part) ? 'NaN' : part));

const differs = (a: unknown, b: unknown) => a !== b && (typeof a !== 'object' || spelled(a) !== spelled(b));

/** The fields that the user changed. Weekdays that only followed the start are left to the store. */
export function changesOf(editing: Editing): Partial<EventFields> {
    const anchor = anchorOf(editing);
    const before = fieldsOf(editing.opened, anchor);
    return Object.fromEntries(
        Object.entries(fieldsOf(editing.draft, anchor)).filter(([name, value]) =>
            differs(value, before[name as keyof EventFields]),
        ),
    );
}
