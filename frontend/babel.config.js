// Jest cannot run `import()`, which loads the screens.
const importAsRequire = ({ template }) => ({
  visitor: {
    Import({ parentPath }) {
      const [name] = parentPath.node.arguments;
      parentPath.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${name}))`);
    },
  },
});

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Paper's plugin imports only the components that are used.
  plugins: ['react-native-paper/babel', ...(api.env('test') ? [importAsRequire] : [])],
});
