import { existsSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { test } from '@playwright/test';
import { SCREENSHOT_DIRECTORY } from './capture';

const STYLE = `
  body { display: inline-grid; grid-template-columns: repeat(5, auto); margin: 0; padding: 10px; background: #d1d5db; font: bold 16px sans-serif }
  figure { margin: 10px }
  img { display: block; margin-top: 8px; border-radius: 32px }`;

function listDirectories(parent: string): string[] {
  return readdirSync(parent, { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => path.join(parent, entry.name));
}

function isSheetOutdated(directory: string): boolean {
  const sheet = statSync(`${directory}.png`, { throwIfNoEntry: false });
  return readdirSync(directory).some(
    file =>
      statSync(path.join(directory, file)).mtimeMs > (sheet?.mtimeMs ?? 0),
  );
}

function renderSheet(directory: string): string {
  const [, width] = path.basename(directory).split('-');
  const figures = readdirSync(directory).map(file => {
    const source = `${path.basename(directory)}/${encodeURIComponent(file)}`;
    return `<figure>${
      path.parse(file).name
    }<img src="${source}" width="${width}"></figure>`;
  });
  return `<!DOCTYPE html><meta charset="utf-8"><style>${STYLE}</style>${figures.join(
    '',
  )}`;
}

test('write contact sheets', async ({ page }) => {
  test.skip(!existsSync(SCREENSHOT_DIRECTORY), 'No screenshot was written.');
  test.slow();
  const directories = listDirectories(SCREENSHOT_DIRECTORY)
    .flatMap(listDirectories)
    .filter(isSheetOutdated);
  for (const directory of directories) {
    writeFileSync(`${directory}.html`, renderSheet(directory));
    await page.goto(pathToFileURL(`${directory}.html`).href);
    await page.locator('body').screenshot({ path: `${directory}.png` });
  }
});
