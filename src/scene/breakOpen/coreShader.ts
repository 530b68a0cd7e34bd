import { MAX_MOTES } from '@/timeline/breakOpen/core';
import { float } from '../glsl/float';
import type { Shader } from '../drawing/ShaderMesh';
import { BREAK_OPEN } from './beats.glsl';

const CORE = /* glsl */ `
${BREAK_OPEN}
uniform vec4 uCore;   // the lit share of the ring, warmth, burning, spent
uniform vec4 uMotes;  // the running total of motes for yes, maybe, no answer and no
#define FIRST_MOTE 3.0
// Its ring and motes come out as the burst settles, and go in before the shell closes.
float dial() { return eased(AT_TELL_TIME) * (1.0 - SCATTER); }
`;

/** Told apart by z: the core with its ring (0), the shock ring (1), the flash (2), and a mote for each guest. */
export const coreShader: Shader = {
    depth: 'tested',
    vertex: /* glsl */ `
        ${CORE}
        out vec2 vAt;
        out vec3 vPart; // which, its strength, a mote's reply

        // Like replies stand together. A crowd flies smaller and at many heights, or it would be a string of beads.
        vec3 mote(float index) {
            float chance = fract(index * 0.618034 + 0.2);
            float crowd = unit(uMotes.w / ${float(MAX_MOTES)});
            float bearing = 2.0 * PI * (index + 0.6 * fract(index * 0.414214)) / max(uMotes.w, 1.0) + PHASE * 10.0 + PI * AWAY;
            float height = 1.09 + (0.1 + 0.17 * crowd) * (chance - 0.5) + 0.03 * sin(PHASE * 47.0 + 40.0 * chance);
            float size = 0.074 - 0.02 * crowd;
            vec2 outward = vec2(sin(bearing), cos(bearing));
            vec2 onward = vec2(outward.y, -outward.x);
            float lift = mix(0.5, height, dial() * uTemper.w) + size * vAt.y;
            return besideCore(vec3(outward * lift + onward * size * vAt.x, 1.3));
        }

        void main() {
            vec3 seen = vec3(0.0);
            float strength = 0.0;
            float index = position.z - FIRST_MOTE;
            if (position.z < 0.5) {
                vAt = position.xy * 2.3;
                seen = besideCore(vec3(vAt, 0.0));
                strength = mix(eased(AT_IGNITE), eased(AT_SHATTER), CALM) * fall(0.0, 0.6, SCATTER);
            } else if (position.z < 1.5) {
                // A real ring round the shell, so that it passes behind the pieces and in front of them.
                float age = through(AT_SHOCK_RING);
                float left = 1.0 - age;
                float bearing = PI * position.x;
                float away = (5.4 - 4.0 * left * left * left) * (0.9 + 0.17 * position.y);
                vec2 around = vec2(cos(bearing), sin(bearing));
                vAt = vec2(blotches(around * 7.0 + 20.0 + 30.0 * uTraits.xy), position.y);
                seen = (uPose * vec4(vec3(around.x, -0.3 * around.y, 0.42 * around.y) * away, 1.0)).xyz;
                strength = rise(0.0, 0.03, age) * left * (0.3 + 0.7 * left) * (0.75 + 0.25 * around.y) * (1.0 - SCATTER) * FIERCE;
            } else if (position.z < 2.5) {
                vAt = position.xy * vec2(5.0, 2.6);
                seen = besideCore(vec3(vAt * 0.88, 1.8));
                strength = eased(AT_FLASH) * exp(-max(MS - AT_FLASH.y, 0.0) / 34.0) * (1.0 - SCATTER) * FIERCE;
            } else {
                vAt = position.xy * vec2(4.5, 3.0) - vec2(1.5, 0.0);
                seen = mote(index);
                strength = step(index + 0.5, min(uMotes.w, ${float(MAX_MOTES)})) * dial() * uTemper.w * (1.0 - 0.55 * uCore.w);
            }
            vPart = vec3(position.z, strength, dot(step(uMotes.xyz, vec3(index + 0.5)), vec3(1.0)));
            gl_Position = strength > 0.004 ? uProjection * vec4(seen, 1.0) : CULLED;
        }
    `,
    fragment: /* glsl */ `
        ${CORE}
        in vec2 vAt;
        in vec3 vPart;

        vec3 ice(float level) {
            return mix(mix(vec3(0.2, 0.16, 0.9), vec3(0.3, 0.66, 1.0), rise(-0.05, 0.55, level)), vec3(0.92, 0.98, 1.0), rise(0.5, 1.05, level));
        }

        vec4 core(float away) {
            float chill = (1.0 - uCore.y) * told();
            float spent = uCore.w * told();
            float burnt = uCore.z * (1.0 - uCore.x) * told();
            float fresh = exp(-7.0 * through(AT_FLIGHT)) * FIERCE;
            float radius = (0.48 - 0.08 * chill - 0.13 * burnt - 0.05 * spent + 0.2 * fresh + 0.008 * sin(PHASE * 80.0) * (1.0 - spent)) * (1.0 - SCATTER * 0.99);
            float beyond = max(away - radius, 0.0);
            vec2 churn = 2.0 * vec2(cos(PHASE * 9.0), sin(PHASE * 9.0)) + 20.0;
            float flames = blotches(vAt / max(away, 1e-3) * 5.0 + churn) * rise(0.0, 0.25, beyond) * (1.0 - 0.7 * chill);
            // The corona draws in, to leave the ring dark ground.
            float corona = exp(-beyond * (6.0 - 3.2 * flames) * (1.0 + 0.9 * dial() * (1.0 - 0.7 * chill) * (1.0 - 0.5 * spent)));
            float haze = exp(-beyond * 2.6) * fall(1.3, 2.3, away) * (1.0 - 0.55 * dial()) * (1.0 - 0.15 * spent);
            float level = 0.02 + 0.68 * corona - 0.25 * burnt - 0.6 * spent;
            vec4 color = mix(
                mix(vec4(0.72, 0.24, 0.3, 0.62), vec4(0.1, 0.2, 0.75, 0.6), chill) * haze * 0.7,
                vec4(mix(heat(level), ice(level), chill), 1.0),
                corona * (0.96 - 0.42 * spent) * fall(1.3, 2.3, away));

            if (away < radius + 0.02) {
                float bulge = sqrt(unit(1.0 - away * away / (radius * radius)));
                vec2 onBall = vAt / radius / (1.0 + bulge);
                float granules = blotches(onBall * 4.5 + churn + 1.4 * blotches(onBall * 6.0 - churn + 50.0));
                level = mix(0.85, 0.46 + 0.6 * bulge * bulge + (0.44 - 0.24 * chill) * (granules - 0.5) + 0.5 * fresh, rise(0.0, 0.45, bulge)) - 0.36 * burnt;
                // An ember is a dark crust with the last heat in its heart.
                float vein = rise(0.25, 0.85, granules * 0.5 + 0.7 * bulge * bulge - 0.12) * (0.88 + 0.12 * sin(PHASE * 50.0));
                vec3 ember = mix(vec3(0.3, 0.04, 0.08), heat(0.6 * vein - 0.35), vein * (0.35 + 0.65 * bulge));
                vec3 ball = mix(mix(heat(level), ice(level), chill), ember, spent);
                color = mix(color, vec4(ball, 1.0), fall(radius - 0.02, radius + 0.02, away));
            }

            vec2 along = direction(vec3(uPose[0].xy, 0.0)).xy;
            vec2 star = abs(vec2(dot(vAt, along), vAt.y * along.x - vAt.x * along.y));
            float flare = bell(star.y * 42.0) * exp(-star.x * 1.3) * 1.3 + bell(star.x * 44.0) * exp(-star.y * 2.6);
            color.rgb += mix(heat(0.85), ice(0.75), chill) * (flare * fall(1.5, 2.3, away) * (1.0 - 0.4 * dial()) + 0.16 * bell(away * 2.4)) * (1.0 - spent);
            return color;
        }

        // A filament round the core, lit clockwise from the top, with a spark at its end.
        vec4 withRing(vec4 under, float away) {
            float radius = 0.5 + 0.3 * dial();
            float off = away - radius;
            if (abs(off) > 0.42) return under;
            float lit = uCore.x * dial();
            float along = fract(atan(vAt.x, vAt.y + 1e-6) / (2.0 * PI) + 1.0);
            vec2 fromEnd = vAt - radius * vec2(sin(2.0 * PI * lit), cos(2.0 * PI * lit));
            float shown = dial() * (1.0 - uCore.w);
            float alight = shown * rise(0.0, 0.01, lit);
            // The distance from the lit arc, which gives it round ends.
            float fromArc = along < lit ? abs(off) : min(length(fromEnd), length(vAt - vec2(0.0, radius)));
            float flicker = blotches(vAt * 7.0 + 30.0 + 3.0 * vec2(cos(PHASE * 40.0), sin(PHASE * 40.0)));
            float nearEnd = bell(length(fromEnd) * 1.6);

            vec3 glow = mix(vec3(0.25, 0.62, 1.0), vec3(1.0, 0.3, 0.06), uCore.z);
            vec3 wire = mix(vec3(0.8, 0.95, 1.0), heat(0.12 + 0.35 * flicker + 0.45 * nearEnd), uCore.z);
            vec4 color = mix(under, vec4(0.03, 0.02, 0.14, 1.0), 0.4 * alight * bell(off * 5.0));
            color.rgb += mix(vec3(0.3, 0.4, 0.8), vec3(0.5, 0.2, 0.2), uCore.z) * (0.2 * shown + 0.35 * alight) * bell(off * 60.0);
            color.rgb += glow * alight * exp(-fromArc * (15.0 - 7.0 * flicker * uCore.z)) * fall(0.25, 0.42, abs(off)) * (0.7 + 0.4 * nearEnd);
            color = mix(color, vec4(wire, 1.0), alight * fall(0.016, 0.036, fromArc));
            color.rgb += mix(wire, vec3(1.0), 0.4) * alight * (1.3 * bell(length(fromEnd) * 15.0) + 0.3 * bell(length(fromEnd) * 5.5));
            return color;
        }

        vec4 shockRing() {
            float front = bell((vAt.y - 0.72) * 11.0);
            float wake = rise(-1.0, 0.72, vAt.y) * fall(0.72, 0.9, vAt.y);
            vec3 tint = mix(aura(), vec3(0.6, 0.45, 1.0), unit(1.2 * through(AT_SHOCK_RING)));
            return vec4(mix(tint, vec3(1.0), 0.75) * front * 1.3 + tint * wake * wake * (0.25 + 0.8 * vAt.x), 0.0);
        }

        vec4 flash() {
            float streak = bell(vAt.y * 13.0) * exp(-0.45 * abs(vAt.x)) * fall(3.5, 5.0, abs(vAt.x));
            return vec4(heat(0.85) * bell(length(vAt) * 1.05) * 0.9 + heat(0.6) * streak, 0.0);
        }

        // A spark with a tail for yes, half of one for maybe, a bubble for no answer and a cinder for no.
        vec4 mote(float away) {
            float lit = vPart.z < 0.5 ? 1.0 : vPart.z < 1.5 ? 0.7 * rise(-0.3, 0.3, vAt.x) : 0.0;
            float dark = step(2.5, vPart.z);
            float hollow = step(0.5, vPart.z) * (1.0 - dark);
            float behind = max(-vAt.x, 0.0);
            float tail = bell((vAt.y + 0.03 * behind * behind) * (1.7 + 0.35 * behind)) * fall(0.0, 6.0, behind) * step(vAt.x, 0.0);
            vec3 light = vec3(1.0, 0.97, 0.88);
            vec3 gold = vec3(1.0, 0.72, 0.3);
            vec4 color = vec4(0.04, 0.02, 0.12, 1.0) * fall(0.6, 1.0, away) * (0.85 * dark + 0.25 * hollow);
            color.rgb += (vec3(0.7, 0.85, 1.0) * hollow + vec3(0.55, 0.14, 0.16) * dark) * bell((away - 0.8) * 4.6);
            color.rgb += vec3(0.3, 0.5, 1.0) * hollow * 0.25 * bell((away - 0.9) * 1.4);
            color.rgb += lit * (light * 1.25 * bell(away * 1.25) + gold * 0.75 * max(exp(-away * 0.8) * fall(1.2, 3.0, away), 0.8 * tail));
            return color;
        }

        void main() {
            float away = length(vAt);
            pixel = (vPart.x < 0.5 ? withRing(core(away), away) : vPart.x < 1.5 ? shockRing() : vPart.x < 2.5 ? flash() : mote(away)) * vPart.y;
        }
    `,
};
