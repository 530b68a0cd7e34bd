import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCard } from '../cardContext';
import { directionOf } from '../direction';
import BurntTitle from './BurntTitle';
import { styles } from './CardHeading.styles';
import type { TitleFit } from './useTitleFit';

interface CardHeadingProps {
    title: string;
    fit: TitleFit;
    struck?: boolean;
    /** Goes under the title. */
    children: ReactNode;
}

export default function CardHeading({ title, fit, struck, children }: CardHeadingProps) {
    const { titleRef, scroll } = useCard();
    const { size, lines, paddingRight } = fit;
    return (
        <View
            onLayout={({ nativeEvent }) => scroll.report({ headingHeight: nativeEvent.layout.height })}
            style={[styles.heading, { paddingRight }]}
        >
            <View ref={titleRef} accessible role="heading" tabIndex={-1} style={styles.focusable}>
                <BurntTitle
                    size={size}
                    weight="bold"
                    numberOfLines={lines}
                    style={[
                        directionOf(title),
                        size === 'heading' && styles.headline,
                        struck && styles.struck,
                    ]}
                >
                    {title}
                </BurntTitle>
            </View>
            {children}
        </View>
    );
}
