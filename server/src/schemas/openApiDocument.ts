import { OpenApiGeneratorV31, OpenAPIRegistry, type ResponseConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { analysisQuerySchema, analysisSchema } from './analysis.ts';
import { financialPeriodSchema } from './financialPeriod.ts';
import { offeringParamsSchema, offeringSchema, offeringsQuerySchema } from './offering.ts';

function describeJsonResponse(description: string, schema: z.ZodType): ResponseConfig {
  return { description, content: { 'application/json': { schema } } };
}

export function buildOpenApiDocument(): object {
  const registry = new OpenAPIRegistry();
  registry.registerPath({
    method: 'get',
    path: '/offerings',
    request: { query: offeringsQuerySchema },
    responses: { 200: describeJsonResponse('The offerings.', z.array(offeringSchema)) },
  });
  registry.registerPath({
    method: 'get',
    path: '/offerings/{id}/analysis',
    request: { params: offeringParamsSchema, query: analysisQuerySchema },
    responses: { 200: describeJsonResponse('The AI analysis.', analysisSchema) },
  });
  registry.registerPath({
    method: 'get',
    path: '/offerings/{id}/financials',
    request: { params: offeringParamsSchema },
    responses: { 200: describeJsonResponse('The periods, oldest first.', z.array(financialPeriodSchema)) },
  });
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Gongmo Bell catalogue API', version: '1.0.0' },
  });
}
