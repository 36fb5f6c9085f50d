import { AxiosError, CanceledError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { Offering } from '@/domain/offering';
import type { Analysis, FinancialPeriod } from '@/domain/offeringDetails';

interface FakeResponse {
  status: number;
  body: string;
}

/** An in-memory catalogue server behind the real axios client. */
export interface FakeServer {
  adapter: AxiosAdapter;
  catalogueId: string;
  offerings: Offering[];
  analyses: Analysis[];
  financialPeriods: FinancialPeriod[];
  requests: InternalAxiosRequestConfig[];
  /** Replaces every answer: a refused connection, no answer at all, or a fixed response. */
  fault: 'refused' | 'unresponsive' | FakeResponse | null;
}

function routeRequest(server: FakeServer, { url = '', params }: InternalAxiosRequestConfig): FakeResponse {
  const [, , offeringId, resource] = url.split('/');
  if (resource === 'financials') return { status: 200, body: JSON.stringify(server.financialPeriods) };
  if (resource === 'analysis') {
    const analysis = server.analyses.find((candidate) => candidate.offeringId === offeringId);
    return analysis ? { status: 200, body: JSON.stringify(analysis) } : { status: 404, body: '{}' };
  }
  const cursorMs = params?.updatedSince ? Date.parse(params.updatedSince) : -Infinity;
  const changedOfferings = server.offerings.filter(({ updatedAt }) => Date.parse(updatedAt) > cursorMs);
  return { status: 200, body: JSON.stringify(changedOfferings) };
}

function waitForAbort({ signal }: InternalAxiosRequestConfig): Promise<never> {
  return new Promise((_resolve, reject) =>
    signal?.addEventListener?.('abort', () => reject(new CanceledError())),
  );
}

export function createFakeServer(offerings: Offering[]): FakeServer {
  const server: FakeServer = {
    catalogueId: 'catalogue-1',
    offerings,
    analyses: [],
    financialPeriods: [],
    requests: [],
    fault: null,
    async adapter(config) {
      server.requests.push(config);
      if (server.fault === 'refused') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      if (server.fault === 'unresponsive') return waitForAbort(config);

      const { status, body } = server.fault ?? routeRequest(server, config);
      const response = {
        status,
        statusText: '',
        data: body,
        headers: { 'catalogue-id': server.catalogueId },
        config,
      };
      if (config.validateStatus?.(status)) return response;
      throw new AxiosError(`status is ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    },
  };
  return server;
}
