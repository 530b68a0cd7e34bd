import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface CoverableProps {
    covered: boolean;
    children: ReactNode;
}

/** Takes what lies under a dialog or another screen away from screen readers and a browser's Tab key. */
export default function Coverable({ covered, children }: CoverableProps) {
    // Not collapsable: iOS would otherwise re-parent the GL view when this changes, which kills its context.
    return (
        <View
            collapsable={false}
            aria-hidden={covered}
            {...{ inert: covered }}
            style={StyleSheet.absoluteFill}
        >
            {children}
        </View>
    );
}
