import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { Context } from '../context';
import { describeError, Refusal } from '../errors';
import { VERSION } from '../paths';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Route config for reads served from memory: a whole carrier's phones can share one address. */
export const PUBLIC_READ = { rateLimit: false } as const;

const BODY_LIMIT = 64 * 1024;

/** The HTTP server with what every route shares: limits, headers, errors and the OpenAPI document. */
export async function createApi({ config, log }: Context): Promise<Api> {
  const api = Fastify({
    bodyLimit: BODY_LIMIT,
    requestTimeout: 30_000,
    trustProxy: config.TRUST_PROXY,
    forceCloseConnections: 'idle',
  }).withTypeProvider<ZodTypeProvider>();
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);

  api.setErrorHandler((error: FastifyError, request, reply) => {
    const { statusCode = 500, code, message } = error;
    if (statusCode < 500 || error instanceof Refusal)
      return reply.code(statusCode).send({ statusCode, code, message });
    // The route's pattern and the innermost message only: addresses and queries hold personal data.
    log.error(`${request.method} ${request.routeOptions.url} failed: ${describeError(error)}`);
    return reply
      .code(500)
      .send({ statusCode: 500, code: 'server_failure', message: 'The server failed. Try again.' });
  });

  await api.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        upgradeInsecureRequests: null,
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
      },
    },
    // Google sign-in on the web reports back through its pop-up's opener.
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
  });
  await api.register(rateLimit, { max: config.RATE_LIMIT, timeWindow: 60_000 });
  await api.register(swagger, {
    openapi: { info: { title: 'Sri Lanka Public Information', version: VERSION } },
    transform: jsonSchemaTransform,
  });
  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());
  return api;
}
