import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useState } from "react";
import { isUpright } from "../domain/geometry/shapes.js";
import { createCameraRig, PERSPECTIVE_DIRECTION, PLAN_DIRECTION } from "./cameraRig.js";
import { layOutAreas } from "./layout.js";
import { createModel } from "./model.js";
import { pickPart } from "./pick.js";

function getFacingDirection({ component, normal }) {
  if (!isUpright(component.shape)) return { polar: normal.y > 0 ? 0.6 : 2.45 };
  if (component.shape.depthM > 0) return { polar: PERSPECTIVE_DIRECTION.polar };
  return { azimuth: Math.atan2(normal.x, normal.z) + 0.3, polar: 1.1 };
}

/** Loads the observed mesh into the model. Returns "loading", "ready" or "unavailable", or "none" without a loader. */
function useObservedMesh(model, loadMesh) {
  const [result, setResult] = useState(null);
  useEffect(() => {
    let isCurrent = true;
    const applyChunks = (chunks) => {
      if (!isCurrent) return;
      model.setObservedChunks(chunks);
      setResult({ loadMesh, status: chunks ? "ready" : "unavailable" });
    };
    loadMesh?.().then(applyChunks, () => applyChunks(null));
    return () => {
      isCurrent = false;
      model.setObservedChunks(null);
    };
  }, [model, loadMesh]);
  if (!loadMesh) return "none";
  return result?.loadMesh === loadMesh ? result.status : "loading";
}

/**
 * The viewer's state and behaviour, without its Canvas and input.
 * @param {import("./views.js").View} options.view
 * @param {{ componentId: string, shouldTurn?: boolean } | null} options.selection
 * @param {{ width: number, height: number, insets: object } | null} options.viewport null until it is measured.
 * @param {(() => Promise<object[]>) | undefined} options.loadMesh Loads the observed mesh of a single area.
 */
export function useModelViewer({ areas, view, selection, viewport, palette, loadMesh }) {
  const [model] = useState(createModel);
  const [rig] = useState(createCameraRig);
  const meshStatus = useObservedMesh(model, loadMesh);
  const placedAreas = useMemo(() => layOutAreas(areas), [areas]);
  const parts = useMemo(() => placedAreas.flatMap((placed) => placed.parts), [placedAreas]);
  const selectedPart = parts.find((part) => part.component.id === selection?.componentId);

  useEffect(() => model.disposeModel, [model]);
  useLayoutEffect(() => model.setParts(parts), [model, parts]);
  useLayoutEffect(() => {
    model.setSelectedPart(selectedPart);
    model.applyView({ placedAreas, palette, view: meshStatus === "ready" ? view : { ...view, mesh: "completed" } });
    rig.requestFrame();
  }, [model, rig, placedAreas, selectedPart, view, palette, meshStatus]);
  useLayoutEffect(() => {
    if (viewport) rig.setViewport(viewport);
  }, [rig, viewport]);

  const listCorners = (subjects) =>
    subjects.length > 0 ? subjects.flatMap((part) => part.corners) : model.getObservedCorners();

  const resetCamera = useEffectEvent(() =>
    rig.fitPoints(listCorners(parts), { direction: view.isPlan ? PLAN_DIRECTION : PERSPECTIVE_DIRECTION }),
  );
  const contentKey = parts.length > 0 ? areas.map((area) => area.id).join() : meshStatus;
  useLayoutEffect(() => resetCamera(), [contentKey, view.isPlan, viewport?.width, viewport?.height]);

  const revealSelection = useEffectEvent(() => {
    if (!selectedPart || !viewport) return;
    rig.revealPoints(selectedPart.corners, {
      direction: selection.shouldTurn && !view.isPlan ? getFacingDirection(selectedPart) : undefined,
      contextPoints: listCorners(parts.filter((part) => part.component.areaId === selectedPart.component.areaId)),
    });
  });
  useLayoutEffect(() => revealSelection(), [selection, viewport]);

  return {
    model,
    rig,
    palette,
    placedAreas,
    parts,
    selectedPart,
    meshStatus,
    fitModel: () => rig.fitPoints(listCorners(parts), { isAnimated: true }),
    pickComponent: (x, y) => pickPart(parts, rig, x, y, view)?.component,
  };
}
