import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import {
  Align,
  Edge,
  Errata,
  FlexDirection,
  Gutter,
  Justify,
  loadYoga,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';

// Jest has no fonts, so every character is assumed to be this fraction of the font size wide.
const CHARACTER_WIDTH_RATIO = 0.55;

const LENGTH_PROPERTY = /^(flex(Grow|Shrink|Basis)?|(min|max)?(width|height)|aspectRatio)$/i;
const SPACING_PROPERTY = /^(margin|padding|border)(Top|Right|Bottom|Left|Horizontal|Vertical)?(Width)?$/;
const gutters = { gap: Gutter.All, rowGap: Gutter.Row, columnGap: Gutter.Column };
const enumsByProperty = {
  alignItems: Align,
  alignSelf: Align,
  flexDirection: FlexDirection,
  flexWrap: Wrap,
  justifyContent: Justify,
  overflow: Overflow,
};

const toPascalCase = (name: string) => name.replace(/(?:^|-)(\w)/g, (_, letter) => letter.toUpperCase());

function applyStyleProperty(node, name: string, value) {
  const spacing = SPACING_PROPERTY.exec(name);
  if (spacing) node[`set${toPascalCase(spacing[1])}`](Edge[spacing[2] ?? 'All'], value);
  else if (LENGTH_PROPERTY.test(name)) node[`set${toPascalCase(name)}`](value);
  else if (name in gutters) node.setGap(gutters[name], value);
  else if (name in enumsByProperty)
    node[`set${toPascalCase(name)}`](enumsByProperty[name][toPascalCase(value)]);
  else if (name === 'position') node.setPositionType(PositionType[toPascalCase(value)]);
  else if (toPascalCase(name) in Edge) node.setPosition(Edge[toPascalCase(name)], value);
}

/** Restores the styles that React Native applies and its Jest mocks omit. */
function getStyle({ type, props }, parent) {
  if (type === 'Modal') return StyleSheet.absoluteFill;
  if (type === 'RCTScrollView') {
    const flexDirection = props.horizontal ? 'row' : 'column';
    return [{ flexGrow: 1, flexShrink: 1, flexDirection, overflow: 'scroll' }, props.style];
  }
  if (parent.type === 'RCTScrollView' && type === 'View')
    return [parent.props.horizontal && { flexDirection: 'row' }, parent.props.contentContainerStyle];
  return props.style;
}

const getText = (element) => (typeof element === 'string' ? element : element.children.map(getText).join(''));

const listHostChildren = (element) =>
  element.children.flatMap((child) => (typeof child.type === 'string' ? child : listHostChildren(child)));

/** `maxWidth` is NaN if the width is unconstrained. */
function measureText(element, maxWidth: number) {
  const { style, allowFontScaling = true, maxFontSizeMultiplier = Infinity } = element.props;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  const scale = allowFontScaling ? Math.min(Dimensions.get('window').fontScale, maxFontSizeMultiplier) : 1;
  const textWidth = Math.ceil(getText(element).length * fontSize * scale * CHARACTER_WIDTH_RATIO);
  const width = Number.isNaN(maxWidth) ? textWidth : Math.min(textWidth, maxWidth);
  return { width, height: Math.ceil(textWidth / Math.max(width, 1)) * lineHeight * scale };
}

/** Lays out the rendered tree with Yoga, the phones' layout engine. Returns a lookup of each host element's box. */
export async function computeLayout() {
  const yoga = await loadYoga();
  const config = yoga.Config.create();
  // React Native keeps all of Yoga's deviations from CSS.
  config.setErrata(Errata.All);
  const nodes = new Map();

  function createNode(element, style) {
    const node = yoga.Node.create(config);
    nodes.set(element, node);
    for (const [name, value] of Object.entries(StyleSheet.flatten(style) ?? {}))
      applyStyleProperty(node, name, value);
    if (element.type === 'Text') node.setMeasureFunc((maxWidth) => measureText(element, maxWidth));
    else
      for (const child of listHostChildren(element))
        node.insertChild(createNode(child, getStyle(child, element)), node.getChildCount());
    return node;
  }

  const { width, height } = Dimensions.get('window');
  createNode(screen.UNSAFE_root, { width, height }).calculateLayout(width, height);
  return (element) => nodes.get(element).getComputedLayout();
}
