import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

export function ListCell({ index, onLayout, style, ...props }: ViewProps & { index: number }): ReactElement {
  // A browser reports a size late, and FlashList throws if the row has gone or moved by then.
  const currentOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => (currentOnLayout.current = undefined);
  }, [onLayout]);

  // Rows are recycled out of document order. With the rule in index.html, Tab still follows the screen.
  const inOrder = { readingOrder: String(index + 1) } as ViewStyle;
  return <View {...props} style={[style, inOrder]} onLayout={(event) => currentOnLayout.current?.(event)} />;
}
