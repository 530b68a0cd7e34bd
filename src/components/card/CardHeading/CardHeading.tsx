import { View } from 'react-native';
import BodyText from '@/components/ui/BodyText/BodyText';
import ColorMark from '@/components/ui/ColorMark/ColorMark';
import { isRightToLeft } from '@/events/words/text';
import { MIN_TOUCH_TARGET } from '@/Limits';
import { useCard } from '../cardContext';
import { directionOf } from '../direction';
import BurntTitle from './BurntTitle';
import { useStyles } from './CardHeading.styles';

interface CardHeadingProps {
    title: string;
    color: string;
    byline: string;
    mark?: string | null;
    cancelled?: boolean;
    /** How many round buttons stand to its right. */
    buttons: number;
}

/** A title longer than this is a paragraph, and is set like one. */
const HEADLINE_LENGTH = 90;

export default function CardHeading({ title, color, byline, mark, cancelled, buttons }: CardHeadingProps) {
    const styles = useStyles();
    const { titleRef } = useCard();
    const isHeadline = title.length <= HEADLINE_LENGTH;
    return (
        <View style={[styles.heading, { paddingRight: buttons * (MIN_TOUCH_TARGET + 2) + 6 }]}>
            <View ref={titleRef} accessible role="heading" tabIndex={-1} style={styles.focusable}>
                <BurntTitle
                    size={isHeadline ? 'heading' : 'body'}
                    weight={isHeadline ? 'bold' : 'semibold'}
                    style={[directionOf(title), isHeadline && styles.title, cancelled && styles.struck]}
                >
                    {title}
                </BurntTitle>
            </View>
            <View style={[styles.byline, isRightToLeft(title) && styles.bylineOnRight]}>
                <View style={styles.source}>
                    <ColorMark color={color} />
                    <BodyText size="caption" tone="mutedText" style={styles.sourceName}>
                        {byline}
                    </BodyText>
                </View>
                {!!mark && (
                    <View style={[styles.mark, cancelled ? styles.cancelled : styles.tentative]}>
                        <BodyText size="caption" weight="semibold" tone={cancelled ? 'danger' : 'text'}>
                            {mark}
                        </BodyText>
                    </View>
                )}
            </View>
        </View>
    );
}
