import { describeError } from "../api.js";
import { Button, Notice } from "./controls.jsx";

export function Loading() {
  return (
    <p role="status" className="p-10 text-center text-muted">
      Loading…
    </p>
  );
}

/** Renders `children(data)`. If a refresh fails, the last data stays on screen under the error. */
export function QueryResult({ query, children }) {
  if (query.isPending) return <Loading />;
  return (
    <>
      {query.error && (
        <Notice tone="danger">
          {describeError(query.error)}
          <Button tone="surface" onClick={() => query.refetch()}>
            Retry
          </Button>
        </Notice>
      )}
      {query.data !== undefined && children(query.data)}
    </>
  );
}
