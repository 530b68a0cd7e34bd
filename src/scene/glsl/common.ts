import { FADE_END, FADE_START } from '@/timeline/camera/view';
import { float } from './float';

/**
 * Opens every shader. Phones hand this text straight to their drivers, so everything here and after keeps to
 * defined behaviour: highp, rising smoothstep edges, no pow of a negative, no division by zero, no sine hashes.
 */
export const COMMON = /* glsl */ `
precision highp float;
precision highp int;

uniform mat4 uView;
uniform mat4 uProjection;
uniform vec4 uScreen; // width, height, and the y at which the scene starts, in points; yaw from -1 to 1
uniform vec4 uMood;   // dark, rich, ambient phase, how far the corridor is dimmed
uniform vec4 uClock;  // hours at the centre, units per hour, the x of now, the hour of the day at the centre

#define DARK uMood.x
#define PHASE uMood.z
#define DIM uMood.w
#define PI 3.14159265
// Every corner of a primitive that is sent here falls outside the view, so none of it is shaded.
#define CULLED vec4(2.0, 2.0, 2.0, 1.0)

float unit(float x) { return clamp(x, 0.0, 1.0); }
float rise(float from, float to, float x) { return smoothstep(from, to, x); }
float fall(float from, float to, float x) { return 1.0 - smoothstep(from, to, x); }
float bell(float x) { return exp(-x * x); }
vec3 direction(vec3 v) { return v * inversesqrt(max(dot(v, v), 1e-12)); }
float xOfHours(float hours) { return (hours - uClock.x) * uClock.y; }

float scramble(vec2 cell) {
    vec2 q = fract(cell * vec2(0.3183099, 0.3678794) + 0.17) * 47.0;
    return fract(q.x * q.y * (q.x + q.y) * 0.0713);
}

float blotches(vec2 p) {
    vec2 cell = floor(p);
    vec2 t = p - cell;
    t = t * t * (3.0 - 2.0 * t);
    return mix(
        mix(scramble(cell), scramble(cell + vec2(1.0, 0.0)), t.x),
        mix(scramble(cell + vec2(0.0, 1.0)), scramble(cell + 1.0), t.x), t.y);
}

// The corridor fades with distance, under the top bar, and behind the halo. 'place' is world x, clip y and clip w.
float inSight(vec3 place) {
    float screenY = (0.5 - 0.5 * place.y / place.z) * uScreen.y;
    float behindHalo = DIM * DIM * uMood.y * fall(0.45, 0.75, screenY / uScreen.y);
    return (1.0 - 0.9 * behindHalo) * fall(${float(FADE_START)}, ${float(FADE_END)}, abs(place.x)) * rise(uScreen.z - 14.0, uScreen.z + 26.0, screenY);
}

// Violet nearby, blue in the distance.
vec3 neon(float x) { return mix(vec3(0.66, 0.45, 1.0), vec3(0.33, 0.64, 1.0), rise(-9.0, 4.0, x)); }
`;
