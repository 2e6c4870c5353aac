import vm from 'node:vm';

import * as modifiers from '@expo/ui/swift-ui/modifiers';

/** The @expo/ui views that the layouts use, all of which expo-widgets can draw. */
const VIEW_NAMES = ['Circle', 'HStack', 'Image', 'Spacer', 'Text', 'VStack'];

interface LayoutNode {
  type: string;
  props: { children?: unknown; modifiers?: unknown[] };
}

function isLayoutNode(child: unknown): child is LayoutNode {
  return typeof child === 'object' && child !== null && 'type' in child;
}

function createNode(type: string, props: LayoutNode['props']): LayoutNode {
  return { type, props };
}

export const EXTENSION_GLOBALS = {
  ...Object.fromEntries(VIEW_NAMES.map((name) => [name, name])),
  ...modifiers,
  _jsx: createNode,
  _jsxs: createNode,
};

/** Runs the compiled `layoutSource` as the widget extension does: in its own context, on serialized `content`. */
export function evaluateLayout(layoutSource: string, content: object, environment = {}) {
  const layout = vm.runInNewContext(`(${layoutSource})`, { ...EXTENSION_GLOBALS });
  return layout(JSON.parse(JSON.stringify(content)), environment);
}

export function listNodes(node: LayoutNode): LayoutNode[] {
  const children = [node.props.children].flat(Infinity).filter(isLayoutNode);
  return [node, ...children.flatMap(listNodes)];
}

export function getText(node: LayoutNode) {
  const textNodes = listNodes(node).filter(({ type, props }) => type === 'Text' && props.children);
  return textNodes.map(({ props }) => props.children).join(' ');
}

export function listModifiers(node: LayoutNode) {
  return listNodes(node).flatMap(({ props }) => props.modifiers ?? []);
}
