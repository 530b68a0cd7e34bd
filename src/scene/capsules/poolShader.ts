import type { Shader } from '../drawing/ShaderMesh';
import { PLACE_CAPSULE } from '../glsl/placeCapsule';

/** Under a capsule that rests on the floor: a pool of its light by night, and a tinted shadow by day. One that is running has an aura instead. */
export const poolShader: Shader = {
    depth: 'none',
    vertex: /* glsl */ `
        ${PLACE_CAPSULE}
        out vec3 vPlace;
        out vec3 vFromCenter; // x and z, and the axis' half-length, in reaches
        out vec4 vColor;

        void main() {
            Placed capsule = placeCapsule();
            float lit = aTime.w;
            float reach = capsule.radius * 2.7 + 0.15 * lit;
            float halfLength = 0.5 * (capsule.to - capsule.from);
            vec2 offset = position.xy * vec2(halfLength + reach, reach);
            vec3 point = vec3(capsule.from + halfLength + offset.x, capsule.track.x * mix(0.25, 1.0, lit), capsule.track.y + offset.y);
            vec4 clip = uProjection * uView * vec4(point, 1.0);
            gl_Position = capsule.pool > 0.0 && aTrack.x < 0.5 ? clip : CULLED;
            vPlace = vec3(point.x, clip.yw);
            vFromCenter = vec3(offset, halfLength) / max(reach, 1e-3);
            vec4 shadow = vec4(mix(aPaint.rgb, vec3(0.3, 0.24, 0.8), 0.55), 1.0) * 0.62;
            vec4 light = vec4(aPaint.rgb * aPaint.rgb * 0.72 + vec3(0.1, 0.04, 0.3), 0.12);
            vec4 aura = vec4(mix(aPaint.rgb, vec3(1.0), 0.1 * DARK), 1.0 - 0.5 * DARK);
            vColor = mix(mix(shadow, light, DARK) * (aTrack.w == 0.0 ? 1.0 : 0.25), aura, lit) * capsule.pool * (1.0 - DIM);
        }
    `,
    fragment: /* glsl */ `
        in vec3 vPlace;
        in vec3 vFromCenter;
        in vec4 vColor;

        void main() {
            float strength = fall(0.0, 1.0, length(vec2(max(abs(vFromCenter.x) - vFromCenter.z, 0.0), vFromCenter.y)));
            pixel = vColor * strength * (0.3 + 0.7 * strength) * inSight(vPlace);
        }
    `,
};
