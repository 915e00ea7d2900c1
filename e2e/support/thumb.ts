import {setTimeout as pause} from 'node:timers/promises';
import type {Locator, Page} from '@playwright/test';

const GUARD = {ms: 470, px: 60};
const SECOND_TAP_AFTER_MS = [120, 400, 260, 190, 330];

// Runs in the page. A journey's clock replaces the time of events, which the app's guard reads.
const WATCH_TAPS = `{
  const {timeOrigin} = performance;
  const timeStamp = Object.getOwnPropertyDescriptor(Event.prototype, 'timeStamp');
  Object.defineProperty(MouseEvent.prototype, 'timeStamp', timeStamp);
  addEventListener('click', ({target, x, y, timeStamp, isTrusted}) => {
    if (!isTrusted) return;
    let fiber = target[Object.keys(target).find(key => key.startsWith('__reactFiber'))];
    while (fiber && !fiber.memoizedProps?.repeats) fiber = fiber.return;
    window.lastTap = {x, y, at: timeOrigin + timeStamp, repeats: Boolean(fiber)};
  }, true);
}`;

const lastTap = (page: Page) =>
  page.evaluate<any>('window.lastTap').catch(() => undefined);

/** A person does not aim at something new, in the same place, within a double tap's time. */
async function takeAim(control: Locator) {
  const last = await lastTap(control.page());
  const leftMs = () => (last ? last.at + GUARD.ms - Date.now() : 0);
  if (leftMs() <= 0) return;
  const isElsewhere = await control
    .evaluate(
      (element, {x, y, px}) => {
        const box = element.getBoundingClientRect();
        const [cx, cy] = [box.x + box.width / 2, box.y + box.height / 2];
        return (
          document.getAnimations().length === 0 &&
          element.contains(document.elementFromPoint(cx, cy)) &&
          Math.hypot(cx - x, cy - y) > px
        );
      },
      {...last, px: GUARD.px},
      {timeout: Math.max(1, leftMs())},
    )
    .catch(() => false);
  if (!isElsewhere) await pause(Math.max(0, leftMs()));
}

let doubled = 0;

/** Taps the last place again. The tap carries its own time, so a busy machine cannot make it late. */
export async function tapAgain(page: Page) {
  const last = await lastTap(page);
  if (!last || last.repeats) return;
  const at =
    last.at + SECOND_TAP_AFTER_MS[doubled++ % SECOND_TAP_AFTER_MS.length];
  await pause(Math.max(0, at - Date.now()));
  const devtools = await page.context().newCDPSession(page);
  for (const type of ['mousePressed', 'mouseReleased'] as const) {
    await devtools.send('Input.dispatchMouseEvent', {
      type,
      x: last.x,
      y: last.y,
      button: 'left',
      clickCount: 1,
      timestamp: at / 1000,
    });
  }
  await devtools.detach();
}

let taught = false;

/** Makes every click a thumb's. With DOUBLE_TAPS set, the thumb is an impatient one. */
export async function tapLikeAThumb(page: Page) {
  await page.context().addInitScript(WATCH_TAPS);
  if (taught) return;
  taught = true;
  const locator = Object.getPrototypeOf(page.locator('body'));
  for (const name of ['click', 'check', 'uncheck']) {
    const press = locator[name];
    locator[name] = async function (this: Locator, options: object) {
      await takeAim(this);
      await press.call(this, options);
      if (process.env.DOUBLE_TAPS) await tapAgain(this.page());
    };
  }
}
