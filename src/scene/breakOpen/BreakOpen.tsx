import { useFrame } from '@react-three/fiber/native';
import { useEffect, useMemo } from 'react';
import { MAX_OPENINGS, openings, revealForm } from '@/runtime/reveal';
import { BURST_MS } from '@/timeline/opening';
import { DRAW_ORDER } from '../drawOrder';
import ShaderMesh from '../ShaderMesh';
import { backlightShader } from './backlightShader';
import { coreShader } from './coreShader';
import { emberShader } from './emberShader';
import { breakOpenShapes } from './shapes';
import { shellShader } from './shellShader';
import { createSlot, fillSlot, shellTexture } from './slot';

/** Back to front, with the time from which each has something to show. */
const PARTS = [
    { name: 'backlight', shader: backlightShader, fromMs: 80 },
    { name: 'shell', shader: shellShader, fromMs: 0 },
    { name: 'embers', shader: emberShader, fromMs: 8 },
    { name: 'core', shader: coreShader, fromMs: BURST_MS - 40 },
] as const;

/** A further capsule that is still closing gets its shell but no light, which keeps a frame to 14 draw calls. */
const LIT_SLOTS = 2;

export default function BreakOpen() {
    const texture = useMemo(() => shellTexture(), []);
    const shapes = useMemo(() => breakOpenShapes(), []);
    const slots = useMemo(() => Array.from({ length: MAX_OPENINGS }, () => createSlot(texture)), [texture]);
    useEffect(() => () => texture.dispose(), [texture]);

    // Before the meshes ask whether they are shown. The newest opening takes the first slot.
    useFrame(() => {
        slots.forEach((slot, index) =>
            fillSlot(slot, revealForm() === 'shatter' ? openings.at(-1 - index) : undefined),
        );
    }, -1);

    return slots.flatMap((slot, index) =>
        PARTS.map(
            ({ name, shader, fromMs }, order) =>
                (index < LIT_SLOTS || name === 'shell') && (
                    <ShaderMesh
                        key={`${index}-${name}`}
                        shader={shader}
                        geometry={shapes[name]}
                        order={DRAW_ORDER.breakOpen + order}
                        uniforms={slot}
                        twin={index > 0}
                        shownWhen={() => slot.uBeat.value.x >= fromMs}
                    />
                ),
        ),
    );
}
