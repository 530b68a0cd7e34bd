import { MIN_CAPSULE_LENGTH } from '@/Limits';
import { CUT_OFF, END_GAP, SLIMNESS } from '@/timeline/layout/capsule';
import { TOUCHED_ROWS } from '../capsules/touchedCapsules';
import { float } from './float';

/** `shapeOf` for a whole instanced mesh, so that a pan or pinch changes one uniform. For vertex shaders. */
export const PLACE_CAPSULE = /* glsl */ `
in vec4 aTime;  // start, length and latest end in hours; 1 while it runs
in vec4 aTrack; // y, z, greatest radius, clearness
in vec4 aPaint; // colour, opacity
uniform vec3 uEye;
uniform vec4 uTouched[${TOUCHED_ROWS}]; // instance, size, opacity, the opacity of its pool

struct Placed { float from; float to; vec2 track; float radius; float size; float opacity; float pool; };

Placed placeCapsule() {
    float extent = max(${float(MIN_CAPSULE_LENGTH)}, aTime.y * uClock.y);
    float first = min(xOfHours(aTime.x), xOfHours(aTime.z) - extent);
    vec2 times = vec2(first, first + extent);
    vec2 away = (clamp(times, -${float(CUT_OFF)}, ${float(CUT_OFF)}) - uEye.x) / uEye.y;
    vec2 slants = sqrt(away * away + 1.0);
    float lift = aTrack.x / uEye.y;
    float most = extent * (1.0 - lift) / (slants.x + slants.y) - ${float(END_GAP)};
    float slim = max(most * ${float(SLIMNESS.usual)}, min(most * ${float(SLIMNESS.smallest)}, ${float(SLIMNESS.smallRadius)}));
    float bead = min(${float(SLIMNESS.smallRadius)}, most + ${float(END_GAP)}) * min(1.0, (extent - aTime.y * uClock.y) * 10.0);
    float radius = min(aTrack.z, max(slim, bead));
    vec2 ends = mix(times, vec2(uEye.x), lift) + (min(radius, most) + ${float(END_GAP)}) * slants * vec2(1.0, -1.0);
    ends = clamp(ends, -${float(CUT_OFF)}, ${float(CUT_OFF)});
    vec3 state = vec3(1.0, vec2(ends.y > -${float(CUT_OFF)} && ends.x < ${float(CUT_OFF)} ? aPaint.a : 0.0));
    for (int i = 0; i < ${TOUCHED_ROWS}; i++) {
        if (abs(uTouched[i].x - float(gl_InstanceID)) < 0.5) state *= uTouched[i].yzw;
    }
    return Placed(ends.x, ends.y, aTrack.xy, radius, state.x, state.y, state.z);
}
`;
