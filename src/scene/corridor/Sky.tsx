import { useMemo } from 'react';
import { SphereGeometry } from 'three';
import { DRAW_ORDER } from '../drawing/drawOrder';
import ShaderMesh, { type Shader } from '../drawing/ShaderMesh';
import { isRich } from '../drawing/uniforms';

// The sky covers every pixel, so its gradient and clouds are worked out at the vertices.
const shader: Shader = {
    depth: 'none',
    opaque: true,
    vertex: /* glsl */ `
        out vec3 vColor;
        out vec3 vStars;

        void main() {
            vec4 clip = uProjection * vec4(mat3(uView) * position * 10.0, 1.0);
            gl_Position = clip;
            vec2 screen = clamp(clip.xy / max(clip.w, 0.1), -1.5, 1.5);
            vec2 chart = position.xz / max(1.0 - position.y, 0.05);

            float down = unit(0.5 - 0.46 * screen.y + 0.1 * screen.x);
            vec3 top = mix(vec3(0.53, 0.67, 1.0), vec3(0.035, 0.043, 0.19), DARK);
            vec3 middle = mix(vec3(0.6, 0.61, 0.99), vec3(0.09, 0.1, 0.42), DARK);
            vec3 bottom = mix(vec3(0.69, 0.56, 0.98), vec3(0.27, 0.11, 0.55), DARK);
            vec3 color = mix(mix(top, middle, rise(0.0, 0.5, down)), bottom, rise(0.45, 1.0, down));

            vec2 drift = vec2(cos(PHASE * 2.0), sin(PHASE * 2.0)) * 2.2;
            float cloud = 0.62 * blotches(chart * 7.0 + drift + 20.0) + 0.38 * blotches(chart * 15.0 - drift + 40.0);
            float horizon = bell(length((screen - vec2(0.78 * uScreen.w, 0.64)) * vec2(0.9, 2.0)));
            float dusk = bell(length((screen - vec2(1.05, -0.8)) * vec2(0.85, 1.6)));
            color += RICH * horizon * (0.4 + 0.9 * cloud) * mix(vec3(0.1, 0.13, 0.04), vec3(0.15, 0.26, 0.62), DARK);
            color += RICH * dusk * (0.2 + cloud) * mix(vec3(0.2, 0.12, 0.02), vec3(0.3, 0.08, 0.3), DARK);

            // Even by day the stage is dark, or the light of the break-open would not show.
            vec3 stageByDay = mix(vec3(0.6, 0.56, 0.97), vec3(0.15, 0.11, 0.5), rise(-0.85, 0.3, screen.y));
            vColor = mix(color, mix(stageByDay, color * 0.46 + vec3(0.0, 0.0, 0.03), DARK), DIM);
            vStars = vec3(chart * 86.0 + 200.0, fall(0.72, 0.84, screen.y));
        }
    `,
    fragment: /* glsl */ `
        in vec3 vColor;
        in vec3 vStars;

        void main() {
            vec3 color = vColor;
            if (RICH > 0.5) {
                vec2 cell = floor(vStars.xy);
                float chance = scramble(cell);
                if (chance > 0.84) {
                    vec3 traits = fract(chance * vec3(91.7, 257.3, 613.1));
                    float away = length(vStars.xy - cell - 0.2 - 0.6 * traits.xy);
                    float twinkle = 0.7 + 0.3 * sin(PHASE * floor(30.0 + 50.0 * traits.x) + 40.0 * traits.y);
                    color += fall(0.0, 0.06 + 0.06 * traits.z, away) * (0.25 + 0.55 * traits.z) * twinkle * vStars.z;
                }
                color += (fract(dot(gl_FragCoord.xy, vec2(0.7548777, 0.5698403))) - 0.5) / 255.0;
            }
            pixel = vec4(color, 1.0);
        }
    `,
};

export default function Sky() {
    const geometry = useMemo(
        () => (isRich() ? new SphereGeometry(1, 64, 40) : new SphereGeometry(1, 28, 24)),
        [],
    );
    return <ShaderMesh shader={shader} geometry={geometry} order={DRAW_ORDER.sky} />;
}
