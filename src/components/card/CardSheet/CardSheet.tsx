import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useBreakOpen } from '@/state/breakOpen';
import Arrival from '../Arrival/Arrival';
import { useCard } from '../cardContext';
import { dragDownGesture } from '../motion/cardGestures';
import CardCorner from './CardCorner/CardCorner';
import { useStyles } from './CardSheet.styles';

interface CardSheetProps {
    canGoBack?: boolean;
    footer?: ReactNode;
    children: ReactNode;
}

/** A tap must not press a button that has yet to be seen. */
function Shield() {
    const styles = useStyles();
    const arriving = useBreakOpen(({ phase }) => phase === 'opening');
    return <View collapsable={false} style={[styles.shield, !arriving && styles.lifted]} />;
}

/** A page between the corner buttons and the footer. While the page is at its top, a drag takes the card. */
export default function CardSheet({ canGoBack = false, footer, children }: CardSheetProps) {
    const styles = useStyles();
    const { motion, scroll } = useCard();
    const drag = useMemo(() => dragDownGesture(motion, scroll), [motion, scroll]);
    return (
        <GestureDetector gesture={drag}>
            <View collapsable={false} style={styles.sheet}>
                <Arrival block="corner">
                    <View style={styles.grabber} />
                </Arrival>
                {children}
                {footer && (
                    <Arrival block="actions" style={styles.footer}>
                        {footer}
                    </Arrival>
                )}
                <CardCorner canGoBack={canGoBack} />
                <Shield />
            </View>
        </GestureDetector>
    );
}
