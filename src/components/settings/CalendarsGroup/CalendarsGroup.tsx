import FieldRow from '@/components/ui/FieldRow/FieldRow';
import PillButton from '@/components/ui/PillButton/PillButton';
import RowGroup from '@/components/ui/RowGroup/RowGroup';
import SwitchRow from '@/components/ui/SwitchRow/SwitchRow';
import { sharingAdvice } from '@/services/calendarSharing';
import { refetchAgenda, useAgenda } from '@/state/agenda';
import { setCalendarShown, usePreferences } from '@/state/preferences';

const WHY_EMPTY = {
    loading: 'Loading…',
    failed: 'Your calendars could not be read.',
    none: 'This phone has no calendars. Add one in its calendar app.',
};

const PRIVACY = 'Your events stay on this phone. The app has no account and never uses the network.';

export default function CalendarsGroup() {
    const calendars = useAgenda((agenda) => agenda.calendars);
    const why = useAgenda(({ calendarsKnown, failure }) =>
        calendarsKnown ? 'none' : failure ? 'failed' : 'loading',
    );
    const hidden = usePreferences((settings) => settings.hiddenCalendarIds);
    const advice = sharingAdvice();
    return (
        <RowGroup title="Calendars" note={advice ? `Missing a calendar? ${advice}\n\n${PRIVACY}` : PRIVACY}>
            {calendars.length === 0 && (
                <FieldRow label={WHY_EMPTY[why]}>
                    {why === 'failed' && <PillButton label="Retry" onPress={refetchAgenda} />}
                </FieldRow>
            )}
            {calendars.map(({ id, title, color, source, writable, syncOff }) => (
                <SwitchRow
                    key={id}
                    label={title}
                    detail={[
                        source !== title && source,
                        !writable && 'Read-only',
                        syncOff && 'Sync is off, so it shows no events',
                    ]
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
