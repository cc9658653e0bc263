import { StyleSheet, View } from "react-native";

export const { passThroughStyle } = StyleSheet.create({ passThroughStyle: { pointerEvents: "box-none" } });

/** A layout container whose children take touches while its empty space passes them to the view behind. */
export function Overlay({ style, ...props }) {
  return <View style={[passThroughStyle, style]} {...props} />;
}
