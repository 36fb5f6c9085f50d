import axios, { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import axiosRetry from 'axios-retry';
import * as z from 'zod';
import { offeringSchema } from '@/domain/offering';
import { analysisSchema, financialPeriodSchema } from '@/domain/offeringDetails';
import type { Language } from '@/domain/settings';
import type { components } from './schema.generated';

export const REQUEST_TIMEOUT_MS = 10_000;
const RETRY_COUNT = 2;

// The methods return the generated types, so a domain schema that departs from the contract does not compile.
type ApiSchemas = components['schemas'];

export interface CatalogueApi {
  fetchOfferings: (
    updatedSince?: string,
  ) => Promise<{ offerings: ApiSchemas['Offering'][]; catalogueId: string | null }>;
  /** Resolves to null when the offering has no analysis. */
  fetchAnalysis: (offeringId: string, language: Language) => Promise<ApiSchemas['Analysis'] | null>;
  fetchFinancials: (offeringId: string) => Promise<ApiSchemas['FinancialPeriod'][]>;
}

const offeringListSchema = z.array(offeringSchema);
const financialPeriodListSchema = z.array(financialPeriodSchema);

export function createCatalogueApi(baseURL: string, adapter?: AxiosAdapter): CatalogueApi {
  // React Native sends cookies by default, and a proxy's cookie would identify the phone.
  const client = axios.create({ baseURL, adapter, withCredentials: false });
  axiosRetry(client, {
    retries: RETRY_COUNT,
    retryDelay: (retryCount) => axiosRetry.exponentialDelay(retryCount),
    retryCondition: (error) => !axios.isCancel(error) && isTransientFailure(error),
  });

  /** The timeout covers all attempts together; axios's own option would apply to each one. */
  async function sendRequest(path: string, config: AxiosRequestConfig = {}): Promise<AxiosResponse<unknown>> {
    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
    try {
      return await client.get(path, { ...config, signal: abortController.signal });
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async fetchOfferings(updatedSince) {
      const { data, headers } = await sendRequest('/offerings', { params: { updatedSince } });
      const catalogueId: unknown = headers['catalogue-id'];
      return {
        offerings: offeringListSchema.parse(data),
        catalogueId: typeof catalogueId === 'string' ? catalogueId : null,
      };
    },

    async fetchAnalysis(offeringId, language) {
      const { data, status } = await sendRequest(`/offerings/${encodeURIComponent(offeringId)}/analysis`, {
        params: { language },
        validateStatus: (statusCode) => statusCode === 200 || statusCode === 404,
      });
      return status === 404 ? null : analysisSchema.parse(data);
    },

    async fetchFinancials(offeringId) {
      const { data } = await sendRequest(`/offerings/${encodeURIComponent(offeringId)}/financials`);
      return financialPeriodListSchema.parse(data);
    },
  };
}

function isTransientFailure({ response }: { response?: AxiosResponse }): boolean {
  return response === undefined || response.status >= 500;
}
