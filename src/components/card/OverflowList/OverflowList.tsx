import { useMemo } from 'react';
import { startOf } from '@/events/time/occurrence';
import { capitalised, counted, dayWords } from '@/events/words/phrases';
import { OVERFLOW_COLOR } from '@/Tokens';
import type { EventRecord } from '@/types/Calendar';
import Arrival from '../Arrival/Arrival';
import { useCard } from '../cardContext';
import CardHeading from '../CardHeading/CardHeading';
import CardScroller from '../CardScroller/CardScroller';
import CardSheet from '../CardSheet/CardSheet';
import EventLines from '../EventLines/EventLines';
import { useViewpoint } from '../useViewpoint';
import { styles } from './OverflowList.styles';

interface OverflowListProps {
    events: EventRecord[];
}

/** The events that a "+N" capsule stands for. */
export default function OverflowList({ events }: OverflowListProps) {
    const { run } = useCard();
    const viewpoint = useViewpoint(true);
    const { zone } = viewpoint;
    const sorted = useMemo(
        () => [...events].sort((a, b) => startOf(a, zone) - startOf(b, zone)),
        [events, zone],
    );
    const days = [
        ...new Set([sorted[0], sorted[sorted.length - 1]].map((event) => zone.dateOf(startOf(event, zone)))),
    ];
    return (
        <CardSheet>
            <CardScroller page="list">
                <CardHeading
                    title={counted(events.length, 'more event')}
                    color={OVERFLOW_COLOR}
                    byline={capitalised(days.map((day) => dayWords(day, viewpoint)).join(' – '))}
                    buttons={1}
                />
                <Arrival block="time" style={styles.list}>
                    <EventLines
                        events={sorted}
                        first={8}
                        day={days.length === 1 ? days[0] : null}
                        viewpoint={viewpoint}
                        onPick={(event) => run({ kind: 'pick', event })}
                    />
                </Arrival>
            </CardScroller>
        </CardSheet>
    );
}
