import RowGroup from '@/components/RowGroup/RowGroup';
import SwitchRow from '@/components/SwitchRow/SwitchRow';
import { useAgenda } from '@/state/agenda';
import { setCalendarShown, usePreferences } from '@/state/preferences';

export default function CalendarsGroup() {
    const calendars = useAgenda((agenda) => agenda.calendars);
    const hidden = usePreferences((settings) => settings.hiddenCalendarIds);
    return (
        <RowGroup
            title="Calendars"
            note={
                calendars.length
                    ? 'Your events stay on this phone. The app has no account and never uses the network.'
                    : 'This phone has no calendars. Add one in its calendar app.'
            }
        >
            {calendars.map(({ id, title, color, source, writable }) => (
                <SwitchRow
                    key={id}
                    label={title}
                    detail={[source, !writable && 'Read-only'].filter(Boolean).join(' · ')}
                    color={color}
                    value={!hidden.includes(id)}
                    onChange={(shown) => setCalendarShown(id, shown)}
                />
            ))}
        </RowGroup>
    );
}
