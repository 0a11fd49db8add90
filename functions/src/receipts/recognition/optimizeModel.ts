import { onnx } from 'onnx-proto';

/** A multiplication by a scalar constant, then the addition of one. */
const AFFINE_OPERATORS = ['Mul', 'Add'];
/** x × clip(x + 3, 0, 6) / 6. */
const HARD_SWISH_OPERATORS = ['Add', 'Clip', 'Mul', 'Div'];

function hasOperatorsAt(nodes: onnx.NodeProto[], index: number, operators: string[]): boolean {
  return operators.every((operator, offset) => nodes[index + offset]?.opType === operator);
}

/** Returns the only element of `tensor`, or undefined if it is not one float. */
function readScalar(tensor: onnx.ITensorProto | undefined): number | undefined {
  return tensor?.rawData?.length === Float32Array.BYTES_PER_ELEMENT
    ? Buffer.from(tensor.rawData).readFloatLE()
    : undefined;
}

function createFloatAttribute(name: string, value: number): onnx.IAttributeProto {
  return { name, type: onnx.AttributeProto.AttributeType.FLOAT, f: value };
}

function createConstantVector(name: string, length: number, value: number): onnx.INodeProto {
  const tensor = {
    dims: [length],
    dataType: onnx.TensorProto.DataType.FLOAT,
    floatData: new Array<number>(length).fill(value),
  };
  const attribute = [{ name: 'value', type: onnx.AttributeProto.AttributeType.TENSOR, t: tensor }];
  return { opType: 'Constant', output: [name], attribute };
}

function createHardSwish(input: string, output: string): onnx.INodeProto[] {
  const gate = `${output}.gate`;
  const attribute = [createFloatAttribute('alpha', 1 / 6), createFloatAttribute('beta', 0.5)];
  return [
    { opType: 'HardSigmoid', input: [input], output: [gate], attribute },
    { opType: 'Mul', input: [input, gate], output: [output] },
  ];
}

function createBatchNormalization(
  input: string,
  output: string,
  { channelCount, scale, bias }: { channelCount: number; scale: number; bias: number },
): onnx.INodeProto[] {
  const parameters = Object.entries({ scale, bias, mean: 0, variance: 1 }).map(([name, value]) =>
    createConstantVector(`${output}.${name}`, channelCount, value),
  );
  return [
    ...parameters,
    {
      opType: 'BatchNormalization',
      input: [input, ...parameters.flatMap(parameter => parameter.output!)],
      output: [output],
      attribute: [createFloatAttribute('epsilon', 0)],
    },
  ];
}

/**
 * The PaddleOCR export follows each convolution with eight element-wise operators, which take half
 * of the inference time. This returns an equivalent model in operators that ONNX Runtime fuses with
 * the convolution: BatchNormalization and HardSigmoid.
 */
export function optimizeModel(modelBytes: Uint8Array): Uint8Array {
  const model = onnx.ModelProto.decode(modelBytes);
  const graph = model.graph!;
  const allNodes = graph.node!.map(node => onnx.NodeProto.create(node));
  const constantNodes = allNodes.filter(node => node.opType === 'Constant');
  const nodes = allNodes.filter(node => node.opType !== 'Constant');
  const constants = new Map(constantNodes.map(node => [node.output[0], node.attribute[0]!.t!]));

  const optimizedNodes: onnx.INodeProto[] = [...constantNodes];
  let channelCount = 0;
  let index = 0;
  while (index < nodes.length) {
    const node = nodes[index]!;
    const scale = readScalar(constants.get(node.input[0]));
    const bias = readScalar(constants.get(nodes[index + 1]?.input[1]));
    if (hasOperatorsAt(nodes, index, HARD_SWISH_OPERATORS)) {
      index += HARD_SWISH_OPERATORS.length;
      optimizedNodes.push(...createHardSwish(node.input[0]!, nodes[index - 1]!.output[0]!));
    } else if (hasOperatorsAt(nodes, index, AFFINE_OPERATORS) && scale && bias !== undefined) {
      index += AFFINE_OPERATORS.length;
      const output = nodes[index - 1]!.output[0]!;
      optimizedNodes.push(
        ...createBatchNormalization(node.input[1]!, output, { channelCount, scale, bias }),
      );
    } else {
      index += 1;
      optimizedNodes.push(node);
    }
    if (node.opType === 'Conv') {
      channelCount = Number(constants.get(node.input[1])!.dims![0]);
    }
  }
  graph.node = optimizedNodes;
  return onnx.ModelProto.encode(model).finish();
}
