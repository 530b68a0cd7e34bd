import { memo } from 'react';
import { useCard } from '@/components/card/cardContext';
import type { Place } from '@/types/Invitation';
import DetailRow from '../DetailRow/DetailRow';

interface PlaceRowsProps {
    places: Place[];
}

const ICONS = {
    address: 'location-outline',
    name: 'location-outline',
    room: 'business-outline',
    link: 'link-outline',
    phone: 'call-outline',
} as const;
const ACTIONS = {
    address: { icon: 'map-outline', words: 'open in maps' },
    name: { icon: 'map-outline', words: 'look up in maps' },
    link: { icon: 'open-outline', words: 'open link' },
    phone: { icon: 'call', words: 'call' },
} as const;

/** Each part of the location is a row of its own, so that a tap goes where the row says. */
export default memo(function PlaceRows({ places }: PlaceRowsProps) {
    const { run } = useCard();
    function actionOf(place: Place) {
        if (place.kind === 'room') return undefined;
        const { icon, words } = ACTIONS[place.kind];
        return {
            icon,
            label: [place.name, place.detail, words].filter(Boolean).join(', '),
            onPress: () =>
                run(
                    'address' in place
                        ? { kind: 'maps', address: place.address }
                        : { kind: 'link', href: place.href },
                ),
        };
    }
    return places.map((place, index) => (
        <DetailRow
            key={index}
            icon={ICONS[place.kind]}
            main={place.name}
            detail={place.detail}
            action={actionOf(place)}
        />
    ));
});
