import { Canvas } from '@react-three/fiber/native';
import { memo } from 'react';
import { Platform } from 'react-native';
import BreakOpenMeshes from './breakOpen/BreakOpenMeshes';
import Capsules from './capsules/Capsules';
import Corridor from './corridor/Corridor';
import Ribs from './corridor/Ribs';
import Sky from './corridor/Sky';
import FrameDriver, { type FrameDriverProps } from './drawing/FrameDriver';
import { isRich } from './drawing/uniforms';
import { turnOffMultisampling } from './drawing/withoutMultisampling';

if (Platform.OS === 'ios') turnOffMultisampling();

// Edges are smoothed in the shaders. The sky covers every pixel, but a phone's GPU reloads a buffer that is not cleared.
const RENDERER = { antialias: false, autoClearColor: Platform.OS !== 'web' };

// Every mesh is placed by its vertex shader.
const SCENE = { matrixWorldAutoUpdate: false };

/** Built for the display mode in which it mounts. It holds no state of its own, so it can be remounted at any time. */
function TimelineScene(props: FrameDriverProps) {
    return (
        <Canvas
            frameloop="never"
            flat
            linear
            gl={RENDERER}
            scene={SCENE}
            pointerEvents="none"
            collapsable={false}
        >
            <FrameDriver {...props} />
            <Sky />
            <Corridor />
            <Ribs />
            <Capsules />
            {isRich() && <BreakOpenMeshes />}
        </Canvas>
    );
}

export default memo(TimelineScene);
