import { describe, expect, test } from 'vitest';
import { PALETTE } from '.';

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.entries(PALETTE))('%s', (_, colors) => {
  test.each(['page', 'card', 'fill', 'tint'])('text reaches 7:1 and field edges 3:1 on %s', (surface) => {
    for (const role of ['ink', 'muted', 'accent', 'danger', 'success', 'warning']) {
      expect(contrast(colors[role], colors[surface]), role).toBeGreaterThanOrEqual(7);
    }
    expect(contrast(colors.edge, colors[surface])).toBeGreaterThanOrEqual(3);
  });

  test.each([
    ['on-accent', 'accent'],
    ['on-accent', 'danger'],
    ['on-offline', 'offline'],
  ])('%s reaches 7:1 on %s', (label, fill) => {
    expect(contrast(colors[label], colors[fill])).toBeGreaterThanOrEqual(7);
  });
});
