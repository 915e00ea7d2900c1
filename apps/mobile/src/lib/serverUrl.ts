export const SERVER_URL = (
  process.env.RIFQ_SERVER_URL || 'http://localhost:3000'
).replace(/\/+$/, '');
