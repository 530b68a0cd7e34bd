import RowGroup from '@/components/ui/RowGroup/RowGroup';
import SelectRow from '@/components/ui/SelectRow/SelectRow';
import type { SectionProps } from './sectionProps';
import TextField from './TextField/TextField';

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
