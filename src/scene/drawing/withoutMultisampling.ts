import { GLView } from 'expo-gl';

/**
 * fiber gives its GLView 4 samples until the renderer says otherwise, and has no prop for it. By then iOS has made
 * its buffers, and keeps them until the view's size changes. So the view is made to ask for none from the start.
 */
export function turnOffMultisampling(): void {
    const { render } = GLView.prototype;
    GLView.prototype.render = function (this: GLView) {
        return render.call(Object.create(this, { props: { value: { ...this.props, msaaSamples: 0 } } }));
    };
}
