// Installs the package outside the checkout, as a user would, and checks that it serves everything.
// With --git it installs from this repository's HEAD in place of the tarball.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { chromium } from '@playwright/test';
import { name, version } from '../package.json';
import { BROWSER_OPTIONS } from './lib/browser';

const folder = mkdtempSync(join(tmpdir(), 'veteran-fitness-package-'));

function npm(args: string[], cwd: string): void {
  execFileSync('npm', [...args, '--loglevel=error'], { cwd, stdio: ['ignore', 'ignore', 'inherit'] });
}

function install(): void {
  const fromGit = process.argv.includes('--git');
  if (!fromGit) npm(['pack', '--pack-destination', folder], '.');
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(['install', fromGit ? `git+${pathToFileURL('.')}` : `./${name}-${version}.tgz`], folder);
}

async function printedAddress(output: NodeJS.ReadableStream): Promise<string> {
  for await (const line of createInterface(output)) {
    const address = line.match(/http:\/\/127\.0\.0\.1:\d+/);
    if (address) return address[0];
  }
  throw new Error('The installed program stopped without printing its address.');
}

async function tryBothApps(address: string): Promise<void> {
  const browser = await chromium.launch(BROWSER_OPTIONS);
  try {
    const page = await browser.newPage();
    const missing: string[] = [];
    page.on('response', (response) => response.status() >= 400 && missing.push(response.url()));

    await page.goto(`${address}/admin/`);
    await page.getByLabel(/e-mail address/i).waitFor();
    await page.goto(address);
    await page.getByLabel('E-mail address').fill('curator@example.test');
    await page.getByRole('button', { name: 'Send me a code' }).click();
    await page.getByLabel('Sign-in code').fill('123456');
    await page
      .getByRole('button', { name: /^Start / })
      .first()
      .click();
    await page.waitForFunction(() => (document.querySelector('video')?.currentTime ?? 0) > 0);

    assert.deepEqual(missing, []);
    assert.ok(
      await page.evaluate(() => [...document.fonts].some((font) => font.status === 'loaded')),
      'No font loaded.',
    );
  } finally {
    await browser.close();
  }
}

try {
  install();
  const program = spawn(join(folder, 'node_modules/.bin', name), {
    cwd: folder,
    env: { PATH: process.env.PATH, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const stopped = once(program, 'exit');
  try {
    await tryBothApps(await printedAddress(program.stdout));
  } finally {
    program.kill();
    await stopped;
  }
  console.log('The installed package serves the phone app, its clips and the staff area.');
} finally {
  rmSync(folder, { recursive: true, force: true });
}
