export const errors = {
  offline: 'You are offline, and this part needs a connection.',
  internal: 'Something went wrong on our side. Please try again.',
  invalid_email: 'That e-mail address does not look right.',
  invalid_code:
    'That code is wrong or has expired. A code lasts {{minutes}} minutes.',
  too_many_codes:
    'Several codes have gone to this mailbox. Use the latest, or ask again in a little while.',
  too_many_tries:
    'That code stopped working after too many wrong tries. Tap “Send again” for a new, longer one.',
  email_refused:
    'E-mail cannot be delivered to this address. Check its spelling, or use another.',
  mail_unavailable:
    'The e-mail could not be sent. Please try again in a little while.',
  rate_limited:
    'Many codes were asked for from this network. If you have an account, your code is in your mail. Otherwise try another network.',
  too_many_grants:
    'Consent was changed many times today. You can give it again tomorrow.',
  consent_changed:
    'Consent was just revoked on another phone. Agree again if you want it on.',
  database_unavailable:
    'The service is not ready. Please try again in a little while.',
  disclosure_changed:
    'How photos are handled has just changed. Please read it again.',
};
