import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { uiThread } from './mocks';

const isNative = ({ type }) => typeof type === 'string';

export const nativeViews = () => screen.UNSAFE_root.findAll(isNative);

export const glViewIn = (views) => views.find(({ props }) => props.onSurfaceCreate);

export function parentOf({ parent }) {
    return !parent || isNative(parent) ? parent : parentOf(parent);
}

export const childrenOf = ({ children }) =>
    children.flatMap((child) =>
        typeof child === 'string' ? [] : isNative(child) ? child : childrenOf(child),
    );

/** The components between a view and its native parent. */
const wrappersOf = ({ parent }) => (!parent || isNative(parent) ? [] : [parent, ...wrappersOf(parent)]);

/** With its animated styles as they are now. In Jest, Reanimated updates only the last view that shares one. */
export function styleOf(view) {
    const animated = view.props.jestAnimatedStyle ? wrappersOf(view).flatMap(({ props }) => props.style) : [];
    const current = animated.map((style) => uiThread.workletOfStyle.get(style)?.());
    return Object.assign({}, StyleSheet.flatten(view.props.style), ...current);
}
