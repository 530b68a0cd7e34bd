import { SHELL } from '@/timeline/breakOpen/shellFormat';
import { float } from '../glsl/float';

/** Reads the baked shell and moves its pieces. For vertex shaders; `shellFormat.ts` describes the texture. */
export const FRAGMENTS = /* glsl */ `
uniform highp sampler2D uShells;

#define HALF ${float(SHELL.HALF_LENGTH)}

struct Piece {
    vec3 center;
    vec3 pivot;
    vec3 place;
    vec4 turn;
    float size;
    float flight; // its own clock since the burst
    float chance;
    float dome;
    float fire; // how freshly broken its edges are
};

vec4 baked(int texel) { return texelFetch(uShells, ivec2(texel, int(uBeat.w)), 0); }
vec3 pointOf(vec4 texel) { return texel.xyz / ${float(SHELL.UNIT)}; }
float insetOf(vec4 texel) { return mod(abs(texel.w), ${float(SHELL.INSET_STEPS)}) / ${float(SHELL.INSET_PER_RADIUS)}; }

vec3 axisPointOf(vec3 point) { return vec3(clamp(point.x, -HALF, HALF), 0.0, 0.0); }
vec3 normalAt(vec3 point) { return direction(point - axisPointOf(point)); }

vec3 rotated(vec4 turn, vec3 v) { return v + 2.0 * cross(turn.xyz, cross(turn.xyz, v) + turn.w * v); }
vec4 turnAbout(vec3 axis, float angle) { return vec4(axis * sin(0.5 * angle), cos(0.5 * angle)); }

// Each event wrings the pattern about the axis in its own way. Neighbours move alike, so the shell stays closed.
vec3 wrung(vec3 point) {
    float angle = (uTraits.x - 0.5) * 0.5 * point.x + (uTraits.y - 0.5) * 0.5 * (1.0 - cos(point.x * 2.4));
    return rotated(turnAbout(vec3(1.0, 0.0, 0.0), angle), point);
}

// Only the straight part stretches; the round ends slide.
vec3 stretched(vec3 point) {
    float straight = clamp(point.x, -HALF, HALF);
    return vec3(point.x - straight + straight / HALF * (straight < 0.0 ? uStretch.x : uStretch.y), point.yz);
}

// How long the crack takes to reach a point: its distance from the impact, with fast and slow directions.
float crackDelay(vec3 point) {
    vec2 way = vec2(point.x, atan(point.y, point.z + 1e-6) * length(point.yz));
    return length(way) * (0.6 + 0.8 * blotches(direction(vec3(way, 0.05)).xy * 2.6 + 9.0 + 40.0 * uTraits.xy));
}

vec4 composed(vec4 second, vec4 first) {
    return vec4(second.w * first.xyz + first.w * second.xyz + cross(second.xyz, first.xyz), second.w * first.w - dot(second.xyz, first.xyz));
}

// In a step both events' halos turn as one wheel, by half a turn, so that dome meets dome. On the way each piece
// melts into the other shell's, in a wave that runs round the core.
Piece swirled(Piece piece) {
    float loose = 1.0 - piece.dome;
    float stirred = sin(PI * abs(AWAY));
    vec2 oval = vec2(1.2, 1.0);
    vec2 onWheel = piece.place.xy / oval;
    vec4 wheel = turnAbout(vec3(0.0, 0.0, 1.0), -PI * AWAY + loose * stirred * 0.5 * (length(onWheel) - 1.8));
    onWheel = rotated(wheel, vec3(onWheel, 0.0)).xy;
    piece.place.xy = onWheel * oval * (1.0 - 0.13 * stirred);

    float halfway = 0.5 + loose * sign(AWAY) * 0.17 * dot(direction(vec3(onWheel, 0.0)).xy, vec2(-0.8, -0.6));
    float melted = rise(halfway - 0.17, halfway + 0.17, abs(AWAY));
    piece.size *= sqrt(1.0 - melted) * (1.0 - 0.3 * piece.dome * stirred);
    piece.fire = max(piece.fire, 0.45 * stirred + 0.9 * melted);
    vec4 tumble = turnAbout(direction(vec3(onWheel * loose, 0.0) + vec3(piece.dome, 0.0, 0.0)), AWAY * (1.5 + 2.0 * piece.chance * loose));
    piece.turn = composed(wheel, composed(tumble, piece.turn));
    return piece;
}

Piece pieceOf(vec4 outlineTexel) {
    int first = ${SHELL.OUTLINE_TEXELS} + 3 * (int(abs(outlineTexel.w)) / ${SHELL.INSET_STEPS});
    vec4 origin = baked(first) / ${float(SHELL.UNIT)};
    vec4 landing = baked(first + 1) / ${float(SHELL.UNIT)};
    vec4 spin = baked(first + 2) / ${float(SHELL.UNIT)};

    float dome = step(0.99, origin.w);
    float chance = fract(landing.w + uTraits.x * 7.0);
    vec3 center = wrung(origin.xyz);
    vec3 outward = normalAt(center);
    vec3 pivot = mix(center, vec3(sign(center.x) * ${float(SHELL.DOME_X)}, 0.0, 0.0), dome);

    float lag = distance(center, vec3(0.0, 0.0, 1.0));
    float strain = through(AT_STRAIN + vec2(lag * 24.0, 0.0)) * FIERCE;
    float flight = through(AT_FLIGHT + vec2(mix(lag * 10.0, 16.0, dome), 0.0));
    // A burst flings and brakes. A close is even, so that the pieces follow a finger and meet at speed.
    float travel = mix((1.0 - exp(-6.2 * flight)) / (1.0 - exp(-6.2)), flight * (0.7 + 0.3 * flight), CALM);
    float left = 1.0 - flight;
    float spun = mix(1.0 - left * left * left, flight, CALM);
    float drift = rise(0.35, 1.0, flight);

    // A dome's plates share their drift, or they would pass through each other.
    float own = mix(chance, 0.5 + 0.2 * sign(center.x), dome) * 2.0 * PI;
    vec3 sway = sin(PHASE * vec3(29.0, 37.0, 23.0) + own * vec3(3.0, 7.0, 11.0));
    vec3 place = mix(pivot + outward * strain * strain * mix(0.025 + 0.085 * chance, 0.05, dome), landing.xyz + outward * 0.13 * dome, travel);
    place.xy *= 1.0 + 0.1 * sin(PI * travel) * (1.0 - dome) * FIERCE;
    place += sway * drift * 0.045;
    place += (direction(vec3(place.xy, 0.4 * place.z)) * (2.0 + 3.5 * chance) + sway * 0.8) * SCATTER * (0.35 + 0.65 * SCATTER);

    float angle = (spin.w + (chance - 0.5) * 0.5 * (1.0 - dome)) * spun;
    angle += sway.y * drift * mix(0.22, 0.06, dome) + SCATTER * mix(5.0 * chance, 0.8, dome);
    float size = mix(1.0, origin.w, rise(0.1, 0.85, travel)) * fall(0.25, 1.0, SCATTER);
    float fire = fall(0.0, 0.7, flight) * mix(1.0, 0.3 * eased(AT_RAYS), CALM);
    return swirled(Piece(origin.xyz, pivot, place, turnAbout(direction(spin.xyz), angle), size, flight, chance, dome, fire));
}

// From the whole shell to where the piece has got to, still in the shell's own space.
vec3 carried(Piece piece, vec3 point) {
    return stretched(piece.place + rotated(piece.turn, point - piece.pivot) * piece.size);
}

// Hot spots that creep along the broken edges.
float embersAt(vec3 point) {
    return blotches(point.xy * 2.6 + point.z * 2.1 + 17.0 + 1.6 * vec2(cos(PHASE * 11.0), sin(PHASE * 11.0)));
}

// How far past a point the crack has run. In a close the seams do not run back: they all cool at once.
float crackAt(vec3 point) {
    return mix(3.9 * pow(through(AT_CRACK) + 1e-6, 1.3) - crackDelay(point), 0.67 * eased(AT_CHAR), CALM);
}
`;
