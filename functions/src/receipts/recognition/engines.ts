import type { PaddleModels } from './paddleModels';
import type { TesseractPool } from './tesseractPool';

export interface Engines {
  paddle: PaddleModels;
  tesseract: TesseractPool;
}
