import { useThree } from '@react-three/fiber/native';
import { useEffect } from 'react';
import { breakOpens, isStill } from '@/runtime/breakOpen/inFlight';
import { drawWith } from '@/runtime/loop/frame';
import { wake } from '@/runtime/loop/frameLoop';
import { usePalette } from '@/state/appearance';
import { keepQueueShort } from './backPressure';
import { throwRejection } from './RejectedShader';
import { updateSceneUniforms } from './uniforms';
import { WARM_UP_FRAMES } from './warmUp';

export interface FrameDriverProps {
    onFailure: (error: unknown) => void;
    onContextLost: () => void;
}

/** A phone resizes its buffer some time after the layout, with no event, and Android only on the next swap. */
const REDRAWS_AFTER_RESIZE_MS = [100, 300, 1000];

/** expo-gl reports no lost context, but on one every call returns undefined. This call never waits for the GPU. */
const isDead = (context: WebGLRenderingContext) => context.getExtension('none') === undefined;

/** Lets the app's own loop draw this Canvas. fiber's loop is off, as it cannot be capped. */
export default function FrameDriver({ onFailure, onContextLost }: FrameDriverProps) {
    const advance = useThree((state) => state.advance);
    const renderer = useThree((state) => state.gl);
    const size = useThree((state) => state.size);
    const { isDark } = usePalette();

    useEffect(() => void Object.assign(renderer.debug, { onShaderError: throwRejection }), [renderer]);

    const { width, height } = size;
    useEffect(() => {
        if (renderer.info.render.frame === 0) return;
        const timers = REDRAWS_AFTER_RESIZE_MS.map((ms) => setTimeout(wake, ms));
        return () => timers.forEach(clearTimeout);
    }, [renderer, width, height]);

    useEffect(
        () =>
            drawWith(() => {
                if (isDead(renderer.getContext())) return onContextLost();
                try {
                    keepQueueShort(renderer.getContext(), breakOpens.every(isStill));
                    updateSceneUniforms(isDark);
                    advance(0);
                    if (renderer.info.render.frame < WARM_UP_FRAMES) wake();
                } catch (error) {
                    onFailure(error);
                }
            }),
        // A new size clears the drawing buffer, and signing in again asks for a frame.
        [advance, renderer, isDark, size, onFailure, onContextLost],
    );
    return null;
}
