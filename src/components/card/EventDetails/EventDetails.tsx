import { useMemo } from 'react';
import { factsOf } from '@/events/eventFacts';
import { keyOf } from '@/events/time/occurrence';
import { overlapsOf } from '@/events/time/overlaps';
import { inListOrder } from '@/events/words/guestWords';
import { isRightToLeft } from '@/events/words/text';
import { useAgenda } from '@/state/agenda';
import type { KnownGuests } from '@/state/guests';
import type { Neighbours } from '@/state/neighbours';
import { usePreferences } from '@/state/preferences';
import { useRegion } from '@/state/region';
import type { EventRecord } from '@/types/Calendar';
import Arrival from '../Arrival/Arrival';
import Byline from '../Byline/Byline';
import { useCard } from '../cardContext';
import CardHeading from '../CardHeading/CardHeading';
import { useTitleFit } from '../CardHeading/useTitleFit';
import CardScroller, { type Lines } from '../CardScroller/CardScroller';
import CardSheet from '../CardSheet/CardSheet';
import EventLine from '../EventLine/EventLine';
import { useTextScale } from '../textScale';
import { useViewpoint } from '../useViewpoint';
import { blankEvent } from './blankCard';
import CardActions from './CardActions/CardActions';
import DetailRow from './DetailRow/DetailRow';
import { styles } from './EventDetails.styles';
import GuestLine from './GuestLine/GuestLine';
import GuestsRow from './GuestsRow/GuestsRow';
import MeetingRow from './MeetingRow/MeetingRow';
import NotesRow from './NotesRow/NotesRow';
import PlaceRows from './PlaceRows/PlaceRows';
import ClashRows, { foldedClashes } from './TimePanel/ClashRows/ClashRows';
import StepRow from './StepRow/StepRow';
import TimePanel from './TimePanel/TimePanel';
import { useFolds } from './useFolds';

interface EventDetailsProps {
    /** Null while the card is closed. */
    event: EventRecord | null;
    neighbours: Neighbours;
    known: KnownGuests;
    fromList: boolean;
}

/** The page of one event. Its rows stand in the order in which a hurried reader needs them. */
export default function EventDetails({ event: open, neighbours, known, fromList }: EventDetailsProps) {
    const event = open ?? blankEvent;
    const page = keyOf(event);
    const { run } = useCard();
    const { large } = useTextScale();
    const viewpoint = useViewpoint(open !== null);
    const calendars = useAgenda((agenda) => agenda.calendars);
    const weekStart = usePreferences((preferences) => preferences.weekStart);
    const region = useRegion(({ locale }) => locale.region);
    const facts = useMemo(
        () => factsOf(event, { calendars, weekStart, region }, viewpoint),
        [event, calendars, weekStart, region, viewpoint],
    );
    const { title, day, meeting, repeat, reminders, colleague, readOnly } = facts;
    const { organizer } = event;
    const fit = useTitleFit(title, fromList ? 2 : 1);
    const folds = useFolds(page);

    const clashes = useMemo(
        () => overlapsOf(event, neighbours.events, viewpoint.zone),
        [event, neighbours.events, viewpoint.zone],
    );
    const moreClashes = folds.list === 'clashes' ? foldedClashes(clashes) : [];
    const ownGuests = known.key === page ? known : null;
    const unfoldedGuests = folds.list === 'guests' ? ownGuests?.guests : null;
    const guests = useMemo(() => inListOrder(unfoldedGuests ?? [], organizer), [unfoldedGuests, organizer]);

    const clashLines: Lines | null =
        moreClashes.length === 0
            ? null
            : {
                  count: moreClashes.length,
                  render: (index) => (
                      <EventLine
                          event={moreClashes[index]}
                          day={day}
                          viewpoint={viewpoint}
                          command="step"
                          last={index === moreClashes.length - 1}
                      />
                  ),
              };
    const guestLines: Lines | null =
        guests.length === 0
            ? null
            : {
                  count: guests.length,
                  render: (index) => (
                      <GuestLine guest={guests[index]} organizer={organizer} colleague={colleague} />
                  ),
              };

    const byline = (
        <Byline
            color={facts.color}
            name={facts.calendarName}
            marks={facts.marks}
            onRight={isRightToLeft(title)}
            style={large && styles.scrollingByline}
        />
    );
    const whereAndWho = (
        <Arrival block="places">
            {meeting && <MeetingRow meeting={meeting} joinsBelow={facts.joinLink !== null} />}
            <PlaceRows places={facts.places} />
            {organizer && (
                <GuestsRow
                    event={event}
                    known={ownGuests}
                    organizer={organizer}
                    colleague={colleague}
                    expanded={folds.list === 'guests'}
                    onToggle={folds.toggle.guests}
                />
            )}
        </Arrival>
    );
    const before = (
        <>
            {large && <Arrival block="time">{byline}</Arrival>}
            <TimePanel
                event={event}
                neighbours={neighbours.events}
                facts={facts}
                viewpoint={viewpoint}
                continued={clashLines !== null}
            >
                <ClashRows
                    clashes={clashes}
                    day={day}
                    viewpoint={viewpoint}
                    expanded={clashLines !== null}
                    onToggle={folds.toggle.clashes}
                />
            </TimePanel>
            {!clashLines && whereAndWho}
        </>
    );
    const after = (
        <>
            {clashLines && whereAndWho}
            <Arrival block="notes">
                {fit.mayBeCut && <DetailRow icon="text-outline" main={title} />}
                <NotesRow
                    event={event}
                    lead={facts.notes}
                    expanded={folds.notes}
                    onToggle={folds.toggle.notes}
                />
                {repeat && <DetailRow icon="repeat-outline" main={repeat.pattern + repeat.detail} />}
                {reminders.length > 0 && (
                    <DetailRow icon="notifications-outline" main={reminders.join('\n')} />
                )}
                {readOnly && <DetailRow icon="lock-closed-outline" main="This calendar is read-only" />}
                <DetailRow
                    icon="calendar-outline"
                    main={facts.handOff}
                    action={{
                        icon: 'open-outline',
                        label: facts.handOff,
                        onPress: () => run({ kind: 'handOff' }),
                    }}
                />
            </Arrival>
        </>
    );
    return (
        <CardSheet
            footer={
                <>
                    <StepRow event={open} neighbours={neighbours} viewpoint={viewpoint} />
                    <CardActions
                        joinLink={facts.joinLink}
                        destination={facts.destination}
                        readOnly={readOnly}
                    />
                </>
            }
        >
            <CardHeading title={title} fit={fit} struck={facts.off}>
                {!large && byline}
            </CardHeading>
            <CardScroller page={page} before={before} lines={clashLines ?? guestLines} after={after} />
        </CardSheet>
    );
}
