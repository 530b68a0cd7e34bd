import { BEATS, BURST_MS, type Beat } from '@/timeline/breakOpen/beats';
import { float } from '../glsl/float';

const shouted = (name: string) => name.replace(/[A-Z]/g, '_$&').toUpperCase();

/** `cardGrows` becomes AT_CARD_GROWS, a vec2. */
const defineBeat = ([name, [from, to]]: [string, Beat]) =>
    `#define AT_${shouted(name)} vec2(${float(from)}, ${float(to)})`;

/** What every part of the break-open is driven by. All easing happens here and after, on a linear clock. */
export const BREAK_OPEN = /* glsl */ `
uniform mat4 uPose;
uniform vec4 uBeat;    // milliseconds, lift, scatter, pattern
uniform vec4 uPaint;   // colour, opacity in the lane
uniform vec4 uStretch; // length before and after the impact; its x and the radius in the lane
uniform vec4 uTraits;  // two random shares, glass, how far below the core the card starts
uniform vec4 uTemper;  // calm, how far a step has taken it from its rest, whether its event is spent, the motes' light
#define MS uBeat.x
#define LIFT uBeat.y
#define SCATTER uBeat.z
#define CALM uTemper.x
#define FIERCE (1.0 - uTemper.x)
#define AWAY uTemper.y
#define BURST ${float(BURST_MS)}
${Object.entries(BEATS).map(defineBeat).join('\n')}

float through(vec2 beat) { return unit((MS - beat.x) / (beat.y - beat.x)); }
float eased(vec2 beat) { return rise(beat.x, beat.y, MS); }

// Every burst is white-hot. Only as it settles does the light take on its event's state, which a close keeps.
float told() { return max(eased(AT_TELL_TIME), CALM); }
float cold() { return uTemper.z * told(); }

// The same for every calendar: from embers, through gold, to white.
vec3 heat(float level) {
    vec3 glowing = mix(vec3(0.86, 0.16, 0.1), vec3(1.0, 0.42, 0.14), rise(-0.3, 0.1, level));
    return mix(mix(glowing, vec3(1.0, 0.77, 0.3), rise(0.05, 0.55, level)), vec3(1.0, 0.98, 0.92), rise(0.55, 1.0, level));
}

// The same on a broken edge, which turns to ash once its event is over.
vec3 edgeHeat(float level) {
    return mix(heat(level), mix(vec3(0.24, 0.2, 0.36), vec3(0.95, 0.95, 1.0), unit(level + 0.1)), cold());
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
