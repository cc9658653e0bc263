import { Button } from "./controls.jsx";

export function Pager({ page, pageCount, onChange }) {
  if (pageCount <= 1 && page === 1) return null;
  return (
    <nav aria-label="Pages" className="flex items-center justify-end gap-3">
      <Button tone="neutral" disabled={page <= 1} onClick={() => onChange(Math.min(page - 1, pageCount))}>
        Previous
      </Button>
      <span className="text-muted">{`Page ${page} of ${pageCount}`}</span>
      <Button tone="neutral" disabled={page >= pageCount} onClick={() => onChange(page + 1)}>
        Next
      </Button>
    </nav>
  );
}
