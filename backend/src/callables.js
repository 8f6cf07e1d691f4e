import { z } from "zod/v3";

import { deleteAccount } from "./accounts/delete-account.js";
import { createProfile } from "./accounts/profile.js";
import { registerPushToken, unregisterPushToken } from "./accounts/push-tokens.js";
import { requestCode } from "./auth/request-code.js";
import { verifyCode } from "./auth/verify-code.js";
import { markMessagesDelivered } from "./chat/mark-messages-delivered.js";
import { PUBLIC_ACCESS, SIGNED_IN_ACCESS } from "./create-callable.js";
import {
  codeSchema,
  documentIdSchema,
  emailSchema,
  jobIdSchema,
  languageSchema,
  optionalNoteSchema,
  pointSchema,
  priceSchema
} from "./domain/field-schemas.js";
import { newJobSchema, ratingSchema } from "./domain/job-schemas.js";
import { ACTIVE_STATUSES, getNextStatus } from "./domain/job-status.js";
import { newProfileSchema } from "./domain/profile-schemas.js";
import { acceptOffer } from "./jobs/accept-offer.js";
import { cancelJob } from "./jobs/cancel-job.js";
import { createJob } from "./jobs/create-job.js";
import { rateJob } from "./jobs/rate-job.js";
import { listEligibleDrivers, reassignJob } from "./jobs/reassign-job.js";
import { updateJobStatus } from "./jobs/update-job-status.js";
import { getRoute } from "./routing/get-route.js";
import { closeSupportThread, openSupportThread } from "./support/support-threads.js";

const ALL_ROLES = ["customer", "driver", "agent"];

const emptySchema = z.object({}).strict().nullish();
/** zod accepts any two-digit UTC offset, such as +99:99, which `Date` does not. */
const createJobSchema = newJobSchema.refine(
  ({ scheduledAt }) => scheduledAt === null || !Number.isNaN(Date.parse(scheduledAt)),
  { path: ["scheduledAt"] }
);
/** FCM and APNs tokens are opaque printable ASCII. */
const pushTokenSchema = z.string().regex(/^[!-~]{1,4096}$/);

/** Every callable by name. `runtime` names a set of function options in create-functions.js. */
export const CALLABLES = {
  requestCode: {
    access: PUBLIC_ACCESS,
    schema: z.object({ email: emailSchema, language: languageSchema }),
    handler: requestCode,
    runtime: "signIn"
  },
  verifyCode: {
    access: PUBLIC_ACCESS,
    schema: z.object({ email: emailSchema, code: codeSchema }),
    handler: verifyCode,
    runtime: "signIn"
  },
  createProfile: { access: SIGNED_IN_ACCESS, schema: newProfileSchema, handler: createProfile },
  deleteAccount: {
    access: SIGNED_IN_ACCESS,
    schema: emptySchema,
    handler: deleteAccount,
    runtime: "signIn"
  },
  registerPushToken: {
    access: ALL_ROLES,
    schema: z.object({ token: pushTokenSchema, platform: z.enum(["android", "ios"]) }),
    handler: registerPushToken
  },
  unregisterPushToken: {
    access: SIGNED_IN_ACCESS,
    schema: z.object({ token: pushTokenSchema }),
    handler: unregisterPushToken
  },
  getServerTime: {
    access: SIGNED_IN_ACCESS,
    schema: emptySchema,
    handler: ({ clock }) => ({ timeMs: clock.getTimeMs() })
  },
  getRoute: {
    access: ALL_ROLES,
    schema: z.object({ origin: pointSchema, destination: pointSchema }),
    handler: getRoute,
    runtime: "routing"
  },
  createJob: {
    access: ["customer"],
    schema: createJobSchema,
    handler: createJob,
    runtime: "routing"
  },
  acceptOffer: {
    access: ["customer"],
    schema: z.object({
      jobId: jobIdSchema,
      driverId: documentIdSchema,
      expectedPrice: priceSchema
    }),
    handler: acceptOffer
  },
  updateJobStatus: {
    access: ["driver"],
    schema: z.object({ jobId: jobIdSchema, status: z.enum(ACTIVE_STATUSES.map(getNextStatus)) }),
    handler: updateJobStatus
  },
  cancelJob: {
    access: ALL_ROLES,
    schema: z.object({ jobId: jobIdSchema, cancelNote: optionalNoteSchema }),
    handler: cancelJob
  },
  listEligibleDrivers: {
    access: ["agent"],
    schema: z.object({ jobId: jobIdSchema }),
    handler: listEligibleDrivers
  },
  reassignJob: {
    access: ["agent"],
    schema: z.object({ jobId: jobIdSchema, driverId: documentIdSchema }),
    handler: reassignJob
  },
  rateJob: {
    access: ["customer", "driver"],
    schema: ratingSchema.extend({ jobId: jobIdSchema }),
    handler: rateJob
  },
  markMessagesDelivered: {
    access: ALL_ROLES,
    schema: z.object({ threadId: documentIdSchema }),
    handler: markMessagesDelivered
  },
  openSupportThread: {
    access: ALL_ROLES,
    schema: z.object({ jobId: jobIdSchema.nullable() }),
    handler: openSupportThread
  },
  closeSupportThread: {
    access: ["agent"],
    schema: z.object({ threadId: documentIdSchema }),
    handler: closeSupportThread
  }
};
