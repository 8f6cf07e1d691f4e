const OPTIONS = { origin: { lat: 31.9, lng: 35.2 }, language: "en" };

function importAddressSearch(loadLandmarkRows) {
  jest.resetModules();
  jest.doMock("../data/landmarks.json", loadLandmarkRows, { virtual: true });
  return require("@/maps/address-search");
}

afterEach(() => jest.restoreAllMocks());

test("importing the search does not evaluate the data", () => {
  const loadLandmarkRows = jest.fn(() => []);

  importAddressSearch(loadLandmarkRows);

  expect(loadLandmarkRows).not.toHaveBeenCalled();
});

test("towns are found when no landmarks were imported", async () => {
  const { prepareSearchIndex, searchAddresses } = importAddressSearch(() => {
    throw new Error("Cannot find module");
  });

  await prepareSearchIndex();

  expect(searchAddresses("Birzeit", OPTIONS)[0].name).toBe("Birzeit");
});

test("a search before prepareSearchIndex gives no results", () => {
  const { searchAddresses } = importAddressSearch(() => []);

  expect(searchAddresses("Birzeit", OPTIONS)).toEqual([]);
});

test("prepareSearchIndex builds the index once", async () => {
  const { prepareSearchIndex } = importAddressSearch(() => []);

  const firstPromise = prepareSearchIndex();
  await firstPromise;

  expect(prepareSearchIndex()).toBe(firstPromise);
});

test("prepareSearchIndex lets timers run between its chunks", async () => {
  const { prepareSearchIndex } = importAddressSearch(() => []);
  let timeMs = 0;
  jest.spyOn(performance, "now").mockImplementation(() => (timeMs += 0.1));
  const onTimer = jest.fn();
  setTimeout(onTimer, 0);

  await prepareSearchIndex();

  expect(onTimer).toHaveBeenCalled();
});
