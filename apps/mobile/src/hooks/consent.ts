import {useQuery} from '@tanstack/react-query';
import {failureCode} from '#/api/failure';
import {fetchDisclosure} from '#/api/meals';
import {KEPT_OFFLINE, queryClient} from '#/api/queryCache';
import {changeAccount} from '#/session/accountChanges';
import {syncNow} from '#/session/syncing';
import {consentRevoked, consentState} from '#/state/account';
import {store, useUiState} from '#/state/store';
import {useLocale} from './language';

const DISCLOSURE_KEY = ['meals', 'disclosure'];

export const useConsent = () => useUiState(consentState);

/** When consent was last given or withdrawn. */
export const useConsentDecidedAt = () =>
  useUiState(
    ({account: {unsentRevocationAt, user}}) =>
      unsentRevocationAt ?? user?.aiConsentRevokedAt ?? user?.aiConsentAt,
  );

/** What the server says it does with photos. `fresh` reads it again however recent the kept copy is. */
export function useDisclosure({fresh = false} = {}) {
  const locale = useLocale();
  return useQuery({
    queryKey: [...DISCLOSURE_KEY, locale],
    queryFn: () => fetchDisclosure(locale),
    staleTime: fresh ? 0 : 3_600_000,
    ...KEPT_OFFLINE,
  });
}

/** Agrees to the disclosure that was shown. If the server has a newer one, that is fetched and this rejects. */
export async function agreeToDisclosure(disclosureVersion: string) {
  try {
    await changeAccount({aiConsent: true, disclosureVersion});
  } catch (error) {
    if (failureCode(error) === 'disclosure_changed')
      await queryClient.invalidateQueries({queryKey: DISCLOSURE_KEY});
    throw error;
  }
}

/** Acts on this phone at once. The server is told as soon as it can be reached. */
export function revokePhotoConsent(): void {
  store.dispatch(consentRevoked(new Date().toISOString()));
  void syncNow();
}
