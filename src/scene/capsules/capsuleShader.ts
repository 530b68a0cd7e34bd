import type { Shader } from '../drawing/ShaderMesh';
import { GLOSS } from '../glsl/gloss';
import { PLACE_CAPSULE } from '../glsl/placeCapsule';

export const capsuleShader: Shader = {
    depth: 'solid',
    vertex: /* glsl */ `
        ${PLACE_CAPSULE}
        out vec3 vPlace;
        out vec3 vSeen;
        out vec3 vNormal;
        out vec4 vPaint;
        out float vClearness;

        void main() {
            Placed capsule = placeCapsule();
            float end = position.x < 0.0 ? -1.0 : 1.0;
            vec3 normal = position - vec3(end, 0.0, 0.0);
            float swell = (capsule.size - 1.0) * capsule.radius;
            float x = (end < 0.0 ? capsule.from : capsule.to) + end * max(swell, 0.0);
            vec3 point = vec3(x, capsule.track.x + max(swell, 0.0), capsule.track.y) + normal * (capsule.radius + swell);
            vSeen = (uView * vec4(point, 1.0)).xyz;
            vec4 clip = uProjection * vec4(vSeen, 1.0);
            gl_Position = capsule.opacity > 0.0 ? clip : CULLED;
            vPlace = vec3(point.x, clip.yw);
            vNormal = mat3(uView) * normal;
            // One that is swelling open stays bright while the rest dim.
            vPaint = vec4(aPaint.rgb, capsule.opacity * (swell > 0.0 ? 1.0 : 1.0 - DIM * 0.9));
            vClearness = aTrack.w;
        }
    `,
    fragment: /* glsl */ `
        ${GLOSS}
        in vec3 vPlace;
        in vec3 vSeen;
        in vec3 vNormal;
        in vec4 vPaint;
        in float vClearness;

        void main() {
            vec3 normal = direction(vNormal);
            vec3 toEye = direction(-vSeen);
            float facing = unit(dot(normal, toEye));
            vec3 shaded = lacquer(vPaint.rgb, normal, toEye, uView[0].xyz);
            pixel = finished(shaded, vPaint.rgb, facing, vClearness) * outline(facing) * vPaint.a * inSight(vPlace);
        }
    `,
};
