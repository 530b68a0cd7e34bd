import RowGroup from '@/components/RowGroup/RowGroup';
import SelectRow from '@/components/SelectRow/SelectRow';
import { weekOrder } from '@/events/plainDate';
import { TIMED_REMINDER_PRESETS } from '@/events/reminderPresets';
import { reminderLead } from '@/events/reminderWords';
import { WEEKDAY_NAMES } from '@/events/weekdayNames';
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
