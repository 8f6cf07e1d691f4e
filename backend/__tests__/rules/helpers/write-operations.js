import { deleteDoc, doc, serverTimestamp, setDoc, updateDoc } from "firebase/firestore";

import {
  buildHeartbeat,
  buildMessage,
  buildOffer,
  buildPresence,
  buildSavedAddress,
  buildVehicle,
  SEED_DOCUMENTS,
  USERS
} from "./documents.js";

const defineSet = (path, data, allowedCallers) => ({
  name: `set ${path}`,
  write: (firestore) => setDoc(doc(firestore, path), data),
  allowedCallers
});

const defineUpdate = (path, changes, allowedCallers) => ({
  name: `update ${Object.keys(changes).join(", ")} of ${path}`,
  write: (firestore) => updateDoc(doc(firestore, path), changes),
  allowedCallers
});

const defineSend = (threadId, allowedCallers) => ({
  name: `send a message to ${threadId}`,
  write: (firestore, caller) =>
    setDoc(doc(firestore, `threads/${threadId}/messages/second`), buildMessage(threadId, caller)),
  allowedCallers
});

const defineCopy = (sourcePath, path) => defineSet(path, SEED_DOCUMENTS[sourcePath], []);

const defineDelete = (path, allowedCallers) => ({
  name: `delete ${path}`,
  write: (firestore) => deleteDoc(doc(firestore, path)),
  allowedCallers
});

const OWNER_WRITES = [
  defineUpdate("users/customer", { name: "Layla Nasser" }, ["customer"]),
  defineSet("users/customer/savedAddresses/work", buildSavedAddress(), ["customer"]),
  defineSet("users/customer/savedAddresses/home", buildSavedAddress({ lat: 32 }), ["customer"]),
  defineDelete("users/customer/savedAddresses/home", ["customer"]),
  defineSet("vehicles/idleDriver", buildVehicle("idleDriver", { plate: "77" }), ["idleDriver"]),
  defineSet("presence/newDriver", buildPresence("newDriver"), ["newDriver"]),
  defineUpdate("presence/assignedDriver", buildHeartbeat(), ["assignedDriver"]),
  defineSet("jobs/newJob/offers/idleDriver", buildOffer("newJob"), ["idleDriver"]),
  defineDelete("jobs/offeredJob/offers/idleDriver", ["idleDriver"]),
  defineSend("activeJob", ["customer", "assignedDriver"]),
  defineSend("support_customer", ["customer", "agent"]),
  defineSend("support_idleDriver", ["idleDriver"])
];

const SERVER_ONLY_WRITES = [
  defineSet("users/newUser", USERS.customer, []),
  defineSet("threads/activeJob", { customerId: "customer" }, []),
  defineCopy("jobs/newJob", "jobs/forged"),
  defineCopy("openRequests/newJob", "openRequests/forged"),
  defineCopy("supportThreads/support_customer", "supportThreads/support_otherCustomer"),
  defineCopy("ratings/pastJob_customer", "ratings/activeJob_customer"),
  defineCopy("pricingConfig/tow", "pricingConfig/cargo"),
  defineCopy("signInCodes/hash", "signInCodes/forged"),
  defineCopy("rateLimits/hash", "rateLimits/forged"),
  defineCopy("pushReceipts/hash", "pushReceipts/forged"),
  defineCopy("pushTokens/hash", "pushTokens/forged"),
  defineUpdate("jobs/activeJob", { status: "en_route" }, []),
  defineUpdate("jobs/activeJob", { agreedPrice: 1 }, []),
  defineUpdate("jobs/newJob", { driverId: "assignedDriver" }, []),
  defineUpdate("openRequests/newJob", { estMid: 1000 }, []),
  defineUpdate("jobs/offeredJob/offers/idleDriver", { price: 170 }, []),
  defineUpdate("jobs/offeredJob/offers/idleDriver", { status: "accepted" }, []),
  defineUpdate("threads/activeJob/messages/first", { body: "Edited" }, []),
  defineUpdate("threads/activeJob/messages/first", { deliveredAt: serverTimestamp() }, []),
  defineUpdate("supportThreads/support_customer", { status: "closed" }, []),
  defineUpdate("ratings/pastJob_customer", { stars: 1 }, []),
  defineUpdate("pricingConfig/tow", { base: 1 }, []),
  defineUpdate("users/customer", { role: "agent" }, []),
  defineUpdate("pushTokens/hash", { userId: "otherCustomer" }, []),
  ...[
    "users/customer",
    "vehicles/idleDriver",
    "presence/idleDriver",
    "jobs/newJob",
    "openRequests/newJob",
    "threads/activeJob/messages/first",
    "supportThreads/support_customer",
    "ratings/pastJob_customer",
    "pricingConfig/tow",
    "signInCodes/hash",
    "rateLimits/hash",
    "pushReceipts/hash",
    "pushTokens/hash"
  ].map((path) => defineDelete(path, []))
];

export const WRITE_OPERATIONS = [...OWNER_WRITES, ...SERVER_ONLY_WRITES];
