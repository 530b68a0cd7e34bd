import { useWindowDimensions, View } from 'react-native';
import Arrival from '@/components/card/Arrival/Arrival';
import { useCard } from '@/components/card/cardContext';
import { directions } from '@/components/card/direction';
import { CARD_PADDING } from '@/components/card/EventCard/EventCard.styles';
import BodyText from '@/components/ui/BodyText/BodyText';
import type { EventFacts } from '@/events/eventFacts';
import { textWidth } from '@/events/words/textWidth';
import { typeSizes } from '@/Tokens';
import MiniRuler from '../MiniRuler/MiniRuler';
import { PANEL_PADDING, useStyles } from './TimePanel.styles';

interface TimePanelProps {
    facts: EventFacts;
}

const CHIP_TONES = { ahead: 'text', running: 'accentText', over: 'mutedText' } as const;
const SHELL_STATES = { ahead: 'hot', running: 'hot', over: 'cooled' } as const;
const CHIP_ROOM = 36;

export default function TimePanel({ facts: { when, live, ruler, color } }: TimePanelProps) {
    const styles = useStyles();
    const { fontScale } = useWindowDimensions();
    const width = useCard().width - 2 * (CARD_PADDING + PANEL_PADDING);
    const wordsWidth =
        textWidth(when.join(' '), typeSizes.body) + textWidth(live?.words ?? '', typeSizes.caption);
    const fitsOneLine = wordsWidth * fontScale + (live ? CHIP_ROOM : 0) <= width;
    return (
        <Arrival block="time" style={styles.panel}>
            <View style={styles.words}>
                <BodyText weight="semibold" style={[styles.when, directions.leftToRight]}>
                    {when.join(fitsOneLine ? ' ' : '\n')}
                </BodyText>
                {live && (
                    <View style={styles.chip}>
                        {live.stage === 'running' && <View style={styles.liveDot} />}
                        <BodyText
                            size="caption"
                            weight="semibold"
                            tone={CHIP_TONES[live.stage]}
                            style={styles.chipText}
                        >
                            {live.words}
                        </BodyText>
                    </View>
                )}
            </View>
            <MiniRuler
                facts={ruler}
                color={color}
                width={width}
                state={live ? SHELL_STATES[live.stage] : 'cancelled'}
            />
        </Arrival>
    );
}
