import { useEffect, useImperativeHandle, useRef } from "react";
import { controls } from "./controls.js";

const PLATE_LINES = ["SAMPLE RATING PLATE", "MODEL  SP-1500", "120 V ~ 60 Hz  12.5 A", "1500 W"];

function drawRatingPlate(canvas) {
  const context = canvas.getContext("2d");
  context.fillStyle = "#d9dce1";
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.strokeRect(20, 20, canvas.width - 40, canvas.height - 40);
  context.fillStyle = "#1c1c1e";
  context.font = "bold 40px monospace";
  PLATE_LINES.forEach((line, index) => context.fillText(line, 56, 100 + index * 76));
}

function PhotoView({ ref, onReady }) {
  const canvasRef = useRef(null);
  useEffect(() => {
    drawRatingPlate(canvasRef.current);
    onReady();
  }, [onReady]);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const blob = await new Promise((resolve) => canvasRef.current.toBlob(resolve, "image/jpeg"));
      return new Uint8Array(await blob.arrayBuffer());
    },
  }));
  return <canvas ref={canvasRef} width={640} height={400} style={{ width: "90%", margin: "auto" }} />;
}

/** @type {import("../../src/device/interfaces.js").Camera} */
export const camera = {
  requestPermission: async () => controls.getState().isCameraAllowed,
  openSettings: () => controls.setState({ isCameraAllowed: true }),
  PhotoView,
};
