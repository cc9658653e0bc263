import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useState } from "react";
import { isUpright } from "../domain/geometry/shapes.js";
import { createCameraRig, LEVEL_DIRECTION, PERSPECTIVE_DIRECTION, PLAN_DIRECTION } from "./cameraRig.js";
import { layOutAreas } from "./layout.js";
import { createModel } from "./model.js";
import { pickPart } from "./pick.js";

function getInitialDirection(areas, view) {
  if (view.isPlan) return PLAN_DIRECTION;
  const isOneLevelOfRooms = areas.length > 1 && areas.every((area) => area.level === areas[0].level);
  return isOneLevelOfRooms ? LEVEL_DIRECTION : PERSPECTIVE_DIRECTION;
}

function getFacingDirection({ component, normal }) {
  if (!isUpright(component.shape)) return { polar: normal.y > 0 ? 0.6 : 2.45 };
  if (component.shape.depthM > 0) return { polar: PERSPECTIVE_DIRECTION.polar };
  return { azimuth: Math.atan2(normal.x, normal.z) + 0.3, polar: 1.1 };
}

/** Loads the area's observed mesh into the model. Returns null until then, and a new `{ hasFailed }` after each load. */
function useObservedMesh(model, areaId, loadMesh) {
  const loadAreaMesh = useEffectEvent(loadMesh);
  const [status, setStatus] = useState(null);
  useEffect(() => {
    let isCurrent = true;
    const applyChunks = (chunks) => {
      if (!isCurrent) return;
      model.setObservedChunks(chunks);
      setStatus({ hasFailed: !chunks });
    };
    if (areaId) loadAreaMesh(areaId).then(applyChunks, () => applyChunks(null));
    return () => {
      isCurrent = false;
      model.setObservedChunks(null);
      setStatus(null);
    };
  }, [model, areaId]);
  return status;
}

/**
 * The viewer's state and behaviour, without its Canvas and input.
 * @param {import("./views.js").View} options.view
 * @param {{ componentId: string, shouldTurn?: boolean } | null} options.selection
 * @param {{ width: number, height: number, insets: object } | null} options.viewport null until it is measured.
 * @param {(areaId: string) => Promise<object[]>} options.loadMesh Called for the focused area: the one last selected in.
 * @param {unknown} [options.fitKey] The model is fitted again whenever this changes.
 */
export function useModelViewer({ areas, view, selection, viewport, palette, loadMesh, fitKey }) {
  const [model] = useState(createModel);
  const [rig] = useState(createCameraRig);

  const placedAreas = useMemo(() => layOutAreas(areas), [areas]);
  const parts = useMemo(() => placedAreas.flatMap((placed) => placed.parts), [placedAreas]);
  const selectedPart = parts.find((part) => part.component.id === selection?.componentId);

  const [lastSelectedAreaId, setLastSelectedAreaId] = useState(null);
  const selectedAreaId = selectedPart?.component.areaId;
  if (selectedAreaId && selectedAreaId !== lastSelectedAreaId) setLastSelectedAreaId(selectedAreaId);
  const focusedArea = areas.find((area) => area.id === lastSelectedAreaId) ?? placedAreas[0]?.area ?? areas[0];
  const focusedAreaId = areas.length === 1 || view.mesh === "observed" ? focusedArea?.id : undefined;
  const meshLoad = useObservedMesh(model, focusedAreaId, loadMesh);

  useEffect(() => model.disposeModel, [model]);
  useLayoutEffect(() => model.setAreas(placedAreas, focusedAreaId), [model, placedAreas, focusedAreaId]);
  useLayoutEffect(() => {
    model.setSelectedPart(selectedPart);
    model.applyView(view, palette);
    rig.requestFrame();
  }, [model, rig, placedAreas, selectedPart, view, palette, focusedAreaId, meshLoad]);
  useLayoutEffect(() => {
    if (viewport) rig.setViewport(viewport);
  }, [rig, viewport]);

  const listCorners = (subjects) =>
    subjects.length > 0 ? subjects.flatMap((part) => part.corners) : model.getObservedCorners();

  const resetCamera = useEffectEvent(() =>
    rig.fitPoints(listCorners(parts), { direction: getInitialDirection(areas, view) }),
  );
  const contentKey = parts.length > 0 ? areas.map((area) => area.id).join() : meshLoad;
  useLayoutEffect(() => resetCamera(), [contentKey, view.isPlan, viewport?.width, viewport?.height]);

  const fitModel = () => rig.fitPoints(listCorners(parts), { isAnimated: true });
  const refitModel = useEffectEvent(() => rig.fitPoints(listCorners(parts)));
  useLayoutEffect(() => refitModel(), [fitKey]);

  const revealSelection = useEffectEvent(() => {
    if (!selectedPart || !viewport) return;
    rig.revealPoints(selectedPart.corners, {
      direction: selection.shouldTurn && !view.isPlan ? getFacingDirection(selectedPart) : undefined,
      contextPoints: listCorners(parts.filter((part) => part.component.areaId === selectedAreaId)),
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
    focusedArea,
    isMeshUnavailable: meshLoad?.hasFailed ?? false,
    fitModel,
    pickComponent: (x, y) => pickPart(parts, rig, x, y, view)?.component,
  };
}
