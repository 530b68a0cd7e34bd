import { Canvas } from '@react-three/fiber/native';
import { memo } from 'react';
import BreakOpenMeshes from './breakOpen/BreakOpenMeshes';
import Capsules from './capsules/Capsules';
import Corridor from './corridor/Corridor';
import Ribs from './corridor/Ribs';
import Sky from './corridor/Sky';
import FrameDriver, { type FrameDriverProps } from './drawing/FrameDriver';

// Edges are smoothed in the shaders, and the sky covers every pixel.
const RENDERER = { antialias: false, autoClearColor: false };

// Every mesh is placed by its vertex shader.
const SCENE = { matrixWorldAutoUpdate: false };

/** It holds no state of its own, so it can be remounted at any time. */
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
            <BreakOpenMeshes />
        </Canvas>
    );
}

export default memo(TimelineScene);
