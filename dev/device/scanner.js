import { Canvas, useThree } from "@react-three/fiber";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { DoubleSide } from "three";
import { createStandInScanner } from "../scanner/standInScanner.js";
import { controls } from "./controls.js";

function getSettings() {
  const settings = controls.getState();
  return { ...settings, room: settings.rooms[settings.roomIndex] };
}

const selectNextRoom = () =>
  controls.setState(({ rooms, roomIndex }) => ({ roomIndex: (roomIndex + 1) % rooms.length }));

export const scanner = createStandInScanner(getSettings, selectNextRoom);

function ChunkMesh({ chunk, children }) {
  return (
    <mesh position={chunk.transform.slice(12, 15)}>
      <bufferGeometry>
        <bufferAttribute attach="attributes-position" args={[chunk.vertices, 3]} />
        <bufferAttribute attach="index" args={[chunk.indices, 1]} />
      </bufferGeometry>
      {children}
    </mesh>
  );
}

function ReplayScene({ meshColor }) {
  const { camera, invalidate } = useThree();
  const [chunks, setChunks] = useState([]);
  const [visibleChunkCount, setVisibleChunkCount] = useState(0);

  useEffect(() => {
    let previousPose;
    function followCamera({ cameraTransform }) {
      const replay = scanner.getReplay();
      setChunks(replay.chunks);
      setVisibleChunkCount(replay.visibleChunkCount);
      if (String(cameraTransform) === previousPose) return;
      previousPose = String(cameraTransform);
      camera.matrix.fromArray(cameraTransform).decompose(camera.position, camera.quaternion, camera.scale);
      invalidate();
    }
    return scanner.subscribe({ onStatus: followCamera, onError: () => {} });
  }, [camera, invalidate]);

  return chunks.map((chunk, index) => (
    <group key={chunk.id}>
      <ChunkMesh chunk={chunk}>
        <meshLambertMaterial color="#8a857c" flatShading side={DoubleSide} polygonOffset polygonOffsetFactor={2} />
      </ChunkMesh>
      {index < visibleChunkCount && (
        <ChunkMesh chunk={chunk}>
          <meshBasicMaterial color={meshColor} wireframe />
        </ChunkMesh>
      )}
    </group>
  ));
}

/** Stands in for the camera picture: the replayed room in grey, under the mesh captured so far. */
export function ScannerView({ style, meshColor }) {
  return (
    <View style={style} aria-hidden>
      <Canvas flat frameloop="demand" dpr={1} camera={{ fov: 85 }}>
        <hemisphereLight args={["#ffffff", "#cccccc", 2.2]} />
        <directionalLight position={[3, 1, 2]} intensity={1.2} />
        <ReplayScene meshColor={meshColor} />
      </Canvas>
    </View>
  );
}
