const { TestEnvironment } = require('jest-environment-node');

/** onnxruntime checks its native outputs with `instanceof`, which fails across Jest's realms. */
module.exports = class HostArraysEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    Object.assign(this.global, { ArrayBuffer, Float32Array, Uint8Array, Uint8ClampedArray });
  }
};
