import { memo } from 'react';
import { GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useCard } from '@/components/card/cardContext';
import EventDetails from '@/components/card/EventDetails/EventDetails';
import OverflowList from '@/components/card/OverflowList/OverflowList';
import { colorOf } from '@/events/eventFacts';
import { cardFrame, reportCardLayout } from '@/runtime/breakOpen/cardPlace';
import { useAgenda } from '@/state/agenda';
import { eventOf } from '@/state/breakOpen';
import { OVERFLOW_COLOR } from '@/Tokens';
import CardCorner from '../CardCorner/CardCorner';
import CardSurface from '../CardSurface/CardSurface';
import type { CardContent } from '../useCardContent';
import { styles } from './CardFrame.styles';

interface CardFrameProps {
    content: CardContent;
    gesture: ComposedGesture;
    maxHeight: number;
}

/** The moving card. Its text is laid out once at full size, and only uncovered and transformed after that. */
export default memo(function CardFrame({
    content: { subject, neighbours, guests },
    gesture,
    maxHeight,
}: CardFrameProps) {
    const { width } = useCard();
    const event = eventOf(subject);
    const color = useAgenda(({ calendars }) => (event ? colorOf(event, calendars) : OVERFLOW_COLOR));

    const placed = useAnimatedStyle(() => {
        const { opacity, translateY, scale } = cardFrame.get();
        return { opacity, transform: [{ translateY }, { scale }] };
    });
    // The content stands on the card's bottom edge, so a new page moves nothing but the top edge.
    const sized = useAnimatedStyle(() => ({ height: cardFrame.get().heldHeight ?? 'auto' }));
    // The clip moves up and its content down by the same amount, which leaves only the top in view.
    const clipped = useAnimatedStyle(() => ({ transform: [{ translateY: -cardFrame.get().rolledUp }] }));
    const held = useAnimatedStyle(() => ({ transform: [{ translateY: cardFrame.get().rolledUp }] }));
    const fromList = subject?.kind === 'overflow' && event !== null;

    return (
        <GestureDetector gesture={gesture}>
            <Animated.View
                testID="event-card"
                role="dialog"
                aria-modal
                aria-label="Event details"
                collapsable={false}
                style={[styles.card, { width }, placed, sized]}
            >
                <CardSurface calendarColor={color} />
                <Animated.View style={[styles.clip, clipped]}>
                    <Animated.View
                        onLayout={({ nativeEvent }) =>
                            reportCardLayout({ height: nativeEvent.layout.height })
                        }
                        style={[{ maxHeight }, held]}
                    >
                        {subject?.kind === 'overflow' && !event ? (
                            <OverflowList events={subject.events} />
                        ) : (
                            <EventDetails
                                event={event}
                                neighbours={neighbours}
                                known={guests}
                                fromList={fromList}
                            />
                        )}
                    </Animated.View>
                </Animated.View>
                <CardCorner canGoBack={fromList} />
            </Animated.View>
        </GestureDetector>
    );
});
