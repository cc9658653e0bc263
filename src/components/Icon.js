import Ionicons from "@expo/vector-icons/Ionicons";
import { usePalette } from "../utils/usePalette.js";

/** A decorative icon. `color` is a token name. */
export function Icon({ name, size = 22, color = "ink" }) {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}
