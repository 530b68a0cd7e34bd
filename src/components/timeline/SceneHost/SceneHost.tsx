import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import BodyText from '@/components/ui/BodyText/BodyText';
import PillButton from '@/components/ui/PillButton/PillButton';
import SceneCanvas from './SceneCanvas';
import { styles } from './SceneHost.styles';

interface SceneHostProps {
    /** Puts the canvas under its gestures. A failure replaces those too, or they would take the button's taps. */
    children: (canvas: ReactNode) => ReactNode;
}

/** Holds the 3D scene, and offers a retry if it cannot start or throws. Only a class can catch a render error. */
export default class SceneHost extends Component<SceneHostProps, { failed: boolean; canvas: number }> {
    state = { failed: false, canvas: 0 };

    static getDerivedStateFromError() {
        return { failed: true };
    }

    private fail = () => this.setState({ failed: true });

    private replaceCanvas = () => this.setState({ canvas: this.state.canvas + 1 });

    render() {
        if (this.state.failed) {
            return (
                <View style={styles.failure}>
                    <BodyText role="alert" tone="sceneText" weight="semibold" style={styles.message}>
                        The 3D view could not be drawn. Your calendar is not affected.
                    </BodyText>
                    <PillButton accent label="Try again" onPress={() => this.setState({ failed: false })} />
                </View>
            );
        }
        return this.props.children(
            <SceneCanvas key={this.state.canvas} onFailure={this.fail} onContextLost={this.replaceCanvas} />,
        );
    }
}
