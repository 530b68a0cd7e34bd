import { useMemo } from 'react';
import { View } from 'react-native';
import { useCard } from '@/components/card/cardContext';
import EventLines from '@/components/card/EventLines/EventLines';
import { keyOf, startOf } from '@/events/time/occurrence';
import { overlapsOf } from '@/events/time/overlaps';
import type { Viewpoint } from '@/events/words/phrases';
import { useAgenda } from '@/state/agenda';
import type { EventRecord } from '@/types/Calendar';
import DetailRow from '../DetailRow/DetailRow';
import RowText from '../RowText/RowText';
import { styles } from './OverlapsRow.styles';

interface OverlapsRowProps {
    event: EventRecord;
    viewpoint: Viewpoint;
}

export default function OverlapsRow({ event, viewpoint }: OverlapsRowProps) {
    const { run } = useCard();
    const { zone } = viewpoint;
    const events = useAgenda((agenda) => agenda.events);
    const overlaps = useMemo(() => overlapsOf(event, events, zone), [event, events, zone]);
    if (overlaps.length === 0) return null;
    return (
        <View style={styles.overlaps}>
            <DetailRow icon="layers-outline">
                <RowText main="Overlaps with" />
            </DetailRow>
            <EventLines
                key={keyOf(event)}
                events={overlaps}
                first={2}
                day={zone.dateOf(startOf(event, zone))}
                viewpoint={viewpoint}
                onPick={(other) => run({ kind: 'step', event: other })}
            />
        </View>
    );
}
