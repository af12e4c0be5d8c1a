import { test as base, expect } from '@playwright/test';
import { NOW } from '../support/fixtures';

/** Longer than the overlay's input delay and than a long press. */
export const SETTLE_MS = 700;

/** Runs in the page: keeps every audio element that is asked to play. */
function recordAudioElements() {
  const { play } = HTMLMediaElement.prototype;
  window.audioElements = [];
  HTMLMediaElement.prototype.play = function playAndRecord() {
    window.audioElements.push(this);
    return play.call(this);
  };
}

/** Runs in the page: stores `text` unless timers are already stored. */
function seedTimers(text) {
  if (localStorage.getItem('timers') === null) {
    localStorage.setItem('timers', text);
  }
}

/** Drives the app by role and accessible name, under a paused clock. */
class AppPage {
  constructor(page) {
    this.page = page;
    this.cards = page.getByTestId('timer-card');
    this.alertCards = page.getByTestId('alert-card');
    this.errors = page.getByRole('alert');
  }

  async openApp({ timers, path = '/' } = {}) {
    await this.page.clock.install({ time: NOW - 60_000 });
    await this.page.clock.pauseAt(NOW);
    await this.page.addInitScript(recordAudioElements);
    if (timers) {
      await this.page.addInitScript(seedTimers, JSON.stringify(timers));
    }
    await this.page.goto(path);
    await expect(this.getButton('New timer')).toBeVisible();
  }

  async reopenAfter(closedMs) {
    const url = this.page.url();
    await this.page.goto('about:blank');
    await this.page.clock.fastForward(closedMs);
    await this.page.goto(url);
  }

  advanceClock(durationMs) {
    return this.page.clock.runFor(durationMs);
  }

  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getControl('button', name);
  }

  getInput(name) {
    return this.getControl('textbox', name);
  }

  getCard(name) {
    return this.cards.filter({
      has: this.page.getByText(name, { exact: true }),
    });
  }

  getReadout(name) {
    return this.getCard(name).getByTestId('readout');
  }

  async pressButtons(...names) {
    for (const name of names) {
      await this.getButton(name).click();
    }
  }

  async pressAlertButton(name) {
    const button = this.getControl('dialog', 'Time is up').getByRole('button', {
      name,
      exact: true,
    });
    await expect(button).toBeVisible();
    await this.advanceClock(SETTLE_MS);
    await button.click();
  }

  async fillInputs(values) {
    for (const [name, text] of Object.entries(values)) {
      await this.getInput(name).fill(text);
    }
  }

  async clickCenter(box) {
    await this.page.mouse.click(box.x + box.width / 2, box.y + box.height / 2);
  }

  readStoredTimers() {
    return this.page.evaluate(() => JSON.parse(localStorage.getItem('timers')));
  }

  /** Waits until exactly the tones `expectedIds` are loaded and playing. */
  async expectPlayingTones(expectedIds) {
    const listPlayingTones = () =>
      this.page.evaluate(() =>
        window.audioElements
          .filter(audio => !audio.paused && audio.duration > 0)
          .map(audio => audio.src.match(/tone_([a-z]+)/)[1]),
      );
    await expect.poll(listPlayingTones).toEqual(expectedIds);
  }
}

export const test = base.extend({
  app: ({ page }, provide) => provide(new AppPage(page)),
});

export { expect };
