import { onnx } from 'onnx-proto';

const FEATURES_NAME = 'features';
/** Two layers of the recognizer's backbone, each with the number of rows that are averaged. */
const SOURCE_LAYERS = [
  { tensorName: 'p2o.Add.231', poolHeight: 3 },
  { tensorName: 'p2o.Add.179', poolHeight: 2 },
];
/** Those layers have two columns for each frame. */
const POOL_WIDTH = 2;
const ROW_AXIS = 2;

/** Adds to PaddleOCR's recognizer an output of shape [1, 480, 4, frame count]. */
export function exposeFeatures(modelBytes: Uint8Array): Uint8Array {
  const { INT, INTS } = onnx.AttributeProto.AttributeType;
  const model = onnx.ModelProto.decode(modelBytes);
  const poolNodes = SOURCE_LAYERS.map(({ tensorName, poolHeight }) => ({
    opType: 'AveragePool',
    input: [tensorName],
    output: [`${tensorName}.pooled`],
    attribute: ['kernel_shape', 'strides'].map(name => ({
      name,
      type: INTS,
      ints: [poolHeight, POOL_WIDTH],
    })),
  }));
  model.graph!.node!.push(...poolNodes, {
    opType: 'Concat',
    input: poolNodes.flatMap(node => node.output),
    output: [FEATURES_NAME],
    attribute: [{ name: 'axis', type: INT, i: ROW_AXIS }],
  });
  model.graph!.output!.push({
    name: FEATURES_NAME,
    type: { tensorType: { elemType: onnx.TensorProto.DataType.FLOAT } },
  });
  return onnx.ModelProto.encode(model).finish();
}
