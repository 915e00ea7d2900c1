import {LOCALES, showDigits} from '@wellness/core';
import {newEmail} from '../apps/server/test/client';
import {acceptDisclaimer, answerSetup} from './support/onboarding';
import {expect, test} from './support/test';

// Only Android has the button, so the page asks its newest watcher to close as the browser would.
const ANDROID_BACK = `{
  const live = new Set();
  window.CloseWatcher = class extends CloseWatcher {
    constructor() {
      live.add(super());
      this.addEventListener('close', () => live.delete(this));
    }
    destroy() {
      live.delete(this);
      super.destroy();
    }
  };
  window.pressAndroidBack = () => [...live].at(-1).requestClose();
}`;

for (const locale of LOCALES) {
  test(`acceptance 1: Continue waits for the disclaimer's tick (${locale})`, async ({
    newPhone,
  }) => {
    const phone = await newPhone({locale});
    await expect(phone.field('signIn:email')).toBeVisible();
    await phone.look('welcome');
    await phone.signIn(newEmail());
    await expect(phone.button('continue')).toBeDisabled();
    await phone.look('disclaimer');
    await phone.role('checkbox', 'signIn:notice.understand').click();
    await expect(phone.button('continue')).toBeEnabled();
  });

  test(`acceptance 2: the target is 2,759, typed in the language's own digits (${locale})`, async ({
    newPhone,
    server,
  }) => {
    const phone = await newPhone({locale});
    const email = newEmail();
    await phone.signIn(` ${email.toUpperCase()} `, code =>
      showDigits(`${code.slice(0, 3)} ${code.slice(3)}`, 'arabic'),
    );
    await acceptDisclaimer(phone);
    await answerSetup(phone, {looking: true});
    await expect(phone.id('target')).toHaveText(
      locale === 'ar' ? '٢٬٧٥٩' : '2,759',
    );
    await expect(phone.id('target-line')).toHaveText([
      phone.formats.number(1780),
      phone.formats.signed(979),
      phone.formats.number(0),
    ]);
    await phone.look('target');
    await phone.button('setup:start').click();

    const member = await server.signIn(email);
    expect(member.user.disclaimerAcceptedAt).not.toBeNull();
    await expect
      .poll(
        async () =>
          (await member.pullAll()).find(({kind}) => kind === 'profile')?.record,
      )
      .toMatchObject({
        birthDate: '1996-06-15',
        date: '2027-02-10',
        calorieTarget: 2759,
      });
  });
}

test('setup names each range beside its field, and survives the app closing', async ({
  newPhone,
}) => {
  const phone = await newPhone();
  await phone.signIn(newEmail());
  await acceptDisclaimer(phone);
  await phone.role('radio', 'setup:sex.female').click();
  await phone.field('setup:birth.date').fill('31');
  await phone.field('setup:birth.month').fill('2');
  await phone.field('setup:birth.year').fill('2014');
  await phone.button('continue').click();
  await expect(phone.text('rules.invalid_date')).toBeVisible();
  await phone.field('setup:birth.date').fill('11');
  await expect(
    phone.page.getByText('Rifq is for ages 13 to 100.'),
  ).toBeVisible();
  await phone.field('setup:birth.date').fill('10');
  await phone.button('continue').click();

  await phone.field('setup:fields.heightCm').fill('99');
  await phone.field('setup:fields.weightKg').fill('300,5');
  await phone.button('continue').click();
  await expect(phone.page.getByRole('alert')).toHaveText([
    'Enter a number from 100 to 250.',
    'Enter a number from 30 to 300.',
  ]);
  await phone.look('setup-errors');
  await phone.field('setup:fields.heightCm').fill('100');
  await phone.field('setup:fields.weightKg').fill('93,5');
  await expect(phone.page.getByRole('alert')).toHaveCount(0);

  await expect
    .poll(async () => (await phone.stored())['draft/setup'])
    .toContain('93,5');
  await phone.page.addInitScript(ANDROID_BACK);
  await phone.page.reload();
  await expect(phone.field('setup:fields.weightKg')).toHaveValue('93,5');

  // Android's Back closes a question first, then goes back a step.
  await phone.button('continue').click();
  await expect(phone.page.getByRole('dialog')).toBeVisible();
  await phone.page.evaluate('pressAndroidBack()');
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  await phone.page.keyboard.press('Escape');
  await expect(phone.field('setup:fields.weightKg')).toBeVisible();
  await phone.page.evaluate('pressAndroidBack()');
  await expect(phone.role('radio', 'setup:sex.female')).toBeChecked();

  // The first release's draft had bare text for these, and a fifth step.
  const {typed} = JSON.parse((await phone.stored())['draft/setup']!);
  const {gentleGoal, adviceCoversLowWeight, ...known} = typed;
  const early = {
    ...known,
    heightCm: '158',
    weightKg: '48',
    activity: 'sedentary',
  };
  await phone.page.evaluate(
    draft =>
      new Promise(resolve => {
        indexedDB.open('rifq').onsuccess = ({target}: any) => {
          const write = target.result.transaction('entries', 'readwrite');
          write.objectStore('entries').put(draft, 'draft/setup');
          write.oncomplete = () => resolve(null);
        };
      }),
    JSON.stringify({stepIndex: 5, typed: early}),
  );
  await phone.page.reload();
  await expect(phone.id('target')).toHaveText('1,490');
});

const girl = {
  sex: 'female',
  birthYear: 2012,
  heightCm: 158,
  weightKg: 48,
  activity: 'sedentary',
  goal: 'lose',
};

for (const [answer, target] of [
  ['maintain', '1,484'],
  ['advised', '1,200'],
]) {
  test(`a girl of 14 who picks "lose" and answers "${answer}" gets ${target}`, async ({
    newPhone,
  }) => {
    const phone = await newPhone();
    await phone.signIn(newEmail());
    await acceptDisclaimer(phone);
    await answerSetup(phone, {...girl, careAnswer: answer});
    await expect(phone.id('target')).toHaveText(target);
    await expect(phone.text('target:lines.floor.name')).toBeVisible({
      visible: answer === 'advised',
    });
    await expect(phone.text('setup:care.pregnancy')).toBeVisible({
      visible: answer === 'advised',
    });
  });
}

test('an American phone asks for feet and pounds', async ({newPhone}) => {
  const phone = await newPhone({context: {locale: 'en-US'}});
  await phone.signIn(newEmail());
  await acceptDisclaimer(phone);
  await answerSetup(phone, {
    async answerBody() {
      await phone.field('setup:fields.heightFt').fill('5');
      await phone.field('setup:fields.heightIn').fill('10');
      await phone.field('setup:fields.weightLb').fill('185');
      await phone.look('setup-pounds');
      await phone.button('continue').click();
    },
  });
  await expect(phone.id('target')).toHaveText('2,798');
});

test('feet and pounds typed into metric fields are understood', async ({
  newPhone,
}) => {
  const phone = await newPhone();
  await phone.signIn(newEmail());
  await acceptDisclaimer(phone);
  await answerSetup(phone, {
    goal: 'lose',
    gentle: true,
    async answerBody() {
      await phone.field('setup:fields.heightCm').fill("5'10");
      await phone.field('setup:fields.weightKg').fill('185');
      await phone.button('continue').click();
      await phone.look('setup-doubt');
      await phone.button('target:doubt.meant', {weight: '185 lb'}).click();
    },
  });
  await expect(phone.id('target')).toHaveText('2,548');
  await phone.field('setup:fields.stepGoal').fill('80');
  await phone.button('setup:start').click();
  await expect(phone.page.getByRole('alert')).toBeInViewport();
});
