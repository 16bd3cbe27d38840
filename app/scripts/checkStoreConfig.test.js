import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory } from '@lapwing/test/support/startTestHost.js';
import { expect, it, onTestFinished } from 'vitest';

async function checkConfig(config) {
  const directory = await createTemporaryDirectory();
  onTestFinished(() => fs.rmSync(directory, { recursive: true }));
  const configPath = path.join(directory, 'config.json');
  fs.writeFileSync(configPath, JSON.stringify(config));
  const scriptPath = path.join(import.meta.dirname, 'checkStoreConfig.mjs');
  const { status, stderr } = spawnSync(process.execPath, [scriptPath, configPath]);
  return { status, refusedNames: String(stderr).match(/(?<=^error: )\w+/gm) };
}

it('accepts public HTTPS addresses', async () => {
  const config = {
    placeServerUrl: 'https://places.counterexample.com',
    privacyPolicyUrl: 'https://test.counterexample.com/privacy',
  };
  expect(await checkConfig(config)).toEqual({ status: 0, refusedNames: null });
});

it.each([
  ['http://localhost:8787', 'https://example.com/lapwing/privacy'],
  ['http://places.counterexample.com', undefined],
  ['https://192.168.1.20', 'https://lapwing.test'],
])('refuses %s and %s', async (placeServerUrl, privacyPolicyUrl) => {
  expect(await checkConfig({ placeServerUrl, privacyPolicyUrl })).toEqual({
    status: 1,
    refusedNames: ['placeServerUrl', 'privacyPolicyUrl'],
  });
});
