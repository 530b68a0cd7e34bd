import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { Pressable } from 'react-native';
import { useCard } from '@/components/card/cardContext';
import { directions } from '@/components/card/direction';
import Chevron from '@/components/card/EventDetails/Chevron/Chevron';
import BodyText from '@/components/ui/BodyText/BodyText';
import { nameOf } from '@/events/eventFacts';
import { counted, type Viewpoint } from '@/events/words/phrases';
import { shortened } from '@/events/words/text';
import { startWords } from '@/events/words/timeWords';
import { usePalette } from '@/state/appearance';
import type { EventRecord, PlainDate } from '@/types/Calendar';
import { useStyles } from './ClashRows.styles';

interface ClashRowsProps {
    clashes: EventRecord[];
    /** The day that goes without saying. */
    day: PlainDate | null;
    viewpoint: Viewpoint;
    expanded: boolean;
    onToggle: () => void;
}

const NAME_LENGTH = 48;

/** Of more than two clashes only the first has a row, and the others unfold from a second. */
export const foldedClashes = (clashes: EventRecord[]): EventRecord[] =>
    clashes.length > 2 ? clashes.slice(1) : [];

export default memo(function ClashRows({ clashes, day, viewpoint, expanded, onToggle }: ClashRowsProps) {
    const styles = useStyles();
    const palette = usePalette();
    const { run } = useCard();
    const folded = foldedClashes(clashes);
    return clashes.slice(0, 2).map((event, index) => {
        const folds = index > 0 && folded.length > 0;
        const lead = index === 0 ? 'Clashes with ' : 'Also with ';
        const name = shortened(nameOf(event), NAME_LENGTH);
        const tail = folds
            ? ` and ${counted(folded.length - 1, 'other')}`
            : `, ${startWords(event, day, viewpoint)}`;
        return (
            <Pressable
                key={index}
                role="button"
                aria-label={lead + name + tail}
                aria-expanded={folds ? expanded : undefined}
                onPress={() => (folds ? onToggle() : run({ kind: 'step', event }))}
                android_ripple={{ color: palette.ripple }}
                style={({ pressed }) => [styles.row, pressed && styles.pressed]}
            >
                <Ionicons aria-hidden name="alert-circle" size={18} color={palette.warning} />
                <BodyText size="caption" style={[styles.words, directions.leftToRight]}>
                    {lead}
                    <BodyText size="caption" weight="semibold">
                        {name}
                    </BodyText>
                    {tail}
                </BodyText>
                {folds ? (
                    <Chevron open={expanded} />
                ) : (
                    <Ionicons aria-hidden name="chevron-forward" size={16} color={palette.mutedText} />
                )}
            </Pressable>
        );
    });
});
