import RowGroup from '@/components/RowGroup/RowGroup';
import SelectRow from '@/components/SelectRow/SelectRow';
import TextField from '@/components/TextField/TextField';
import type { SectionProps } from './sectionProps';

export default function TitleSection({ editing: { task, draft }, problems, onChange }: SectionProps) {
    const inSeries = task.target?.event.recurring;
    return (
        <RowGroup note={inSeries ? 'A repeating event stays in its calendar.' : undefined}>
            <TextField
                label="Title"
                value={draft.title}
                onChangeText={(title) => onChange({ title })}
                problem={problems.title}
                autoFocus={!task.fields.title}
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
                disabled={inSeries}
                onChange={(calendarId) => onChange({ calendarId })}
            />
        </RowGroup>
    );
}
