export const shop = {
  title: 'Shop',
  order: 'Order on WhatsApp',
  message: 'Hello, I would like to order: {{name}} ({{price}})',
  copied:
    'WhatsApp is not installed. Your message is copied, ready to send to {{number}}',
  sample: 'Sample product',
  samples:
    'These are samples. They are not for sale, and their number reaches nobody.',
  offline: 'The shop needs a connection.',
  failed: 'The shop could not be loaded.',
  empty: 'Nothing in the shop yet',
  emptyHint: 'New products will appear here.',
};
