import { memo } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useCard } from '@/components/card/cardContext';
import EventDetails from '@/components/card/EventDetails/EventDetails';
import OverflowList from '@/components/card/OverflowList/OverflowList';
import { colorOf } from '@/events/eventFacts';
import { useAgenda } from '@/state/agenda';
import { eventOf, type Subject } from '@/state/breakOpen';
import { OVERFLOW_COLOR } from '@/Tokens';
import CardSurface from '../CardSurface/CardSurface';
import { styles } from './CardFrame.styles';

interface CardFrameProps {
    subject: Subject | null;
    maxHeight: number;
}

/** The moving card. Its text is laid out once at full size, and only uncovered and transformed after that. */
export default memo(function CardFrame({ subject, maxHeight }: CardFrameProps) {
    const { motion, width } = useCard();
    const { pose } = motion;
    const event = eventOf(subject);
    const color = useAgenda(({ calendars }) => (event ? colorOf(event, calendars) : OVERFLOW_COLOR));

    const placed = useAnimatedStyle(() => {
        const { opacity, translateY, scale } = pose.get();
        return { opacity, transform: [{ translateY }, { scale }] };
    });
    // The clip moves up and its content down by the same amount, which leaves only the top in view.
    const clipped = useAnimatedStyle(() => ({ transform: [{ translateY: -pose.get().rolledUp }] }));
    const held = useAnimatedStyle(() => ({ transform: [{ translateY: pose.get().rolledUp }] }));

    return (
        <Animated.View
            testID="event-card"
            role="dialog"
            aria-modal
            aria-label="Event details"
            onLayout={motion.onCardLayout}
            style={[styles.card, { width, maxHeight }, placed]}
        >
            <CardSurface calendarColor={color} />
            <Animated.View style={[styles.clip, clipped]}>
                <Animated.View style={[styles.content, held]}>
                    {subject?.kind === 'overflow' && !event ? (
                        <OverflowList events={subject.events} />
                    ) : (
                        <EventDetails event={event} fromList={subject?.kind === 'overflow'} />
                    )}
                </Animated.View>
            </Animated.View>
        </Animated.View>
    );
});
