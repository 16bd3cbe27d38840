export function createDetailServices() {
  return {};
}
