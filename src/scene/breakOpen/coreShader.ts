import type { Shader } from '../drawing/ShaderMesh';
import { BEATS } from './beats.glsl';

/** Three parts, told apart by z: the core (0), the shock ring (1) and the flash (2). */
export const coreShader: Shader = {
    depth: 'tested',
    vertex: /* glsl */ `
        ${BEATS}
        out vec2 vAt;
        out vec2 vPart; // which, and its strength

        void main() {
            vec3 seen = vec3(0.0);
            float strength = 0.0;
            if (position.z < 0.5) {
                vAt = position.xy * 2.3;
                seen = besideCore(vec3(vAt, 0.0));
                strength = rise(BURST - 40.0, BURST + 10.0, MS) * fall(0.0, 0.6, SCATTER);
            } else if (position.z < 1.5) {
                // A real ring round the shell, so that it passes behind the pieces and in front of them.
                float age = beat(BURST, 620.0);
                float left = 1.0 - age;
                float bearing = PI * position.x;
                float away = (5.4 - 4.0 * left * left * left) * (0.9 + 0.17 * position.y);
                vec2 around = vec2(cos(bearing), sin(bearing));
                vAt = vec2(blotches(around * 7.0 + 20.0 + 30.0 * uTraits.xy), position.y);
                seen = (uPose * vec4(vec3(around.x, -0.3 * around.y, 0.42 * around.y) * away, 1.0)).xyz;
                strength = rise(0.0, 0.03, age) * left * (0.3 + 0.7 * left) * (0.75 + 0.25 * around.y) * (1.0 - SCATTER);
            } else {
                vAt = position.xy * vec2(5.0, 2.6);
                seen = besideCore(vec3(vAt * 0.88, 1.8));
                strength = rise(BURST - 20.0, BURST + 10.0, MS) * exp(-max(MS - BURST - 10.0, 0.0) / 34.0) * (1.0 - SCATTER);
            }
            vPart = vec2(position.z, strength);
            gl_Position = strength > 0.004 ? uProjection * vec4(seen, 1.0) : CULLED;
        }
    `,
    fragment: /* glsl */ `
        ${BEATS}
        in vec2 vAt;
        in vec2 vPart;

        vec4 core() {
            float away = length(vAt);
            float fresh = exp(-7.0 * beat(BURST, SETTLED));
            float radius = (0.48 + 0.2 * fresh + 0.008 * sin(PHASE * 80.0)) * (1.0 - SCATTER * 0.99);
            float beyond = max(away - radius, 0.0);
            vec2 churn = 2.0 * vec2(cos(PHASE * 9.0), sin(PHASE * 9.0)) + 20.0;

            float corona = exp(-beyond * (6.0 - 3.2 * blotches(vAt / max(away, 1e-3) * 5.0 + churn) * rise(0.0, 0.25, beyond)));
            float haze = exp(-beyond * 2.6) * fall(1.3, 2.3, away);
            vec4 color = mix(vec4(0.72, 0.24, 0.3, 0.62) * haze * 0.7, vec4(heat(0.02 + 0.68 * corona), 1.0), corona * 0.96 * fall(1.3, 2.3, away));
            if (away < radius + 0.02) {
                float bulge = sqrt(unit(1.0 - away * away / (radius * radius)));
                vec2 onBall = vAt / radius / (1.0 + bulge);
                float granules = blotches(onBall * 4.5 + churn + 1.4 * blotches(onBall * 6.0 - churn + 50.0));
                vec3 plasma = heat(0.46 + 0.6 * bulge * bulge + 0.44 * (granules - 0.5) + 0.5 * fresh);
                color = mix(color, vec4(mix(heat(0.85), plasma, rise(0.0, 0.45, bulge)), 1.0), fall(radius - 0.02, radius + 0.02, away));
            }

            vec2 along = direction(vec3(uPose[0].xy, 0.0)).xy;
            vec2 star = abs(vec2(dot(vAt, along), vAt.y * along.x - vAt.x * along.y));
            float flare = bell(star.y * 42.0) * exp(-star.x * 1.3) * 1.3 + bell(star.x * 44.0) * exp(-star.y * 2.6);
            color.rgb += heat(0.85) * (flare * fall(1.5, 2.3, away) + 0.16 * bell(away * 2.4));
            return color;
        }

        vec4 ring() {
            float front = bell((vAt.y - 0.72) * 11.0);
            float wake = rise(-1.0, 0.72, vAt.y) * fall(0.72, 0.9, vAt.y);
            vec3 tint = mix(aura(), vec3(0.6, 0.45, 1.0), beat(BURST, 560.0));
            return vec4(mix(tint, vec3(1.0), 0.75) * front * 1.3 + tint * wake * wake * (0.25 + 0.8 * vAt.x), 0.0);
        }

        vec4 flash() {
            float streak = bell(vAt.y * 13.0) * exp(-0.45 * abs(vAt.x)) * fall(3.5, 5.0, abs(vAt.x));
            return vec4(heat(0.85) * bell(length(vAt) * 1.05) * 0.9 + heat(0.6) * streak, 0.0);
        }

        void main() {
            pixel = (vPart.x < 0.5 ? core() : vPart.x < 1.5 ? ring() : flash()) * vPart.y;
        }
    `,
};
