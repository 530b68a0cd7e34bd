import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { styleOf } from './views';

const gesturesOver = (testID) =>
    screen
        .UNSAFE_getAllByType(GestureDetector)
        .find(({ props }) => props.children.props.testID === testID)
        .props.gesture.toGestureArray();

/** The first gesture of a kind over a view, driven by the events that Gesture Handler's native side sends. */
function recognizer(testID, kind) {
    const { handlerTag } = gesturesOver(testID).find(
        ({ handlerName }) => handlerName === `${kind}GestureHandler`,
    );
    let oldState = State.UNDETERMINED;
    return (state, { x, y }) => {
        const event = {
            handlerTag,
            state,
            x,
            y,
            absoluteX: x,
            absoluteY: y,
            velocityX: 0,
            velocityY: 0,
            numberOfPointers: 1,
        };
        if (state === oldState) DeviceEventEmitter.emit('onGestureHandlerEvent', event);
        else DeviceEventEmitter.emit('onGestureHandlerStateChange', { ...event, oldState });
        oldState = state;
    };
}

export async function tapCapsule({ frame }, name) {
    const { left, top, width, height } = styleOf(screen.getByRole('button', { name }));
    const point = { x: left + width / 2, y: top + height / 2 };
    const [pan, tap] = [recognizer('timeline', 'Pan'), recognizer('timeline', 'Tap')];
    await frame(() => [pan, tap].forEach((send) => send(State.BEGAN, point)));
    await frame(() => {
        pan(State.FAILED, point);
        [State.ACTIVE, State.END].forEach((state) => tap(state, point));
    });
}

const DRAG_FRAMES = 20;

/** Drags sideways. Returns the shared values written in each frame in which the finger moved. */
export async function drag({ frame }, testID, distance) {
    const pan = recognizer(testID, 'Pan');
    const at = (step) => ({ x: 160 + distance * (step / DRAG_FRAMES - 0.5), y: 400 });
    await frame(() => [State.BEGAN, State.ACTIVE].forEach((state) => pan(state, at(0))));
    const writes = [];
    for (let step = 1; step <= DRAG_FRAMES; step++)
        writes.push(await frame(() => pan(State.ACTIVE, at(step))));
    await frame(() => pan(State.END, at(DRAG_FRAMES)));
    return writes;
}
