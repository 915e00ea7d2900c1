import type {Phone} from './Phone';

export async function acceptDisclaimer(phone: Phone) {
  await phone.role('checkbox', 'signIn:notice.understand').click();
  await phone.button('continue').click();
}

/** Answers every step in the language's own digits, and stops at the target. */
export async function answerSetup(
  phone: Phone,
  {
    sex = 'male',
    birthYear = 1996,
    heightCm = 180,
    weightKg = 80,
    activity = 'moderate',
    goal = 'maintain',
    gentle = false,
    careAnswer = '',
    answerBody = undefined as (() => Promise<void>) | undefined,
    looking = false,
  } = {},
) {
  const type = (key: string, value: number) =>
    phone.field(`setup:${key}`).fill(phone.formats.editable(value));
  async function finish(step: string) {
    if (looking) await phone.look(`setup-${step}`);
    await phone.button('continue').click();
  }

  await phone.role('radio', `setup:sex.${sex}`).click();
  await type('birth.date', 15);
  await type('birth.month', 6);
  await type('birth.year', birthYear);
  await finish('about');
  if (answerBody) await answerBody();
  else {
    await type('fields.heightCm', heightCm);
    await type('fields.weightKg', weightKg);
    await finish('body');
  }
  await phone.row(`setup:activity.${activity}.name`, 'radio').click();
  await finish('activity');
  await phone.row(`setup:goal.${goal}.name`, 'radio').click();
  if (careAnswer) {
    await phone.look('setup-care');
    await phone.button(`setup:care.${careAnswer}`).click();
  }
  if (gentle) await phone.row('target:pace.gentle', 'radio').click();
  await finish('goal');
}
