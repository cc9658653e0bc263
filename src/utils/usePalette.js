import { useColorScheme } from "react-native";
import { PALETTES } from "../../theme/tokens.js";

/** The colour tokens for props that take a value instead of a class name. */
export const usePalette = () => (useColorScheme() === "dark" ? PALETTES.dark : PALETTES.light);
