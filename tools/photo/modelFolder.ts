import {defaultModelDir} from '../../apps/server/src/analysis';
import {ModelFolder} from '../../apps/server/src/analysis/model/ModelFolder';

export const modelDir = process.env.MODEL_DIR || defaultModelDir();
export const modelFolder = new ModelFolder(modelDir, line =>
  console.error(`Photo model: ${line}`),
);
