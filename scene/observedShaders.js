import { WALL_CUT_DEPTH_M } from "./cutaway.js";
import { SHADING_GLSL, SHARED_GLSL } from "./shaders.js";

// Together these stay within the 224 fragment uniform vectors that OpenGL ES 3 guarantees.
export const MAX_CULLED_WALLS = 32;
export const MAX_CEILING_PLANES = 6;
export const MAX_BOXES_PER_CHUNK = 48;

const vertexShader = /* glsl */ `
  uniform float depthBias;
  varying vec3 vPoint;
  void main() {
    vPoint = (modelMatrix * vec4(position, 1.0)).xyz;
    gl_Position = projectionMatrix * viewMatrix * vec4(vPoint + normalize(cameraPosition - vPoint) * depthBias, 1.0);
  }
`;

const CUTAWAY_GLSL = /* glsl */ `
  uniform vec4 culledWalls[${MAX_CULLED_WALLS}];
  uniform int culledWallCount;
  uniform vec4 culledPlanes[${MAX_CEILING_PLANES}];
  uniform int culledPlaneCount;
  uniform float floorY;
  uniform vec4 baseColor;
  varying vec3 vPoint;

  bool isCutAway() {
    for (int index = 0; index < culledPlaneCount; index++) {
      if (dot(culledPlanes[index], vec4(vPoint, 1.0)) < 0.0) return true;
    }
    if (vPoint.y < floorY + 0.08) return false;
    for (int index = 0; index < culledWallCount; index++) {
      vec2 span = culledWalls[index].zw - culledWalls[index].xy;
      vec2 direction = normalize(span);
      vec2 offset = vPoint.xz - culledWalls[index].xy;
      float along = dot(offset, direction);
      float inward = dot(offset, vec2(-direction.y, direction.x));
      if (along > -0.15 && along < length(span) + 0.15 && inward > -0.5 && inward < ${WALL_CUT_DEPTH_M}) return true;
    }
    return false;
  }
`;

export const SURFACE_SHADERS = {
  vertexShader,
  fragmentShader: /* glsl */ `
    ${SHARED_GLSL}
    ${SHADING_GLSL}
    ${CUTAWAY_GLSL}
    // Three vectors per component: centre and cosine of yaw; half size and sine of yaw; colour and review state.
    uniform vec4 boxes[${MAX_BOXES_PER_CHUNK * 3}];
    uniform int boxCount;

    vec4 classifyPoint() {
      for (int index = 0; index < boxCount; index++) {
        vec4 centre = boxes[index * 3];
        vec4 halfSize = boxes[index * 3 + 1];
        vec3 offset = vPoint - centre.xyz;
        vec3 local = vec3(centre.w * offset.x + halfSize.w * offset.z, offset.y, centre.w * offset.z - halfSize.w * offset.x);
        if (all(lessThan(abs(local), halfSize.xyz))) return boxes[index * 3 + 2];
      }
      return vec4(baseColor.rgb, 0.0);
    }

    void main() {
      vec3 normal = getNormal(vPoint);
      if (isCutAway()) discard;
      vec4 surface = classifyPoint();
      vec3 color = applyReviewStripes(surface.rgb, vPoint, surface.a);
      // The headlight term brings out the relief of an untextured mesh. baseColor.a is the amount of lighting.
      vec3 lit = applyLight(color, normal) * (0.74 + 0.26 * abs(dot(normal, normalize(cameraPosition - vPoint))));
      gl_FragColor = vec4(mix(mix(color, lit, baseColor.a), stageColor, getFade(surface.a)), 1.0);
    }
  `,
};

export const WIRE_SHADERS = {
  vertexShader,
  fragmentShader: /* glsl */ `
    ${SHARED_GLSL}
    ${CUTAWAY_GLSL}
    uniform vec3 lineColor;
    void main() {
      if (isCutAway()) discard;
      gl_FragColor = vec4(lineColor, 0.4 * (1.0 - getFade(0.0)));
    }
  `,
};
