import {useMutation} from '@tanstack/react-query';
import {CODE_LIMITS} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {failureCode} from '#/api/failure';

export {failureCode};
export {showToast} from '#/lib/toast';

/** Runs a call that needs the server, and puts its failure into words. */
export function useServerCall<Input = void, Output = void>(
  call: (input: Input) => Promise<Output>,
) {
  const {t} = useTranslation('errors');
  const {mutate, isPending, error, data, reset} = useMutation({
    mutationFn: (input: Input) => call(input),
    networkMode: 'always',
    gcTime: 0,
  });
  const known = failureCode(error) as 'internal';
  const failure = error
    ? t([known, 'internal'], {minutes: CODE_LIMITS.minutes})
    : null;
  return {run: mutate, busy: isPending, failure, result: data, reset};
}
