import { useMemo } from 'react';
import { keyOf, startOf } from '@/events/time/occurrence';
import { capitalised, counted, dayWords } from '@/events/words/phrases';
import { useBreakOpen } from '@/state/breakOpen';
import { OVERFLOW_COLOR } from '@/Tokens';
import type { EventRecord } from '@/types/Calendar';
import Arrival from '../Arrival/Arrival';
import Byline from '../Byline/Byline';
import CardHeading from '../CardHeading/CardHeading';
import { useTitleFit } from '../CardHeading/useTitleFit';
import CardScroller from '../CardScroller/CardScroller';
import CardSheet from '../CardSheet/CardSheet';
import EventLine from '../EventLine/EventLine';
import { useViewpoint } from '../useViewpoint';
import { styles } from './OverflowList.styles';

interface OverflowListProps {
    events: EventRecord[];
}

/** How far each list was scrolled, by its first event. A list is unmounted while one of its events shows. */
const offsets = new Map<string, number>();
useBreakOpen.subscribe(({ phase }) => phase === 'closed' && offsets.clear());

/** The events that a "+N" capsule stands for. */
export default function OverflowList({ events }: OverflowListProps) {
    const viewpoint = useViewpoint(true);
    const { zone } = viewpoint;
    const sorted = useMemo(
        () =>
            events.map((event) => ({ event, start: startOf(event, zone) })).sort((a, b) => a.start - b.start),
        [events, zone],
    );
    const last = sorted.length - 1;
    const days = [...new Set([sorted[0], sorted[last]].map(({ start }) => zone.dateOf(start)))];
    const title = counted(events.length, 'more event');
    const page = keyOf(sorted[0].event);
    const line = (index: number) => (
        <EventLine
            event={sorted[index].event}
            day={days.length === 1 ? days[0] : null}
            viewpoint={viewpoint}
            command="pick"
            first={index === 0}
            last={index === last}
        />
    );
    return (
        <CardSheet>
            <CardHeading title={title} fit={useTitleFit(title, 1)}>
                <Byline
                    color={OVERFLOW_COLOR}
                    name={capitalised(days.map((day) => dayWords(day, viewpoint)).join(' – '))}
                />
            </CardHeading>
            <Arrival block="time" style={styles.list}>
                <CardScroller
                    page={page}
                    lines={{ count: sorted.length, render: line }}
                    startOffset={offsets.get(page)}
                    onScroll={(offset) => offsets.set(page, offset)}
                />
            </Arrival>
        </CardSheet>
    );
}
