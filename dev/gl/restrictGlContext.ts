const UNIMPLEMENTED_METHODS = [
  'getBufferSubData',
  'getFramebufferAttachmentParameter',
  'getRenderbufferParameter',
  'renderbufferStorageMultisample',
  'getTexParameter',
  'getUniform',
  'getVertexAttrib',
  'getVertexAttribOffset',
  'getActiveUniformBlockParameter',
  'compressedTexImage2D',
  'compressedTexSubImage2D',
  'compressedTexImage3D',
  'compressedTexSubImage3D',
  'fenceSync',
  'isSync',
  'deleteSync',
  'clientWaitSync',
  'waitSync',
  'getSyncParameter',
];

const UNIMPLEMENTED_PARAMETERS = [
  'COPY_READ_BUFFER_BINDING',
  'COPY_WRITE_BUFFER_BINDING',
  'DRAW_FRAMEBUFFER_BINDING',
  'READ_FRAMEBUFFER_BINDING',
  'RENDERBUFFER_BINDING',
  'SAMPLER_BINDING',
  'TEXTURE_BINDING_2D',
  'TEXTURE_BINDING_2D_ARRAY',
  'TEXTURE_BINDING_3D',
  'TEXTURE_BINDING_CUBE_MAP',
  'TRANSFORM_FEEDBACK_BINDING',
  'TRANSFORM_FEEDBACK_BUFFER_BINDING',
  'UNIFORM_BUFFER_BINDING',
  'VERTEX_ARRAY_BINDING',
] as const;

/** The index of each method's srcOffset (for readPixels, dstOffset) argument. */
const OFFSET_INDEXES = {
  bufferData: 3,
  bufferSubData: 3,
  readPixels: 7,
  texImage2D: 9,
  texSubImage2D: 9,
  texImage3D: 10,
  texSubImage3D: 11,
};

const UPLOAD_METHODS = ['texImage2D', 'texSubImage2D', 'texImage3D', 'texSubImage3D'] as const;

/** Calls `listener` with the arguments and before the body of each call of `methodName`. */
export function observeCalls(
  gl: WebGL2RenderingContext,
  methodName: string,
  listener: (args: unknown[]) => void,
): void {
  const method = Reflect.get(gl, methodName);
  Reflect.set(gl, methodName, (...args: unknown[]) => {
    listener(args);
    return method.apply(gl, args);
  });
}

/** Makes each call throw that expo-gl rejects, ignores or answers by corrupting memory. */
export function restrictGlContext(gl: WebGL2RenderingContext): void {
  function rejectCalls(
    methodName: string,
    reason: string,
    isRejected: (args: unknown[]) => boolean,
  ): void {
    observeCalls(gl, methodName, (args) => {
      if (isRejected(args)) throw new Error(`expo-gl ${methodName} ${reason}`);
    });
  }

  for (const methodName of UNIMPLEMENTED_METHODS) {
    rejectCalls(methodName, 'is not implemented', () => true);
  }
  for (const name of UNIMPLEMENTED_PARAMETERS) {
    rejectCalls('getParameter', `does not support ${name}`, ([pname]) => pname === gl[name]);
  }
  for (const [methodName, offsetIndex] of Object.entries(OFFSET_INDEXES)) {
    rejectCalls(methodName, 'ignores the offset and length; pass a subarray', (args) =>
      args.slice(offsetIndex).some(Boolean),
    );
  }

  const storageParameters: unknown[] = [gl.UNPACK_ALIGNMENT, gl.UNPACK_FLIP_Y_WEBGL];
  rejectCalls(
    'pixelStorei',
    'honors only UNPACK_ALIGNMENT and UNPACK_FLIP_Y_WEBGL',
    ([pname, value]) => Boolean(value) && !storageParameters.includes(pname),
  );

  const flippableFormats: unknown[] = [gl.RGBA, gl.RGB, gl.LUMINANCE, gl.LUMINANCE_ALPHA, gl.ALPHA];
  for (const methodName of UPLOAD_METHODS) {
    const pixelsIndex = OFFSET_INDEXES[methodName] - 1;
    rejectCalls(
      methodName,
      'corrupts memory when it flips a RED, RG or integer format',
      (args) =>
        gl.getParameter(gl.UNPACK_FLIP_Y_WEBGL) &&
        !flippableFormats.includes(args[pixelsIndex - 2]),
    );
    if (methodName.startsWith('texSubImage')) {
      rejectCalls(methodName, 'corrupts memory with null pixels', (args) => !args[pixelsIndex]);
    }
  }

  rejectCalls(
    'readPixels',
    'is safe only with format RGBA and type UNSIGNED_BYTE',
    (args) => args[4] !== gl.RGBA || args[5] !== gl.UNSIGNED_BYTE,
  );
}
