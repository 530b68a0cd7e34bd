import { MIN_CAPSULE_LENGTH } from '@/Limits';
import { CUT_OFF, END_GAP, RADIUS_PER_LENGTH } from '@/timeline/layout/capsule';
import { FLOOR_CLEARANCE } from '@/timeline/layout/tracks';
import { TOUCHED_ROWS } from '../capsules/touchedCapsules';
import { float } from './float';

/** `shapeOf` for a whole instanced mesh, so that a pan or pinch changes one uniform. For vertex shaders. */
export const PLACE_CAPSULE = /* glsl */ `
in vec4 aTime;  // start and length in hours, greatest radius, glass
in vec2 aTrack; // y (0 rests on the floor), z
in vec4 aPaint; // colour, opacity
uniform float uRadiusCap;
uniform vec4 uTouched[${TOUCHED_ROWS}]; // instance, size, opacity, the opacity of its pool

struct Placed { float from; float to; vec2 track; float radius; float size; float opacity; float pool; };

Placed placeCapsule() {
    float extent = max(${float(MIN_CAPSULE_LENGTH)}, aTime.y * uClock.y);
    float radius = min(min(aTime.z, uRadiusCap), extent * ${float(RADIUS_PER_LENGTH)});
    float x = xOfHours(aTime.x);
    float inset = radius + ${float(END_GAP)};
    vec2 ends = clamp(vec2(x + inset, x + extent - inset), -${float(CUT_OFF)}, ${float(CUT_OFF)});
    vec3 state = vec3(1.0, vec2(ends.y > -${float(CUT_OFF)} && ends.x < ${float(CUT_OFF)} ? aPaint.a : 0.0));
    for (int i = 0; i < ${TOUCHED_ROWS}; i++) {
        if (abs(uTouched[i].x - float(gl_InstanceID)) < 0.5) state *= uTouched[i].yzw;
    }
    float y = aTrack.x > 0.0 ? aTrack.x : radius + ${float(FLOOR_CLEARANCE)};
    return Placed(ends.x, ends.y, vec2(y, aTrack.y), radius, state.x, state.y, state.z);
}
`;
