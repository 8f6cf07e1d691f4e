import { expect, vi } from "vitest";

import {
  acceptOffer,
  createJob,
  createJobWithStatus,
  createOffer,
  getDriverLinks,
  getJob,
  getOffer
} from "../../__tests__/helpers/jobs.js";
import {
  expectRefusal,
  getOutcome,
  getTimeAt,
  test
} from "../../__tests__/helpers/test-backend.js";
import { createCustomer, updatePresence } from "../../__tests__/helpers/users.js";

vi.mock("firebase-functions/logger");

async function createJobWithOffer(backend) {
  const job = await createJob(backend);
  return { job, offer: await createOffer(backend, job, { price: 175 }) };
}

test("acceptOffer assigns the driver at the offer's price", async ({ backend }) => {
  const { job, offer } = await createJobWithOffer(backend);
  backend.clock.advanceSeconds(20);

  await acceptOffer(backend, job, offer);

  expect(await getJob(backend, job)).toMatchObject({
    status: "assigned",
    driverId: offer.driverId,
    agreedPrice: 175,
    isAutoAssigned: false,
    assignedAt: getTimeAt(20),
    nextDeadlineAt: null
  });
});

test("acceptOffer shares only each party's display details", async ({ backend }) => {
  const { customer, driver } = await getJob(
    backend,
    await createJobWithStatus(backend, "assigned")
  );

  const noRatings = { ratingAvg: 0, ratingCount: 0 };
  expect(customer).toEqual({ name: "Layla Haddad", phone: "+970599123456", ...noRatings });
  expect(driver).toEqual({
    name: "Omar Khalil",
    phone: "+970598765432",
    plate: "6-1234-95",
    capacity: "medium",
    ...noRatings
  });
});

test("acceptOffer links the driver to the job and its customer", async ({ backend }) => {
  const { jobId, customerId, driverId } = await createJobWithStatus(backend, "assigned");

  expect(await getDriverLinks(backend, driverId)).toEqual({
    activeJobId: jobId,
    activeCustomerId: customerId
  });
});

test("acceptOffer rejects the other offers and unpublishes the request", async ({ backend }) => {
  const { job, offer } = await createJobWithOffer(backend);
  const otherOffer = await createOffer(backend, job);

  await acceptOffer(backend, job, offer);

  expect(await getOffer(backend, offer)).toMatchObject({ status: "accepted" });
  expect(await getOffer(backend, otherOffer)).toMatchObject({
    status: "rejected",
    closeReason: "other_driver_chosen"
  });
  expect(await backend.getDocumentIds("openRequests")).toEqual([]);
});

test("an assigned driver's offer on another job expires", async ({ backend }) => {
  const { job, offer } = await createJobWithOffer(backend);

  await createJobWithStatus(backend, "assigned", { driverId: offer.driverId });

  expect(await getOffer(backend, offer)).toMatchObject({
    status: "expired",
    closeReason: "driver_busy"
  });
  await expectRefusal(acceptOffer(backend, job, offer), "driver_unavailable");
});

test("a busy driver's offer that failed to close cannot be accepted", async ({ backend }) => {
  const { job, offer } = await createJobWithOffer(backend);
  const failingQuery = {
    where: () => failingQuery,
    limit: () => failingQuery,
    get: () => Promise.reject(new Error("unavailable"))
  };
  vi.spyOn(backend.firestore, "collectionGroup").mockReturnValueOnce(failingQuery);

  await createJobWithStatus(backend, "assigned", { driverId: offer.driverId });

  expect(await getOffer(backend, offer)).toMatchObject({ status: "pending" });
  await expectRefusal(acceptOffer(backend, job, offer), "driver_unavailable");
});

test("repeating acceptOffer changes nothing", async ({ backend }) => {
  const { job, offer } = await createJobWithOffer(backend);
  await acceptOffer(backend, job, offer);
  const storedJob = await getJob(backend, job);

  await acceptOffer(backend, job, offer);

  expect(await getJob(backend, job)).toEqual(storedJob);
});

test("acceptOffer refuses a price that the customer has not seen", async ({ backend }) => {
  const { job, offer } = await createJobWithOffer(backend);
  await createOffer(backend, job, { driverId: offer.driverId, price: 240 });

  await expectRefusal(acceptOffer(backend, job, offer), "price_changed", { price: 240 });
});

test("acceptOffer refuses a withdrawn offer", async ({ backend }) => {
  const { job, offer } = await createJobWithOffer(backend);
  await backend.firestore.doc(`jobs/${job.jobId}/offers/${offer.driverId}`).delete();

  await expectRefusal(acceptOffer(backend, job, offer), "offer_unavailable");
});

test.for([
  [89.999, "ok"],
  [90, "offer_unavailable"]
])("acceptOffer after %d s gives %s", async ([seconds, expected], { backend }) => {
  const { job, offer } = await createJobWithOffer(backend);
  backend.clock.advanceSeconds(seconds);

  expect(await getOutcome(acceptOffer(backend, job, offer))).toBe(expected);
});

test("acceptOffer refuses a driver who went offline", async ({ backend }) => {
  const { job, offer } = await createJobWithOffer(backend);
  await updatePresence(backend, offer.driverId, { online: false });

  await expectRefusal(acceptOffer(backend, job, offer), "driver_unavailable");
});

test("acceptOffer refuses another customer", async ({ backend }) => {
  const { offer } = await createJobWithOffer(backend);
  const customerId = await createCustomer(backend);

  await expectRefusal(acceptOffer(backend, { customerId }, offer), "forbidden");
});

test("acceptOffer refuses an unknown job", async ({ backend }) => {
  const { job, offer } = await createJobWithOffer(backend);
  const jobId = crypto.randomUUID();

  await expectRefusal(acceptOffer(backend, job, { ...offer, jobId }), "job_not_found");
});
