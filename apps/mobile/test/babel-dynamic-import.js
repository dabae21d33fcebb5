// Expo's preset leaves import() to Metro, and Jest's CommonJS runtime cannot evaluate it.
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath }) {
      const [specifier] = parentPath.node.arguments
      parentPath.replaceWith(
        template.expression.ast`Promise.resolve().then(() => require(${specifier}))`,
      )
    },
  },
})
