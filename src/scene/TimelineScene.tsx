import { Canvas } from '@react-three/fiber/native';
import { memo } from 'react';
import BreakOpen from './breakOpen/BreakOpen';
import Capsules from './Capsules';
import Corridor from './Corridor';
import FrameDriver, { type FrameDriverProps } from './FrameDriver';
import Ribs from './Ribs';
import Sky from './Sky';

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
            <BreakOpen />
        </Canvas>
    );
}

export default memo(TimelineScene);
