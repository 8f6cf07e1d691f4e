import { useEffect, useRef } from "react";
import { Keyboard, ScrollView, TextInput } from "react-native";

// Leaves room for the error or hint under the field.
const FIELD_MARGIN = 36;

/** A scroll view that brings its focused field above the keyboard, as iOS does not for multiline ones. */
export function ScrollArea(scrollProps) {
  const scrollRef = useRef(null);
  const heightRef = useRef(0);

  useEffect(() => {
    function scrollToField(_left, top, _width, height) {
      scrollRef.current?.scrollTo({
        y: Math.max(0, top + height + FIELD_MARGIN - heightRef.current)
      });
    }
    // For a field outside this view, `measureLayout` fails and nothing scrolls.
    const subscription = Keyboard.addListener("keyboardDidShow", () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        scrollRef.current.getInnerViewRef(),
        scrollToField
      )
    );
    return () => subscription.remove();
  }, []);

  function recordHeight(event) {
    heightRef.current = event.nativeEvent.layout.height;
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={recordHeight}
      {...scrollProps}
    />
  );
}
