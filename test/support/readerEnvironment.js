const { TestEnvironment } = require('jest-environment-node');

module.exports = class ReaderEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    // onnxruntime checks its native outputs with `instanceof`, which fails across Jest's realms.
    Object.assign(this.global, { ArrayBuffer, Float32Array, Uint8Array, Uint8ClampedArray });
    // Jest does not transform the TypeScript that worker threads load.
    this.global.process.env.NODE_OPTIONS = '--require tsx/cjs';
  }
};
