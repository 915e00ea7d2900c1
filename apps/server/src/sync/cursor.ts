export interface Cursor {
  /** With `head`, names the user's newest write when the cursor was given. */
  epoch: string;
  head: number;
  /** How far the pull has come. It is behind `head` between pages. */
  position: number;
}

/** Every account's history starts here. */
const BEGINNING: Cursor = {epoch: '0', head: 0, position: 0};

export function formatCursor({epoch, head, position}: Cursor): string {
  return `${epoch}.${head}.${position}`;
}

/** Text that is no cursor reads as one from an unknown epoch, so the phone starts again. */
export function parseCursor(text: string | null): Cursor {
  if (text === null) return BEGINNING;
  const [, epoch = '', head = 0, position = 0] =
    /^([\da-f]+)\.(\d{1,9})\.(\d{1,9})$/.exec(text) ?? [];
  return {
    epoch,
    head: Math.max(Number(head), Number(position)),
    position: Number(position),
  };
}
