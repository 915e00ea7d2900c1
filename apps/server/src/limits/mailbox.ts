const GMAIL = ['gmail.com', 'googlemail.com'];

/** Where mail to an address ends up: without its +tag, and at Gmail without its dots. */
export function mailboxOf(email: string): string {
  const [name = '', domain = ''] = email.split('@');
  const untagged = name.replace(/\+.*/, '');
  return GMAIL.includes(domain)
    ? `${untagged.replaceAll('.', '')}@${GMAIL[0]}`
    : `${untagged}@${domain}`;
}
