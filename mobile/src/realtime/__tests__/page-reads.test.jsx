// Each list runs in a project of its own, where 5,000 documents start no function.
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { renderHook } from "@testing-library/react-native";

import { setAdapters } from "@/adapters/registry";
import { useAllActiveJobs, useOpenThreads, useSearchingJobs } from "@/realtime/agent-queries";
import { useJobOffers } from "@/realtime/customer-queries";
import { useOpenRequests, useOwnOffers } from "@/realtime/driver-queries";
import { useThreadMessages } from "@/realtime/use-thread-messages";
import { useJobHistory } from "@/screens/job/use-job-history";
import { useSessionStore } from "@/state/session-store";

import { signInAs } from "../../../../dev/emulator-connection";
import { getTimestampAgo, runInEmulatorProject, writeDocuments } from "../../../jest/backend";
import { startNetworkProxy } from "../../../jest/network-proxy";
import { closeTestAdapters, createTestAdapters } from "../../../jest/test-adapters";
import { waitUntil } from "../../../jest/wait-until";

const USER_ID = "list-reader";
const SERVICES = ["tow"];

/** `getDocument(index, time)` returns the path and the fields of one row. */
const LISTS = [
  {
    name: "a customer's jobs",
    role: "customer",
    pageSize: 20,
    useRows: () => useJobHistory().data,
    getDocument: (index, createdAt) => [
      `jobs/${index}`,
      { customerId: USER_ID, status: "completed", createdAt }
    ]
  },
  {
    name: "a driver's history",
    role: "driver",
    pageSize: 20,
    useRows: () => useJobHistory().data,
    getDocument: (index, createdAt) => [
      `jobs/${index}`,
      { driverId: USER_ID, status: "completed", createdAt }
    ]
  },
  {
    name: "a job's offers",
    role: "agent",
    pageSize: 50,
    useRows: () => useJobOffers("job").data,
    getDocument: (index, createdAt) => [`jobs/job/offers/${index}`, { createdAt }]
  },
  {
    name: "a driver's offers",
    role: "driver",
    pageSize: 50,
    useRows: () => useOwnOffers(USER_ID).data,
    getDocument: (index, createdAt) => [
      `jobs/${index}/offers/${USER_ID}`,
      { driverId: USER_ID, createdAt }
    ]
  },
  {
    name: "nearby requests",
    role: "driver",
    pageSize: 50,
    useRows: () => useOpenRequests({ lat: 10, lng: 10 }, SERVICES).data,
    getDocument: (index) => [
      `openRequests/${index}`,
      { service: "tow", pickupLat: 10, pickupLng: 10 }
    ]
  },
  {
    name: "messages",
    role: "customer",
    pageSize: 30,
    useRows: () => useThreadMessages(`support_${USER_ID}`).messages,
    getDocument: (index, sentAt) => [`threads/support_${USER_ID}/messages/${index}`, { sentAt }]
  },
  {
    name: "open threads",
    role: "agent",
    pageSize: 25,
    useRows: () => useOpenThreads().data,
    getDocument: (index, openedAt) => [`supportThreads/${index}`, { status: "open", openedAt }]
  },
  {
    name: "searching jobs",
    role: "agent",
    pageSize: 25,
    useRows: () => useSearchingJobs().data,
    getDocument: (index, searchStartedAt) => [
      `jobs/${index}`,
      { status: "searching", searchStartedAt }
    ]
  },
  {
    name: "active jobs",
    role: "agent",
    pageSize: 25,
    useRows: () => useAllActiveJobs().data,
    getDocument: (index, searchStartedAt) => [
      `jobs/${index}`,
      { status: "en_route", searchStartedAt }
    ]
  }
];

/** Returns the rows that the list shows first, and the bytes that the phone received for them. */
async function loadList({ role, useRows }, projectId) {
  const adapters = createTestAdapters(await startNetworkProxy(), projectId);
  setAdapters(adapters);
  await signInAs(adapters.firebase.auth, USER_ID);
  useSessionStore.setState({ profile: { id: USER_ID, role } });
  const client = new QueryClient();
  const wrapper = (props) => <QueryClientProvider client={client} {...props} />;
  const signInByteCount = adapters.network.getReceivedByteCount();

  const { result, unmount } = renderHook(useRows, { wrapper });
  global.IS_REACT_ACT_ENVIRONMENT = false;
  try {
    await waitUntil(() => expect(result.current).toBeDefined());
    return {
      rowCount: result.current.length,
      byteCount: adapters.network.getReceivedByteCount() - signInByteCount
    };
  } finally {
    unmount();
    await closeTestAdapters(adapters);
  }
}

test.each(LISTS)("the list of $name reads 10 of 10 documents and $pageSize of 5,000", (list) =>
  runInEmulatorProject(async ({ projectId, firestore }) => {
    const writeRows = (rowCount) =>
      writeDocuments(
        firestore,
        Array.from({ length: rowCount }, (_, index) =>
          list.getDocument(index, getTimestampAgo(index))
        )
      );
    await writeDocuments(firestore, [
      [`users/${USER_ID}`, { role: list.role, deletedAt: null }],
      [`presence/${USER_ID}`, { online: true }]
    ]);

    await writeRows(10);
    const shortList = await loadList(list, projectId);
    await writeRows(5000);
    const longList = await loadList(list, projectId);

    expect([shortList.rowCount, longList.rowCount]).toEqual([10, list.pageSize]);
    expect(longList.byteCount / list.pageSize).toBeLessThanOrEqual(shortList.byteCount / 10);
  })
);
