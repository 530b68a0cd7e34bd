import { useMemo } from 'react';
import { View } from 'react-native';
import { keyOf, startOf } from '@/events/occurrence';
import { overlapsOf } from '@/events/overlaps';
import type { Reader } from '@/events/wording';
import { useAgenda } from '@/state/agenda';
import type { EventRecord } from '@/types/Calendar';
import { useCard } from '../cardContext';
import DetailRow from '../DetailRow/DetailRow';
import EventLines from '../EventLines/EventLines';
import RowText from '../RowText/RowText';
import { styles } from './OverlapsRow.styles';

interface OverlapsRowProps {
    event: EventRecord;
    reader: Reader;
}

export default function OverlapsRow({ event, reader }: OverlapsRowProps) {
    const { run } = useCard();
    const { zone } = reader;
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
                reader={reader}
                onPick={(other) => run({ kind: 'reveal', event: other })}
            />
        </View>
    );
}
