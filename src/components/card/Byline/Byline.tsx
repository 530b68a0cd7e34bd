import { View, type StyleProp, type ViewStyle } from 'react-native';
import BodyText from '@/components/ui/BodyText/BodyText';
import ColorMark from '@/components/ui/ColorMark/ColorMark';
import type { Mark } from '@/events/eventFacts';
import { usePalette } from '@/state/appearance';
import { useCard } from '../cardContext';
import { REPLY_TONES } from '../replyTones';
import { useTextScale } from '../textScale';
import { styles } from './Byline.styles';

interface BylineProps {
    color: string;
    name: string;
    marks?: Mark[];
    onRight?: boolean | null;
    style?: StyleProp<ViewStyle>;
}

const NARROW = 320;

/** Where an event comes from, and how it stands. A screen reader says it in one go. */
export default function Byline({ color, name, marks = [], onRight, style }: BylineProps) {
    const palette = usePalette();
    const marksBeside = useCard().width < NARROW ? 0 : 1;
    const wraps = useTextScale().large || marks.length > marksBeside;
    return (
        <View accessible style={[styles.byline, wraps && styles.wrapping, onRight && styles.onRight, style]}>
            <View style={styles.source}>
                <ColorMark color={color} />
                <BodyText size="caption" tone="mutedText" numberOfLines={wraps ? 2 : 1} style={styles.name}>
                    {name}
                </BodyText>
            </View>
            {marks.map(({ words, like }) => (
                <View
                    key={words}
                    style={[styles.mark, { backgroundColor: `${palette[REPLY_TONES[like]]}1C` }]}
                >
                    <BodyText size="caption" weight="semibold" tone={REPLY_TONES[like]}>
                        {words}
                    </BodyText>
                </View>
            ))}
        </View>
    );
}
