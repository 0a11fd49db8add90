import { readFile } from 'node:fs/promises';
import { onnx } from 'onnx-proto';
import sharp from 'sharp';
import { drawReceipt } from '../../dev/receipts/drawReceipt';
import { toGrayImage } from '../../functions/src/receipts/pages/grayImage';
import { createModelRunner } from '../../functions/src/receipts/recognition/modelRunner';
import { optimizeModel } from '../../functions/src/receipts/recognition/optimizeModel';
import { resolveAsset } from '../../functions/src/receipts/recognition/recognitionModels';

describe.each([
  ['ch_PP-OCRv4_det_infer.onnx', 64],
  ['ch_PP-OCRv4_rec_infer.onnx', 48],
])('the optimized %s', (fileName, inputHeight) => {
  test('gives the output of the original model', async () => {
    const modelBytes = await readFile(resolveAsset(fileName));
    const image = await toGrayImage(
      sharp(await drawReceipt('Kaffee|4,50')).resize(320, inputHeight),
    );
    const computeOutput = async bytes => (await createModelRunner(bytes, 1))(image);

    const expected = await computeOutput(modelBytes);
    const actual = await computeOutput(optimizeModel(modelBytes));

    expect(actual).toHaveLength(expected.length);
    const differences = actual.map((value, index) => Math.abs(value - expected[index]));
    expect(differences.reduce((a, b) => Math.max(a, b))).toBeLessThan(0.001);
  });

  test('has no unfused hard swish', async () => {
    const model = onnx.ModelProto.decode(optimizeModel(await readFile(resolveAsset(fileName))));
    expect(model.graph.node.map(node => node.opType)).not.toContain('Clip');
  });
});
