import { createSecureServer } from "node:http2";
import { json } from "node:stream/consumers";

import { listenOnLoopback, TLS_CREDENTIALS } from "./loopback-tls.js";

export const PUSH_PAYLOAD = {
  title: "وصل السائق",
  body: "ينتظرك سمير",
  data: { type: "job", jobId: "job-1" },
  collapseId: "job-1",
  ttlSeconds: 3600
};

/** Starts an HTTPS server that records each request and answers with `statusCode` and `body`. */
export async function startFakePushServer({ statusCode = 200, body, allowHTTP1 = false } = {}) {
  const requests = [];
  const server = createSecureServer(
    { ...TLS_CREDENTIALS, allowHTTP1 },
    async (request, response) => {
      requests.push({ headers: request.headers, body: await json(request) });
      response.writeHead(statusCode, { "content-type": "application/json" });
      response.end(JSON.stringify(body));
    }
  );
  return { port: await listenOnLoopback(server), requests };
}
