import type { Page } from '@playwright/test';

import { API_URL } from './addresses';

/** The steps from a recording to a scheduled post, as patterns of "METHOD path". */
export const POSTING_STEPS = {
  createTake: /^POST \/takes$/,
  transcribe: /^POST \/takes\/.+\/transcribe$/,
  editTake: /^PATCH \/takes\//,
  createPost: /^POST \/posts$/,
  startUpload: /^POST \/takes\/.+\/upload$/,
  transferFile: /^PUT \/dev\/media\//,
  completeUpload: /^POST \/takes\/.+\/upload\/complete$/,
};

export interface Connection {
  /** While false, every request fails although the phone reports a network. */
  isServerReachable: boolean;
  /** "METHOD path" of each request that reached the server, oldest first. */
  requests: string[];
  /** The next request that matches each pattern reaches the server, and its response is lost. */
  responsesToLose: Set<RegExp>;
}

/** Puts the page's requests to the server under the control of the returned object. */
export async function interceptConnection(page: Page): Promise<Connection> {
  const connection: Connection = {
    isServerReachable: true,
    requests: [],
    responsesToLose: new Set(),
  };
  // Through the protocol, because `page.route` cannot fail a request after the server's answer
  // without resending its body, which omits files.
  const session = await page.context().newCDPSession(page);

  function shouldFail(description: string, isResponse: boolean): boolean {
    // The video editor's stand-in does on the server what a phone does without a connection.
    if (description.includes('/dev/video-editor/')) return false;
    if (isResponse) {
      const pattern = [...connection.responsesToLose].find((step) => step.test(description));
      return pattern !== undefined && connection.responsesToLose.delete(pattern);
    }
    if (connection.isServerReachable) connection.requests.push(description);
    return !connection.isServerReachable;
  }

  session.on('Fetch.requestPaused', ({ requestId, request, responseStatusCode }) => {
    const description = `${request.method} ${new URL(request.url).pathname}`;
    const command = shouldFail(description, responseStatusCode !== undefined)
      ? session.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' })
      : session.send('Fetch.continueRequest', { requestId });
    // The page may have navigated away from the request.
    command.catch(() => undefined);
  });
  await session.send('Fetch.enable', {
    patterns: [
      { urlPattern: `${API_URL}/*`, requestStage: 'Request' },
      { urlPattern: `${API_URL}/*`, requestStage: 'Response' },
    ],
  });
  return connection;
}
