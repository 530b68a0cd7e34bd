import { Component } from 'react';
import { PixelRatio, View } from 'react-native';
import BodyText from '@/components/BodyText/BodyText';
import PillButton from '@/components/PillButton/PillButton';
import TimelineScene from '@/scene/TimelineScene';
import { styles } from './SceneHost.styles';

/** More pixels than this for each point cost a phone frames, and the soft scene does not show them. */
const MAX_PIXEL_RATIO = 2;

/** expo-gl always fills its view at the screen's density, so the view is laid out smaller and scaled up. */
function reducedDensity() {
    const scale = Math.max(1, PixelRatio.get() / MAX_PIXEL_RATIO);
    const side = `${100 / scale}%` as const;
    return { width: side, height: side, transform: [{ scale }] };
}

/** Holds the 3D scene, and offers a retry if it cannot start or throws. Only a class can catch a render error. */
export default class SceneHost extends Component<object, { failed: boolean; canvas: number }> {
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
        // Not collapsable: on iOS, re-parenting the GL view kills its context.
        return (
            <View aria-hidden collapsable={false} style={styles.frame}>
                <View collapsable={false} style={reducedDensity()}>
                    <TimelineScene
                        key={this.state.canvas}
                        onFailure={this.fail}
                        onContextLost={this.replaceCanvas}
                    />
                </View>
            </View>
        );
    }
}
