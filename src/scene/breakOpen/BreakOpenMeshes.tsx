import { useFrame } from '@react-three/fiber/native';
import { useEffect, useMemo } from 'react';
import { MAX_BREAK_OPENS, breakOpens, breakOpenForm } from '@/runtime/breakOpen/openEvent';
import { BURST_MS } from '@/timeline/breakOpen/course';
import { DRAW_ORDER } from '../drawing/drawOrder';
import ShaderMesh from '../drawing/ShaderMesh';
import { backlightShader } from './backlightShader';
import { coreShader } from './coreShader';
import { emberShader } from './emberShader';
import { breakOpenShapes } from './shapes';
import { shellShader } from './shellShader';
import { createShellUniforms, fillShellUniforms, shellTexture } from './shellUniforms';

/** Back to front, with the time from which each has something to show. */
const PARTS = [
    { name: 'backlight', shader: backlightShader, fromMs: 80 },
    { name: 'shell', shader: shellShader, fromMs: 0 },
    { name: 'embers', shader: emberShader, fromMs: 8 },
    { name: 'core', shader: coreShader, fromMs: BURST_MS - 40 },
] as const;

/** A further capsule that is still closing gets its shell but no light, which keeps a frame to 14 draw calls. */
const LIT_SHELLS = 2;

export default function BreakOpenMeshes() {
    const texture = useMemo(() => shellTexture(), []);
    const shapes = useMemo(() => breakOpenShapes(), []);
    const shells = useMemo(
        () => Array.from({ length: MAX_BREAK_OPENS }, () => createShellUniforms(texture)),
        [texture],
    );
    useEffect(() => () => texture.dispose(), [texture]);

    // Before the meshes ask whether they are shown. The newest opening takes the first shell.
    useFrame(() => {
        shells.forEach((shell, index) =>
            fillShellUniforms(shell, breakOpenForm() === 'shatter' ? breakOpens.at(-1 - index) : undefined),
        );
    }, -1);

    return shells.flatMap((shell, index) =>
        PARTS.map(
            ({ name, shader, fromMs }, order) =>
                (index < LIT_SHELLS || name === 'shell') && (
                    <ShaderMesh
                        key={`${index}-${name}`}
                        shader={shader}
                        geometry={shapes[name]}
                        order={DRAW_ORDER.breakOpen + order}
                        uniforms={shell}
                        twin={index > 0}
                        shownWhen={() => shell.uBeat.value.x >= fromMs}
                    />
                ),
        ),
    );
}
