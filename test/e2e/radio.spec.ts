import type { Page } from '@playwright/test';

import { expect, openScenario, test } from './preview';

declare global {
  interface Window {
    playedMedia: Set<HTMLMediaElement>;
  }
}

/** expo-audio's elements are not in the document, so they are collected as they start. */
async function recordPlayedMedia(page: Page) {
  await page.addInitScript(() => {
    window.playedMedia = new Set();
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      window.playedMedia.add(this);
      return play.call(this);
    };
  });
}

function listPlayingTracks(page: Page) {
  return page.evaluate(() =>
    [...window.playedMedia]
      .filter((media) => !media.paused && media.currentTime > 0)
      .flatMap((media) => /tracks\/(\w+)/.exec(decodeURIComponent(media.src))?.[1] ?? []),
  );
}

test('the radio plays a real track and then the next one by itself', async ({ page }) => {
  await recordPlayedMedia(page);
  await openScenario(page, 'growing');
  await page.getByRole('button', { name: 'Radio', exact: true }).tap();
  await page.getByRole('switch', { name: 'Radio power' }).tap();
  await expect.poll(() => listPlayingTracks(page)).toEqual(['firstLight']);

  await page.evaluate(() => {
    const track = [...window.playedMedia].find((media) => media.src.includes('firstLight'))!;
    track.playbackRate = 16;
  });
  await expect.poll(() => listPlayingTracks(page), { timeout: 45_000 }).toEqual(['cloverPath']);
});
