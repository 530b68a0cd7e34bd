import { useThree } from '@react-three/fiber/native';
import { useEffect } from 'react';
import { drawWith } from '@/runtime/frame';
import { usePalette } from '@/state/appearance';
import { updateSceneUniforms } from './uniforms';

interface FrameDriverProps {
    onFailure: (error: unknown) => void;
}

/** Lets the app's own loop draw this Canvas. fiber's loop is off, as it can be neither capped nor slept. */
export default function FrameDriver({ onFailure }: FrameDriverProps) {
    const advance = useThree((state) => state.advance);
    const renderer = useThree((state) => state.gl);
    const size = useThree((state) => state.size);
    const { isDark } = usePalette();

    useEffect(() => {
        // A driver that rejects a shader otherwise only logs it, and leaves the screen blank.
        Object.assign(renderer.debug, {
            onShaderError: () => onFailure(new Error('A shader did not compile')),
        });
    }, [renderer, onFailure]);

    useEffect(
        () =>
            drawWith(() => {
                try {
                    updateSceneUniforms(isDark);
                    advance(0);
                } catch (error) {
                    onFailure(error);
                }
            }),
        // A new size clears the drawing buffer, and signing in again asks for a frame.
        [advance, isDark, size, onFailure],
    );
    return null;
}
