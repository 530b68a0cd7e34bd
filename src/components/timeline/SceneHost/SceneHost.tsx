import { Component, type ReactNode } from 'react';
import SceneCanvas from './SceneCanvas';
import SceneFailure from './SceneFailure';

interface SceneHostProps {
    /** Puts the canvas under its gestures. A failure replaces those too, or they would take the button's taps. */
    children: (canvas: ReactNode) => ReactNode;
}

interface SceneHostState {
    failure: { error: unknown } | null;
    canvas: number;
}

/** Holds the 3D scene, and offers a retry if it cannot start or throws. Only a class can catch a render error. */
export default class SceneHost extends Component<SceneHostProps, SceneHostState> {
    state: SceneHostState = { failure: null, canvas: 0 };

    static getDerivedStateFromError = (error: unknown) => ({ failure: { error } });

    /** The first error is the cause. A frame that runs before the Canvas has gone may add another. */
    private fail = (error: unknown) => this.setState(({ failure }) => ({ failure: failure ?? { error } }));

    private retry = () => this.setState({ failure: null });

    private replaceCanvas = () => this.setState({ canvas: this.state.canvas + 1 });

    render() {
        const { failure, canvas } = this.state;
        if (failure) return <SceneFailure error={failure.error} onRetry={this.retry} />;
        return this.props.children(
            <SceneCanvas key={canvas} onFailure={this.fail} onContextLost={this.replaceCanvas} />,
        );
    }
}
