/** A Babel plugin that compiles `import()` to `require`, because Jest loads CommonJS modules. */
module.exports = function createDynamicImportPlugin({ template }) {
  return {
    visitor: {
      CallExpression(path) {
        if (!path.get('callee').isImport()) return;
        const [specifier] = path.node.arguments;
        path.replaceWith(
          template.expression.ast`Promise.resolve().then(() => require(${specifier}))`,
        );
      },
    },
  };
};
