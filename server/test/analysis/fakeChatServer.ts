import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type Request, type Response } from 'express';
import { onTestFinished } from 'vitest';

export type Responder = (response: Response) => void;

export function respondWithContent(content: string): Responder {
  return (response) => response.json({ choices: [{ message: { role: 'assistant', content } }] });
}

export function respondWithStatus(status: number): Responder {
  return (response) => response.sendStatus(status);
}

/** Serves chat completions on loopback until the test ends. Responders run in order; the last one repeats. */
export async function startFakeChatServer(responders: Responder[]) {
  const requests: Request[] = [];
  const server = express()
    .post('/v1/chat/completions', express.json(), (request, response) => {
      const responder = responders[requests.length] ?? responders.at(-1);
      requests.push(request);
      responder?.(response);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.close().closeAllConnections();
  });
  return { baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`, requests };
}
