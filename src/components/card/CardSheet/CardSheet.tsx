import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { cardFrame } from '@/runtime/breakOpen/cardPlace';
import { eased } from '@/timeline/breakOpen/beats';
import { STEP_TRAVEL } from '@/timeline/breakOpen/cardPose';
import Arrival from '../Arrival/Arrival';
import { styles } from './CardSheet.styles';
import StepRow from './StepRow/StepRow';

interface CardSheetProps {
    /** An event's buttons. A list has none, and does not step. */
    footer?: ReactNode;
    children: ReactNode;
}

/** A page, which slides and fades in a step, above the stepping row and the footer, which stay. */
export default function CardSheet({ footer, children }: CardSheetProps) {
    // It is out of sight half way, where it takes the next event.
    const stepping = useAnimatedStyle(() => {
        const { step, slides } = cardFrame.get();
        return {
            opacity: 1 - eased(Math.abs(step), [slides ? 0.22 : 0, 0.5]),
            transform: [{ translateX: slides ? -step * STEP_TRAVEL : 0 }],
        };
    });
    return (
        <>
            <Animated.View style={[styles.page, stepping]}>{children}</Animated.View>
            {footer && (
                <Arrival block="actions" style={styles.footer}>
                    <StepRow />
                    {footer}
                </Arrival>
            )}
        </>
    );
}
