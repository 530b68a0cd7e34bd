import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import BodyText from '@/components/ui/BodyText/BodyText';
import ColorMark from '@/components/ui/ColorMark/ColorMark';
import { colorOf, nameOf } from '@/events/eventFacts';
import { isOff } from '@/events/time/occurrence';
import type { Viewpoint } from '@/events/words/phrases';
import { briefWhenWords } from '@/events/words/timeWords';
import { useAgenda } from '@/state/agenda';
import { usePalette } from '@/state/appearance';
import type { EventRecord, PlainDate } from '@/types/Calendar';
import { useCard } from '../cardContext';
import { directionOf, directions } from '../direction';
import { lineHeightAt, useTextScale } from '../textScale';
import { useStyles } from './EventLine.styles';

interface EventLineProps {
    event: EventRecord;
    /** The day that goes without saying. */
    day: PlainDate | null;
    viewpoint: Viewpoint;
    command: 'pick' | 'step';
    first?: boolean;
    last: boolean;
}

/** Another event in a list, as a button. */
export default memo(function EventLine({ event, day, viewpoint, command, first, last }: EventLineProps) {
    const styles = useStyles();
    const palette = usePalette();
    const { run } = useCard();
    const height = lineHeightAt(useTextScale().scale);
    const color = useAgenda(({ calendars }) => colorOf(event, calendars));
    const name = nameOf(event);
    const standing = isOff(event) ? (event.status === 'cancelled' ? ', cancelled' : ', declined') : '';
    const when = briefWhenWords(event, day, viewpoint) + standing;
    return (
        <Pressable
            role="button"
            aria-label={`${name}, ${when}`}
            onPress={() => run({ kind: command, event })}
            android_ripple={{ color: palette.ripple }}
            style={({ pressed }) => [
                styles.line,
                { height },
                first ? styles.first : styles.divided,
                last && styles.last,
                pressed && styles.pressed,
            ]}
        >
            <ColorMark color={color} />
            <View style={styles.words}>
                <BodyText numberOfLines={1} style={[directionOf(name), isOff(event) && styles.struck]}>
                    {name}
                </BodyText>
                <BodyText size="caption" tone="mutedText" numberOfLines={1} style={directions.leftToRight}>
                    {when}
                </BodyText>
            </View>
            <Ionicons aria-hidden name="chevron-forward" size={16} color={palette.mutedText} />
        </Pressable>
    );
});
