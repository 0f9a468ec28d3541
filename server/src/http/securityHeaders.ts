import type { RequestHandler } from 'express';
import helmet from 'helmet';

export function createSecurityHeaders(publicUrl: string, sentryDsn?: string): RequestHandler {
  const usesTls = publicUrl.startsWith('https:');
  const sentryOrigins = sentryDsn ? [new URL(sentryDsn).origin] : [];
  return helmet({
    strictTransportSecurity: usesTls,
    contentSecurityPolicy: {
      directives: {
        connectSrc: ["'self'", 'blob:', 'data:', ...sentryOrigins],
        fontSrc: ["'self'"],
        frameSrc: ["'self'", 'blob:'],
        imgSrc: ["'self'", 'blob:', 'data:'],
        // react-native-web inserts its style sheet at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: usesTls ? [] : null,
      },
    },
  });
}
