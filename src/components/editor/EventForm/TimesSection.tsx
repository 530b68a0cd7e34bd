import FieldRow from '@/components/ui/FieldRow/FieldRow';
import MomentPicker from '@/components/ui/MomentPicker/MomentPicker';
import RowGroup from '@/components/ui/RowGroup/RowGroup';
import SwitchRow from '@/components/ui/SwitchRow/SwitchRow';
import { allDayChange, repeatLockOf } from '@/events/editing/draft';
import { momentOf, withEnd, withStart, type Moment } from '@/events/editing/draftTimes';
import type { SectionProps } from './sectionProps';

export default function TimesSection({ editing, problems, onChange }: SectionProps) {
    const { task, draft, zone } = editing;
    const { times } = draft;
    const dayLocked = repeatLockOf(task) === 'custom';
    const start = {
        value: momentOf(times, 'startDate', zone),
        onChange: (moment: Moment) => onChange({ times: withStart(times, moment, zone) }),
    };
    const end = {
        value: momentOf(times, 'endDate', zone),
        onChange: (moment: Moment) => onChange({ times: withEnd(times, moment, zone) }),
    };
    return (
        <RowGroup note={dayLocked ? 'A custom repeat cannot move to another day here.' : undefined}>
            <SwitchRow
                label="All day"
                value={times.allDay}
                onChange={(allDay) => onChange(allDayChange(editing, allDay))}
            />
            <FieldRow label="Start">
                <MomentPicker label="Start date" mode="date" disabled={dayLocked} {...start} />
                {!times.allDay && <MomentPicker label="Start time" mode="time" {...start} />}
            </FieldRow>
            <FieldRow label="End" problem={problems.end}>
                <MomentPicker label="End date" mode="date" {...end} />
                {!times.allDay && <MomentPicker label="End time" mode="time" {...end} />}
            </FieldRow>
        </RowGroup>
    );
}
