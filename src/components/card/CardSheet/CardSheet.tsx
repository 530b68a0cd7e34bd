import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { cardFrame } from '@/runtime/breakOpen/cardPlace';
import { eased } from '@/timeline/breakOpen/beats';
import { STEP_TRAVEL } from '@/timeline/breakOpen/cardPose';
import Arrival from '../Arrival/Arrival';
import { styles } from './CardSheet.styles';

interface CardSheetProps {
    /** An event's stepping row and buttons. A list has none. */
    footer?: ReactNode;
    children: ReactNode;
}

/** A page, which slides and fades in a step, above a footer that stays. */
export default function CardSheet({ footer, children }: CardSheetProps) {
    // It is out of sight half way, where it takes the next event.
    const stepping = useAnimatedStyle(() => {
        const { step, slides, pageShown } = cardFrame.get();
        return {
            opacity: pageShown * (1 - eased(Math.abs(step), [slides ? 0.22 : 0, 0.5])),
            transform: [{ translateX: slides ? -step * STEP_TRAVEL : 0 }],
        };
    });
    return (
        <>
            <Animated.View style={[styles.page, stepping]}>{children}</Animated.View>
            {footer && (
                <Arrival block="actions" style={styles.footer}>
                    {footer}
                </Arrival>
            )}
        </>
    );
}
