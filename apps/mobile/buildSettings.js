/** Environment variables whose values are written into the bundle. */
module.exports = ['RIFQ_SERVER_URL', 'RIFQ_SENTRY_DSN'];
