import { useState } from "react";
import { useStore } from "zustand";
import { controls } from "../device/controls.js";
import { scanner } from "../device/scanner.js";

const SENSOR_STATES = {
  Normal: {},
  "Moving too fast": { trackingState: "excessiveMotion" },
  "Dim light": { ambientIntensity: 100 },
  "Tracking lost": { trackingState: "notAvailable" },
  Interrupted: { isInterrupted: true },
  "Hot phone": { thermalState: "serious" },
  "Critically hot": { thermalState: "critical" },
};

const SWITCH_LABELS = {
  hasLidar: "Has LiDAR",
  isCameraAllowed: "Camera allowed",
  hasMesh: "Scanner yields a mesh",
  canRelocalize: "Finds the previous room",
  isFaceRecognized: "Face ID succeeds",
  isMeshCollapsed: "Mesh suddenly shrinks",
  isDiskFull: "Disk full",
  isKeychainLocked: "Keychain locked",
};

const ERROR_CODES = [
  "deviceTooHot",
  "sceneTooLarge",
  "trackingFailed",
  "sensorFailed",
  "cameraUnauthorized",
  "lowMemory",
  "internalError",
];

function SelectField({ label, options, selectedIndex, onSelect }) {
  return (
    <label className="flex items-center justify-between gap-3 font-semibold">
      {label}
      <select
        className="w-44 rounded-control bg-track p-2 font-normal"
        value={selectedIndex}
        onChange={(event) => onSelect(Number(event.target.value))}
      >
        {options.map((option, index) => (
          <option key={index} value={index}>
            {option}
          </option>
        ))}
      </select>
    </label>
  );
}

function RoomFileField() {
  const [error, setError] = useState(null);

  async function loadFiles(fileList) {
    const findFile = (extension) => [...fileList].find((file) => file.name.toLowerCase().endsWith(extension));
    const [jsonFile, plyFile] = [findFile(".json"), findFile(".ply")];
    if (!jsonFile) return setError("Choose a RoomPlan .json file, and optionally its .ply mesh.");
    try {
      controls
        .getState()
        .addRoom({ name: jsonFile.name, roomJson: await jsonFile.text(), plyBytes: await plyFile?.arrayBuffer() });
      setError(null);
    } catch (loadError) {
      setError(loadError.message);
    }
  }

  return (
    <label className="flex flex-col gap-1 font-semibold">
      Your own room (JSON, optional PLY)
      <input
        className="text-caption font-normal"
        type="file"
        multiple
        accept=".json,.ply"
        onChange={(event) => loadFiles(event.target.files)}
      />
      {error && (
        <span role="alert" className="text-danger-text">
          {error}
        </span>
      )}
    </label>
  );
}

export function DevPanel({ frameNames, frameName, onFrameChange }) {
  const settings = useStore(controls);
  const sensorStates = Object.values(SENSOR_STATES);
  return (
    <aside className="flex max-h-full w-80 flex-col gap-3 overflow-y-auto rounded-panel bg-surface p-5 font-sans text-label text-ink">
      <h2 className="text-heading font-extrabold">Dev panel</h2>
      <SelectField
        label="Device"
        options={frameNames}
        selectedIndex={frameNames.indexOf(frameName)}
        onSelect={(index) => onFrameChange(frameNames[index])}
      />
      <SelectField
        label="Next scan"
        options={settings.rooms.map(({ name, level }) => (level ? `${name} (level ${level})` : name))}
        selectedIndex={settings.roomIndex}
        onSelect={(roomIndex) => controls.setState({ roomIndex })}
      />
      <RoomFileField />
      <SelectField
        label="Sensors"
        options={Object.keys(SENSOR_STATES)}
        selectedIndex={Math.max(0, sensorStates.indexOf(settings.status))}
        onSelect={(index) => controls.setState({ status: sensorStates[index] })}
      />
      <label className="flex flex-col gap-1 font-semibold">
        Sweep stops at {Math.round(settings.sweepLimit * 100)}%
        <input
          type="range"
          min={0.05}
          max={1}
          step={0.05}
          value={settings.sweepLimit}
          onChange={(event) => controls.setState({ sweepLimit: Number(event.target.value) })}
        />
      </label>
      <div className="flex flex-col gap-1">
        {Object.entries(SWITCH_LABELS).map(([key, label]) => (
          <label key={key} className="flex items-center gap-2">
            <input
              type="checkbox"
              checked={settings[key]}
              onChange={(event) => controls.setState({ [key]: event.target.checked })}
            />
            {label}
          </label>
        ))}
      </div>
      <h3 className="font-semibold">Cause a capture error</h3>
      <div className="flex flex-wrap gap-1">
        {ERROR_CODES.map((code) => (
          <button
            key={code}
            className="rounded-control bg-danger-tint px-2 py-1 text-caption text-danger-text"
            onClick={() => scanner.emitError(code)}
          >
            {code}
          </button>
        ))}
      </div>
      <p className="text-caption text-muted">Reload the page to force-close the app.</p>
    </aside>
  );
}
