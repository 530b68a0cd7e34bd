import { SHELL } from '@/timeline/breakOpen/shellFormat';
import { batchGlsl } from '../drawing/instancing';
import type { Shader } from '../drawing/ShaderMesh';
import { float } from '../glsl/float';
import { GLOSS } from '../glsl/gloss';
import { BREAK_OPEN } from './beats.glsl';
import { FRAGMENTS } from './fragments.glsl';

/** Each copy is one wedge of a piece, from its centre to one straight bit of its edge. */
export const shellShader: Shader = {
    depth: 'solid',
    vertex: /* glsl */ `
        ${BREAK_OPEN}
        ${FRAGMENTS}
        ${batchGlsl(3)}
        out vec3 vSeen;
        out vec3 vNormal;
        out vec3 vLocal;
        out vec3 vPlace;
        out vec4 vEdge;  // distance to the edge (or depth into the wall), crack, embers, distance from the impact
        out vec3 vPiece; // face, fire, chance

        void main() {
            vec4 from = baked(COPY);
            vec4 to = baked(COPY + 1);
            vec4 corner = position.x < 0.5 ? from : to;
            float face = PART;
            bool wall = face > 1.5;
            float outwards = wall ? 1.0 : position.y;
            float depth = wall ? 1.0 - position.y : face;
            Piece piece = pieceOf(from);

            vec3 onFan = outwards > 0.999 ? pointOf(corner) : mix(piece.center, pointOf(corner), outwards);
            vec3 point = wrung(onFan);
            vec3 surface = normalAt(point);
            // A piece that shrinks keeps most of its thickness, which is what shows the heat.
            point = axisPointOf(point) + surface * (1.0 - depth * ${float(SHELL.THICKNESS)} / sqrt(max(piece.size, 0.25)));

            // A small piece is nearly flat. Bending its normals keeps the lacquer's highlight on it.
            vec3 normal = direction(surface + (point - piece.pivot) * rise(0.0, 0.3, piece.flight) * 0.75 * (1.0 - piece.dome));
            if (wall) normal = direction(cross(wrung(pointOf(to)) - wrung(pointOf(from)), surface));
            else if (face > 0.5) normal = -normal;

            vLocal = carried(piece, point);
            vSeen = (uPose * vec4(vLocal, 1.0)).xyz;
            vNormal = mat3(uPose) * rotated(piece.turn, normal);
            vec4 clip = uProjection * vec4(vSeen, 1.0);
            // Walls would show through the closed seams as hairlines.
            gl_Position = from.w <= 0.0 || MS < 0.0 || piece.size <= 0.0 || (face > 0.5 && MS < mix(AT_STRAIN.x, BURST, CALM)) ? CULLED : clip;
            vPlace = vec3(uStretch.z + vLocal.x * uStretch.w, clip.yw);
            vEdge = vec4(wall ? depth : (1.0 - outwards) * insetOf(corner), crackAt(point), embersAt(point), distance(point, vec3(0.0, 0.0, 1.0)));
            vPiece = vec3(face, piece.fire, piece.chance);
        }
    `,
    fragment: /* glsl */ `
        ${BREAK_OPEN}
        ${GLOSS}
        in vec3 vSeen;
        in vec3 vNormal;
        in vec3 vLocal;
        in vec3 vPlace;
        in vec4 vEdge;
        in vec3 vPiece;

        void main() {
            // While it is whole, the normal is exact: a stretched triangle would smear the highlight.
            float whole = 1.0 - eased(AT_LOOSEN);
            vec3 exact = mat3(uPose) * vec3(vLocal.x - clamp(vLocal.x, -uStretch.x, uStretch.y), vLocal.yz);
            vec3 normal = direction(mix(direction(vNormal), direction(exact), whole));
            vec3 toEye = direction(-vSeen);
            vec3 fromCore = (vSeen - uPose[3].xyz) / shellRadius();
            float facing = unit(dot(normal, toEye));
            float smoothed = mix(1.0, outline(facing), (1.0 - eased(AT_PART)) * step(vPiece.x, 0.5));
            float edge = max(vEdge.x, 0.0);
            float grain = max(fwidth(edge), 1e-4);
            float embers = vEdge.z;

            float burst = eased(AT_SHATTER);
            float hot = vPiece.y + SCATTER;
            float coreLight = unit(dot(normal, -direction(fromCore)));
            // A warm or pale shell chars more and burns whiter, or its edges would not stand out from it.
            float pale = rise(0.3, 0.8, dot(uPaint.rgb, vec3(0.55, 0.45, -0.25)));
            float amber = pale * fall(0.3, 0.7, uPaint.b);
            vec3 color = vec3(0.0);
            if (vPiece.x < 0.5) {
                float cracked = unit(vEdge.y * 1.5) * eased(AT_IMPACT);
                vec3 body = mix(uPaint.rgb, uPaint.rgb * uPaint.rgb * (0.95 - 0.3 * pale * (1.0 - burst)), eased(AT_CHAR) * mix(0.55, 0.3 * vPiece.z, burst));
                color = lacquer(body, normal, toEye, direction(uPose[0].xyz));
                float glint = unit(dot(normal, direction(toEye + vec3(-0.7, 0.4, 0.5))));
                color += burst * (0.6 * pow(glint + 1e-4, 90.0) + 0.35 * coreLight * heat(0.7) * (1.0 - cold()) + 0.16 * body);

                float scorch = cracked * exp(-edge / mix(0.075 + 0.05 * pale, 0.035 + 0.02 * pale + 0.035 * amber, burst));
                color = mix(color, color * color * vec3(0.26, 0.2, 0.42) + vec3(0.04, 0.0, 0.06), scorch * mix(0.92, 0.6 + 0.3 * amber, burst));
                float width = cracked * mix(0.008 + 0.012 * embers, 0.014 * embers, burst);
                color = mix(color, edgeHeat(0.05), cracked * exp(-edge / mix(0.04, 0.012 + 0.025 * embers, burst)) * mix(0.75, 0.98, unit(hot)));
                color = mix(color, edgeHeat(0.15 + 0.5 * embers + 0.35 * hot + 0.35 * amber - 0.7 * CALM * (1.0 - eased(AT_AURA))), unit(0.5 + (width - edge) / grain) * rise(0.0, 0.2, cracked));
                color += heat(0.85) * bell(vEdge.w * 5.5) * eased(AT_IMPACT) * (1.0 - burst) * FIERCE;
            } else if (vPiece.x < 1.5) {
                // Mother-of-pearl: its sheen turns from the calendar's colour to violet with the angle.
                vec3 pearl = mix(vec3(0.5, 0.2, 0.85), aura() * aura(), rise(0.25, 0.95, facing + 0.3 * embers - 0.15));
                color = vec3(0.05, 0.02, 0.15) + pearl * (0.14 + 0.5 * coreLight * coreLight);
                color += heat(0.7) * pow(unit(dot(normal, direction(toEye - direction(fromCore)))) + 1e-4, 36.0) * 0.6;
                color = mix(color, edgeHeat(-0.1), exp(-edge / 0.05) * (0.25 + 0.6 * embers));
                color = mix(color, heat(0.6 * coreLight * (1.0 - burst) + 0.1), (1.0 - eased(AT_LINING_COOLS)) * FIERCE);
            } else {
                color = edgeHeat(1.05 * embers - 0.22 + 0.45 * hot * hot + 0.3 * coreLight + (0.32 + 0.3 * amber) * sin(edge * PI) + 0.2 * amber);
            }

            color = mix(color, (color + dot(color, vec3(0.09))) * (0.42 + 0.2 * color) * vec3(1.0, 0.97, 1.1), cold() * burst);

            // Pieces behind the core sink into the dark, which gives the halo its depth.
            float behind = rise(0.0, 1.0, -dot(fromCore, toEye)) * unit(1.0 - hot) * (1.0 - whole);
            color = mix(color, color * vec3(0.5, 0.45, 0.72) + vec3(0.03, 0.02, 0.12), behind * (vPiece.x > 0.5 ? 0.2 : 0.45));

            float inLane = 1.0 - rise(0.0, 0.5, LIFT);
            float opacity = mix(1.0, uPaint.a * inSight(vPlace), inLane) * fall(0.55, 1.0, SCATTER);
            pixel = finished(color, uPaint.rgb, facing, uTraits.z * inLane) * smoothed * opacity;
        }
    `,
};
