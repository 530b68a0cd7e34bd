import { useFrame } from '@react-three/fiber/native';
import { useEffect, useMemo } from 'react';
import { breakOpenForm, MAX_BREAK_OPENS, shellsInFlight } from '@/runtime/breakOpen/inFlight';
import { BEATS } from '@/timeline/breakOpen/beats';
import { DRAW_ORDER } from '../drawing/drawOrder';
import ShaderMesh from '../drawing/ShaderMesh';
import { laterWarmUpFrame } from '../drawing/warmUp';
import { backlightShader } from './backlightShader';
import { coreShader } from './coreShader';
import { emberShader } from './emberShader';
import { breakOpenShapes } from './shapes';
import { shellShader } from './shellShader';
import { createShellUniforms, fillShellUniforms, shellTexture, type ShellUniforms } from './shellUniforms';

/** Back to front, with the time from which each has something to show. */
const PARTS = [
    { name: 'backlight', shader: backlightShader, fromMs: BEATS.aura[0] },
    { name: 'shell', shader: shellShader, fromMs: 0 },
    { name: 'embers', shader: emberShader, fromMs: BEATS.crack[0] },
    { name: 'core', shader: coreShader, fromMs: BEATS.ignite[0] },
] as const;

/** A further capsule that is still closing gets its shell but no light, which keeps a frame to 14 draw calls. */
const LIT_SHELLS = 2;

/** A step's two shells share the core of the one that is nearer to its rest. */
const hasCore = ({ uTemper }: ShellUniforms) => uTemper.value.y >= -0.5 && uTemper.value.y < 0.5;

export default function BreakOpenMeshes() {
    const texture = useMemo(() => shellTexture(), []);
    const shapes = useMemo(() => breakOpenShapes(), []);
    const shells = useMemo(
        () => Array.from({ length: MAX_BREAK_OPENS }, () => createShellUniforms(texture)),
        [texture],
    );
    useEffect(() => () => texture.dispose(), [texture]);

    // Before the meshes ask whether they are shown.
    useFrame(() => {
        const inFlight = breakOpenForm() === 'shatter' ? shellsInFlight() : [];
        shells.forEach((uniforms, index) => fillShellUniforms(uniforms, inFlight[index]));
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
                        warmUpFrame={index === 0 ? laterWarmUpFrame(order) : undefined}
                        shownWhen={() => shell.uBeat.value.x >= fromMs && (name !== 'core' || hasCore(shell))}
                    />
                ),
        ),
    );
}
