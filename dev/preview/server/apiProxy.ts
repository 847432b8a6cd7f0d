import http from 'node:http';

import type { RequestHandler } from 'express';

/** When the API is unreachable, the app gets a network error as on a phone, not a gateway's response. */
export function createApiProxy(apiUrl: string): RequestHandler {
  return (request, response) => {
    const apiRequest = http.request(
      apiUrl + request.url,
      { method: request.method, headers: request.headers },
      apiResponse => {
        response.writeHead(apiResponse.statusCode!, apiResponse.headers);
        apiResponse.on('error', () => response.destroy()).pipe(response);
      },
    );
    apiRequest.on('error', () => response.destroy());
    response.on('close', () => apiRequest.destroy());
    request.pipe(apiRequest);
  };
}
