export const errors = {
  offline: 'No connection right now. This part needs one.',
  internal: 'Something went wrong on our side. Please try again.',
  invalid_email: 'That e-mail address does not look right.',
  invalid_code:
    'That code is wrong or has expired. A code lasts {{minutes}} minutes.',
  too_many_codes:
    'Several codes were sent to this address already. Use the latest, or try again in an hour.',
  too_many_tries: 'Too many wrong codes. Please ask for a new one later.',
  mail_unavailable:
    'The e-mail could not be sent. Please try again in a little while.',
  rate_limited: 'Too many requests. Please try again in a little while.',
  database_unavailable:
    'The server is not ready. Please try again in a little while.',
  disclosure_changed:
    'How photos are handled has just changed. Please read it again.',
};
