import type {RequestHandler} from 'express';
import helmet from 'helmet';

const OWN_AND_LOCAL = ["'self'", 'blob:', 'data:'];

/** A trial install is reached over plain HTTP, so only production sends the headers that need HTTPS. */
export function securityHeaders(production: boolean): RequestHandler {
  const setHelmetHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // An operator's catalogues may name pictures and videos on other hosts.
        imgSrc: [...OWN_AND_LOCAL, 'https:'],
        mediaSrc: [...OWN_AND_LOCAL, 'https:'],
        connectSrc: OWN_AND_LOCAL,
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: production && {includeSubDomains: false},
    crossOriginOpenerPolicy: production,
    originAgentCluster: production,
  });
  return (request, response, next) => {
    response.setHeader(
      'Permissions-Policy',
      'camera=(self), microphone=(), geolocation=()',
    );
    setHelmetHeaders(request, response, next);
  };
}

export const noStore: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};
