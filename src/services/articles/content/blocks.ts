import {
  createElement,
  createText,
  hasContent,
  type HastElement,
  type HastNode,
  isBlock,
  listElements,
} from "./nodes";

/** Returns `nodes` with each run of inline nodes wrapped in a paragraph, or dropped if blank. */
export function groupIntoBlocks(nodes: HastNode[]): HastElement[] {
  const blocks: HastElement[] = [];
  let run: HastNode[] = [];

  function endRun(nextBlock?: HastElement): void {
    if (run.some(hasContent)) {
      blocks.push(createElement("p", trimInlineNodes(run)));
    } else if (nextBlock) {
      // An empty anchor marks the position of the block after it.
      nextBlock.properties.id ??= listElements(run).find(({ properties }) => properties.id)
        ?.properties.id;
    }
    run = [];
  }

  for (const node of nodes) {
    if (node.type === "element" && isBlock(node)) {
      endRun(node);
      blocks.push(node);
    } else {
      run.push(node);
    }
  }
  endRun();
  return blocks;
}

/** Returns the children of a list item, cell or caption, which need no paragraph around one line. */
export function groupCompactly(nodes: HastNode[]): HastNode[] {
  return nodes.some(isBlock) ? groupIntoBlocks(nodes) : trimInlineNodes(nodes);
}

/** Applies the inline element that `wrap` creates to `nodes`, or inside each block among them. */
export function wrapInlineNodes(
  nodes: HastNode[],
  wrap: (nodes: HastNode[]) => HastNode,
): HastNode[] {
  if (!nodes.some(isBlock)) return nodes.some(hasContent) ? [wrap(nodes)] : nodes;
  return groupIntoBlocks(nodes).map((block) => ({
    ...block,
    children: wrapInlineNodes(block.children, wrap),
  }));
}

function trimInlineNodes(nodes: HastNode[]): HastNode[] {
  const isKept = (node: HastNode) =>
    node.type === "element" ? node.tagName !== "br" : hasContent(node);
  const trimmed = nodes.slice(nodes.findIndex(isKept), nodes.findLastIndex(isKept) + 1);
  return trimmed.map((node, index) => {
    if (node.type !== "text") return node;
    const value = index === 0 ? node.value.trimStart() : node.value;
    return createText(index === trimmed.length - 1 ? value.trimEnd() : value);
  });
}
