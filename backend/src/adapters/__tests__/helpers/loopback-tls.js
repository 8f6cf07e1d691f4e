import { once } from "node:events";

import selfsigned from "selfsigned";
import { onTestFinished } from "vitest";

export const LOOPBACK_HOST = "127.0.0.1";

const IP_ADDRESS_NAME_TYPE = 7;
const pems = await selfsigned.generate([{ name: "commonName", value: LOOPBACK_HOST }], {
  keyType: "ec",
  algorithm: "sha256",
  extensions: [
    { name: "subjectAltName", altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: LOOPBACK_HOST }] }
  ]
});

/** A P-256 key and its self-signed certificate for `LOOPBACK_HOST`. */
export const TLS_CREDENTIALS = { key: pems.private, cert: pems.cert };

/** Listens on a free loopback port until the test ends, and returns that port. */
export async function listenOnLoopback(server) {
  await once(server.listen(0, LOOPBACK_HOST), "listening");
  onTestFinished(() => {
    server.close();
  });
  return server.address().port;
}
