import type { FlexStyle } from 'react-native';
import {
  Align,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
  type Node,
} from 'yoga-layout/load';

type Length = number | `${number}%` | undefined;

const ALIGNMENTS = {
  auto: Align.Auto,
  baseline: Align.Baseline,
  center: Align.Center,
  'flex-end': Align.FlexEnd,
  'flex-start': Align.FlexStart,
  stretch: Align.Stretch,
};

const JUSTIFICATIONS = {
  center: Justify.Center,
  'flex-end': Justify.FlexEnd,
  'flex-start': Justify.FlexStart,
  'space-around': Justify.SpaceAround,
  'space-between': Justify.SpaceBetween,
  'space-evenly': Justify.SpaceEvenly,
};

const DIRECTIONS = {
  column: FlexDirection.Column,
  'column-reverse': FlexDirection.ColumnReverse,
  row: FlexDirection.Row,
  'row-reverse': FlexDirection.RowReverse,
};

/** By the suffix of the style key, as in `marginTop`. */
const EDGES = {
  '': Edge.All,
  Horizontal: Edge.Horizontal,
  Vertical: Edge.Vertical,
  Top: Edge.Top,
  Right: Edge.Right,
  Bottom: Edge.Bottom,
  Left: Edge.Left,
};

/** Copies the layout properties of `style` to `node`. */
export function applyStyle(node: Node, style: FlexStyle): void {
  function getLength(key: string): Length {
    const value = style[key as keyof FlexStyle];
    return value === 'auto' || value === null ? undefined : (value as Length);
  }

  node.setFlex(style.flex);
  node.setFlexGrow(style.flexGrow);
  node.setFlexShrink(style.flexShrink);
  node.setFlexBasis(getLength('flexBasis') ?? 'auto');
  node.setFlexDirection(DIRECTIONS[style.flexDirection ?? 'column']);
  node.setAlignItems(ALIGNMENTS[style.alignItems ?? 'stretch']);
  node.setAlignSelf(ALIGNMENTS[style.alignSelf ?? 'auto']);
  node.setJustifyContent(JUSTIFICATIONS[style.justifyContent ?? 'flex-start']);
  node.setWidth(getLength('width') ?? 'auto');
  node.setHeight(getLength('height') ?? 'auto');
  node.setMinWidth(getLength('minWidth'));
  node.setMinHeight(getLength('minHeight'));
  node.setMaxWidth(getLength('maxWidth'));
  node.setMaxHeight(getLength('maxHeight'));
  node.setGap(Gutter.Row, getLength('rowGap') ?? getLength('gap'));
  node.setGap(Gutter.Column, getLength('columnGap') ?? getLength('gap'));
  if (style.flexWrap === 'wrap') node.setFlexWrap(Wrap.Wrap);
  if (style.overflow === 'scroll') node.setOverflow(Overflow.Scroll);
  if (style.position === 'absolute') node.setPositionType(PositionType.Absolute);
  for (const [suffix, edge] of Object.entries(EDGES)) {
    node.setMargin(edge, getLength(`margin${suffix}`));
    node.setPadding(edge, getLength(`padding${suffix}`));
    node.setBorder(edge, getLength(`border${suffix}Width`) as number | undefined);
    node.setPosition(edge, getLength(suffix.toLowerCase() || 'inset'));
  }
}
