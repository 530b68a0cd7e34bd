import Ionicons from '@expo/vector-icons/Ionicons';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import BodyText from '@/components/ui/BodyText/BodyText';
import ColorMark from '@/components/ui/ColorMark/ColorMark';
import { colorOf } from '@/events/eventFacts';
import { keyOf, titleOf } from '@/events/time/occurrence';
import type { Viewpoint } from '@/events/words/phrases';
import { shortened } from '@/events/words/text';
import { briefWhenWords } from '@/events/words/timeWords';
import { useAgenda } from '@/state/agenda';
import { usePalette } from '@/state/appearance';
import type { EventRecord, PlainDate } from '@/types/Calendar';
import { directionOf, directions } from '../direction';
import FoldToggle from '../FoldToggle/FoldToggle';
import { useStyles } from './EventLines.styles';

interface EventLinesProps {
    events: EventRecord[];
    /** How many show at first. */
    first: number;
    /** The day that goes without saying. */
    day: PlainDate | null;
    viewpoint: Viewpoint;
    onPick: (event: EventRecord) => void;
}

const PAGE = 20;
const NAME_LENGTH = 120;

/** Other events, each a button. A long list comes a page at a time. */
export default function EventLines({ events, first, day, viewpoint, onPick }: EventLinesProps) {
    const styles = useStyles();
    const palette = usePalette();
    const calendars = useAgenda((agenda) => agenda.calendars);
    const [count, setCount] = useState(first);
    // A button for one more would take the room of the event itself.
    const shown = events.length === count + 1 ? events : events.slice(0, count);
    return (
        <View style={styles.lines}>
            {shown.map((event, index) => {
                const name = shortened(titleOf(event), NAME_LENGTH);
                const when = briefWhenWords(event, day, viewpoint);
                const cancelled = event.status === 'cancelled';
                return (
                    <Pressable
                        key={keyOf(event)}
                        role="button"
                        aria-label={`${name}, ${when}${cancelled ? ', cancelled' : ''}`}
                        onPress={() => onPick(event)}
                        android_ripple={{ color: palette.ripple }}
                        style={({ pressed }) => [
                            styles.line,
                            index > 0 && styles.divided,
                            pressed && styles.pressed,
                        ]}
                    >
                        <ColorMark color={colorOf(event, calendars)} />
                        <View style={styles.words}>
                            <BodyText
                                numberOfLines={2}
                                style={[styles.title, directionOf(name), cancelled && styles.struck]}
                            >
                                {name}
                            </BodyText>
                            <BodyText
                                size="caption"
                                tone="mutedText"
                                style={[styles.title, directions.leftToRight]}
                            >
                                {when}
                            </BodyText>
                        </View>
                        <Ionicons aria-hidden name="chevron-forward" size={16} color={palette.mutedText} />
                    </Pressable>
                );
            })}
            {shown.length < events.length && (
                <FoldToggle
                    label={`${events.length - shown.length} more`}
                    onPress={() => setCount(count + PAGE)}
                    style={[styles.divided, styles.more]}
                />
            )}
        </View>
    );
}
