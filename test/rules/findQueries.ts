import ts from 'typescript';

const RANGE_OPERATORS = ['<', '<=', '>', '>=', '!=', 'not-in'];

function getLiteralText(node) {
  return node && ts.isStringLiteral(node) ? node.text : null;
}

function getCalleeName({ expression }) {
  return ts.isPropertyAccessExpression(expression) ? expression.name.text : expression.getText();
}

/** An admin SDK query is one method chain. A client SDK query is built within one function. */
function getQueryNode(call) {
  if (!ts.isPropertyAccessExpression(call.expression)) {
    return ts.findAncestor(call, ts.isFunctionLike) ?? call.getSourceFile();
  }
  let node = call;
  while (ts.isPropertyAccessExpression(node.parent) && ts.isCallExpression(node.parent.parent)) {
    node = node.parent.parent;
  }
  return node;
}

/**
 * Returns each query in `sourceText` with the fields that it filters or orders by. `order` is null
 * for a field with only an equality filter, and `fieldPath` is null if it is not a literal.
 */
export function findQueries(sourceText) {
  const ordersByQueryNode = new Map();

  function addConstraint(call, order) {
    const queryNode = getQueryNode(call);
    const orders = ordersByQueryNode.get(queryNode) ?? new Map();
    const fieldPath = getLiteralText(call.arguments[0]);
    // A chain is visited from its end, so an orderBy() is seen before its range filter.
    ordersByQueryNode.set(queryNode, orders.set(fieldPath, orders.get(fieldPath) ?? order));
  }

  function visitNode(node) {
    const calleeName = ts.isCallExpression(node) && getCalleeName(node);
    if (calleeName === 'where') {
      addConstraint(
        node,
        RANGE_OPERATORS.includes(getLiteralText(node.arguments[1])) ? 'ASCENDING' : null,
      );
    } else if (calleeName === 'orderBy') {
      addConstraint(
        node,
        getLiteralText(node.arguments[1]) === 'desc' ? 'DESCENDING' : 'ASCENDING',
      );
    }
    ts.forEachChild(node, visitNode);
  }

  visitNode(ts.createSourceFile('source.ts', sourceText, ts.ScriptTarget.Latest, true));
  return [...ordersByQueryNode].map(([queryNode, orders]) => ({
    text: queryNode.getText(),
    fields: [...orders].map(([fieldPath, order]) => ({ fieldPath, order })),
  }));
}
