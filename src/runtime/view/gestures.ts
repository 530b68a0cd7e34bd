import { Gesture } from 'react-native-gesture-handler';
import { MathUtils } from 'three';
import { floorAt, type Point } from '@/timeline/camera/camera';
import { isFlick, timeDragged } from '@/timeline/camera/motion';
import { pick, type Touch } from '@/timeline/camera/silhouettes';
import { timeAt } from '@/timeline/camera/view';
import type { Capsule } from '@/timeline/layout/capsule';
import type { EventRecord } from '@/types/Calendar';
import { openCapsule } from '../breakOpen/openEvent';
import { pressCapsule, releasePress } from '../breakOpen/press';
import { setTouching } from '../labels/labelPacing';
import { tapCapsule } from '../breakOpen/tap';
import { capsuleTitledAt } from '../labels/labelPool';
import { bearing, coast, panBy, stepDays, stopGlide, turnBy, zoomBy } from './steering';
import { silhouettesInSight, world } from './world';

export interface PressHandlers {
    onHoldTime: (time: number) => void;
    onHoldEvent: (event: EventRecord) => void;
}

const TAP_SLOP = 10;
/** A finger that has been still this long has no speed. On web, its last speed would still be reported. */
const RESTED_MS = 120;

const newTouch = (at: Point) => ({
    from: bearing(),
    stoppedGlide: false,
    twoFingers: false,
    last: at,
    startedAt: 0,
    movedAt: 0,
});

/** A title opens its capsule, unless it lies over another and the finger is right on that. */
export function capsuleAt(point: Point): { capsule: Capsule; touch?: Touch } | null {
    const hit = pick(silhouettesInSight(), point);
    const capsule = hit?.direct ? undefined : capsuleTitledAt(point);
    return capsule ? { capsule } : hit;
}

export const zoomAt = (point: Point, scale: number): void => zoomBy(scale, floorAt(world.camera, point).x);

/** Every callback runs on the JS thread, where the scene lives; as worklets they would change copies. */
export function timelineGestures({ onHoldTime, onHoldEvent }: PressHandlers) {
    // One object, not a variable: Babel gives each gesture callback its own copy of the variables around it.
    const touch = newTouch({ x: 0, y: 0 });

    const pan = Gesture.Pan()
        .runOnJS(true)
        .maxPointers(1)
        .minDistance(TAP_SLOP)
        .onBegin(({ x, y }) => {
            Object.assign(touch, newTouch({ x, y }));
            touch.stoppedGlide = stopGlide();
            setTouching('pan', true);
            const hit = !touch.stoppedGlide && capsuleAt({ x, y });
            if (hit) pressCapsule(hit.capsule);
        })
        .onStart(() => {
            touch.startedAt = performance.now();
            releasePress();
        })
        .onFinalize(() => {
            releasePress();
            setTouching('pan', false);
        })
        .onUpdate(({ x, y, numberOfPointers }) => {
            // iOS keeps a pan going under a second finger, and may not count it: the pinch and the twist mark it too.
            touch.twoFingers ||= numberOfPointers > 1;
            if (touch.twoFingers) return;
            const { last } = touch;
            const midway = { x: (x + last.x) / 2, y: (y + last.y) / 2 };
            panBy(timeDragged(world.view, world.camera, midway, { x: x - last.x, y: y - last.y }));
            touch.last = { x, y };
            touch.movedAt = performance.now();
        })
        .onEnd(({ velocityX, velocityY }, succeeded) => {
            const { last, from, twoFingers, startedAt, movedAt } = touch;
            if (!succeeded || twoFingers || performance.now() - movedAt > RESTED_MS) return;
            const timePerSecond = timeDragged(world.view, world.camera, last, { x: velocityX, y: velocityY });
            if (isFlick(performance.now() - startedAt, Math.hypot(velocityX, velocityY)))
                stepDays(Math.sign(timePerSecond), from);
            else coast(timePerSecond);
        });

    // On Android these two go on after one finger lifts, with the focal point jumping to the other.
    const pinch = Gesture.Pinch()
        .runOnJS(true)
        .onBegin(() => setTouching('pinch', true))
        .onFinalize(() => setTouching('pinch', false))
        .onChange(({ focalX, focalY, scaleChange, numberOfPointers }) => {
            if (numberOfPointers < 2 || !(scaleChange > 0)) return;
            touch.twoFingers = true;
            zoomAt({ x: focalX, y: focalY }, scaleChange);
        });
    const twist = Gesture.Rotation()
        .runOnJS(true)
        .onChange(({ rotationChange, numberOfPointers }) => {
            if (numberOfPointers < 2) return;
            touch.twoFingers = true;
            turnBy(MathUtils.radToDeg(rotationChange));
        });

    const hold = Gesture.LongPress()
        .runOnJS(true)
        .onStart((point) => {
            const hit = capsuleAt(point);
            if (!hit) onHoldTime(timeAt(world.view, floorAt(world.camera, point).x));
            else if (hit.capsule.overflow) openCapsule(hit.capsule, hit.touch);
            else onHoldEvent(hit.capsule.entries[0].event);
        });
    const tap = Gesture.Tap()
        .runOnJS(true)
        .maxDistance(TAP_SLOP)
        .onEnd((point, succeeded) => {
            if (succeeded && !touch.stoppedGlide) tapCapsule(point, capsuleAt(point));
        });

    return Gesture.Race(Gesture.Simultaneous(pan, pinch, twist), hold, tap);
}
