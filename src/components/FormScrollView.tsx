import { type ReactElement, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput, View, type ViewProps } from 'react-native';

/** Room for the field's border and its error. */
const INPUT_MARGIN = 40;

/**
 * Scrolls the focused input into view once the keyboard is up, which iOS does not do for a
 * multiline input. `contentProps` go to the view around the children.
 */
export function FormScrollView(contentProps: ViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    function scrollToInput(_left: number, top: number, _width: number, height: number): void {
      const viewport = viewportRef.current;
      // An input that is taller than the viewport keeps its first line in view.
      const offset = Math.min(top + height + INPUT_MARGIN - viewport.height, top);
      if (offset > viewport.offset) scrollViewRef.current?.scrollTo({ y: offset });
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const content = contentRef.current;
      // `measureLayout` reports nothing for the input of a sheet or of another screen.
      if (content) TextInput.State.currentlyFocusedInput()?.measureLayout(content, scrollToInput);
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      scrollEventThrottle={16}
    >
      <View ref={contentRef} collapsable={false} {...contentProps} />
    </ScrollView>
  );
}
