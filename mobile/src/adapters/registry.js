let registeredAdapters;

/** Stores the adapters that the entry point passed in. docs/architecture.md lists them. */
export function setAdapters(adapters) {
  registeredAdapters = adapters;
}

export function getAdapters() {
  return registeredAdapters;
}
