import { LOOPBACK_HOST, PORTS } from "./emulator-config.js";

// `listName` is "mail" or "pushes": what the fake mailer and the fake push sender have sent.
const getListUrl = (listName, host) => `http://${host}:${PORTS.devServer}/${listName}`;

export async function addRecord(listName, record) {
  await fetch(getListUrl(listName, LOOPBACK_HOST), {
    method: "POST",
    body: JSON.stringify(record)
  });
}

/** Returns the records whose fields equal those of `filter`, oldest first. */
export async function fetchRecords(listName, filter, host = LOOPBACK_HOST) {
  const response = await fetch(`${getListUrl(listName, host)}?${new URLSearchParams(filter)}`);
  return response.json();
}
