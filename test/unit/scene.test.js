import { randomUUID } from "node:crypto";
import { Box3, Triangle, Vector3 } from "three";
import { describe, expect, test } from "vitest";
import { SAMPLE_ROOMS } from "../../dev/scanner/sampleHouse.js";
import { scanRoom } from "../../dev/scanner/scanRoom.js";
import { computeBounds } from "../../domain/geometry/polygons.js";
import { createCameraRig, ORBIT_RADIANS_PER_PIXEL, PLAN_DIRECTION } from "../../scene/cameraRig.js";
import { listAreaLabels } from "../../scene/labels.js";
import { layOutAreas } from "../../scene/layout.js";
import { VERTEX_STRIDE } from "../../scene/parts.js";
import { pickPart } from "../../scene/pick.js";
import { buildArea, buildRoom } from "../support/builders.js";
import { listScanFiles, readRealRoom } from "../support/realScans.js";

const PHONE = { width: 390, height: 844, insets: { left: 16, top: 120, right: 16, bottom: 260 } };

function openViewer(area, { viewport = PHONE, direction } = {}) {
  const [{ parts }] = layOutAreas([area]);
  const rig = createCameraRig();
  rig.setViewport(viewport);
  rig.fitPoints(
    parts.flatMap((part) => part.corners),
    { direction },
  );
  function tapPoint(point, offsetX = 0) {
    const { x, y } = rig.projectPoint(point);
    return pickPart(parts, rig, x + offsetX, y, { isPlan: direction === PLAN_DIRECTION })?.component;
  }
  return { parts, rig, tapPoint, getPart: (name) => parts.find((part) => part.component.name === name) };
}

/** Returns six points inside each triangle, because cabinets may hide most of a wall. */
function listSurfacePoints({ vertices: { solid } }) {
  const readVertex = (index) => new Vector3().fromArray(solid, index * VERTEX_STRIDE);
  return Array.from({ length: solid.length / VERTEX_STRIDE }, (_, index) => {
    const triangle = new Triangle(...[0, 1, 2].map((corner) => readVertex(index - (index % 3) + corner)));
    return [-0.45, 0.6].map((fraction) => triangle.getMidpoint(new Vector3()).lerp(readVertex(index), fraction));
  }).flat();
}

test.each([...SAMPLE_ROOMS, ...listScanFiles().map(readRealRoom)])(
  "every surface of $name can be tapped after orbiting",
  async (room) => {
    const { parts, rig, tapPoint } = openViewer((await scanRoom(room)).area);
    let unreachedParts = parts.filter((part) => part.component.type !== "object");
    for (const polar of [0.9, 0.4, 1.4, 2.4]) {
      for (let step = 0; step < 12; step++) {
        rig.orbitBy(Math.PI / 6 / ORBIT_RADIANS_PER_PIXEL, (rig.getPose().polar - polar) / ORBIT_RADIANS_PER_PIXEL);
        unreachedParts = unreachedParts.filter(
          (part) => !listSurfacePoints(part).some((point) => tapPoint(point) === part.component),
        );
      }
    }
    expect(unreachedParts.map((part) => part.component.name)).toEqual([]);
  },
);

describe("a tap", async () => {
  const cutOuts = [
    { type: "window", wall: 0, centreM: 1.2, size: [1.5, 1] },
    { type: "window", wall: 0, centreM: 3.2, size: [0.1, 0.1], sillM: 1.5 },
    { type: "window", wall: 2, centreM: 2, size: [1, 1], sillM: 0.3 },
  ];
  const area = await buildArea(buildRoom({ cutOuts }));
  const tapCentre = ({ tapPoint, getPart }, name, offsetX) =>
    tapPoint(getPart(name).boundingSphere.center, offsetX)?.name;

  test("on a window picks the window, not its wall", () => {
    expect(tapCentre(openViewer(area), "Window 1")).toBe("Window 1");
  });

  test.each(["Wall 3", "Window 3"])("passes through the culled %s", (name) => {
    expect(tapCentre(openViewer(area), name)).toBe("Floor 1");
  });

  test("passes through a bookcase that stands against a culled wall", async () => {
    const objects = [{ category: "storage", position: [2.5, 2.8], size: [2, 2.1, 0.4] }];
    expect(tapCentre(openViewer(await buildArea(buildRoom({ objects }))), "Storage 1")).toBe("Floor 1");
  });

  test("just beside a small window picks it", () => {
    expect(tapCentre(openViewer(area), "Window 2", 14)).toBe("Window 2");
  });

  test("well clear of a small window picks the wall", () => {
    expect(tapCentre(openViewer(area), "Window 2", 30)).toBe("Wall 1");
  });

  test("beside the model picks nothing", () => {
    expect(tapCentre(openViewer(area), "Window 1", 400)).toBeUndefined();
  });

  test.each(["Window 1", "Wall 2", "Floor 1"])("in the plan view picks %s", (name) => {
    expect(tapCentre(openViewer(area, { direction: PLAN_DIRECTION }), name)).toBe(name);
  });
});

describe("the camera", async () => {
  const area = await buildArea();
  const projectBounds = (rig, points) => computeBounds(points.map(rig.projectPoint).map(({ x, y }) => [x, y]));

  test.each([
    [375, 667],
    [390, 844],
    [820, 1180],
    [1180, 500],
  ])("fills the free space of a %d × %d screen", (width, height) => {
    const { parts, rig } = openViewer(area, { viewport: { ...PHONE, width, height } });
    const { minX, minY, maxX, maxY } = projectBounds(
      rig,
      parts.flatMap((part) => part.corners),
    );
    const { left, top, right, bottom } = PHONE.insets;
    expect(Math.min(minX - left, minY - top, width - right - maxX, height - bottom - maxY)).toBeCloseTo(0);
  });

  test("brings a selected part out from under the form", () => {
    const { rig, getPart } = openViewer(area);
    const { corners } = getPart("Floor 1");
    rig.setViewport({ ...PHONE, insets: { ...PHONE.insets, bottom: 544 } });
    rig.revealPoints(corners, { contextPoints: corners });
    rig.advanceMotion(1);
    expect(projectBounds(rig, corners).maxY).toBeLessThan(300);
  });

  test("keeps the point between the fingers still while zooming", () => {
    const { rig } = openViewer(area);
    const point = rig.getPose().target;
    rig.panBy(50, 30);
    const { x, y } = rig.projectPoint(point);
    rig.zoomBy(2, x, y);
    expect(rig.projectPoint(point)).toMatchObject({ x: expect.closeTo(x), y: expect.closeTo(y) });
  });
});

describe("an area in another frame", async () => {
  const placedAreas = layOutAreas([
    await buildArea(),
    await buildArea(buildRoom(), { name: "Shed", frameId: randomUUID() }),
  ]);

  test("stands apart", () => {
    const [first, second] = placedAreas.map(({ parts }) =>
      new Box3().setFromPoints(parts.flatMap((part) => part.corners)),
    );
    expect(first.intersectsBox(second)).toBe(false);
  });

  test("is labelled as not aligned", () => {
    expect(listAreaLabels(placedAreas).map((label) => label.text)).toEqual(["Shed · not aligned", "Room"]);
  });
});
