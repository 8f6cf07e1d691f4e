import {
  collection,
  collectionGroup,
  count,
  doc,
  getAggregateFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAt,
  sum,
  where
} from "firebase/firestore";

import {
  ACTIVE_STATUSES,
  FINISHED_STATUSES,
  UNFINISHED_STATUSES
} from "../../../src/domain/job-status.js";
import { USERS } from "./documents.js";

const SIGNED_IN = [...Object.keys(USERS), "newUser"];
const ONLINE_DRIVERS = ["assignedDriver", "idleDriver", "otherDriver"];
const SERVER_ONLY_COLLECTIONS = ["signInCodes", "rateLimits", "pushReceipts", "pushTokens"];
const EPOCH = new Date(0);

const defineGet = (path, allowedCallers) => ({
  name: `get ${path}`,
  read: (firestore) => getDocFromServer(doc(firestore, path)),
  allowedCallers
});

const defineQuery = (name, path, constraints, allowedCallers) => ({
  name: `query ${name}`,
  read: (firestore) => getDocsFromServer(query(collection(firestore, path), ...constraints)),
  allowedCallers
});

const defineList = (path, allowedCallers) =>
  defineQuery(`all of ${path}`, path, [], allowedCallers);

const getRangeFilters = (field, min, max) => [where(field, ">=", min), where(field, "<=", max)];
const getPageConstraints = (field) => [orderBy(field, "desc"), startAt(new Date()), limit(20)];
const getHistoryConstraints = (field, userId) => [
  where(field, "==", userId),
  where("status", "in", FINISHED_STATUSES),
  ...getPageConstraints("createdAt")
];

const GETS = [
  { ...defineGet("users/customer", ["customer", "agent"]), allowedDeletedCallers: ["customer"] },
  defineGet("users/newUser", ["agent", "newUser"]),
  defineGet("users/customer/savedAddresses/home", ["customer"]),
  defineGet("vehicles/idleDriver", SIGNED_IN),
  defineGet("presence/assignedDriver", ["customer", "assignedDriver", "agent"]),
  defineGet("presence/idleDriver", ["idleDriver", "agent"]),
  defineGet("jobs/activeJob", ["customer", "assignedDriver", "agent"]),
  defineGet("jobs/offeredJob", ["customer", "agent"]),
  defineGet("openRequests/newJob", ONLINE_DRIVERS),
  defineGet("jobs/offeredJob/offers/idleDriver", ["customer", "idleDriver", "agent"]),
  defineGet("jobs/newJob/offers/idleDriver", ["customer", "idleDriver", "agent"]),
  defineGet("threads/activeJob", []),
  defineGet("threads/activeJob/messages/first", ["customer", "assignedDriver"]),
  defineGet("threads/activeJob/messages/missing", ["customer", "assignedDriver"]),
  defineGet("threads/support_customer/messages/first", ["customer", "agent"]),
  defineGet("supportThreads/support_customer", ["customer", "agent"]),
  defineGet("supportThreads/support_idleDriver", ["idleDriver", "agent"]),
  defineGet("ratings/pastJob_customer", ["customer", "agent"]),
  defineGet("pricingConfig/tow", SIGNED_IN),
  ...SERVER_ONLY_COLLECTIONS.map((path) => defineGet(`${path}/hash`, []))
];

const UNFILTERED_LISTS = [
  defineList("users", ["agent"]),
  defineList("users/customer/savedAddresses", ["customer"]),
  defineList("vehicles", ["agent"]),
  defineList("presence", ["agent"]),
  defineList("jobs", ["agent"]),
  defineList("supportThreads", ["agent"]),
  defineList("ratings", ["agent"]),
  defineList("pricingConfig", SIGNED_IN),
  ...SERVER_ONLY_COLLECTIONS.map((path) => defineList(path, [])),
  ...["offers", "messages", "savedAddresses"].map((collectionId) => ({
    name: `query the whole ${collectionId} collection group`,
    read: (firestore) => getDocsFromServer(collectionGroup(firestore, collectionId)),
    allowedCallers: []
  }))
];

const APP_QUERIES = [
  defineQuery(
    "a customer's unfinished jobs",
    "jobs",
    [where("customerId", "==", "customer"), where("status", "in", UNFINISHED_STATUSES)],
    ["customer", "agent"]
  ),
  defineQuery(
    "a driver's unfinished jobs",
    "jobs",
    [where("driverId", "==", "assignedDriver"), where("status", "in", UNFINISHED_STATUSES)],
    ["assignedDriver", "agent"]
  ),
  defineQuery("a customer's history", "jobs", getHistoryConstraints("customerId", "customer"), [
    "customer",
    "agent"
  ]),
  defineQuery("a driver's history", "jobs", getHistoryConstraints("driverId", "idleDriver"), [
    "idleDriver",
    "agent"
  ]),
  defineQuery(
    "jobs of one status",
    "jobs",
    [where("status", "==", "searching"), orderBy("searchStartedAt"), limit(20)],
    ["agent"]
  ),
  defineQuery(
    "active jobs",
    "jobs",
    [where("status", "in", ACTIVE_STATUSES), orderBy("searchStartedAt"), limit(20)],
    ["agent"]
  ),
  defineQuery(
    "open support threads",
    "supportThreads",
    [where("status", "==", "open"), where("openedAt", ">", EPOCH), orderBy("openedAt"), limit(20)],
    ["agent"]
  ),
  defineQuery(
    "open requests in a box",
    "openRequests",
    [
      where("service", "in", ["tow", "cargo"]),
      ...getRangeFilters("pickupLat", 31, 32),
      ...getRangeFilters("pickupLng", 35, 36),
      limit(20)
    ],
    ONLINE_DRIVERS
  ),
  defineQuery(
    "a job's offers",
    "jobs/offeredJob/offers",
    [orderBy("createdAt"), limit(20)],
    ["customer", "agent"]
  ),
  defineQuery("a job's messages", "threads/activeJob/messages", getPageConstraints("sentAt"), [
    "customer",
    "assignedDriver"
  ]),
  defineQuery(
    "support messages before the thread exists",
    "threads/support_idleDriver/messages",
    getPageConstraints("sentAt"),
    ["idleDriver", "agent"]
  ),
  {
    name: "query a driver's recent offers",
    read: (firestore) =>
      getDocsFromServer(
        query(
          collectionGroup(firestore, "offers"),
          where("driverId", "==", "idleDriver"),
          where("createdAt", ">=", EPOCH),
          orderBy("createdAt", "desc"),
          limit(20)
        )
      ),
    allowedCallers: ["idleDriver"]
  },
  {
    name: "aggregate a driver's earnings",
    read: (firestore) =>
      getAggregateFromServer(
        query(
          collection(firestore, "jobs"),
          where("driverId", "==", "idleDriver"),
          where("status", "==", "completed"),
          ...getRangeFilters("completedAt", EPOCH, new Date())
        ),
        { total: sum("agreedPrice"), jobCount: count() }
      ),
    allowedCallers: ["idleDriver", "agent"]
  }
];

export const READ_OPERATIONS = [...GETS, ...UNFILTERED_LISTS, ...APP_QUERIES];
