import { Canvas } from "@react-three/fiber";
import { useEffect, useEffectEvent, useRef } from "react";
import { useProjectedLabels } from "../../scene/labels.js";
import { ModelScene } from "../../scene/ModelScene.jsx";
import { Pill } from "../components/controls.jsx";
import { attachPointerInput } from "./pointerInput.js";

const INSETS = { left: 24, top: 24, right: 24, bottom: 48 };

function ModelLabels({ labels, rig }) {
  return useProjectedLabels(labels, rig).map(({ id, text, tone, x, y }) => (
    <Pill
      key={id}
      tone={tone}
      className="absolute -translate-x-1/2 -translate-y-1/2 py-0.5"
      style={{ left: x, top: y }}
    >
      {text}
    </Pill>
  ));
}

export function ModelCanvas({ viewer, labels, isPlan, onViewportChange, onClick }) {
  const { rig } = viewer;
  const containerRef = useRef(null);
  const handleClick = useEffectEvent(onClick);
  useEffect(
    () => attachPointerInput(containerRef.current, rig, { isPlan, onClick: (x, y) => handleClick(x, y) }),
    [rig, isPlan],
  );
  useEffect(() => {
    const observer = new ResizeObserver(([{ contentRect }]) =>
      onViewportChange({ width: contentRect.width, height: contentRect.height, insets: INSETS }),
    );
    observer.observe(containerRef.current);
    return () => observer.disconnect();
  }, [onViewportChange]);

  return (
    <div
      ref={containerRef}
      role="img"
      tabIndex={0}
      aria-label="3D model. Drag to orbit, scroll to zoom, and click a component for its data."
      className="absolute inset-0 cursor-grab touch-none select-none active:cursor-grabbing"
    >
      <div className="pointer-events-none h-full">
        <Canvas flat frameloop="demand" camera={rig.camera} style={{ pointerEvents: "none" }}>
          <ModelScene viewer={viewer} />
        </Canvas>
        <ModelLabels labels={labels} rig={rig} />
      </div>
    </div>
  );
}
