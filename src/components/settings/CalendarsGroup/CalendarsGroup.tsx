import FieldRow from '@/components/ui/FieldRow/FieldRow';
import RowGroup from '@/components/ui/RowGroup/RowGroup';
import SwitchRow from '@/components/ui/SwitchRow/SwitchRow';
import { useAgenda } from '@/state/agenda';
import { setCalendarShown, usePreferences } from '@/state/preferences';

const WHY_EMPTY = {
    loading: 'Loading…',
    failed: 'Your calendars could not be read. Leave the app and come back to try again.',
    none: 'This phone has no calendars. Add one in its calendar app.',
};

export default function CalendarsGroup() {
    const calendars = useAgenda((agenda) => agenda.calendars);
    const why = useAgenda(({ calendarsKnown, failure }) =>
        calendarsKnown ? 'none' : failure ? 'failed' : 'loading',
    );
    const hidden = usePreferences((settings) => settings.hiddenCalendarIds);
    return (
        <RowGroup
            title="Calendars"
            note="Your events stay on this phone. The app has no account and never uses the network."
        >
            {calendars.length === 0 && <FieldRow label={WHY_EMPTY[why]} />}
            {calendars.map(({ id, title, color, source, writable }) => (
                <SwitchRow
                    key={id}
                    label={title}
                    detail={[source !== title && source, !writable && 'Read-only']
                        .filter(Boolean)
                        .join(' · ')}
                    color={color}
                    value={!hidden.includes(id)}
                    onChange={(shown) => setCalendarShown(id, shown)}
                />
            ))}
        </RowGroup>
    );
}
