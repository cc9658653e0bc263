import { createContext, useContext, useRef } from "react";
import { ScrollView, View } from "react-native";

const FIELD_MARGIN = 12;

const FocusContext = createContext(() => {});

/** Returns a function that tells the enclosing FormScrollView which field has focus, or null for none. */
export const useFocusReporter = () => useContext(FocusContext);

/** A scroll view that keeps the focused field, with its label and error, visible when the keyboard shrinks it. */
export function FormScrollView({ className, children, ...props }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const metrics = useRef({ height: 0, offset: 0, focusedField: null });

  function revealFocusedField() {
    metrics.current.focusedField?.measureLayout(contentRef.current, (left, top, width, fieldHeight) => {
      const { height, offset } = metrics.current;
      const y = Math.min(top - FIELD_MARGIN, Math.max(offset, top + fieldHeight + FIELD_MARGIN - height));
      if (y !== offset) scrollRef.current?.scrollTo({ y: Math.max(0, y) });
    });
  }

  function updateMetrics(changes) {
    Object.assign(metrics.current, changes);
    revealFocusedField();
  }

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
      scrollEventThrottle={50}
      onScroll={(event) => (metrics.current.offset = event.nativeEvent.contentOffset.y)}
      onLayout={(event) => updateMetrics({ height: event.nativeEvent.layout.height })}
      onContentSizeChange={revealFocusedField}
      {...props}
    >
      <View ref={contentRef} collapsable={false} className={className}>
        <FocusContext value={(focusedField) => updateMetrics({ focusedField })}>{children}</FocusContext>
      </View>
    </ScrollView>
  );
}
