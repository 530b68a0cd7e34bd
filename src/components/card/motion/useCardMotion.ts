import { useEffect, useMemo } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useAnimatedReaction, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { reportCardTop } from '@/runtime/breakOpen/cardPlace';
import { cardProgress, useBreakOpenForm } from '@/runtime/breakOpen/openEvent';
import { CARD_ENTRY } from '@/timeline/breakOpen/stage';
import { poseAt, type CardGeometry } from './cardPose';

/** Where the card may stand, in points from the screen's top left. */
interface CardRoom {
    width: number;
    bottom: number;
    screenHeight: number;
    coreY: number;
}

/** Sizes go straight into shared values, so that measuring the card costs no render. */
export function useCardMotion({ width, bottom, screenHeight, coreY }: CardRoom) {
    const form = useBreakOpenForm();
    const height = useSharedValue(0);
    const headingHeight = useSharedValue(0);
    const dragged = useSharedValue(false);

    const geometry = useDerivedValue<CardGeometry>(() => {
        const top = bottom - height.get();
        return {
            width,
            height: height.get(),
            headingHeight: headingHeight.get(),
            toCore: coreY - top,
            travel: screenHeight - top,
        };
    }, [width, bottom, screenHeight, coreY]);
    const pose = useDerivedValue(
        () => poseAt(cardProgress.get(), dragged.get() && form !== 'fade' ? 'slide' : form, geometry.get()),
        [form],
    );

    // Every motion has the same pose at both ends, so only there can one take over from another.
    useAnimatedReaction(
        () => cardProgress.get() >= 1 || cardProgress.get() <= CARD_ENTRY,
        (atAnEnd) => {
            if (atAnEnd) dragged.set(false);
        },
    );

    useEffect(() => reportCardTop(bottom - height.get()), [bottom, height]);

    return useMemo(
        () => ({
            pose,
            geometry,
            dragged,
            onCardLayout({ nativeEvent }: LayoutChangeEvent) {
                height.set(nativeEvent.layout.height);
                reportCardTop(bottom - nativeEvent.layout.height);
            },
            onHeadingLayout: ({ nativeEvent }: LayoutChangeEvent) =>
                headingHeight.set(nativeEvent.layout.height),
        }),
        [pose, geometry, dragged, height, headingHeight, bottom],
    );
}

export type CardMotionValues = ReturnType<typeof useCardMotion>;
