import {useQuery} from '@tanstack/react-query';
import {endSession, fetchSessions} from '#/api/account';
import {failureCode} from '#/api/failure';
import {queryClient} from '#/api/queryCache';

const queryKey = ['account', 'sessions'];

export const useSignedInPhones = () =>
  useQuery({
    queryKey,
    queryFn: fetchSessions,
    gcTime: 0,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
  });

/** Takes a sign-in's id, or `others`. */
export async function signOutRemotely(which: string): Promise<void> {
  await endSession(which).catch((error: unknown) => {
    const endedAlready = failureCode(error) === 'not_found';
    if (!endedAlready) throw error;
  });
  await queryClient.invalidateQueries({queryKey});
}
