module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  plugins: [require.resolve('./plugins/babelRemoveCodecNodeBranches')],
};
