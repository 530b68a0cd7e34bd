import { SHELL } from '@/timeline/breakOpen/shellFormat';
import { batchGlsl } from '../drawing/instancing';
import type { Shader } from '../drawing/ShaderMesh';
import { BREAK_OPEN } from './beats.glsl';
import { FRAGMENTS } from './fragments.glsl';

/** Only every few bits of edge get a glow: these quads are most of the break-open's overdraw. */
const EDGES_PER_GLOW = 3;
const GLOWS = Math.floor(SHELL.OUTLINE_TEXELS / EDGES_PER_GLOW);
const SPARKS = 120;
export const EMBER_COUNT = GLOWS + SPARKS;

/** Soft quads: first the glow along the broken edges, then the sparks, a third of which linger. */
export const emberShader: Shader = {
    depth: 'tested',
    vertex: /* glsl */ `
        ${BREAK_OPEN}
        ${FRAGMENTS}
        ${batchGlsl(1)}
        out vec2 vCorner;
        out vec4 vColor;

        vec3 edgeGlow() {
            vec4 texel = baked(COPY * ${EDGES_PER_GLOW});
            Piece piece = pieceOf(texel);
            vec3 point = wrung(pointOf(texel));
            vec3 seen = (uPose * vec4(carried(piece, point), 1.0)).xyz;
            float burst = eased(AT_SHATTER);
            float embers = embersAt(point);
            float facing = dot(direction(mat3(uPose) * normalAt(point)), direction(-seen));
            float onShell = 0.2 * rise(-0.25, 0.2, facing) * unit(crackAt(point) * 1.5);
            float inFlight = (0.1 + 0.75 * embers * embers) * piece.size * piece.size * (1.0 + 0.6 * piece.fire);
            vColor = vec4(1.0, 0.42, 0.13, 0.3) * mix(onShell, inFlight, burst) * (1.0 - 0.92 * cold()) * step(0.5, texel.w);
            // In front of the cracks, but behind the pieces, which it would otherwise turn grey.
            return seen + (direction(-seen) * mix(0.25, -0.2, burst) + vec3(position.xy, 0.0) * mix(0.2, 0.34, burst)) * shellRadius();
        }

        vec3 spark(float index) {
            vec4 chance = fract(index * vec4(0.618034, 0.754878, 0.569840, 0.414214) + uTraits.xyxy * vec4(1.0, 3.0, 5.0, 7.0));
            bool lingers = chance.w < 0.33;
            float age = through(AT_FLIGHT + vec2(chance.y * 30.0 - 2.0, 0.0));
            float speed = exp(-6.5 * age) * FIERCE;
            float bearing = 2.0 * PI * chance.x + rise(0.3, 1.0, age) * 0.12 * sin(PHASE * 13.0 + index) - PI * AWAY;
            vec2 way = vec2(cos(bearing), sin(bearing));
            float range = lingers ? 1.0 + 2.2 * chance.z : 2.6 + 3.6 * chance.z;
            float away = mix(0.9, range, mix(1.0 - exp(-5.5 * age), 1.0, CALM)) + 2.0 * SCATTER;
            float girth = 0.022 + 0.042 * chance.y * chance.y;
            float twinkle = 0.65 + 0.35 * sin(PHASE * floor(50.0 + 60.0 * chance.y) + index);
            float life = lingers ? mix(1.0, twinkle, age) : fall(0.2, 0.3 + 0.5 * chance.w, age);
            life *= mix(1.0, rise(0.6, 1.0, age), CALM) * (1.0 - abs(AWAY)) * (1.0 - 0.8 * cold());
            vColor = vec4(heat(0.15 + 0.35 * speed + 0.4 * chance.y), 0.55) * 1.4 * rise(0.0, 0.02, age) * life * (1.0 - SCATTER);
            vec2 corner = way * position.x * (girth + 0.13 * speed * range) + vec2(-way.y, way.x) * position.y * girth;
            return besideCore(vec3(way * vec2(1.0, 0.88) * away + corner, (chance.y - 0.4) * 1.6));
        }

        void main() {
            vCorner = position.xy;
            vColor = vec4(0.0);
            vec3 seen = COPY < ${GLOWS} ? edgeGlow() : spark(float(COPY - ${GLOWS}));
            gl_Position = MS >= 0.0 && vColor.r > 0.015 ? uProjection * vec4(seen, 1.0) : CULLED;
        }
    `,
    fragment: /* glsl */ `
        in vec2 vCorner;
        in vec4 vColor;

        void main() {
            float strength = unit(1.0 - dot(vCorner, vCorner));
            pixel = vColor * strength * strength * strength;
        }
    `,
};
