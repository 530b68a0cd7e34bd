import { Gesture } from 'react-native-gesture-handler';
import { DOUBLE_TAP_MS } from '@/Limits';
import {
    cardProgress,
    closeBreakOpen,
    releaseBreakOpen,
    scrubBreakOpen,
} from '@/runtime/breakOpen/openEvent';
import { CARD_ENTRY } from '@/timeline/breakOpen/stage';
import { progressOfSlide, type CardGeometry } from './cardPose';
import type { CardMotionValues } from './useCardMotion';

const SLOP = 8;
/** From here on the unrolling card looks settled, so a finger can take it over. */
const GRIP_PROGRESS = 0.93;

// The worklets plugin rewrites a gesture's callbacks to hold copies of outer variables, so state lives in objects.

interface Grip {
    y: number;
    progress: number;
    geometry: CardGeometry;
}

/** What ties the page's scroll view to the card's own gestures. */
export function cardScroll() {
    const page = { atTop: true };
    return { page, gesture: Gesture.Native(), reportAtTop: (atTop: boolean) => void (page.atTop = atTop) };
}

export type CardScroll = ReturnType<typeof cardScroll>;

/** A drag down from the page's top takes the card. Any other drag is left to scrolling and to selecting text. */
export function dragDownGesture({ geometry, dragged }: CardMotionValues, scroll: CardScroll) {
    // Never by enabled(): iOS turns a pan on again when the finger lifts.
    const finger: { grip?: Grip; beganAtTop?: boolean } = {};
    return Gesture.Pan()
        .runOnJS(true)
        .activeOffsetY(SLOP)
        .failOffsetY(-SLOP)
        .failOffsetX([-3 * SLOP, 3 * SLOP])
        .simultaneousWithExternalGesture(scroll.gesture)
        .onBegin(() => (finger.beganAtTop = scroll.page.atTop))
        .onUpdate(({ absoluteY }) => {
            if (!finger.beganAtTop) return;
            if (!finger.grip && cardProgress.get() < GRIP_PROGRESS && !dragged.get()) return;
            const grip = (finger.grip ??= {
                y: absoluteY,
                progress: cardProgress.get(),
                geometry: geometry.get(),
            });
            const progress = grip.progress + progressOfSlide(absoluteY - grip.y, grip.geometry);
            if (progress < 1) dragged.set(true);
            scrubBreakOpen(Math.max(CARD_ENTRY, progress));
        })
        .onFinalize(({ velocityY }, finished) => {
            if (finger.grip)
                releaseBreakOpen(finished ? progressOfSlide(velocityY, finger.grip.geometry) : 0);
            finger.grip = undefined;
        });
}

/** The second half of a double tap on the capsule lands outside the card, and must not close it again. */
export function tapOutsideGesture() {
    const times = { opened: 0, touched: 0 };
    return {
        noteOpening: () => void (times.opened = performance.now()),
        gesture: Gesture.Tap()
            .runOnJS(true)
            .maxDistance(3 * SLOP)
            .onBegin(() => (times.touched = performance.now()))
            .onStart(() => times.touched - times.opened > DOUBLE_TAP_MS && closeBreakOpen()),
    };
}
