import { useFrame, useThree } from "@react-three/fiber";
import { useEffect } from "react";

// With on-demand rendering, the first frame after an idle period reports the whole period as its duration.
const MAX_FRAME_SECONDS = 0.1;

/** The content of a fiber Canvas that has `frameloop="demand"` and `camera={viewer.rig.camera}`. */
export function ModelScene({ viewer: { model, rig, palette } }) {
  const invalidate = useThree((state) => state.invalidate);
  useEffect(() => rig.subscribe(() => invalidate()), [rig, invalidate]);
  useFrame((state, deltaSeconds) => {
    rig.advanceMotion(Math.min(deltaSeconds, MAX_FRAME_SECONDS));
    model.prepareFrame({
      cameraPosition: rig.camera.position,
      focalLength: rig.getPose().focalLength,
      pixelRatio: state.viewport.dpr,
    });
  });
  return (
    <>
      <color attach="background" args={[palette.stage]} />
      <primitive object={model.root} />
    </>
  );
}
