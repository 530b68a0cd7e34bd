import { useFrame } from '@react-three/fiber/native';
import { useEffect, useMemo, useRef } from 'react';
import { DoubleSide, FrontSide, GLSL3, type BufferGeometry, type IUniform, type Mesh } from 'three';
import { COMMON } from '../glsl/common';
import { sceneUniforms } from './uniforms';

export interface Shader {
    vertex: string;
    /** Writes premultiplied alpha to `pixel`. Colour beyond its alpha is added to what lies behind, as light. */
    fragment: string;
    /** 'solid' hides what is behind it, 'tested' is hidden by what is solid, and 'none' ignores both. */
    depth: 'solid' | 'tested' | 'none';
    opaque?: boolean;
}

interface ShaderMeshProps {
    shader: Shader;
    geometry: BufferGeometry;
    /** Meshes are drawn in this order, lowest first. */
    order: number;
    uniforms?: Record<string, IUniform>;
    /** Asked on each frame. A hidden mesh costs no draw call. */
    shownWhen?: () => boolean;
    /** Compiles the shader with RICH off. */
    plain?: boolean;
    /** Another mesh has the same shader and geometry, and warms them up. */
    twin?: boolean;
}

/** One draw call, placed wholly by its vertex shader. */
export default function ShaderMesh({
    shader,
    geometry,
    order,
    uniforms,
    shownWhen,
    plain,
    twin,
}: ShaderMeshProps) {
    const mesh = useRef<Mesh>(null);
    const drawn = useRef(twin);
    const material = useMemo(
        () => ({
            glslVersion: GLSL3,
            defines: { RICH: plain ? '0.0' : '1.0' },
            vertexShader: `${COMMON}\nin vec3 position;\n${shader.vertex}`,
            fragmentShader: `${COMMON}\nout vec4 pixel;\n${shader.fragment}`,
            uniforms: { ...sceneUniforms, ...uniforms },
            transparent: !shader.opaque,
            premultipliedAlpha: true,
            side: shader.depth === 'solid' ? FrontSide : DoubleSide,
            depthTest: shader.depth !== 'none',
            depthWrite: shader.depth === 'solid',
        }),
        [shader, uniforms, plain],
    );

    useEffect(() => () => geometry.dispose(), [geometry]);
    useFrame(() => {
        // The first frame draws everything, so that no shader is linked and no buffer is made on a tap.
        if (mesh.current && shownWhen) mesh.current.visible = !drawn.current || shownWhen();
        drawn.current = true;
    });

    return (
        <mesh
            ref={mesh}
            geometry={geometry}
            renderOrder={order}
            frustumCulled={false}
            matrixAutoUpdate={false}
        >
            <rawShaderMaterial args={[material]} />
        </mesh>
    );
}
