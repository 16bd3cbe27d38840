// Fails a store build whose config.json, the first argument, still holds a development address.
import fs from 'node:fs';

const ADDRESS_NAMES = ['placeServerUrl', 'privacyPolicyUrl'];
// Names that RFC 2606 and RFC 6762 reserve, names without a domain, and IP addresses.
const PLACEHOLDER_HOST_PATTERN =
  /(^|\.)(example(\.(com|net|org))?|invalid|local|localhost|test)$|^[^.]*$|^[\d.]+$/;

function isPublicAddress(address) {
  if (!URL.canParse(address)) return false;
  const { protocol, hostname } = new URL(address);
  return protocol === 'https:' && !PLACEHOLDER_HOST_PATTERN.test(hostname);
}

const [configPath] = process.argv.slice(2);
const config = JSON.parse(fs.readFileSync(configPath, 'utf8'));

for (const name of ADDRESS_NAMES) {
  if (isPublicAddress(config[name])) continue;
  // Xcode lists lines with this prefix among a build's errors.
  console.error(
    `error: ${name} in ${configPath} must be a public HTTPS address in a store build, but is ${config[name]}`,
  );
  process.exitCode = 1;
}
