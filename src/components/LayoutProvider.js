import { createContext, useContext, useState } from "react";
import { Dimensions, View } from "react-native";

const TABLET_MIN_WIDTH = 700;

const LayoutContext = createContext(null);
const toLayout = ({ width, height }) => ({ width, height, isTablet: width >= TABLET_MIN_WIDTH });

/** Provides the size of the app's root view. */
export function LayoutProvider({ children }) {
  const [layout, setLayout] = useState(() => toLayout(Dimensions.get("window")));
  return (
    <View
      className="flex-1 overflow-hidden bg-canvas"
      onLayout={(event) => setLayout(toLayout(event.nativeEvent.layout))}
    >
      <LayoutContext value={layout}>{children}</LayoutContext>
    </View>
  );
}

export const useLayout = () => useContext(LayoutContext);
