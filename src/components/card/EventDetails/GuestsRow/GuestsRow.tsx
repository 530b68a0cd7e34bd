import { memo, useMemo } from 'react';
import { directions } from '@/components/card/direction';
import { lineHeightAt, useTextScale } from '@/components/card/textScale';
import BodyText from '@/components/ui/BodyText/BodyText';
import { organizerWords, replyCountWords } from '@/events/words/guestWords';
import { capitalised, counted } from '@/events/words/phrases';
import { loadGuests, type KnownGuests } from '@/state/guests';
import type { EventRecord, Person } from '@/types/Calendar';
import DetailRow from '../DetailRow/DetailRow';

interface GuestsRowProps {
    event: EventRecord;
    /** Null while they load. */
    known: KnownGuests | null;
    organizer: Person;
    colleague: boolean;
    expanded: boolean;
    onToggle: () => void;
}

/** Its lines are there before the guests are, so that nothing moves when they come. */
export default memo(function GuestsRow({
    event,
    known,
    organizer,
    colleague,
    expanded,
    onToggle,
}: GuestsRowProps) {
    const { scale, large } = useTextScale();
    const { guests, failed } = known ?? {};
    const replies = useMemo(() => guests && replyCountWords(guests), [guests]);

    const heading = [guests?.length && counted(guests.length, 'guest'), organizerWords(organizer, colleague)];
    const main = capitalised(heading.filter(Boolean).join(', ')) || 'Guests';
    const detail = failed
        ? 'Couldn’t load the guests. Tap to retry'
        : (replies ?? 'Loading guests…') || 'No guest list came with it';
    const lines = large ? 3 : 1;
    return (
        <DetailRow
            icon="people-outline"
            action={{
                label: `${main}. ${detail.replaceAll(' ·', ',')}`,
                expanded,
                onPress: failed ? () => loadGuests(event) : onToggle,
            }}
            style={large && { minHeight: 2 * lineHeightAt(scale) }}
        >
            <BodyText numberOfLines={lines} style={directions.leftToRight}>
                {main}
            </BodyText>
            <BodyText
                size="caption"
                tone="mutedText"
                numberOfLines={lines}
                adjustsFontSizeToFit={!large}
                minimumFontScale={0.8}
            >
                {detail}
            </BodyText>
        </DetailRow>
    );
});
