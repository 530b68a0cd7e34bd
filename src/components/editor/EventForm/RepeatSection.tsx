import BodyText from '@/components/ui/BodyText/BodyText';
import FieldProblem from '@/components/ui/FieldProblem/FieldProblem';
import FieldRow from '@/components/ui/FieldRow/FieldRow';
import MomentPicker from '@/components/ui/MomentPicker/MomentPicker';
import RowGroup from '@/components/ui/RowGroup/RowGroup';
import SelectRow from '@/components/ui/SelectRow/SelectRow';
import { anchorOf, changesOf, repeatLockOf, type Editing } from '@/events/editing/draft';
import { repeatEndOf, weekdaysOf, type DraftRepeat } from '@/events/editing/draftRepeat';
import type { Choice } from '@/state/question';
import DatesLine from './DatesLine/DatesLine';
import NumberRow from './NumberRow/NumberRow';
import type { SectionProps } from './sectionProps';
import WeekdayChips from './WeekdayChips/WeekdayChips';

const FREQUENCIES: Choice<DraftRepeat['frequency']>[] = [
    { label: 'None', value: null },
    { label: 'Daily', value: 'daily' },
    { label: 'Weekly', value: 'weekly' },
    { label: 'Monthly', value: 'monthly' },
    { label: 'Yearly', value: 'yearly' },
];

const ENDINGS: Choice<DraftRepeat['ends']>[] = [
    { label: 'Never', value: 'never' },
    { label: 'On a date', value: 'onDate' },
    { label: 'After a count', value: 'afterCount' },
];

const UNITS = { daily: 'day', weekly: 'week', monthly: 'month', yearly: 'year' };

const LOCK_NOTES = {
    oneOccurrence: 'You are editing only this event. To change the repeat, choose “This and following”.',
    detached: 'This event was changed by itself. To change the repeat, open another of its series.',
    custom: 'This repeat stays as it is. Your calendar app can change it.',
};

function seriesNote(editing: Editing): string | undefined {
    if (!editing.task.target?.event.recurring) return undefined;
    const { frequency, ends } = editing.draft.repeat;
    if (!frequency) return 'Saving deletes the events that follow this one.';
    if (ends !== 'afterCount') return undefined;
    return changesOf(editing).recurrence
        ? 'Counted from this event.'
        : 'Counted from the first event of the series.';
}

export default function RepeatSection({ editing, problems, onChange }: SectionProps) {
    const { repeat } = editing.draft;
    const { frequency, ends } = repeat;
    const anchor = anchorOf(editing);
    const lock = repeatLockOf(editing.task);
    const change = (part: Partial<DraftRepeat>) => onChange({ repeat: { ...repeat, ...part } });
    const expressible = !lock || (anchor.rule !== null && anchor.rule.foreign === undefined);
    const lockedLabel = anchor.rule ? 'Custom repeat' : 'Part of a series';

    return (
        <RowGroup note={lock ? LOCK_NOTES[lock] : seriesNote(editing)}>
            <SelectRow
                label="Repeat"
                choices={expressible ? FREQUENCIES : [{ label: lockedLabel, value: frequency }]}
                value={frequency}
                disabled={lock !== null}
                onChange={(frequency) => change({ frequency })}
            />
            {frequency && !lock && (
                <>
                    <NumberRow
                        label="Every"
                        name="Interval"
                        value={repeat.interval}
                        problem={problems.interval}
                        onChangeText={(interval) => change({ interval })}
                    >
                        <BodyText>{UNITS[frequency] + (repeat.interval === '1' ? '' : 's')}</BodyText>
                    </NumberRow>
                    {frequency === 'weekly' && (
                        <WeekdayChips
                            chosen={weekdaysOf(repeat, anchor)}
                            onChange={(weekdays) => change({ weekdays })}
                        />
                    )}
                    <FieldProblem message={problems.weekdays} />
                    <SelectRow
                        label="Repeat ends"
                        choices={ENDINGS}
                        value={ends}
                        onChange={(ends) => change({ ends })}
                    />
                    {ends === 'onDate' && (
                        <FieldRow label="Last day" problem={problems.repeatEnd}>
                            <MomentPicker
                                label="Last day"
                                mode="date"
                                value={{ date: repeatEndOf(repeat, anchor), minutes: 0 }}
                                onChange={({ date }) => change({ endDate: date })}
                            />
                        </FieldRow>
                    )}
                    {ends === 'afterCount' && (
                        <NumberRow
                            label="Number of times"
                            value={repeat.count}
                            problem={problems.count}
                            onChangeText={(count) => change({ count })}
                        />
                    )}
                </>
            )}
            <DatesLine editing={editing} />
        </RowGroup>
    );
}
