/**
 * Everything that the app takes from its host. The entry point builds it and passes it to createApp.
 * @typedef {object} Device
 * @property {string} apiUrl
 * @property {() => string} createId
 * @property {Scanner} scanner
 * @property {import("react").ComponentType<{ meshColor: string }>} ScannerView
 * @property {Camera} camera
 * @property {Files} files
 * @property {Keychain} keychain
 * @property {Cipher} cipher
 * @property {{ getItem: Function, setItem: Function, removeItem: Function }} cache Unencrypted and rebuildable.
 * @property {{ subscribe: (listener: (isOnline: boolean) => void) => () => void }} network A hint only.
 * @property {{ isAvailable: () => Promise<boolean>, authenticate: () => Promise<boolean> }} appLock
 *
 * @typedef {object} Scanner
 * @property {() => "supported" | "noLidar" | "notLinked"} getSupport
 * @property {(listeners: { onStatus: (status: ScannerStatus) => void, onError: (code: string) => void }) => () => void}
 *   subscribe
 * @property {(useWorldMap: boolean) => Promise<void>} startSession Starts tracking and clears the previous scan.
 * @property {() => Promise<void>} startCapture Starts room detection.
 * @property {() => Promise<void>} enableMesh
 * @property {(isPaused: boolean) => Promise<void>} setPaused
 * @property {(maxChunkCount: number) => Promise<import("../../domain/scan/capture.js").ScanChanges & { hasMore: boolean
 *   }>} takeChanges
 * @property {() => Promise<boolean>} saveWorldMap Keeps the map in memory for the next startSession.
 * @property {() => Promise<void>} finishCapture The final room and mesh are then available from takeChanges.
 * @property {() => Promise<void>} stopSession
 *
 * @typedef {object} ScannerStatus
 * @property {"normal" | "initializing" | "relocalizing" | "excessiveMotion" | "insufficientFeatures" | "notAvailable"}
 *   trackingState
 * @property {string} instruction RoomPlan's coaching instruction.
 * @property {"nominal" | "fair" | "serious" | "critical"} thermalState
 * @property {boolean} isInterrupted
 * @property {boolean} isMeshEnabled
 * @property {number} [frameTimestamp] In seconds.
 * @property {number} [ambientIntensity]
 * @property {number[]} [cameraTransform]
 *
 * @typedef {object} Camera
 * @property {() => Promise<boolean>} requestPermission
 * @property {() => void} openSettings
 * @property {import("react").ComponentType<{ onReady: () => void }>} PhotoView Its ref has `takePhoto()`, which
 *   resolves to JPEG bytes.
 *
 * @typedef {object} Files Paths are relative to the app's document directory.
 * @property {(directoryPath: string) => Promise<string[]>} listNames Empty for a missing directory.
 * @property {(path: string) => Promise<Uint8Array>} readBytes
 * @property {(path: string, bytes: Uint8Array) => Promise<void>} writeBytes Not atomic.
 * @property {(path: string) => Promise<number | null>} getSize null for a missing file.
 * @property {(path: string) => Promise<void>} deleteFile
 * @property {(directoryPath: string) => Promise<void>} deleteDirectory
 * @property {(path: string, url: string, options: { headers: object, signal: AbortSignal, onProgress: (sentBytes:
 *   number) => void }) => Promise<{ status: number, body: string }>} uploadFile
 *
 * @typedef {object} Keychain Every call throws while the device is locked.
 * @property {(name: string) => Promise<string | null>} getItem
 * @property {(name: string, value: string) => Promise<void>} setItem
 * @property {(name: string) => Promise<void>} removeItem
 *
 * @typedef {object} Cipher AES-256-GCM with hexadecimal keys.
 * @property {() => Promise<string>} generateKey
 * @property {(bytes: Uint8Array, key: string) => Promise<Uint8Array>} sealBytes
 * @property {(bytes: Uint8Array, key: string) => Promise<Uint8Array>} unsealBytes
 * @property {(bytes: Uint8Array) => Promise<string>} computeSha256
 */

export {};
