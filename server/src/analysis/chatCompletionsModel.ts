import axios, { type AxiosError } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import { z } from 'zod';
import type { AnalysisModel } from './analysisModel.ts';
import { buildChatMessages } from './buildChatMessages.ts';

export interface ChatCompletionsOptions {
  /** The address that precedes /chat/completions. */
  baseUrl: string;
  model: string;
  /** A self-hosted server may need none. */
  apiKey?: string;
  /** Deadline for one answer, including its retries. */
  timeoutMs?: number;
  /** Retries after HTTP 429 or 5xx. */
  retryCount?: number;
  /** Base of the exponential backoff. A longer Retry-After takes precedence. */
  retryDelayMs?: number;
}

const MAX_RETRY_DELAY_MS = 30_000;
const MAX_RESPONSE_BYTES = 1_000_000;

const choiceSchema = z.object({ message: z.object({ content: z.string() }) });
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

function isRetryableError({ response }: AxiosError): boolean {
  return response !== undefined && (response.status === 429 || response.status >= 500);
}

// An axios error holds the Authorization header, and a response body can quote it, so neither is passed on.
function describeRequestError(error: unknown, timeoutMs: number): string {
  if (axios.isCancel(error)) return `timeout after ${timeoutMs} ms`;
  if (!axios.isAxiosError(error)) return 'the request could not be built from baseUrl and apiKey';
  if (error.response && error.response.status >= 300) return `HTTP ${error.response.status}`;
  return error.message || (error.code ?? 'network error');
}

export function createChatCompletionsModel({
  baseUrl,
  model,
  apiKey,
  timeoutMs = 120_000,
  retryCount = 2,
  retryDelayMs = 1000,
}: ChatCompletionsOptions): AnalysisModel {
  if (!z.url({ protocol: /^https?$/ }).safeParse(baseUrl).success) {
    throw new Error('baseUrl must be an absolute http or https URL');
  }
  const client = axios.create({
    baseURL: baseUrl,
    headers: apiKey ? { Authorization: `Bearer ${apiKey}` } : {},
    maxContentLength: MAX_RESPONSE_BYTES,
    maxRedirects: 0,
  });
  axiosRetry(client, {
    retries: retryCount,
    retryCondition: isRetryableError,
    retryDelay: (retryNumber, error) =>
      Math.min(exponentialDelay(retryNumber, error, retryDelayMs), MAX_RETRY_DELAY_MS),
  });

  return {
    modelVersion: model,
    async generateAnswer(request) {
      const body = { model, messages: buildChatMessages(request), response_format: { type: 'json_object' } };
      const response = await client
        .post<unknown>('chat/completions', body, { signal: AbortSignal.timeout(timeoutMs) })
        .catch((error: unknown) => {
          throw new Error(`chat completion request failed: ${describeRequestError(error, timeoutMs)}`);
        });
      const completion = completionSchema.safeParse(response.data);
      if (!completion.success) {
        throw new Error('chat completion response is not JSON with choices[0].message.content');
      }
      return completion.data.choices[0].message.content;
    },
  };
}
