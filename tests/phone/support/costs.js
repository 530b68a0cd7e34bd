import { screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { childrenOf, glViewIn, parentOf, styleOf } from './views';

/** Returns a check that is true when the value given for a key differs from the one before. */
function changeWatcher() {
    const last = new WeakMap();
    return (key, value) => {
        const changed = last.has(key) && last.get(key) !== value;
        last.set(key, value);
        return changed;
    };
}

const nameOf = (view) => view.props.testID ?? view.parent.parent?.type.name ?? view.type;

/** Unless a view is pinned, any of these can decide whether Fabric gives it a native view, or hoists its children. */
function flatteningOf(view) {
    if (view.props.collapsable === false || view.type !== 'View') return 'pinned';
    const { children, style, ...props } = view.props;
    const { opacity, transform, overflow, pointerEvents } = styleOf(view);
    const set = Object.entries(props).map(([name, value]) => [name, typeof value === 'function' || value]);
    return [set, opacity, transform, overflow, pointerEvents];
}

/** A phone destroys the GL context when its view, or one above it, is taken out of its parent even for a moment. */
export function sceneMoves() {
    const changed = changeWatcher();
    const sideChanged = changeWatcher();
    return (views) => {
        const faults = [];
        for (let view = glViewIn(views); view && parentOf(view); view = parentOf(view)) {
            const place = [styleOf(view).display, view.props.activityState, flatteningOf(view)];
            if (changed(view, JSON.stringify(place)))
                faults.push(`${nameOf(view)} was hidden or re-parented`);
            const drawn = childrenOf(parentOf(view)).sort(
                (a, b) => (styleOf(a).zIndex ?? 0) - (styleOf(b).zIndex ?? 0),
            );
            const own = drawn.indexOf(view);
            if (drawn.filter((other, index) => sideChanged(other, Math.sign(index - own))).length > 0)
                faults.push(`${nameOf(view)} changed its order`);
        }
        return faults;
    };
}

/** Android's Gesture Handler looks through a view that has no background, and its tap then cancels the press. */
export function pressesLostToScene(views) {
    const aroundScene = new Set();
    for (let view = glViewIn(views); view; view = parentOf(view)) aroundScene.add(view);
    const stopsTouch = (view) =>
        view.props.testID === 'event-card' ||
        view.props.nativeBackgroundAndroid ||
        (styleOf(view).backgroundColor && styleOf(view).pointerEvents !== 'box-none');
    const isSeenThrough = (view) =>
        !!view && (aroundScene.has(view) || (!stopsTouch(view) && isSeenThrough(parentOf(view))));
    return views
        .filter((view) => view.props.accessible && view.props.onResponderRelease && isSeenThrough(view))
        .map(
            ({ props }) =>
                `a press on "${props.accessibilityLabel ?? props.accessibilityHint}" goes to the scene`,
        );
}

const BLURS = ['boxShadow', 'shadowRadius', 'elevation', 'textShadowRadius', 'filter'];
const EDGES = { width: ['left', 'right'], height: ['top', 'bottom'] };

export const isBlurred = (view) => Object.keys(styleOf(view)).some((name) => BLURS.includes(name));

/** There is no layout here, so this lists what sets a length: its own, or else its insets and its parent's. */
function lengthOf(view, side) {
    if (!view) return [];
    const style = styleOf(view);
    if (typeof style[side] === 'number') return [style[side]];
    return [style[side], ...EDGES[side].map((edge) => style[edge]), ...lengthOf(parentOf(view), side)];
}

/** Both phones draw a blur anew when its shape changes. */
export function blursResize() {
    const changed = changeWatcher();
    const shapeOf = (view) => [lengthOf(view, 'width'), lengthOf(view, 'height'), styleOf(view).borderRadius];
    return (views) =>
        views
            .filter(isBlurred)
            .filter((view) => changed(view, JSON.stringify(shapeOf(view))))
            .map((view) => `the blur in ${nameOf(view)} changed its size`);
}

/** What a worklet holds that only the JS thread can use. Calling such a function on the UI thread is a crash. */
export function strandedIn(value, name = 'a worklet', seen = new Set()) {
    if (Object(value) !== value || value._isReanimatedSharedValue || seen.has(value)) return [];
    seen.add(value);
    const isWorklet = typeof value === 'function' && value.__workletHash !== undefined;
    // Reanimated's own worklets hold some JS functions, which they hand back to the JS thread.
    if (isWorklet && value.__initData?.location?.includes('node_modules')) return [];
    const isPlain = Array.isArray(value) || Object.getPrototypeOf(value) === Object.prototype;
    if (!isWorklet && !isPlain) return [`${name} cannot be used on the UI thread`];
    return Object.entries(isWorklet ? value.__closure : value).flatMap(([key, held]) =>
        strandedIn(held, key, seen),
    );
}

/** iOS turns a disabled pan on again by itself, and Android ends a scroll that leaves its view unless told not to. */
export const unsafeGestures = () =>
    screen
        .UNSAFE_getAllByType(GestureDetector)
        .flatMap(({ props }) => props.gesture.toGestureArray())
        .filter(
            ({ handlerName, config }) =>
                'enabled' in config ||
                (handlerName === 'NativeViewGestureHandler'
                    ? config.shouldCancelWhenOutside !== false
                    : !config.runOnJS),
        )
        .map(({ handlerName }) => handlerName);
