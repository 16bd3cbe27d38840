import { createAnalysisService } from './createAnalysisService.js';
import { createCompareService } from './createCompareService.js';

export function createAnalysisServices(context) {
  return { analysis: createAnalysisService(context), compare: createCompareService(context) };
}
