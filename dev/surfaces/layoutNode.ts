export type LayoutModifier = { $type: string } & Record<string, unknown>;

/** A view of the tree that expo-widgets' Swift code receives from a layout. */
export type LayoutNode = {
  /** The native view name, such as "TextView" or "HStackView". */
  type: string;
  props: { modifiers?: LayoutModifier[]; children?: unknown } & Record<
    string,
    unknown
  >;
};

function isLayoutNode(value: unknown): value is LayoutNode {
  return typeof value === "object" && value !== null && "type" in value;
}

/** As in DynamicView.swift, a child that is not a view is dropped. */
export function getChildNodes(node: LayoutNode): LayoutNode[] {
  return [node.props.children].flat(Infinity).filter(isLayoutNode);
}

/** `root` and its descendants, in document order. */
export function listNodes(root: LayoutNode): LayoutNode[] {
  return [root, ...getChildNodes(root).flatMap(listNodes)];
}

/** The literal texts under `root`. Timers and clock times have none. */
export function listTexts(root: LayoutNode): string[] {
  return listNodes(root).flatMap(({ props }) => {
    const text = props.text ?? props.title;
    return typeof text === "string" ? [text] : [];
  });
}

/** The modifiers named `modifierType` on `root` and its descendants. */
export function listModifiers(
  root: LayoutNode,
  modifierType: string,
): LayoutModifier[] {
  return listNodes(root)
    .flatMap(({ props }) => props.modifiers ?? [])
    .filter(({ $type }) => $type === modifierType);
}
