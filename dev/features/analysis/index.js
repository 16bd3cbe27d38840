export function createAnalysisFeature() {
  return {};
}
