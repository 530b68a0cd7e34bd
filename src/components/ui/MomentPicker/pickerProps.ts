import type { AndroidNativeProps } from '@react-native-community/datetimepicker';
import type { Moment } from '@/events/editing/draftTimes';
import type { Zone } from '@/events/time/zone';
import { showNotice } from '@/state/notice';
import { usePreferences } from '@/state/preferences';
import { useRegion } from '@/state/region';

export interface MomentPickerProps {
    label: string;
    /** The part of the moment that this picker shows and changes. */
    mode: 'date' | 'time';
    value: Moment;
    disabled?: boolean;
    onChange: (value: Moment) => void;
}

/** What both phones' pickers take. They are told the zone, because Date's own goes stale on Hermes. */
export const nativePickerProps = (
    { mode, value, onChange }: Omit<MomentPickerProps, 'label'>,
    zone: Zone,
) => ({
    mode,
    value: new Date(zone.at(value.date, value.minutes)),
    timeZoneName: zone.name,
    onValueChange(_: unknown, picked: Date) {
        const time = picked.getTime();
        const moment = {
            ...value,
            ...(mode === 'date' ? { date: zone.dateOf(time) } : { minutes: zone.minutesOf(time) }),
        };
        if (moment.date !== value.date || moment.minutes !== value.minutes) onChange(moment);
    },
});

/** What Android's dialogs take besides. */
export const dialogProps = () => ({
    is24Hour: useRegion.getState().formats.uses24HourClock,
    firstDayOfWeek: usePreferences.getState().weekStart as AndroidNativeProps['firstDayOfWeek'],
    onError: () => showNotice('The picker could not be opened. Try again.'),
});
