import { editorLimits } from '@/Limits';
import type { EventFields } from '@/types/Calendar';
import { daysUntilWeekday } from '../repeat/weekdays';
import { addDays, weekdayOf } from '../time/plainDate';
import { anchorOf, changesOf, repeatLockOf, type Draft, type Editing } from './draft';
import { isValidLead } from './draftReminders';
import { repeatEndOf, weekdaysOf } from './draftRepeat';
import { isWholeBetween } from './wholeNumber';

type Field =
    'title' | 'end' | 'interval' | 'weekdays' | 'repeatEnd' | 'count' | 'reminders' | 'location' | 'notes';

/** A message for each field at fault, in the order of the form. */
export type Problems = Partial<Record<Field, string>>;

type Changes = Partial<EventFields>;

const { maxInterval, maxOccurrences, maxReminderMinutes, maxTitleLength, maxLocationLength, maxNotesLength } =
    editorLimits;

const when = (atFault: boolean, message: string) => (atFault ? message : undefined);

const tooLong = (text: string | null | undefined, max: number) =>
    when((text?.length ?? 0) > max, `Use at most ${max} characters.`);

const lengthOf = ({ times }: Draft) => Date.parse(times.endDate) - Date.parse(times.startDate);

function endProblem({ task, opened, draft }: Editing, changes: Changes) {
    if (task.target && !changes.startDate && !changes.endDate) return undefined;
    const length = lengthOf(draft);
    if (draft.times.allDay) return when(length < 0, 'The last day cannot be before the first.');
    // Other apps write events of no length, and moving or copying one must not force a length on it.
    const hadNoLength = !opened.times.allDay && lengthOf(opened) === 0;
    return when(hadNoLength ? length < 0 : length <= 0, 'The end must be after the start.');
}

function repeatProblems(editing: Editing, changes: Changes): Problems {
    const { repeat } = editing.draft;
    if (!repeat.frequency || repeatLockOf(editing.task) || !(changes.recurrence || changes.startDate))
        return {};
    const anchor = anchorOf(editing);
    const weekdays = repeat.frequency === 'weekly' ? weekdaysOf(repeat, anchor) : null;
    const wait = weekdays?.length ? daysUntilWeekday(weekdayOf(anchor.startsOn), weekdays) : 0;
    return {
        interval: when(
            !isWholeBetween(repeat.interval, 1, maxInterval),
            `Enter a number from 1 to ${maxInterval}.`,
        ),
        weekdays: when(weekdays?.length === 0, 'Choose at least one day.'),
        repeatEnd: when(
            repeat.ends === 'onDate' && repeatEndOf(repeat, anchor) < addDays(anchor.startsOn, wait),
            'The repeat cannot end before its first event.',
        ),
        count: when(
            repeat.ends === 'afterCount' && !isWholeBetween(repeat.count, 1, maxOccurrences),
            `Enter a number from 1 to ${maxOccurrences}.`,
        ),
    };
}

/** Apart from the title, a stored value that the user left alone is never at fault. */
export function problemsOf(editing: Editing): Problems {
    const { title, reminders } = editing.draft;
    const changes = changesOf(editing);
    const problems: Problems = {
        title:
            when(!title.trim() && !editing.task.target?.refusals.onlyReminders, 'Enter a title.') ??
            tooLong(changes.title, maxTitleLength),
        end: endProblem(editing, changes),
        ...repeatProblems(editing, changes),
        reminders: when(
            reminders.some((entry) => 'typed' in entry && !isValidLead(entry.typed)),
            `Enter minutes from 0 to ${maxReminderMinutes} (4 weeks).`,
        ),
        location: tooLong(changes.location, maxLocationLength),
        notes: tooLong(changes.notes, maxNotesLength),
    };
    return Object.fromEntries(Object.entries(problems).filter(([, message]) => message));
}
