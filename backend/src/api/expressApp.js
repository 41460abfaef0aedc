import { parse } from 'node:querystring';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { createNotFoundError } from '../errors.js';
import { createApiRouter } from './apiRouter.js';
import { createAuthentication } from './middleware/authentication.js';
import { createErrorHandler } from './middleware/errorHandler.js';
import { parseJsonBody } from './middleware/jsonBody.js';
import { createRequestLog } from './middleware/requestLog.js';
import { createHealthRouter } from './routes/health.js';
import { createWebPlannerRouter } from './routes/webPlanner.js';

const PREFLIGHT_MAX_AGE_S = 3600;

function createSecurityHeaders(config) {
  return helmet({
    contentSecurityPolicy: {
      directives: {
        // MapLibre starts its worker from a blob, and picked photos are blobs.
        workerSrc: ["'self'", 'blob:'],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        upgradeInsecureRequests: config.publicUrl.startsWith('https:') ? [] : null,
      },
    },
  });
}

// A form or a URL template sends `lat=` for a value that it does not have.
function parseQueryString(queryString) {
  return Object.fromEntries(Object.entries(parse(queryString)).filter(([, value]) => value !== ''));
}

export function createExpressApp(context) {
  const { config, logger } = context;
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.set('query parser', parseQueryString);
  app.use(createRequestLog(logger));
  app.use(createSecurityHeaders(config));
  app.use(cors({ origin: config.corsOrigins, exposedHeaders: '*', maxAge: PREFLIGHT_MAX_AGE_S }));
  app.use(compression());
  app.use(createHealthRouter(context));
  app.use(createWebPlannerRouter());
  app.use(createAuthentication(context));
  app.use(parseJsonBody);
  app.use(createApiRouter(context));
  app.use(() => {
    throw createNotFoundError('The endpoint');
  });
  app.use(createErrorHandler(logger));
  return app;
}
