import { launchApp } from './support/app';
import { expect, test } from './support/test';

const UNSUPPORTED_CALLS = [
  'gl.fenceSync(gl.SYNC_GPU_COMMANDS_COMPLETE, 0)',
  'gl.getParameter(gl.FRAMEBUFFER_BINDING)',
  'gl.bufferSubData(gl.ARRAY_BUFFER, 0, new Uint8Array(8), 4)',
  'gl.pixelStorei(gl.UNPACK_ROW_LENGTH, 16)',
  'gl.texSubImage2D(gl.TEXTURE_2D, 0, 0, 0, 1, 1, gl.RGBA, gl.UNSIGNED_BYTE, null)',
  'gl.readPixels(0, 0, 1, 1, gl.RED, gl.UNSIGNED_BYTE, new Uint8Array(4))',
  `gl.pixelStorei(gl.UNPACK_FLIP_Y_WEBGL, true);
   gl.texImage2D(gl.TEXTURE_2D, 0, gl.R8, 1, 1, 0, gl.RED, gl.UNSIGNED_BYTE, new Uint8Array(4))`,
];

test('the preview rejects the WebGL calls that fail on expo-gl', async ({ page }) => {
  await launchApp(page);
  for (const call of UNSUPPORTED_CALLS) {
    const script = `{ const gl = document.createElement('canvas').getContext('webgl2'); ${call} }`;
    await expect(page.evaluate(script), call).rejects.toThrow('expo-gl');
  }
});
