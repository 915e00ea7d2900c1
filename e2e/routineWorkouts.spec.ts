import {LOCALES} from '@wellness/core';
import type {Phone} from './support/Phone';
import {change} from './support/records';
import {recordsOf} from './support/routine';
import {expect, test} from './support/test';
import {jumpTo, openWorkout, playhead, progress} from './support/workouts';

// A headless browser has no voices. These note what they are asked to say.
const VOICES = `{
  window.spoken = [];
  window.SpeechSynthesisUtterance = class { constructor(text) { this.text = text; } };
  speechSynthesis.getVoices = () =>
    [false, true].flatMap(localService => ['fr-FR', 'ar-SA', 'en-GB'].map(lang => ({lang, localService})));
  speechSynthesis.speak = ({text, voice}) => spoken.push({text, ...voice});
}`;

const videoOf = (phone: Phone) => phone.page.locator('video');

for (const locale of LOCALES) {
  test(`routine: a workout is followed by ear, and mute is remembered (${locale})`, async ({
    newMember,
    phoneOf,
    server,
  }) => {
    const {moves} = (await server.call('GET', '/workouts')).body;
    const nameOf = (id: string) =>
      moves.find(move => move.id === id)[locale === 'ar' ? 'nameAr' : 'nameEn'];
    const phone = await phoneOf(await newMember(), {locale});
    const spoken = () => phone.page.evaluate<any[]>('spoken');
    await phone.page.evaluate(VOICES);
    await openWorkout(phone, 's1-warmup-1');
    await expect.poll(spoken).toEqual([
      {
        text: expect.stringContaining(nameOf('march')),
        lang: expect.stringContaining(locale),
        localService: true,
      },
    ]);
    await expect(videoOf(phone)).toHaveJSProperty('muted', false);
    await expect(videoOf(phone)).not.toHaveJSProperty(
      'webkitAudioDecodedByteCount',
      0,
    );

    await jumpTo(phone, 60);
    await expect
      .poll(async () => (await spoken()).at(-1).text)
      .toBe(phone.t('workouts:voice.rest', {move: nameOf('wall-push-up')}));
    await phone.button('workouts:player.mute').click();
    await phone.look('player-muted');

    await phone.back();
    await phone.page.reload();
    await phone.page.evaluate(VOICES);
    await openWorkout(phone, 's1-warmup-2');
    await expect.poll(() => playhead(phone)).toBeGreaterThan(2);
    await expect(videoOf(phone)).toHaveJSProperty('muted', true);
    expect(await spoken()).toEqual([]);
  });

  test(`routine: skipped parts, the cool-down and a repeat, at 200% text (${locale})`, async ({
    newMember,
    phoneOf,
  }) => {
    // Three seconds short of 90%, and left at the end.
    const member = await newMember([
      progress('s1-warmup-2', 210, true),
      progress('s1-warmup-3', 250, true),
      change('workoutProgress', {
        workoutId: 's1-warmup-1',
        spans: [
          [0, 60],
          [62, 100],
          [102, 150],
          [167, 180],
        ],
        watchedSec: 159,
        positionSec: 180,
        completed: false,
      }),
    ]);
    const phone = await phoneOf(member, {locale, textScale: 2});
    const note = phone.id('workout-complete');

    await test.step('only the gaps play, and the completion is in full view', async () => {
      await openWorkout(phone, 's1-warmup-1');
      await expect.poll(() => playhead(phone)).toBeGreaterThan(150);
      await phone.button('workouts:player.pause').click();
      await expect(note).toContainText(phone.t('workouts:levels.strength'));
      await expect(phone.id('player-controls')).toBeInViewport({ratio: 1});
      const overflowing = await phone.page
        .locator('[data-testid=move-guide] *, [data-testid=player-controls] *')
        .evaluateAll(parts =>
          parts
            .filter(part => part.scrollWidth > part.clientWidth + 1)
            .map(part => part.textContent),
        );
      expect(overflowing).toEqual([]);
      await phone.look('player-large-text');
    });

    await test.step('the cool-down is resumed', async () => {
      await phone.back();
      await phone.id('s1-warmup-1').click();
      await expect.poll(() => playhead(phone)).toBeGreaterThan(151);
      await expect(note).toBeVisible();
    });

    await test.step('Play at the end starts afresh, and a look leaves it done', async () => {
      await jumpTo(phone, 179);
      await phone.button('workouts:player.play').click();
      await expect(note).toBeHidden();
      await expect.poll(() => playhead(phone)).toBeGreaterThan(1);
      await phone.look('player-large-text-again');
      await phone.back();
      await phone.synced();
      expect(await recordsOf(member, 'workoutProgress')).not.toContainEqual(
        expect.objectContaining({roundCompleted: false}),
      );
      expect(await recordsOf(member, 'workoutCompletion')).toHaveLength(1);
    });
  });
}
