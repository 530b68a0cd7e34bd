import type { ReactNode } from 'react';
import { View } from 'react-native';
import Arrival from '@/components/card/Arrival/Arrival';
import { useCard } from '@/components/card/cardContext';
import { directions } from '@/components/card/direction';
import { CARD_PADDING } from '@/components/card/EventCard/EventCard.styles';
import { useTextScale } from '@/components/card/textScale';
import BodyText from '@/components/ui/BodyText/BodyText';
import type { EventFacts } from '@/events/eventFacts';
import type { Viewpoint } from '@/events/words/phrases';
import { textWidth } from '@/events/words/textWidth';
import { typeSizes } from '@/Tokens';
import type { EventRecord } from '@/types/Calendar';
import DayStrip from './DayStrip/DayStrip';
import { PANEL_PADDING, useStyles } from './TimePanel.styles';

interface TimePanelProps {
    event: EventRecord;
    neighbours: EventRecord[];
    facts: EventFacts;
    viewpoint: Viewpoint;
    /** Whether a list goes on under it, on the same ground. */
    continued: boolean;
    children: ReactNode;
}

const LIVE_TONES = { ahead: 'text', running: 'accentText', over: 'mutedText' } as const;

export default function TimePanel({
    event,
    neighbours,
    facts,
    viewpoint,
    continued,
    children,
}: TimePanelProps) {
    const styles = useStyles();
    const { when, live, ownZone } = facts;
    const { scale } = useTextScale();
    const width = useCard().width - 2 * CARD_PADDING;
    const fitsOneLine = textWidth(when.join(' '), typeSizes.body) * scale <= width - 2 * PANEL_PADDING;
    return (
        <Arrival block="time" style={[styles.panel, continued && styles.continued]}>
            <View accessible style={styles.words}>
                <BodyText weight="semibold" style={[styles.when, directions.leftToRight]}>
                    {when.join(fitsOneLine ? ' ' : '\n')}
                </BodyText>
                {live && (
                    <BodyText
                        size="caption"
                        weight="semibold"
                        tone={LIVE_TONES[live.stage]}
                        style={styles.when}
                    >
                        {live.words}
                    </BodyText>
                )}
                {!!ownZone && (
                    <BodyText
                        size="caption"
                        tone="mutedText"
                        style={[styles.ownZone, directions.leftToRight]}
                    >
                        {ownZone}
                    </BodyText>
                )}
            </View>
            <DayStrip event={event} neighbours={neighbours} width={width} viewpoint={viewpoint} />
            {children}
        </Arrival>
    );
}
