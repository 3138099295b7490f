// Writes the design tokens as CSS variables for the recipient's web page.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { darkColors, durations, lightColors, radii, skyColors, spacing } from '../src';

const OUTPUT_PATH = path.join(__dirname, '../../../server/internal/openpage/static/tokens.gen.css');

function formatVariables(
  prefix: string,
  tokens: Record<string, string | number>,
  unit = '',
): string[] {
  return Object.entries(tokens).map(([name, value]) => {
    const kebabCaseName = name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
    return `--${prefix}-${kebabCaseName}: ${value}${unit};`;
  });
}

function formatBlock(selector: string, lines: string[]): string[] {
  return [`${selector} {`, ...lines.map((line) => `  ${line}`), '}'];
}

const lines = [
  '/* Generated from packages/theme by `npm run generate:theme`. Do not edit. */',
  ...formatBlock(':root', [
    'color-scheme: light dark;',
    ...formatVariables('color', lightColors),
    ...formatVariables('sky', skyColors),
    ...formatVariables('space', spacing, 'px'),
    ...formatVariables('radius', radii, 'px'),
    ...formatVariables('duration', durations, 'ms'),
  ]),
  ...formatBlock(
    '@media screen and (prefers-color-scheme: dark)',
    formatBlock(':root', formatVariables('color', darkColors)),
  ),
];

writeFileSync(OUTPUT_PATH, `${lines.join('\n')}\n`);
