export function createAnalysisServices() {
  return {};
}
