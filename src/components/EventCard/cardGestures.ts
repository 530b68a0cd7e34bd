import { Gesture } from 'react-native-gesture-handler';
import { cardProgress, closeReveal, releaseReveal, scrubReveal } from '@/runtime/reveal';
import { CARD_ENTRY } from '@/timeline/stage';
import { progressOfSlide, type CardGeometry } from './cardPose';
import type { CardMotionValues } from './useCardMotion';

const DOUBLE_TAP_MS = 350;
const SLOP = 8;
/** From here on the unrolling card looks settled, so a finger can take it over. */
const GRIP_PROGRESS = 0.93;

/** A drag down takes the card. Any other drag is left to scrolling and to selecting text. */
export function dragDownGesture({ geometry, dragged }: CardMotionValues) {
    let grip: { y: number; progress: number; geometry: CardGeometry } | null = null;
    return Gesture.Pan()
        .withTestId('card-drag')
        .runOnJS(true)
        .activeOffsetY(SLOP)
        .failOffsetY(-SLOP)
        .failOffsetX([-3 * SLOP, 3 * SLOP])
        .onUpdate(({ absoluteY }) => {
            if (!grip) {
                const progress = cardProgress.get();
                if (progress < GRIP_PROGRESS && !dragged.get()) return;
                grip = { y: absoluteY, progress, geometry: geometry.get() };
            }
            const progress = grip.progress + progressOfSlide(absoluteY - grip.y, grip.geometry);
            if (progress < 1) dragged.set(true);
            scrubReveal(Math.max(CARD_ENTRY, progress));
        })
        .onFinalize(({ velocityY }, finished) => {
            if (grip) releaseReveal(finished ? progressOfSlide(velocityY, grip.geometry) : 0);
            grip = null;
        });
}

/** The second half of a double tap on the capsule lands outside the card, and must not close it again. */
export function tapOutsideGesture() {
    let openedAt = 0;
    let deliberate = false;
    return {
        noteOpening: () => void (openedAt = performance.now()),
        gesture: Gesture.Tap()
            .withTestId('card-outside')
            .runOnJS(true)
            .maxDistance(3 * SLOP)
            .onBegin(() => (deliberate = performance.now() - openedAt > DOUBLE_TAP_MS))
            .onStart(() => deliberate && closeReveal()),
    };
}
