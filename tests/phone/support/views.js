import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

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

/** With what Reanimated has set since the last render. */
export const styleOf = ({ props }) => ({
    ...StyleSheet.flatten(props.style),
    ...props.jestAnimatedStyle?.value,
});
