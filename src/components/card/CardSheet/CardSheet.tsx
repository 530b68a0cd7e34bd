import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useBreakOpen } from '@/state/breakOpen';
import Arrival from '../Arrival/Arrival';
import { useCard } from '../cardContext';
import { dragDownGesture } from '../motion/cardGestures';
import CardCorner from './CardCorner/CardCorner';
import { useStyles } from './CardSheet.styles';

interface CardSheetProps {
    /** A new page starts at its top. */
    page: string;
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

/** Scrolls the content between the corner buttons and the footer. While it is at its top, it drags the card. */
export default function CardSheet({ page, canGoBack = false, footer, children }: CardSheetProps) {
    const styles = useStyles();
    const { motion } = useCard();
    const scroller = useRef<ScrollView>(null);
    const extent = useRef({ offset: 0, view: 0, content: 0 });
    const [atTop, setAtTop] = useState(true);
    const [overflows, setOverflows] = useState(false);

    function measured(change: Partial<typeof extent.current>) {
        const { offset, view, content } = Object.assign(extent.current, change);
        setAtTop(offset < 1);
        setOverflows(view > 0 && content > view + 1);
    }

    useEffect(() => {
        if (extent.current.offset > 0) scroller.current?.scrollTo({ y: 0, animated: false });
    }, [page]);

    const scroll = useMemo(() => Gesture.Native(), []);
    const drag = useMemo(
        () => dragDownGesture(motion).enabled(atTop).blocksExternalGesture(scroll),
        [motion, atTop, scroll],
    );

    return (
        <GestureDetector gesture={drag}>
            <View collapsable={false} style={styles.sheet}>
                <GestureDetector gesture={scroll}>
                    <ScrollView
                        ref={scroller}
                        testID="event-card-content"
                        tabIndex={overflows ? 0 : undefined}
                        bounces={false}
                        overScrollMode="never"
                        persistentScrollbar
                        scrollEventThrottle={16}
                        onScroll={({ nativeEvent }) => measured({ offset: nativeEvent.contentOffset.y })}
                        onLayout={({ nativeEvent }) => measured({ view: nativeEvent.layout.height })}
                        onContentSizeChange={(_, content) => measured({ content })}
                        style={styles.scroller}
                        contentContainerStyle={[styles.content, atTop && styles.contentAtTop]}
                    >
                        <Arrival block="corner">
                            <View style={styles.grabber} />
                        </Arrival>
                        {children}
                    </ScrollView>
                </GestureDetector>
                {footer && (
                    <Arrival block="actions" style={[styles.footer, overflows && styles.footerUnderMore]}>
                        {footer}
                    </Arrival>
                )}
                <CardCorner canGoBack={canGoBack} />
                <Shield />
            </View>
        </GestureDetector>
    );
}
