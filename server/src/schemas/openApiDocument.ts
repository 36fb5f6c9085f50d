import { OpenApiGeneratorV31, OpenAPIRegistry, type ResponseConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { analysisQuerySchema, analysisSchema } from './analysis.ts';
import { errorResponseSchema } from './errorResponse.ts';
import { financialPeriodSchema } from './financialPeriod.ts';
import { healthSchema } from './health.ts';
import { offeringParamsSchema, offeringSchema, offeringsQuerySchema } from './offering.ts';

function describeJsonResponse(description: string, schema: z.ZodType, headers?: z.ZodObject): ResponseConfig {
  return { description, headers, content: { 'application/json': { schema } } };
}

const catalogueHeadersSchema = z.object({
  'Catalogue-Id': z.string().meta({
    description:
      'Changes when the catalogue is recreated. A client then fetches it again without updatedSince.',
  }),
  ETag: z.string(),
  'Cache-Control': z.string(),
});

const COMMON_ERROR_RESPONSES = {
  400: describeJsonResponse('A parameter is invalid; the message names it.', errorResponseSchema),
  429: describeJsonResponse(
    'The rate limit is exceeded.',
    errorResponseSchema,
    z.object({ 'Retry-After': z.int().meta({ description: 'Seconds.' }) }),
  ),
};

export function buildOpenApiDocument(): object {
  const registry = new OpenAPIRegistry();
  registry.registerPath({
    method: 'get',
    path: '/offerings',
    request: { query: offeringsQuerySchema, headers: z.object({ 'If-None-Match': z.string().optional() }) },
    responses: {
      200: describeJsonResponse(
        'The offerings, ordered by subStart.',
        z.array(offeringSchema),
        catalogueHeadersSchema,
      ),
      304: { description: 'If-None-Match holds the current ETag.', headers: catalogueHeadersSchema },
      ...COMMON_ERROR_RESPONSES,
    },
  });
  registry.registerPath({
    method: 'get',
    path: '/offerings/{id}/analysis',
    request: { params: offeringParamsSchema, query: analysisQuerySchema },
    responses: {
      200: describeJsonResponse('The AI analysis.', analysisSchema),
      404: describeJsonResponse('There is no analysis in this language.', errorResponseSchema),
      ...COMMON_ERROR_RESPONSES,
    },
  });
  registry.registerPath({
    method: 'get',
    path: '/offerings/{id}/financials',
    request: { params: offeringParamsSchema },
    responses: {
      200: describeJsonResponse(
        'The periods, oldest first; empty when none is known.',
        z.array(financialPeriodSchema),
      ),
      404: describeJsonResponse('The offering does not exist.', errorResponseSchema),
      ...COMMON_ERROR_RESPONSES,
    },
  });
  registry.registerPath({
    method: 'get',
    path: '/health',
    responses: { 200: describeJsonResponse('The state of the server and its catalogue.', healthSchema) },
  });
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Gongmo Bell catalogue API', version: '1.0.0' },
  });
}
