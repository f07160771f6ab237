/** Gives Jest Metro's `require.context`, with which the router finds the screens. */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(path) {
      if (!path.get("callee").matchesPattern("require.context")) return;
      const folder = path.node.arguments[0].value;
      path.replaceWith(
        template.expression.ast(`
        Object.assign((file) => require("${folder}/" + file), {
          keys: () =>
            require("node:fs")
              .readdirSync(__dirname + "/${folder}", { recursive: true })
              .filter((file) => file.endsWith(".tsx"))
              .map((file) => "./" + file),
        })`),
      );
    },
  },
});
