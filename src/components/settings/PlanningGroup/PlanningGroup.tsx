import RowGroup from '@/components/ui/RowGroup/RowGroup';
import SelectRow from '@/components/ui/SelectRow/SelectRow';
import { TIMED_REMINDER_PRESETS } from '@/events/editing/reminderPresets';
import { weekOrder } from '@/events/time/plainDate';
import { reminderLead } from '@/events/words/reminderWords';
import { WEEKDAY_NAMES } from '@/events/words/weekdayNames';
import { setPreference, usePreferences } from '@/state/preferences';
import { useRegion } from '@/state/region';

const REMINDERS = [
    { label: 'None', value: null },
    ...TIMED_REMINDER_PRESETS.map((value) => ({ label: reminderLead(value), value })),
];

export default function PlanningGroup() {
    const { weekStart, defaultReminderMinutes } = usePreferences();
    const localWeekStart = useRegion(({ locale }) => locale.weekStart);
    return (
        <RowGroup title="Planning">
            <SelectRow
                label="First day of week"
                choices={weekOrder(localWeekStart).map((value) => ({ label: WEEKDAY_NAMES[value], value }))}
                value={weekStart}
                onChange={(day) => setPreference('weekStart', day)}
            />
            <SelectRow
                label="Default reminder"
                choices={REMINDERS}
                value={defaultReminderMinutes}
                onChange={(minutes) => setPreference('defaultReminderMinutes', minutes)}
            />
        </RowGroup>
    );
}
