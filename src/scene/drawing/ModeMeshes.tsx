import type { BufferGeometry } from 'three';
import ShaderMesh, { type Shader } from './ShaderMesh';
import { isRich } from './uniforms';

interface ModeMeshesProps {
    shader: Shader;
    geometries: { rich: BufferGeometry; plain: BufferGeometry };
    order: number;
}

const isPlain = () => !isRich();

/**
 * For what covers much of the screen: its shader is compiled once for each display mode, so that Power Saver does
 * not pay for branches that it never takes. The first frame draws both, so the shader must cull OTHER_MODE.
 */
export default function ModeMeshes({ shader, geometries, order }: ModeMeshesProps) {
    return (
        <>
            <ShaderMesh shader={shader} geometry={geometries.rich} order={order} shownWhen={isRich} />
            <ShaderMesh plain shader={shader} geometry={geometries.plain} order={order} shownWhen={isPlain} />
        </>
    );
}
