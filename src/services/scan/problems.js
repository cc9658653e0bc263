const PROBLEMS = {
  deviceTooHot: { title: "The phone is too hot", advice: "Let it cool down before you scan again." },
  sceneTooLarge: { title: "This area is too large for one scan", advice: "Scan the rest as another area." },
  meshLimit: { title: "The scan reached the 128 MiB limit", advice: "Scan the rest as another area." },
  lowMemory: { title: "The phone is low on memory", advice: "Close other apps, then scan the rest as another area." },
  trackingFailed: { title: "Tracking failed", advice: "Turn on the lights and move slowly when you scan again." },
  sensorFailed: { title: "The camera stopped", advice: "Close other apps that use the camera before you scan again." },
  cameraUnauthorized: { title: "Camera access was turned off", advice: "Allow it in Settings before you scan again." },
  noMesh: {
    title: "The LiDAR sent no mesh",
    advice: "An area can't be uploaded without one. Wipe the sensor and scan again.",
  },
  internalError: { title: "The scanner stopped", advice: "If it happens again, restart the app." },
};

export const PROBLEM_CODES = Object.keys(PROBLEMS);

export const getProblem = (code) => PROBLEMS[code] ?? PROBLEMS.internalError;
