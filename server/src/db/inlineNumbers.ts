import { OperationNodeTransformer, type KyselyPlugin, type ValueNode } from 'kysely';

class NumberInliner extends OperationNodeTransformer {
  protected override transformValue(node: ValueNode): ValueNode {
    return typeof node.value === 'number' ? { ...node, immediate: true } : node;
  }
}

/** Writes a query's numbers into its SQL, instead of binding them as parameters. */
export const inlineNumbersPlugin: KyselyPlugin = {
  transformQuery: ({ node }) => new NumberInliner().transformNode(node),
  transformResult: async ({ result }) => result,
};
