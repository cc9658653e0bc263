import { COMPONENT_TYPES } from "../domain/components/types.js";
import { REVIEW_STATES } from "./parts.js";

export const SHARED_GLSL = /* glsl */ `
  uniform float reviewFilter;
  uniform vec3 stageColor;
  uniform vec3 warningColor;

  bool isToCheck(float state) { return abs(state - ${REVIEW_STATES.indexOf("toCheck")}.0) < 0.5; }
  float getFade(float state) { return isToCheck(state) ? 0.0 : 0.8 * reviewFilter; }
`;

export const SHADING_GLSL = /* glsl */ `
  // Screen-space derivatives give flat normals, so no normals are computed or stored.
  vec3 getNormal(vec3 point) { return normalize(cross(dFdx(point), dFdy(point))); }

  vec3 applyLight(vec3 color, vec3 normal) {
    return color * (0.87 + 0.13 * abs(normal.y) + 0.09 * dot(normal, vec3(-0.45, 0.0, 0.9)));
  }

  vec3 applyReviewStripes(vec3 color, vec3 point, float state) {
    float stripe = smoothstep(0.2, 0.3, abs(fract((point.x + point.y + point.z) * 4.0) - 0.5));
    return isToCheck(state) ? mix(mix(color, vec3(1.0), 0.6), warningColor, 0.3 + 0.55 * stripe) : color;
  }
`;

const PART_VERTEX_GLSL = /* glsl */ `
  ${SHARED_GLSL}
  attribute vec4 cutPlane;
  attribute vec2 traits;
  uniform vec4 colors[${COMPONENT_TYPES.length}];
  uniform float culledOpacity;
  uniform float depthBias;
  varying vec4 vColor;
  varying vec3 vPoint;
  varying vec2 vTraits;

  void projectVertex() {
    vPoint = position;
    vTraits = traits;
    vColor = colors[int(traits.x + 0.5)];
    if (dot(cutPlane, vec4(cameraPosition, 1.0)) < 0.0) vColor.a *= culledOpacity;
    vec3 biased = position + normalize(cameraPosition - position) * depthBias;
    // A position outside clip space discards the primitive before rasterization.
    gl_Position = vColor.a > 0.0 ? projectionMatrix * viewMatrix * vec4(biased, 1.0) : vec4(2.0, 2.0, 2.0, 1.0);
  }
`;

const PART_FRAGMENT_GLSL = /* glsl */ `
  ${SHARED_GLSL}
  ${SHADING_GLSL}
  varying vec4 vColor;
  varying vec3 vPoint;
  varying vec2 vTraits;

  vec4 applyFade(vec3 color, float opacity) { return vec4(color, opacity * (1.0 - getFade(vTraits.y))); }
`;

const createShaders = (fragmentGlsl, vertexGlsl = "void main() { projectVertex(); }") => ({
  vertexShader: PART_VERTEX_GLSL + vertexGlsl,
  fragmentShader: PART_FRAGMENT_GLSL + fragmentGlsl,
});

export const SOLID_SHADERS = createShaders(/* glsl */ `
  uniform vec3 lineColor;
  void main() {
    vec3 normal = getNormal(vPoint);
    bool isWallTop = abs(vTraits.x - ${COMPONENT_TYPES.indexOf("wall")}.0) < 0.5 && normal.y > 0.5;
    vec3 color = isWallTop ? lineColor : applyLight(applyReviewStripes(vColor.rgb, vPoint, vTraits.y), normal);
    gl_FragColor = vec4(mix(color, stageColor, getFade(vTraits.y)), 1.0);
  }
`);

export const OVERLAY_SHADERS = createShaders(/* glsl */ `
  void main() {
    float opacity = isToCheck(vTraits.y) ? max(vColor.a, 0.6) : vColor.a;
    gl_FragColor = applyFade(applyReviewStripes(vColor.rgb, vPoint, vTraits.y), opacity);
  }
`);

export const FLAT_SHADERS = createShaders("void main() { gl_FragColor = applyFade(vColor.rgb, vColor.a); }");

export const HIGHLIGHT_SHADERS = createShaders("void main() { gl_FragColor = vColor; }");

export const PATCH_SHADERS = createShaders(/* glsl */ `
  void main() {
    vec3 normal = abs(getNormal(vPoint));
    vec2 planar = normal.y > 0.5 ? vPoint.xz : (normal.x > normal.z + 0.05 ? vPoint.zy : vPoint.xy);
    float dotMask = 1.0 - smoothstep(0.16, 0.26, length(fract(planar * 9.0) - 0.5));
    gl_FragColor = applyFade(vColor.rgb, vColor.a * (0.15 + 0.85 * dotMask));
  }
`);

export const BADGE_SHADERS = createShaders(
  /* glsl */ `
  float getSegmentDistance(vec2 point, vec2 start, vec2 end) {
    vec2 span = end - start;
    return length(point - start - span * clamp(dot(point - start, span) / dot(span, span), 0.0, 1.0));
  }
  void main() {
    vec2 point = gl_PointCoord * 2.0 - 1.0;
    float exclamation = min(getSegmentDistance(point, vec2(0.0, -0.42), vec2(0.0, 0.08)), length(point - vec2(0.0, 0.44)));
    vec2 corner = vec2(-0.1, 0.3);
    float tick = min(getSegmentDistance(point, vec2(-0.38, 0.02), corner), getSegmentDistance(point, corner, vec2(0.38, -0.26)));
    bool isWarning = isToCheck(vTraits.y);
    float glyph = 1.0 - smoothstep(0.08, 0.16, isWarning ? exclamation : tick);
    vec3 color = mix(isWarning ? warningColor : vColor.rgb * 0.8, vec3(isWarning ? 0.1 : 1.0), glyph);
    color = mix(color, vec3(1.0), smoothstep(0.76, 0.84, length(point)));
    gl_FragColor = applyFade(color, 1.0 - smoothstep(0.92, 1.0, length(point)));
  }
`,
  /* glsl */ `
  uniform float pixelRatio;
  uniform float focalLength;
  void main() {
    projectVertex();
    float size = 0.36 * focalLength / distance(cameraPosition, position);
    gl_PointSize = clamp(size, isToCheck(traits.y) ? 12.0 : 7.0, 22.0) * pixelRatio;
  }
`,
);
