import { View } from 'react-native';
import Arrival from '@/components/card/Arrival/Arrival';
import { useCard } from '@/components/card/cardContext';
import type { Meeting } from '@/events/invitation/meeting';
import type { Place } from '@/events/invitation/places';
import DetailRow from '../DetailRow/DetailRow';
import RowText from '../RowText/RowText';
import { styles } from './PlaceRows.styles';

interface PlaceRowsProps {
    meeting: Meeting | null;
    places: Place[];
}

function lookOf(href: string | null) {
    if (!href)
        return { icon: 'location-outline', arrow: 'navigate-outline', action: 'open in maps' } as const;
    if (href.startsWith('tel:'))
        return { icon: 'call-outline', arrow: 'open-outline', action: 'call' } as const;
    return { icon: 'link-outline', arrow: 'open-outline', action: 'open link' } as const;
}

export default function PlaceRows({ meeting, places }: PlaceRowsProps) {
    const { run } = useCard();
    return (
        <Arrival block="places">
            {meeting && (
                <DetailRow icon="videocam-outline">
                    <RowText main={meeting.service} detail={` · ${meeting.host}`} />
                </DetailRow>
            )}
            <View style={places.length > 0 && styles.tappable}>
                {places.map(({ name, detail, href }, index) => {
                    const { icon, arrow, action } = lookOf(href);
                    const place = name + detail;
                    const onPress = () => run(href ? { kind: 'link', href } : { kind: 'maps', place });
                    return (
                        <DetailRow
                            key={index}
                            icon={icon}
                            link={{ label: `${place}, ${action}`, icon: arrow, onPress }}
                        >
                            <RowText main={name} detail={detail} />
                        </DetailRow>
                    );
                })}
            </View>
        </Arrival>
    );
}
