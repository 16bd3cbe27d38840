import { escapeRegExp } from 'es-toolkit/string';
import { parseAst } from 'vitest/node';

const TRANSLATOR_NAMES = ['t', 'getCountText'];

const getName = node => node?.name ?? node?.property?.name;
const isCallOf = (node, name) => node?.type === 'CallExpression' && getName(node.callee) === name;
const isServicesObject = node => getName(node) === 'services' || isCallOf(node, 'useServices');

function visitNodes(node, visitNode, parent = null) {
  const children = Object.values(node).flat();
  node.parent = parent;
  visitNode(node);
  for (const child of children) if (child?.type) visitNodes(child, visitNode, node);
}

function findAncestor(node, isMatch) {
  return !node || isMatch(node) ? node : findAncestor(node.parent, isMatch);
}

/** The expression that `node` is an alternative or an element of, or else `node`. */
function findOuterExpression(node) {
  const { type, test } = node.parent;
  const isPart = /^(Array|Conditional|Logical|JSX)Expression/.test(type) && test !== node;
  return isPart ? findOuterExpression(node.parent) : node;
}

/** `{name, namespace, keyPrefix, block}` if `declarator` binds a function that translates keys. */
function readTranslator(declarator) {
  const { id, init } = declarator;
  const [first, second, third] = init?.arguments ?? [];
  const translator = { name: id.name, namespace: first?.value, block: declarator.parent.parent };
  if (isCallOf(init, 'useCountText')) return translator;
  if (isCallOf(init, 'getFixedT'))
    return { ...translator, namespace: second.value, keyPrefix: third?.value };
  if (!isCallOf(init, 'useTranslation')) return null;
  return {
    ...translator,
    name: id.properties.find(({ key }) => key.name === 't').value.name,
    namespace: first ? first.value : 'common',
    keyPrefix: second && toPattern(second.properties[0].value),
  };
}

/** The source of a regular expression for a string or template literal. */
function toPattern({ value, quasis }) {
  return (quasis?.map(quasi => quasi.value.cooked) ?? [value]).map(escapeRegExp).join('.+');
}

/**
 * What a module names in text, where no linter can follow it.
 *
 * - `strings`: `{text, pattern, isComposed, translator?, hasFallback}` for each string and template
 *   literal but the names of form fields. `translator` is set for the key of a translation.
 * - `servicePaths`: 'service' or 'service.method' for each direct use of the services.
 */
export function listSourceReferences(source) {
  const nodes = [];
  visitNodes(parseAst(source, { lang: 'jsx' }), node => nodes.push(node));
  const declarators = nodes.filter(({ type }) => type === 'VariableDeclarator');
  const translators = declarators.map(readTranslator).filter(Boolean);
  const serviceNames = declarators
    .filter(({ init }) => isServicesObject(init))
    .flatMap(({ id }) => id.properties?.map(({ key }) => key.name) ?? []);

  function findTranslator(call) {
    const translator = translators.findLast(
      ({ name, block }) => name === call.callee.name && findAncestor(call, node => node === block),
    );
    return translator ?? (TRANSLATOR_NAMES.includes(getName(call.callee)) ? {} : undefined);
  }

  function describeString(node) {
    const expression = findOuterExpression(node);
    const { parent } = expression;
    if (getName(parent.key ?? parent.name) === 'name' || isCallOf(parent, 'setValue')) return [];
    const isConcatenated = parent.operator === '+';
    return {
      text: source.slice(node.start + 1, node.end - 1),
      pattern: isConcatenated ? `.*${toPattern(node)}.*` : toPattern(node),
      isComposed: node.expressions?.length > 0 || isConcatenated,
      translator: parent.arguments?.[0] === expression ? findTranslator(parent) : undefined,
      hasFallback: node.parent.elements?.slice(0, -1).includes(node),
    };
  }

  function getServicePath({ object, property, computed }) {
    const name = computed ? '[computed]' : property.name;
    if (isCallOf(object, 'useServices')) return name;
    if (isServicesObject(object.object) && !object.computed) return `${getName(object)}.${name}`;
    return serviceNames.includes(object.name) ? `${object.name}.${name}` : [];
  }

  const isString = ({ type, value }) =>
    type === 'TemplateLiteral' || (type === 'Literal' && typeof value === 'string');
  const members = nodes.filter(({ type }) => type === 'MemberExpression');
  return {
    strings: nodes.filter(isString).flatMap(describeString),
    servicePaths: [...serviceNames, ...members.flatMap(getServicePath)],
  };
}
