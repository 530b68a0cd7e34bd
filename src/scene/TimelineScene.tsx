import { Canvas } from '@react-three/fiber/native';
import { memo } from 'react';
import BreakOpen from './breakOpen/BreakOpen';
import Capsules from './Capsules';
import Corridor from './Corridor';
import FrameDriver from './FrameDriver';
import Ribs from './Ribs';
import Sky from './Sky';

interface TimelineSceneProps {
    onFailure: (error: unknown) => void;
}

// Edges are smoothed in the shaders, and the sky covers every pixel.
const RENDERER = { antialias: false, autoClearColor: false };

/** It holds no state of its own, so it can be remounted at any time. */
function TimelineScene({ onFailure }: TimelineSceneProps) {
    return (
        <Canvas frameloop="never" flat linear gl={RENDERER} pointerEvents="none" collapsable={false}>
            <FrameDriver onFailure={onFailure} />
            <Sky />
            <Corridor />
            <Ribs />
            <Capsules />
            <BreakOpen />
        </Canvas>
    );
}

export default memo(TimelineScene);
