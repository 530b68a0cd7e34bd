import { repeatDates } from '../repeat/repeatDates';
import { counted, dateWords, type Viewpoint } from '../words/phrases';
import { changesOf, type Editing } from './draft';
import { problemsOf } from './problems';

const TIMING_FIELDS = ['end', 'interval', 'weekdays', 'repeatEnd', 'count'] as const;

function datesOf(editing: Editing) {
    const { fields, target } = editing.task;
    const problems = problemsOf(editing);
    if (TIMING_FIELDS.some((field) => problems[field])) return null;
    const changes = changesOf(editing);
    if (!target) return repeatDates({ ...fields, ...changes }, {}, null, editing.zone);
    const { event, scope, refusals } = target;
    if (event.recurring && (scope === 'this' || !refusals.repeat)) return null;
    return repeatDates(event, changes, refusals.repeat, editing.zone);
}

/** The dates that a save will store, worked out by the code that stores them, or why it will be refused. */
export function datesLine(editing: Editing, viewpoint: Viewpoint): { text: string; refused: boolean } | null {
    const dates = datesOf(editing);
    if (!dates) return null;
    if ('refusal' in dates) return { text: dates.refusal, refused: true };

    const { next, total, last } = dates;
    const shown = next.map((date) => dateWords(date, viewpoint)).join(' · ');
    if (total === null || last === null) return { text: `${shown} and so on.`, refused: false };
    const count = `${counted(total, 'event')} ${editing.task.target?.event.recurring ? 'from this one on' : 'in all'}`;
    const text =
        total > next.length
            ? `${shown} … ${count}, the last on ${dateWords(last, viewpoint)}.`
            : `${shown}: ${count}.`;
    return { text, refused: false };
}
