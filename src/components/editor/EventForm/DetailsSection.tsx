import RowGroup from '@/components/ui/RowGroup/RowGroup';
import { areNotesLocked } from '@/events/editing/editableNotes';
import type { SectionProps } from './sectionProps';
import TextField from './TextField/TextField';

const NOTES = {
    locked: 'These notes are too long to edit here. Only their start is shown, and they are kept whole.',
    formatted: 'If you change these notes, they are saved as plain text.',
};

export default function DetailsSection({
    editing: { task, opened, draft },
    problems,
    onChange,
}: SectionProps) {
    const stored = task.fields.notes ?? '';
    const locked = areNotesLocked(stored);
    return (
        <RowGroup note={locked ? NOTES.locked : opened.notes === stored ? undefined : NOTES.formatted}>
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
                readOnly={locked}
            />
        </RowGroup>
    );
}
