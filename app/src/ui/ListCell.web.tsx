import type { ComponentProps, ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

/** index.html gives the parent of such an element a `reading-flow`. */
const MARKER_PROPS = { dataSet: { listCell: true } };

/**
 * Recycled cells are out of order in the document. `reading-order` makes the Tab key and screen
 * readers follow `index` instead, in the browsers that support it.
 */
export function ListCell({
  index,
  style,
  ...props
}: ComponentProps<typeof View> & { index: number }): ReactElement {
  const orderStyle = { readingOrder: String(index) } as ViewStyle;
  return <View style={[style, orderStyle]} {...MARKER_PROPS} {...props} />;
}
