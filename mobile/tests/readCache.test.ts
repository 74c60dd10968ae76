import { persistQueryClientRestore, persistQueryClientSave } from "@tanstack/react-query-persist-client";
import { RequestFailure } from "../src/api/failure";
import { openReadCache } from "../src/offline/readCache";
import { MAX_CACHE_LENGTH } from "../src/offline/serializeCache";
import { keepSession } from "../src/stores/session";

const USER_ID = "user-mia";

/** Fills a read cache with `populate`, persists it, and returns the query keys that the next launch restores. */
async function getRestoredKeys(populate) {
  await keepSession({ token: "a-token", user: { id: USER_ID } });
  const original = openReadCache(USER_ID);
  await populate(original.client);
  await persistQueryClientSave({ queryClient: original.client, ...original.persistOptions });
  const restored = openReadCache(USER_ID);
  await persistQueryClientRestore({ queryClient: restored.client, ...restored.persistOptions });
  return restored.client.getQueriesData({}).map(([queryKey]) => queryKey);
}

function failRefetch(queryKey, failure) {
  return (client) => {
    client.setQueryData(queryKey, { body: "Snow!" });
    return client.prefetchQuery({ queryKey, queryFn: () => Promise.reject(failure), staleTime: 0 });
  };
}

it("drops the oldest chat history, and no assignment, when it exceeds its size limit", async () => {
  const largeData = "x".repeat(MAX_CACHE_LENGTH * 0.4);
  const keys = await getRestoredKeys((client) => {
    client.setQueryData(["chat", "group-1", "older"], largeData, { updatedAt: Date.now() - 1000 });
    client.setQueryData(["chat", "group-1", "newer"], largeData);
    client.setQueryData(["assignments", null, "held"], largeData, { updatedAt: Date.now() - 2000 });
  });
  expect(keys.map((key) => key.at(-1))).toEqual(["held", "newer"]);
});

it("keeps a record whose refetch got no response", async () => {
  const queryKey = ["posts", null, "post", "post-1"];
  expect(await getRestoredKeys(failRefetch(queryKey, new RequestFailure(undefined, undefined)))).toEqual([queryKey]);
});

it("drops a record that the server reports as deleted", async () => {
  const notFound = new RequestFailure(404, { code: "NOT_FOUND", message: "Not found" });
  expect(await getRestoredKeys(failRefetch(["posts", null, "post", "post-1"], notFound))).toEqual([]);
});
