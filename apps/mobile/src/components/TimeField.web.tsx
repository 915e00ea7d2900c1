import {useState} from 'react';
import {useFormats} from '#/hooks/language';
import type {TimeFieldProps} from './TimeField';

/** The browser's own time input, under a label in the app's digits until it has the focus. */
export function TimeField({label, value, onChange}: TimeFieldProps) {
  const [typed, setTyped] = useState<string | null>(null);

  // Like the phone's picker, it gives a time only once it is finished.
  function finish() {
    if (typed && typed !== value) onChange(typed);
    setTyped(null);
  }

  return (
    <label className="relative flex min-h-11 min-w-[7rem] items-center justify-center rounded-control bg-tint font-rubik text-14 text-ink">
      <span aria-hidden>{useFormats().time(value)}</span>
      <input
        type="time"
        aria-label={label}
        value={typed ?? value}
        onChange={({target}) => setTyped(target.value)}
        onKeyDown={({key, currentTarget}) =>
          key === 'Enter' && currentTarget.blur()
        }
        onBlur={finish}
        className="absolute inset-0 box-border w-full cursor-pointer rounded-control border-0 bg-tint px-1 font-rubik text-14 text-ink opacity-0 focus:opacity-100"
      />
    </label>
  );
}
