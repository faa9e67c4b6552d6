/**
 * The Cornerstone codecs are Emscripten builds that require "fs" and "path" inside
 * `if (ENVIRONMENT_IS_NODE)`. That branch never runs in the app, but Metro resolves every require
 * call and fails on Node built-ins for iOS and Android. This Babel plugin empties the branch.
 */
module.exports = ({ types }) => ({
  name: 'remove-codec-node-branches',
  visitor: {
    IfStatement(path, { filename }) {
      const isNodeBranch = types.isIdentifier(path.node.test, { name: 'ENVIRONMENT_IS_NODE' });
      if (isNodeBranch && filename.includes('@cornerstonejs')) {
        path.get('consequent').replaceWith(types.blockStatement([]));
      }
    },
  },
});
