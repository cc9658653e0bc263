import { QueryClient, useMutation, useQuery } from "@tanstack/react-query";
import { create as createAxios } from "axios";

const SESSION_KEY = ["session"];

export const http = createAxios({ timeout: 30_000 });

// The default network mode would pause requests silently while offline.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: "always", refetchOnReconnect: true },
    mutations: { networkMode: "always" },
  },
});

/** Sets the signed-in user, or null, and drops the previous user's data. */
export function setSessionUser(user) {
  queryClient.setQueryData(SESSION_KEY, user);
  queryClient.removeQueries({ queryKey: ["api"] });
}

http.interceptors.response.use(undefined, (error) => {
  if (error.response?.data?.error?.code === "unauthenticated") setSessionUser(null);
  throw error;
});

export const describeError = (error) =>
  error.response?.data?.error?.message ?? "The server can't be reached. Check your connection.";

async function fetchSessionUser() {
  const response = await http.get("/coordinator/session", { validateStatus: (status) => [200, 401].includes(status) });
  return response.data.user ?? null;
}

export const useSessionQuery = () =>
  useQuery({ queryKey: SESSION_KEY, queryFn: fetchSessionUser, staleTime: Infinity });

export const useApiQuery = (path, params, options) =>
  useQuery({
    queryKey: ["api", path, params],
    queryFn: async ({ signal }) => (await http.get(path, { params, signal })).data,
    ...options,
  });

export const refreshQueries = () => queryClient.invalidateQueries({ queryKey: ["api"] });

/** Returns a mutation that posts to the path it is given, then refreshes what is on screen. */
export const usePostAction = () => useMutation({ mutationFn: (path) => http.post(path), onSettled: refreshQueries });
