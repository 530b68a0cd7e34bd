import { BURST_MS, OPEN_MS } from '@/timeline/breakOpen/course';
import { float } from '../glsl/float';

/** What every part of the break-open is driven by. All easing happens here and after, on a linear clock. */
export const BEATS = /* glsl */ `
uniform mat4 uPose;
uniform vec4 uBeat;    // milliseconds, lift, scatter, pattern
uniform vec4 uPaint;   // colour, opacity in the lane
uniform vec4 uStretch; // length before and after the impact; its x and the radius in the lane
uniform vec4 uTraits;  // two random shares, glass, how far below the core the card starts

#define MS uBeat.x
#define LIFT uBeat.y
#define SCATTER uBeat.z
#define BURST ${float(BURST_MS)}
#define SETTLED ${float(OPEN_MS)}

float beat(float from, float to) { return unit((MS - from) / (to - from)); }

// The same for every calendar: from embers, through gold, to white.
vec3 heat(float level) {
    vec3 glowing = mix(vec3(0.86, 0.16, 0.1), vec3(1.0, 0.42, 0.14), rise(-0.3, 0.1, level));
    return mix(mix(glowing, vec3(1.0, 0.77, 0.3), rise(0.05, 0.55, level)), vec3(1.0, 0.98, 0.92), rise(0.55, 1.0, level));
}

// The calendar's colour as light: at full brightness, and never grey.
vec3 aura() {
    vec3 lifted = uPaint.rgb + vec3(0.03, 0.03, 0.08);
    return lifted / max(lifted.r, max(lifted.g, lifted.b));
}

float shellRadius() { return length(uPose[0].xyz); }

// A point in radii from the core, in a frame that faces the eye and is level with the screen.
vec3 besideCore(vec3 offset) {
    vec3 core = uPose[3].xyz;
    return core + (vec3(offset.xy, 0.0) - direction(core) * offset.z) * shellRadius();
}
`;
