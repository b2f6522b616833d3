/** Babel plugin that gives Jest Metro's `require.context`, through expo-router's own ponyfill. */
module.exports = function createRequireContextPlugin({ template }) {
  return {
    visitor: {
      CallExpression(call) {
        if (!call.get('callee').matchesPattern('require.context')) return;
        const [directory, ...options] = call.node.arguments;
        call.replaceWith(template.expression.ast`
          require('expo-router/internal/testing').requireContext(
            require('node:path').resolve(__dirname, ${directory}),
            ${options}
          )`);
      },
    },
  };
};
