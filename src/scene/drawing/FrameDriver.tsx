import { useThree } from '@react-three/fiber/native';
import { useEffect } from 'react';
import { breakOpens, isStill } from '@/runtime/breakOpen/inFlight';
import { drawWith } from '@/runtime/loop/frame';
import { usePalette } from '@/state/appearance';
import { keepQueueShort } from './backPressure';
import { updateSceneUniforms } from './uniforms';

export interface FrameDriverProps {
    onFailure: () => void;
    onContextLost: () => void;
}

/** expo-gl reports no lost context, but on one every call returns undefined. This call never waits for the GPU. */
const isDead = (context: WebGLRenderingContext) => context.getExtension('none') === undefined;

/** Lets the app's own loop draw this Canvas. fiber's loop is off, as it cannot be capped. */
export default function FrameDriver({ onFailure, onContextLost }: FrameDriverProps) {
    const advance = useThree((state) => state.advance);
    const renderer = useThree((state) => state.gl);
    const size = useThree((state) => state.size);
    const { isDark } = usePalette();

    useEffect(() => {
        // A driver that rejects a shader otherwise only logs it, and leaves the screen blank.
        Object.assign(renderer.debug, { onShaderError: onFailure });
    }, [renderer, onFailure]);

    useEffect(
        () =>
            drawWith(() => {
                if (isDead(renderer.getContext())) return onContextLost();
                try {
                    keepQueueShort(renderer.getContext(), breakOpens.every(isStill));
                    updateSceneUniforms(isDark);
                    advance(0);
                } catch {
                    onFailure();
                }
            }),
        // A new size clears the drawing buffer, and signing in again asks for a frame.
        [advance, renderer, isDark, size, onFailure, onContextLost],
    );
    return null;
}
