import { Gesture } from 'react-native-gesture-handler';
import { cardGeometry } from '@/runtime/breakOpen/cardPlace';
import {
    closeBreakOpen,
    onCard,
    releaseBreakOpen,
    releaseStep,
    scrubBreakOpen,
    scrubStep,
} from '@/runtime/breakOpen/openEvent';
import { tapBesideCard } from '@/runtime/breakOpen/tap';
import { capsuleAt } from '@/runtime/view/gestures';
import { BEATS, OPEN_MS } from '@/timeline/breakOpen/beats';
import { CARD_ENTRY, progressOfSlide, STEP_TRAVEL } from '@/timeline/breakOpen/cardPose';

const SLOP = 8;
/** From here on the opening looks settled, so a finger can take it over. */
const GRIP_PROGRESS = BEATS.makeRoom[1] / OPEN_MS;
const FLICK_SPEED = 500;
/** A mouse that lets go of a dragged card is still over the button where it began, and clicks it. */
const CLICK_AFTER_DRAG_MS = 40;

/** The card's gestures, and what ties the page's scroll view to them. */
export function cardGestures() {
    // The worklets plugin rewrites a gesture's callbacks to hold copies of outer variables, so state lives in objects.
    const page = { atTop: true, headingHeight: 0 };
    const finger = { mayGrip: false, gripY: NaN, gripX: 0, liftedAt: -Infinity, onTap: () => {} };
    // By default Android ends the scroll, with no fling, as soon as the finger leaves the list.
    const scrolling = Gesture.Native().shouldCancelWhenOutside(false);
    const stepsOf = (points: number) => -points / STEP_TRAVEL;

    // It runs beside the scroll view and is never disabled, because iOS turns a pan on again when the finger lifts.
    const dragDown = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetY(SLOP)
        .failOffsetY(-SLOP)
        .simultaneousWithExternalGesture(scrolling)
        .onBegin(({ y }) => {
            const mayGrip = page.atTop || y < page.headingHeight;
            Object.assign(finger, { mayGrip, gripY: NaN, liftedAt: -Infinity });
        })
        .onUpdate(({ absoluteY }) => {
            if (!finger.mayGrip) return;
            if (Number.isNaN(finger.gripY)) {
                if ((onCard()?.progress ?? 0) < GRIP_PROGRESS) return;
                finger.gripY = absoluteY;
            }
            scrubBreakOpen(
                Math.max(CARD_ENTRY, 1 + progressOfSlide(absoluteY - finger.gripY, cardGeometry())),
            );
        })
        .onEnd(({ velocityY }, lifted) => {
            finger.liftedAt = performance.now();
            if (!Number.isNaN(finger.gripY))
                releaseBreakOpen(lifted ? progressOfSlide(velocityY, cardGeometry()) : 0);
            else if (lifted && finger.mayGrip && velocityY > FLICK_SPEED) closeBreakOpen();
        });

    const swipe = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-1.5 * SLOP, 1.5 * SLOP])
        .failOffsetY([-2 * SLOP, 2 * SLOP])
        .simultaneousWithExternalGesture(scrolling)
        .onStart(({ absoluteX }) => {
            finger.gripX = absoluteX;
            scrubStep(0);
        })
        .onUpdate(({ absoluteX }) => scrubStep(stepsOf(absoluteX - finger.gripX)))
        .onEnd(({ absoluteX, velocityX }, lifted) => {
            finger.liftedAt = performance.now();
            if (lifted) releaseStep(stepsOf(absoluteX - finger.gripX), stepsOf(velocityX));
            else releaseStep(0, 0);
        });

    const beside = Gesture.Tap()
        .runOnJS(true)
        .maxDistance(3 * SLOP)
        .onBegin((point) => (finger.onTap = tapBesideCard(point, capsuleAt)))
        .onStart(() => finger.onTap());

    return {
        onCard: Gesture.Race(swipe, dragDown),
        beside,
        scroll: {
            gesture: scrolling,
            report: (change: Partial<typeof page>) => void Object.assign(page, change),
        },
        wasJustDragged: () => performance.now() - finger.liftedAt < CLICK_AFTER_DRAG_MS,
    };
}

export type CardGestures = ReturnType<typeof cardGestures>;
