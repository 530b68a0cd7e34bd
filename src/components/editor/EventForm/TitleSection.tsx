import RowGroup from '@/components/ui/RowGroup/RowGroup';
import SelectRow from '@/components/ui/SelectRow/SelectRow';
import type { SectionProps } from './sectionProps';
import TextField from './TextField/TextField';

const WHOLE_SERIES = 'They change for the whole series.';

export default function TitleSection({ editing: { task, draft }, problems, onChange }: SectionProps) {
    const { onlyReminders, move } = task.target?.refusals ?? {};
    const note = onlyReminders ?? move ?? undefined;
    return (
        <RowGroup note={onlyReminders && task.target?.event.recurring ? `${note} ${WHOLE_SERIES}` : note}>
            <TextField
                label="Title"
                value={draft.title}
                onChangeText={(title) => onChange({ title })}
                problem={problems.title}
                readOnly={!!onlyReminders}
                autoFocus={!task.fields.title && !onlyReminders}
                enterKeyHint="done"
            />
            <SelectRow
                label="Calendar"
                choices={task.calendars.map(({ id, title, source, color }) => ({
                    label: title,
                    detail: source === title ? undefined : source,
                    color,
                    value: id,
                }))}
                value={draft.calendarId}
                disabled={!!note}
                onChange={(calendarId) => onChange({ calendarId })}
            />
        </RowGroup>
    );
}
