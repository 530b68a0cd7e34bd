import type { Shader } from '../drawing/ShaderMesh';
import { BREAK_OPEN } from './beats.glsl';

/**
 * Light behind the shell: a disc of rays (z = 0), and the cone that carries the card (z = 1). The disc is large,
 * so its light is worked out at the vertices.
 */
export const backlightShader: Shader = {
    depth: 'none',
    vertex: /* glsl */ `
        ${BREAK_OPEN}
        out vec3 vLight;
        out vec3 vCone; // across, down, and the width there; a width of 0 on the disc

        vec2 rays() {
            float reach = length(position.xy);
            float away = 4.4 * reach * reach;
            vec2 way = position.xy / max(reach, 1e-4);
            vec2 turning = vec2(cos(PHASE * 5.0), sin(PHASE * 5.0)) + 30.0 * uTraits.xy + 20.0;
            float broad = blotches(way * 4.5 + turning + 0.6 * through(AT_FLIGHT));
            float fine = blotches(way * 12.0 - turning + 90.0);
            float streaks = broad * broad * broad + 0.7 * fine * fine * fine * fine;
            float building = eased(AT_AURA);
            vLight = (aura() * 0.13 * bell(away / 2.0) + vec3(0.1, 0.05, 0.3) * bell(away / 3.0)) * building;
            vLight += mix(aura(), vec3(1.0), 0.35) * streaks * exp(-0.72 * away) * mix(eased(AT_RAYS) * mix(2.1, 0.42, eased(AT_RAYS_CALM)), 0.42 * through(AT_FLIGHT), CALM);
            // In a step the wheel of pieces drags trails of light round with it.
            float bearing = atan(way.y, way.x + 1e-6) + PI * AWAY;
            float trails = 0.5 + 0.5 * sin(3.0 * bearing - 2.6 * away);
            vLight += aura() * trails * trails * bell((away - 1.9) * 1.1) * 0.6 * sin(PI * abs(AWAY));
            vLight *= fall(3.0, 4.4, away);
            return way * away;
        }

        // It ends behind the card, and fades there, so that no edge shows while the card moves.
        #define BEYOND_CARD 0.7

        vec2 cone() {
            float down = 0.5 - 0.5 * position.y;
            float reach = (max(uTraits.w, 0.0) + BEYOND_CARD) * max(eased(AT_BEAM), CALM);
            float width = mix(0.25, 2.9, down);
            vLight = mix(aura(), vec3(1.0), 0.12) * eased(AT_CARD_LANDS);
            vCone = vec3(position.x * width, down, width);
            return vec2(vCone.x, -down * reach);
        }

        void main() {
            vLight = vec3(0.0);
            vCone = vec3(0.0);
            vec2 offset = position.z < 0.5 ? rays() : cone();
            vLight *= fall(0.0, 0.5, SCATTER) * (1.0 - abs(AWAY)) * (1.0 - 0.6 * cold());
            gl_Position = MS > 0.0 ? uProjection * vec4(besideCore(vec3(offset, 0.0)), 1.0) : CULLED;
        }
    `,
    fragment: /* glsl */ `
        in vec3 vLight;
        in vec3 vCone;

        void main() {
            float strength = 1.0;
            if (vCone.z > 0.0) {
                float across = vCone.x / vCone.z;
                float shafts = 0.5 + 0.25 * sin(across * 23.0 + PHASE * 31.0) + 0.25 * sin(across * 37.0 - PHASE * 43.0);
                float landing = rise(0.3, 0.85, vCone.y);
                strength = fall(0.35, 1.0, abs(across)) * rise(0.0, 0.15, vCone.y) * fall(0.8, 1.0, vCone.y) * (0.09 + 0.1 * shafts + 0.3 * landing * landing * bell(across * 1.4));
            }
            pixel = vec4(vLight * strength, 0.0);
        }
    `,
};
