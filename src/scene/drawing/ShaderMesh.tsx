import { useFrame } from '@react-three/fiber/native';
import { useEffect, useMemo, useRef } from 'react';
import { DoubleSide, FrontSide, GLSL3, type BufferGeometry, type IUniform, type Mesh } from 'three';
import { COMMON } from '../glsl/common';
import { isRich, sceneUniforms } from './uniforms';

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
    /** The frame, from 0, that draws it even while hidden. Of meshes that share a shader, one is enough. */
    warmUpFrame?: number;
}

/** One draw call, placed wholly by its vertex shader. It is compiled for the display mode, whose RICH is 1 or 0. */
export default function ShaderMesh({
    shader,
    geometry,
    order,
    uniforms,
    shownWhen,
    warmUpFrame,
}: ShaderMeshProps) {
    const mesh = useRef<Mesh>(null);
    const material = useMemo(
        () => ({
            glslVersion: GLSL3,
            defines: { RICH: isRich() ? '1.0' : '0.0' },
            vertexShader: `${COMMON}\nin vec3 position;\n${shader.vertex}`,
            fragmentShader: `${COMMON}\nout vec4 pixel;\n${shader.fragment}`,
            uniforms: { ...sceneUniforms, ...uniforms },
            transparent: !shader.opaque,
            premultipliedAlpha: true,
            side: shader.depth === 'solid' ? FrontSide : DoubleSide,
            depthTest: shader.depth !== 'none',
            depthWrite: shader.depth === 'solid',
        }),
        [shader, uniforms],
    );

    useEffect(() => () => geometry.dispose(), [geometry]);
    useFrame(({ gl }) => {
        if (mesh.current && shownWhen)
            mesh.current.visible = gl.info.render.frame === warmUpFrame || shownWhen();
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
