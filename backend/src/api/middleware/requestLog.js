/** Logs the route pattern instead of the URL, because URLs hold share tokens and coordinates. */
export function createRequestLog(logger) {
  return function logRequest(request, response, next) {
    const startMs = performance.now();
    response.on('finish', () => {
      logger.info({
        method: request.method,
        route: request.route?.path ?? null,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startMs),
      });
    });
    next();
  };
}
