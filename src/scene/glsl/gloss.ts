/** The capsules' lacquer, shared with the shell so that one can replace the other unseen. For fragment shaders. */
export const GLOSS = /* glsl */ `
// All vectors are unit length and in view space. The light is a long strip above the capsule's axis.
vec3 lacquer(vec3 color, vec3 normal, vec3 toEye, vec3 axis) {
    vec3 up = direction(cross(toEye, axis));
    float height = dot(normal, up);
    float facing = unit(dot(normal, toEye));
    float endward = abs(dot(normal, axis) + 0.06);

    vec3 body = max(color, vec3(0.11, 0.11, 0.17));
    vec3 shadow = body * body * vec3(0.38, 0.30, 0.52) + vec3(0.04, 0.02, 0.14);
    vec3 shaded = mix(shadow, body, rise(-0.6, 0.55, 0.85 * height + 0.32 * facing));
    shaded += (0.45 * body + 0.1) * bell((height + 0.68) * 5.0) * rise(0.1, 0.6, facing) * 0.8;

    float grazing = 1.0 - facing;
    vec3 rim = mix(vec3(0.52, 0.46, 1.0), vec3(0.93, 0.92, 1.0), rise(-0.4, 0.7, height));
    shaded = mix(shaded, rim, grazing * grazing * grazing * 0.8);

    float fromStrip = length(vec2(max(endward - 0.16, 0.0) * 0.3, height - 0.56));
    // On a thin rod the strip is under a pixel wide, and would break into dashes.
    float soft = clamp(fwidth(height), 0.02, 0.4);
    float strip = fall(0.105 - soft, 0.105 + soft, fromStrip) * mix(0.45, 0.95, rise(0.44, 0.64, height));
    return mix(shaded, vec3(1.0), unit(strip + 0.2 * bell(fromStrip * 3.2)));
}

// At a clearness of 1 a capsule is tinted glass, solid only at its rim and highlight. At 2 it is hollow; at -1, striped.
vec4 finished(vec3 shaded, vec3 color, float facing, float clearness) {
    float glint = rise(0.55, 0.9, min(shaded.r, min(shaded.g, shaded.b)));
    float stripe = rise(0.4, 0.6, abs(fract((gl_FragCoord.x + gl_FragCoord.y) / 15.0) - 0.5) * 2.0);
    float hollow = unit(clearness - 1.0) + unit(-clearness) * stripe * 0.75;
    vec4 glass = vec4(max(shaded, color * 0.95), 1.0) * unit(0.42 + 0.9 * (1.0 - facing) + glint);
    vec4 rim = vec4(mix(vec3(0.0), vec3(0.2), DARK) + color * 0.9, 1.0) * (0.14 + 0.86 * fall(0.55, 0.68, facing));
    return mix(mix(vec4(shaded, 1.0), glass, unit(clearness)), rim, hollow);
}

// Android has no multisampling, so the outline is smoothed here.
float outline(float facing) {
    float inset = facing * facing;
    return unit((inset - 0.02) / max(fwidth(inset), 1e-4));
}
`;
