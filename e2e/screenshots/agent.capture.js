import { requestJob } from "../../dev/request-job.js";
import { backdateJob, createAssignedJob } from "../support/backend.js";
import { stallService, test } from "./fixtures.js";

test("agent console", async ({ users, openApp, capture, t, samples }) => {
  const app = await openApp(await users.createAgent({ name: samples.agent }));
  await capture(app, "agent-threads-empty", t("agent.noThreadsTitle"));
  await app.tapTab(t("tabs.allJobs"));
  await capture(app, "agent-jobs-empty", t("agent.noJobsTitle"));

  const customer = await users.createCustomer({ name: samples.customer });
  const otherCustomer = await users.createCustomer({ name: samples.longName });
  const driver = await users.createDriver({
    name: samples.drivers[0],
    ratingAvg: 4.9,
    ratingCount: 212
  });
  const jobId = await createAssignedJob(customer, driver);
  await backdateJob(jobId, 600_000);
  await requestJob(otherCustomer, {
    service: "cargo",
    details: { load: "large" },
    dropAddress: samples.longAddress
  });
  await capture(app, "agent-jobs", t("agent.stuck.not_departed"));
  await app.getByTestId(`job-${jobId}`).click();
  await capture(app, "agent-job", t("agent.reassign"));
  await app.tapButton(t("cancel.job"));
  await capture(app, "agent-cancel", t("cancel.body.agent"));
  await app.tapButton(t("cancel.keep"));

  await app.tapButton(t("agent.reassign"));
  await capture(app, "agent-reassign-empty", t("agent.noDriversTitle"));
  await users.createDriver({ name: samples.drivers[1], ratingAvg: 4.7, ratingCount: 58 });
  await users.createDriver({ name: samples.drivers[2], position: { lat: 31.95, lng: 35.21 } });
  await app.tapButton(t("common.tryAgain"));
  await capture(app, "agent-reassign", samples.drivers[2]);

  const { threadId } = await customer.callFunction("openSupportThread", { jobId });
  await customer.sendMessage(threadId, samples.question);
  await otherCustomer.sendMessage(`support_${otherCustomer.id}`, samples.note);
  await app.restart();
  await capture(app, "agent-threads", samples.note);
  await app.getByTestId(threadId).click();
  await app.fillField(t("chat.message"), samples.answer);
  await app.tapButton(t("chat.send"));
  await capture(app, "agent-thread", samples.answer);

  await stallService(app, "firestore");
  await app.restart();
  await capture(app, "agent-threads-loading");
  await app.tapTab(t("tabs.allJobs"));
  await app.setOffline(true);
  await capture(app, "agent-jobs-offline", t("offline.title"));
});
