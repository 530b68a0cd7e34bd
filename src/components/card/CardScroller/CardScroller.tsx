import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useCard } from '../cardContext';
import { lineHeightAt, useTextScale } from '../textScale';
import { useStyles } from './CardScroller.styles';

/** A list of any length. Only the lines near the view are mounted, and each is `lineHeightAt` tall. */
export interface Lines {
    count: number;
    render(index: number): ReactElement;
}

interface CardScrollerProps {
    /** A new page starts at its top. */
    page: string;
    before?: ReactElement;
    lines: Lines | null;
    after?: ReactElement;
    /** Where the first page starts, for a list that the user comes back to. */
    startOffset?: number;
    onScroll?: (offset: number) => void;
}

/** Enough to fill the card. */
const FIRST_LINES = 10;

/** Scrolls a page of the card. It tells the card when it is at its top, where a drag down takes the card. */
export default function CardScroller({
    page,
    before,
    lines,
    after,
    startOffset = 0,
    onScroll,
}: CardScrollerProps) {
    const styles = useStyles();
    const { scroll } = useCard();
    const lineHeight = lineHeightAt(useTextScale().scale);
    const list = useRef<FlatList<unknown>>(null);
    const extent = useRef({ page, offset: 0, view: 0, content: 0, before: 0 });
    const [atTop, setAtTop] = useState(true);
    const [overflows, setOverflows] = useState(false);
    const [firstLine] = useState(startOffset / lineHeight);

    function measured(change: Partial<typeof extent.current>) {
        const { offset, view, content } = Object.assign(extent.current, change);
        setAtTop(offset < 1);
        setOverflows(view > 0 && content > view + 1);
    }

    useEffect(() => scroll.report({ atTop }), [scroll, atTop]);
    useEffect(() => {
        if (extent.current.page === page) return;
        extent.current.page = page;
        if (extent.current.offset > 0) list.current?.scrollToOffset({ offset: 0, animated: false });
    }, [page]);

    // Lines that unfold below the card's edge would look like a tap that did nothing.
    const unfolded = !!before && !!lines;
    useEffect(() => {
        if (!unfolded) return;
        const timer = setTimeout(() => {
            const { offset, view, before: top } = extent.current;
            if (top + 3 * lineHeight > offset + view)
                list.current?.scrollToOffset({ offset: top - lineHeight - 4 });
        }, 60);
        return () => clearTimeout(timer);
    }, [unfolded, lineHeight]);

    return (
        <GestureDetector gesture={scroll.gesture}>
            <FlatList<unknown>
                ref={list}
                testID="event-card-content"
                data={Array(lines?.count ?? 0).fill(0)}
                renderItem={({ index }) => lines?.render(index) ?? null}
                getItemLayout={(_, index) => ({
                    index,
                    length: lineHeight,
                    offset: extent.current.before + index * lineHeight,
                })}
                initialNumToRender={FIRST_LINES}
                initialScrollIndex={firstLine || undefined}
                windowSize={7}
                removeClippedSubviews={false}
                ListHeaderComponent={
                    <View onLayout={({ nativeEvent }) => measured({ before: nativeEvent.layout.height })}>
                        {before}
                    </View>
                }
                ListFooterComponent={after}
                tabIndex={overflows ? 0 : undefined}
                bounces={false}
                overScrollMode="never"
                persistentScrollbar
                scrollEventThrottle={16}
                onScroll={({ nativeEvent: { contentOffset } }) => {
                    measured({ offset: contentOffset.y });
                    onScroll?.(contentOffset.y);
                }}
                onLayout={({ nativeEvent }) => measured({ view: nativeEvent.layout.height })}
                onContentSizeChange={(_, content) => measured({ content })}
                style={[styles.scroller, !atTop && styles.scrolled]}
                contentContainerStyle={[styles.content, atTop && styles.contentAtTop]}
            />
        </GestureDetector>
    );
}
