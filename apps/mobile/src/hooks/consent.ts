import {useQuery} from '@tanstack/react-query';
import {failureCode} from '#/api/failure';
import {fetchDisclosure} from '#/api/meals';
import {KEPT_OFFLINE, queryClient} from '#/api/queryCache';
import {grantConsent, hasConsent, refreshAccount} from '#/session/consent';
import {consentState} from '#/state/account';
import {useUiState} from '#/state/store';
import {useLocale} from './language';

export {refreshAccount, revokeConsent, takeBackGrant} from '#/session/consent';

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
    staleTime: 3_600_000,
    // Not by age, which means nothing once the phone's clock has been set back.
    refetchOnMount: fresh ? 'always' : true,
    refetchOnReconnect: fresh ? 'always' : true,
    ...KEPT_OFFLINE,
  });
}

/**
 * Agrees to the disclosure that was shown, and resolves to whether that still stands.
 * If the server knows of a newer disclosure or revocation, that is fetched and this rejects.
 */
export async function agreeToDisclosure(disclosureVersion: string) {
  try {
    await grantConsent(disclosureVersion);
    return hasConsent();
  } catch (error) {
    if (failureCode(error) === 'disclosure_changed')
      await queryClient.invalidateQueries({queryKey: DISCLOSURE_KEY});
    if (failureCode(error) === 'consent_changed') await refreshAccount();
    throw error;
  }
}
