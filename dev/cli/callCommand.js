function parseArgument(text, index) {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new Error(`Argument ${index + 1} is not valid JSON: ${text}`, { cause });
  }
}

export function runCallCommand({ services, operands: [methodPath = '', ...argumentTexts] }) {
  const methodPaths = Object.entries(services).flatMap(([serviceName, service]) =>
    Object.keys(service).map(methodName => `${serviceName}.${methodName}`),
  );
  if (!methodPaths.includes(methodPath)) {
    throw new Error(`Unknown method "${methodPath}". Methods:\n  ${methodPaths.join('\n  ')}`);
  }
  const [serviceName, methodName] = methodPath.split('.');
  return services[serviceName][methodName](...argumentTexts.map(parseArgument));
}
