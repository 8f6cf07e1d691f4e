import { DAY_MS } from "@shayyal/backend/domain/limits";

import { adminFirestore } from "../../dev/admin.js";
import { requestJob } from "../../dev/request-job.js";
import { backdateJob, createAssignedJob } from "../support/backend.js";
import { failService, stallService, test } from "./fixtures.js";

test("from offers to rating", async ({ users, openApp, capture, t, samples }) => {
  const customer = await users.createCustomer({ name: samples.customer });
  const driver = await users.createDriver({
    name: samples.drivers[0],
    ratingAvg: 4.9,
    ratingCount: 212
  });
  const otherDriver = await users.createDriver({
    name: samples.drivers[1],
    vehicle: { capacity: "small", services: ["cargo", "tow"] }
  });
  const app = await openApp(customer);
  const jobId = await requestJob(customer);
  const setStatus = (status) => driver.callFunction("updateJobStatus", { jobId, status });
  await capture(app, "finding", t("finding.title"));
  await driver.sendOffer(jobId, { price: 170, etaMin: 4 });
  await otherDriver.sendOffer(jobId, { price: 150, etaMin: 11 });
  await capture(app, "finding-offers", t("finding.badge.lowestPrice"));
  await adminFirestore.doc(`jobs/${jobId}/offers/${otherDriver.id}`).delete();
  await capture(app, "finding-withdrawn", t("finding.withdrawn"));

  await app.tapButton(t("finding.accept"));
  await app.getText(t("price.agreed")).waitFor();
  await setStatus("en_route");
  await capture(app, "active-job", t("price.agreed"));
  await app.tapButton(t("cancel.request"));
  await capture(app, "active-job-cancel", t("cancel.requestTitle"));
  await app.tapButton(t("cancel.keep"));

  await app.tapButton(t("job.chat"));
  await capture(app, "chat-empty", t("chat.emptyTitle"));
  await driver.sendMessage(jobId, samples.chat[0]);
  await customer.sendMessage(jobId, samples.note);
  await driver.callFunction("markMessagesDelivered", { threadId: jobId });
  await driver.sendMessage(jobId, samples.chat[1]);
  await capture(app, "chat", samples.chat[1]);
  await app.setOffline(true);
  await app.getByRole("button", /I'm here|أنا في الموقع/).click();
  await capture(app, "chat-offline", t("chat.status.waiting"));
  for (const status of ["arrived", "in_progress", "completed"]) await setStatus(status);
  await app.setOffline(false);
  await capture(app, "chat-read-only", t("chat.status.failed"));

  await app.tapButton(t("common.back"));
  await app.getByRole("radio").nth(3).click();
  await capture(app, "completed", t("rating.comment"));
  await app.tapButton(t("rating.send"));
  await capture(app, "completed-rated", t("rating.thanks"));
});

test("long names, stale position and denied push", async ({
  users,
  openApp,
  capture,
  t,
  samples
}) => {
  const customer = await users.createCustomer({ name: samples.longName });
  const driver = await users.createDriver({
    name: samples.longName,
    ratingAvg: 4.25,
    ratingCount: 1204,
    vehicle: { plate: "WW-123456-78" }
  });
  const jobId = await createAssignedJob(customer, driver, {
    status: "en_route",
    dropAddress: samples.longAddress
  });
  await adminFirestore
    .doc(`presence/${driver.id}`)
    .update({ updatedAt: new Date(Date.now() - 190_000) });
  await driver.sendMessage(jobId, samples.chat[0]);
  const app = await openApp(customer, { isPushAllowed: false });
  await capture(app, "active-job-long-names", t("push.denied"));
  await app.tapButton(t("common.back"));
  await capture(app, "home-active-job", t("home.question"));
  await driver.callFunction("cancelJob", { jobId, cancelNote: "road_closed" });
  await app.restart(`/tracking/${jobId}`);
  await capture(app, "cancelled-by-driver", t("ended.title.driver"));
});

test("assigned, loaded, then cancelled by support", async ({
  users,
  openApp,
  capture,
  t,
  samples
}) => {
  const [customer, agent] = [await users.createCustomer(), await users.createAgent()];
  const driver = await users.createDriver({ name: samples.drivers[0] });
  const app = await openApp(customer);
  const jobId = await requestJob(customer);
  await backdateJob(jobId, 90_000);
  await capture(app, "active-job-auto-assigned", t("tracking.autoAssigned"));
  await driver.callFunction("updateJobStatus", { jobId, status: "en_route" });
  await driver.callFunction("updateJobStatus", { jobId, status: "arrived" });
  await capture(app, "active-job-arrived", t("tracking.arrived"));
  await driver.callFunction("updateJobStatus", { jobId, status: "in_progress" });
  await capture(app, "active-job-started", t("tracking.caption.in_progress"));

  await customer.sendMessage(`support_${customer.id}`, samples.question);
  await app.tapButton(t("support.title"));
  const { threadId } = await customer.callFunction("openSupportThread", { jobId });
  await agent.sendMessage(threadId, samples.answer);
  await capture(app, "support", samples.answer);
  await app.tapButton(t("common.back"));
  await agent.callFunction("cancelJob", { jobId, cancelNote: t("cancel.reason.road_closed") });
  await capture(app, "cancelled-by-agent", t("ended.title.agent"));
  await app.getByRole("button", t("ended.retry")).click();
  await app.tapButton(t("cancel.request"));
  await app.tapButton(t("cancel.confirm"));
  await capture(app, "cancelled-by-customer", t("ended.title.customer"));
});

test("search without a driver", async ({ users, openApp, capture, t }) => {
  const customer = await users.createCustomer();
  const app = await openApp(customer);
  const jobId = await requestJob(customer);
  await backdateJob(jobId, 100_000);
  await capture(app, "finding-still-looking", t("finding.stillLooking"));
  await backdateJob(jobId, 600_000);
  await capture(app, "expired", t("ended.title.expired"));
});

test("history", async ({ users, openApp, capture, t, samples }) => {
  const customer = await users.createCustomer({ name: samples.customer });
  const app = await openApp(customer);
  await app.tapTab(t("tabs.myJobs"));
  await capture(app, "jobs-empty", t("jobs.emptyTitle"));
  await stallService(app, "firestore");
  await app.restart("/customer/jobs");
  await capture(app, "jobs-loading");
  await failService(app, "firestore");
  await app.restart("/customer/jobs");
  await capture(app, "jobs-error", t("loadError.title"));
  await app.setOffline(true);
  await capture(app, "jobs-offline", t("offline.title"));
  await app.page.unrouteAll({ behavior: "ignoreErrors" });
  await app.setOffline(false);

  const driver = await users.createDriver({
    name: samples.drivers[0],
    ratingAvg: 4.9,
    ratingCount: 212
  });
  const pastJobId = await createAssignedJob(customer, driver, {
    status: "completed",
    note: samples.note
  });
  const scheduledAt = new Date(Date.now() + DAY_MS).toISOString();
  const scheduledJobId = await requestJob(customer, {
    service: "furniture",
    details: { rooms: 3, floor: 2, elevator: false },
    scheduledAt
  });
  await app.restart("/customer/jobs");
  await capture(app, "jobs", t("jobs.section.past"));
  await app.getByTestId(`job-${scheduledJobId}`).click();
  await capture(app, "scheduled-job", t("cancel.request"));
  await app.tapButton(t("common.back"));
  await app.getByTestId(`job-${pastJobId}`).click();
  await capture(app, "job-detail", t("job.detailTitle"));
  await app.getButton(t("support.aboutJob")).scrollIntoViewIfNeeded();
  await capture(app, "job-detail-end", t("job.timeline"));
  await app.tapButton(t("support.aboutJob"));
  await capture(app, "support-empty", t("support.emptyTitle"));
});
