import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useCard } from '../cardContext';
import { styles } from './CardScroller.styles';

interface CardScrollerProps {
    /** A new page starts at its top. */
    page: string;
    children: ReactNode;
}

/** Scrolls a page of the card. It tells the card when it is at its top, where a drag down takes the card. */
export default function CardScroller({ page, children }: CardScrollerProps) {
    const { scroll } = useCard();
    const scroller = useRef<ScrollView>(null);
    const extent = useRef({ offset: 0, view: 0, content: 0 });
    const [atTop, setAtTop] = useState(true);
    const [overflows, setOverflows] = useState(false);

    function measured(change: Partial<typeof extent.current>) {
        const { offset, view, content } = Object.assign(extent.current, change);
        setAtTop(offset < 1);
        setOverflows(view > 0 && content > view + 1);
    }

    useEffect(() => scroll.reportAtTop(atTop), [scroll, atTop]);
    useEffect(() => {
        if (extent.current.offset > 0) scroller.current?.scrollTo({ y: 0, animated: false });
    }, [page]);

    return (
        <GestureDetector gesture={scroll.gesture}>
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
                {children}
            </ScrollView>
        </GestureDetector>
    );
}
