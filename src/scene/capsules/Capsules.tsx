import { useFrame } from '@react-three/fiber/native';
import { useMemo, useRef } from 'react';
import { CapsuleGeometry, PlaneGeometry } from 'three';
import { DAY, HOUR } from '@/Limits';
import { world } from '@/runtime/view/world';
import type { Capsule } from '@/timeline/layout/capsule';
import type { Layout } from '@/timeline/layout/layout';
import { DRAW_ORDER } from '../drawing/drawOrder';
import { InstanceTable } from '../drawing/instancing';
import ShaderMesh from '../drawing/ShaderMesh';
import { hoursOf, isRich } from '../drawing/uniforms';
import { capsuleShader } from './capsuleShader';
import TitleMarks from './TitleMarks';
import { clearnessOf, isRunning, paintOf } from './paint';
import { poolShader } from './poolShader';
import { touchedUniforms, updateTouched } from './touchedCapsules';

/** Four full lanes of the shortest capsules, their "+N"s and the all-day lanes come to under 650 in a window. */
const MAX_CAPSULES = 768;

function rowOf(capsule: Capsule): number[] {
    const { window } = world.layout;
    const { track } = capsule;
    // Cut to the window, so that an event of many years keeps its ends exact in a 32-bit float.
    const start = Math.max(capsule.start, 2 * window.start - window.end);
    const paint = paintOf(capsule, world.now);
    return [
        hoursOf(start),
        (capsule.end - start) / HOUR,
        hoursOf(Math.min(capsule.latestEnd, capsule.end + DAY)),
        Number(isRunning(capsule, world.now)),
        track.y,
        track.z,
        track.maxRadius,
        clearnessOf(capsule),
        paint[0],
        paint[1],
        paint[2],
        paint[3],
    ];
}

/** Every capsule in one draw call, and the pools of light under them in another. */
export default function Capsules() {
    const table = useMemo(() => new InstanceTable({ aTime: 4, aTrack: 4, aPaint: 4 }, MAX_CAPSULES), []);
    const bodies = useMemo(
        () => table.geometryOf(new CapsuleGeometry(1, 2, 6, 24).rotateZ(Math.PI / 2)),
        [table],
    );
    const pools = useMemo(() => table.geometryOf(new PlaneGeometry(2, 2)), [table]);
    const filledWith = useRef<{ layout: Layout; now: number }>(null);

    useFrame(() => {
        const { layout, now } = world;
        if (filledWith.current?.layout !== layout || filledWith.current.now !== now) {
            table.fill(layout.capsules, rowOf);
            filledWith.current = { layout, now };
        }
        updateTouched();
    });

    return (
        <>
            {isRich() && (
                <ShaderMesh
                    shader={poolShader}
                    geometry={pools}
                    order={DRAW_ORDER.pools}
                    uniforms={touchedUniforms}
                />
            )}
            <ShaderMesh
                shader={capsuleShader}
                geometry={bodies}
                order={DRAW_ORDER.capsules}
                uniforms={touchedUniforms}
            />
            <TitleMarks />
        </>
    );
}
