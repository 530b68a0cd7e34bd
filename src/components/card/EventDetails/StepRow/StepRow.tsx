import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import BodyText from '@/components/ui/BodyText/BodyText';
import type { Viewpoint } from '@/events/words/phrases';
import { usePalette } from '@/state/appearance';
import { entryFor, type Neighbours } from '@/state/neighbours';
import type { Direction } from '@/timeline/breakOpen/steps';
import { NO_STEP_WORDS, stepWords } from '@/timeline/breakOpen/stepWords';
import type { EventRecord } from '@/types/Calendar';
import { useCard } from '../../cardContext';
import { useTextScale } from '../../textScale';
import { useStyles } from './StepRow.styles';

interface StepRowProps {
    event: EventRecord | null;
    neighbours: Neighbours;
    viewpoint: Viewpoint;
}

/** The row keeps its height, so its text follows the phone's size only this far. */
const ONE_LINE = { size: 'caption', numberOfLines: 1, maxFontSizeMultiplier: 1.25 } as const;

/** Says where the event stands in its day and what comes next, and steps to either side. */
export default memo(function StepRow({ event, neighbours, viewpoint }: StepRowProps) {
    const styles = useStyles();
    const palette = usePalette();
    const { step } = useCard();
    const { large } = useTextScale();
    const { place, previous, next } = event
        ? stepWords(neighbours, entryFor(event), neighbours.failed, viewpoint)
        : NO_STEP_WORDS;

    const button = (direction: Direction) => ({
        role: 'button' as const,
        onPress: () => step(direction),
        android_ripple: { color: palette.ripple },
        style: ({ pressed }: { pressed: boolean }) => [
            styles.button,
            direction > 0 ? styles.next : styles.previous,
            pressed && styles.pressed,
        ],
    });
    const chevron = (name: 'chevron-back' | 'chevron-forward', exists: boolean) => (
        <Ionicons aria-hidden name={name} size={20} color={palette.text} style={!exists && styles.faint} />
    );

    return (
        <View testID="step-row" style={styles.row}>
            <Pressable {...button(-1)} aria-label={`Previous event, ${previous.spoken}`}>
                {chevron('chevron-back', previous.exists)}
                <BodyText {...ONE_LINE} tone="mutedText" style={styles.shrinks}>
                    {place}
                </BodyText>
            </Pressable>
            <Pressable
                {...button(1)}
                aria-label={`Next event, ${next.spoken}${place && `. This is ${place}`}`}
            >
                <View style={large ? styles.stacked : styles.inLine}>
                    {!!next.title && (
                        <BodyText {...ONE_LINE} weight="semibold" style={styles.shrinks}>
                            {next.title}
                        </BodyText>
                    )}
                    <BodyText {...ONE_LINE} tone="mutedText" style={styles.when}>
                        {next.when}
                    </BodyText>
                </View>
                {chevron('chevron-forward', next.exists)}
            </Pressable>
        </View>
    );
});
