import { memo } from 'react';
import { View } from 'react-native';
import { useCard } from '@/components/card/cardContext';
import { CARD_PADDING } from '@/components/card/EventCard/EventCard.styles';
import { useTextScale } from '@/components/card/textScale';
import PillButton from '@/components/ui/PillButton/PillButton';
import RoundButton from '@/components/ui/RoundButton/RoundButton';
import { textWidth } from '@/events/words/textWidth';
import { MIN_TOUCH_TARGET } from '@/Limits';
import { typeSizes } from '@/Tokens';
import { GAP, styles } from './CardActions.styles';

interface CardActionsProps {
    joinLink: string | null;
    destination: string | null;
    readOnly: boolean;
}

const EDIT = { label: 'Edit', icon: 'create-outline', command: { kind: 'edit' } } as const;
const COPY = { label: 'Copy', icon: 'copy-outline', command: { kind: 'copy' } } as const;
const DELETE = { label: 'Delete', icon: 'trash-outline', command: { kind: 'delete' } } as const;

const join = (href: string) =>
    ({ label: 'Join', icon: 'videocam', command: { kind: 'link', href } }) as const;
const directions = (address: string) =>
    ({ label: 'Directions', icon: 'navigate', command: { kind: 'directions', address } }) as const;

const PILL_PADDING = 32;
const PILL_ICON = 27;

/** The first thing that the user can do is the main button. */
export default memo(function CardActions({ joinLink, destination, readOnly }: CardActionsProps) {
    const { run, width } = useCard();
    const { scale } = useTextScale();
    const going = joinLink ? join(joinLink) : destination && directions(destination);
    const [main, ...others] = [...(going ? [going] : []), ...(readOnly ? [COPY] : [EDIT, COPY, DELETE])];

    // The fullest footer decides for all, so that the height is the same from event to event.
    const room = width - 2 * CARD_PADDING - 3 * (MIN_TOUCH_TARGET + GAP) - PILL_PADDING;
    const widthOf = (label: string) => textWidth(label, typeSizes.body) * scale;
    const stacked = widthOf('Directions') > room;
    return (
        <View style={stacked ? styles.stacked : styles.actions}>
            <PillButton
                label={main.label}
                icon={stacked || widthOf(main.label) + PILL_ICON <= room ? main.icon : undefined}
                accent={!!going}
                onPress={() => run(main.command)}
                style={!stacked && styles.main}
            />
            {(stacked || others.length > 0) && (
                <View style={styles.others}>
                    {others.map(({ label, icon, command }) => (
                        <RoundButton
                            key={label}
                            label={label}
                            icon={icon}
                            diameter={MIN_TOUCH_TARGET}
                            onPress={() => run(command)}
                        />
                    ))}
                </View>
            )}
        </View>
    );
});
