import { useMemo } from 'react';
import BodyText from '@/components/ui/BodyText/BodyText';
import { factsOf } from '@/events/eventFacts';
import { keyOf } from '@/events/time/occurrence';
import { useAgenda } from '@/state/agenda';
import { usePreferences } from '@/state/preferences';
import type { EventRecord } from '@/types/Calendar';
import Arrival from '../Arrival/Arrival';
import CardHeading from '../CardHeading/CardHeading';
import CardScroller from '../CardScroller/CardScroller';
import CardSheet from '../CardSheet/CardSheet';
import { useViewpoint } from '../useViewpoint';
import { blankFacts } from './blankCard';
import CardActions from './CardActions/CardActions';
import DetailRow from './DetailRow/DetailRow';
import NotesRow from './NotesRow/NotesRow';
import OverlapsRow from './OverlapsRow/OverlapsRow';
import PlaceRows from './PlaceRows/PlaceRows';
import RowText from './RowText/RowText';
import TimePanel from './TimePanel/TimePanel';

interface EventDetailsProps {
    /** Null while the card is closed. */
    event: EventRecord | null;
    fromList: boolean;
}

export default function EventDetails({ event, fromList }: EventDetailsProps) {
    const viewpoint = useViewpoint(event !== null);
    const calendars = useAgenda((agenda) => event && agenda.calendars);
    const weekStart = usePreferences((preferences) => preferences.weekStart);
    const facts = useMemo(
        () => (event && calendars ? factsOf(event, calendars, weekStart, viewpoint) : blankFacts),
        [event, calendars, weekStart, viewpoint],
    );
    const { repeat, reminders, readOnly } = facts;
    return (
        <CardSheet footer={<CardActions joinLink={facts.meeting?.href} readOnly={readOnly} />}>
            <CardScroller page={event ? keyOf(event) : ''}>
                <CardHeading
                    title={facts.title}
                    color={facts.color}
                    byline={facts.calendarName}
                    mark={facts.mark}
                    cancelled={event?.status === 'cancelled'}
                    buttons={fromList ? 2 : 1}
                />
                <TimePanel facts={facts} />
                <PlaceRows meeting={facts.meeting} places={facts.places} />
                <Arrival block="schedule">
                    {repeat && (
                        <DetailRow icon="repeat-outline">
                            <RowText main={repeat.pattern} detail={repeat.detail} />
                        </DetailRow>
                    )}
                    {reminders.length > 0 && (
                        <DetailRow icon="notifications-outline">
                            <RowText main={reminders.join('\n')} />
                        </DetailRow>
                    )}
                </Arrival>
                <Arrival block="notes">
                    <NotesRow source={event && (event.notes ?? '')} />
                    {event && <OverlapsRow event={event} viewpoint={viewpoint} />}
                    {readOnly && (
                        <DetailRow icon="lock-closed-outline">
                            <BodyText tone="mutedText">This calendar is read-only</BodyText>
                        </DetailRow>
                    )}
                </Arrival>
            </CardScroller>
        </CardSheet>
    );
}
