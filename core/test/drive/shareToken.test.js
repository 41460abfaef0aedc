import { findShareToken } from '../../src/drive/shareToken.js';

const TOKEN = 'aB3dE6gH9jK2mN5p';

test.each([
  `https://drives.example/d/${TOKEN}`,
  `https://drives.example/d/${TOKEN}/?utm_source=chat#top`,
  `https://drives.example/app/d/${TOKEN}`,
  `cavalcade://d/${TOKEN}`,
  `Sunday run!\nJoin here (drives.example/d/${TOKEN}). Bring a radio.`,
  `https://redirect.example/?u=https%3A%2F%2Fdrives.example%2Fd%2F${TOKEN}&h=1`,
  `  ${TOKEN}\n`,
])('finds the token in %j', (text) => {
  expect(findShareToken(text)).toBe(TOKEN);
});

test.each([
  '',
  'See you on Sunday',
  `https://drives.example/d/${TOKEN.slice(1)}`,
  `https://docs.example/document/d/${TOKEN}0123456789`,
])('finds no token in %j', (text) => {
  expect(findShareToken(text)).toBeNull();
});
