import RowGroup from '@/components/ui/RowGroup/RowGroup';
import type { SectionProps } from './sectionProps';
import TextField from './TextField/TextField';

export default function DetailsSection({
    editing: { task, opened, draft },
    problems,
    onChange,
}: SectionProps) {
    const formatted = opened.notes !== (task.fields.notes ?? '');
    return (
        <RowGroup note={formatted ? 'If you change these notes, they are saved as plain text.' : undefined}>
            <TextField
                label="Location"
                value={draft.location}
                onChangeText={(location) => onChange({ location })}
                problem={problems.location}
                enterKeyHint="done"
            />
            <TextField
                multiline
                label="Notes"
                value={draft.notes}
                onChangeText={(notes) => onChange({ notes })}
                problem={problems.notes}
            />
        </RowGroup>
    );
}
