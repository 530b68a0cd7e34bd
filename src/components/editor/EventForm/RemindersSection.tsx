import BodyText from '@/components/ui/BodyText/BodyText';
import FieldRow from '@/components/ui/FieldRow/FieldRow';
import ListRow from '@/components/ui/ListRow/ListRow';
import RoundButton from '@/components/ui/RoundButton/RoundButton';
import RowGroup from '@/components/ui/RowGroup/RowGroup';
import {
    alarmBefore,
    alarmsOf,
    isValidLead,
    leadOf,
    type DraftReminder,
} from '@/events/editing/draftReminders';
import { ALL_DAY_REMINDER_PRESETS, TIMED_REMINDER_PRESETS } from '@/events/editing/reminderPresets';
import { reminderWords } from '@/events/words/reminderWords';
import { editorLimits } from '@/Limits';
import { useShieldOnChange } from '@/state/doubleTap';
import { useMinute } from '@/state/minute';
import { ask } from '@/state/question';
import { useRegion } from '@/state/region';
import type { Alarm } from '@/types/Calendar';
import NumberRow from './NumberRow/NumberRow';
import type { SectionProps } from './sectionProps';

export default function RemindersSection({ editing: { task, draft }, problems, onChange }: SectionProps) {
    const { reminders, times } = draft;
    const region = useRegion();
    const now = useMinute(false);
    const full = reminders.length >= editorLimits.maxReminders;
    const wordsFor = (alarm: Alarm) => reminderWords({ ...times, alarms: [alarm] }, { ...region, now })[0];
    useShieldOnChange(reminders.length);

    async function add() {
        const taken = alarmsOf(reminders).map(leadOf);
        const presets = (times.allDay ? ALL_DAY_REMINDER_PRESETS : TIMED_REMINDER_PRESETS)
            .filter((minutes) => !taken.includes(minutes))
            .map(alarmBefore);
        const added = await ask<DraftReminder>({
            title: 'Add reminder',
            choices: [
                ...presets.map((alarm) => ({ label: wordsFor(alarm), value: { alarm } })),
                { label: 'Another time', value: { typed: '' } },
            ],
        });
        if (added) onChange({ reminders: [...reminders, added] });
    }

    const removeButton = (index: number) => (
        <RoundButton
            icon="close"
            diameter={32}
            label={`Remove reminder ${index + 1}`}
            onPress={() => onChange({ reminders: reminders.toSpliced(index, 1) })}
        />
    );

    return (
        <RowGroup
            title="Reminders"
            note={full ? `You can set up to ${editorLimits.maxReminders} reminders.` : undefined}
        >
            {reminders.map((entry, index) => {
                if ('alarm' in entry) {
                    return (
                        <FieldRow key={index} label={wordsFor(entry.alarm)}>
                            {task.target && leadOf(entry.alarm) === null ? (
                                <BodyText size="caption" tone="mutedText">
                                    Kept as it is
                                </BodyText>
                            ) : (
                                removeButton(index)
                            )}
                        </FieldRow>
                    );
                }
                return (
                    <NumberRow
                        key={index}
                        label="Minutes before"
                        name={`Reminder ${index + 1}, minutes before`}
                        autoFocus={!entry.typed}
                        value={entry.typed}
                        problem={isValidLead(entry.typed) ? undefined : problems.reminders}
                        onChangeText={(typed) => onChange({ reminders: reminders.with(index, { typed }) })}
                    >
                        {removeButton(index)}
                    </NumberRow>
                );
            })}
            {!full && <ListRow label="Add reminder" tone="accentText" onPress={add} />}
        </RowGroup>
    );
}
