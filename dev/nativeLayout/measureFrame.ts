import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet, type LayoutRectangle, type TextStyle } from 'react-native';
import { Errata, loadYoga, MeasureMode, type Node } from 'yoga-layout/load';

import { applyStyle } from './applyStyle';

type Element = typeof screen.root;

const DEFAULT_FONT_SIZE = 14;
/** An estimate of the mean character width, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.5;

function listHostChildren(element: Element): Element[] {
  return element.children.flatMap((child: Element | string) => {
    if (typeof child === 'string') return [];
    return typeof child.type === 'string' ? [child] : listHostChildren(child);
  });
}

function getText(element: Element | string): string {
  return typeof element === 'string' ? element : element.children.map(getText).join('');
}

function isScrollView(element: Element): boolean {
  return String(element.type) === 'RCTScrollView';
}

/** Adds the styles that Jest's mock of `ScrollView` omits. */
function getStyle(element: Element, parent: Element): TextStyle {
  const getDirection = ({ props }: Element) => (props.horizontal ? 'row' : 'column');
  return StyleSheet.flatten([
    isScrollView(element) && {
      flexDirection: getDirection(element),
      flexGrow: 1,
      flexShrink: 1,
      overflow: 'scroll',
    },
    isScrollView(parent) && [
      { flexDirection: getDirection(parent) },
      parent.props.contentContainerStyle,
    ],
    element.props.style,
  ]);
}

function setTextMeasurement(node: Node, text: string, style: TextStyle): void {
  const { fontSize = DEFAULT_FONT_SIZE, lineHeight = fontSize } = style;
  const textWidth = text.length * fontSize * CHARACTER_WIDTH_RATIO;
  node.setMeasureFunc((maxWidth, widthMode) => {
    const width = widthMode === MeasureMode.Undefined ? textWidth : Math.min(textWidth, maxWidth);
    return { width, height: Math.ceil(textWidth / Math.max(1, width)) * lineHeight };
  });
}

/**
 * Returns the frame of `target` in the window, as computed by Yoga, the layout engine of iOS and
 * Android. Text widths are estimates, and no `onLayout` handler runs.
 */
export async function measureFrame(target: Element): Promise<LayoutRectangle> {
  const yoga = await loadYoga();
  const config = yoga.Config.create();
  // React Native enables every deviation from CSS.
  config.setErrata(Errata.All);
  const nodesByElement = new Map<Element, Node>();

  function appendChildren(parentNode: Node, parent: Element) {
    for (const [index, element] of listHostChildren(parent).entries()) {
      const node = yoga.Node.create(config);
      const style = getStyle(element, parent);
      applyStyle(node, style);
      if (String(element.type) === 'Text') setTextMeasurement(node, getText(element), style);
      else appendChildren(node, element);
      parentNode.insertChild(node, index);
      nodesByElement.set(element, node);
    }
  }

  const rootNode = yoga.Node.create(config);
  appendChildren(rootNode, screen.UNSAFE_root);
  const windowSize = Dimensions.get('window');
  rootNode.calculateLayout(windowSize.width, windowSize.height);

  const targetNode = nodesByElement.get(target);
  if (!targetNode) throw new Error('target must be a rendered host element outside a Text');
  const { width, height } = targetNode.getComputedLayout();
  const frame = { x: 0, y: 0, width, height };
  for (let node: Node | null = targetNode; node; node = node.getParent()) {
    frame.x += node.getComputedLeft();
    frame.y += node.getComputedTop();
  }
  return frame;
}
