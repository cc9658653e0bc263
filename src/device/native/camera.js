import { Camera, CameraView } from "expo-camera";
import { File } from "expo-file-system";
import { useImperativeHandle, useRef } from "react";
import { Linking, StyleSheet } from "react-native";

function PhotoView({ ref, onReady }) {
  const cameraRef = useRef(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { uri } = await cameraRef.current.takePictureAsync({ quality: 0.7 });
      const file = new File(uri);
      try {
        return await file.bytes();
      } finally {
        // The camera's copy is unencrypted.
        file.delete();
      }
    },
  }));
  return (
    <CameraView ref={cameraRef} facing="back" flash="auto" onCameraReady={onReady} style={StyleSheet.absoluteFill} />
  );
}

/** @type {import("../interfaces.js").Camera} */
export const camera = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),
  PhotoView,
};
