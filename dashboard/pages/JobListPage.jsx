import { keepPreviousData } from "@tanstack/react-query";
import { formatDistanceToNow } from "date-fns";
import { Plus } from "lucide-react";
import { useState } from "react";
import { Link, useSearchParams } from "react-router";
import { formatRoomProgress, JOB_STATUS_LABELS } from "../../domain/jobs/status.js";
import { formatCount } from "../../domain/text.js";
import { JOB_STATUS_TONES } from "../../theme/tones.js";
import { useApiQuery } from "../api.js";
import { Button, Pill } from "../components/controls.jsx";
import { INPUT_CLASSES } from "../components/Form.jsx";
import { Card, PageHeader, Table } from "../components/layout.jsx";
import { Pager } from "../components/Pager.jsx";
import { QueryResult } from "../components/QueryResult.jsx";

const REFRESH_INTERVAL_MS = 15_000;

const COLUMNS = [
  {
    header: "Address",
    renderCell: (job) => (
      <Link to={`/jobs/${job.id}`} className="block py-1 font-semibold text-primary-text hover:underline">
        {job.addressLabel}
      </Link>
    ),
  },
  { header: "Auditor", renderCell: (job) => job.auditorName },
  {
    header: "Status",
    renderCell: (job) => <Pill tone={JOB_STATUS_TONES[job.status]}>{JOB_STATUS_LABELS[job.status]}</Pill>,
  },
  { header: "Rooms received", renderCell: (job) => formatRoomProgress(job.plannedRooms) ?? "None planned" },
  { header: "Updated", isNumeric: true, renderCell: (job) => formatDistanceToNow(job.updatedAt, { addSuffix: true }) },
];

export function JobListPage() {
  const [searchParams, setSearchParams] = useSearchParams();
  const filters = Object.fromEntries(searchParams);
  // The URL updates asynchronously, which would drop keystrokes from an input bound to it.
  const [search, setSearch] = useState(filters.search ?? "");
  const query = useApiQuery(
    "/coordinator/jobs",
    { ...filters, search },
    { placeholderData: keepPreviousData, refetchInterval: REFRESH_INTERVAL_MS },
  );

  function changeFilters(changes) {
    setSearch(changes.search ?? search);
    setSearchParams(
      Object.entries({ ...filters, search, page: "", ...changes }).filter(([, value]) => value),
      { replace: true },
    );
  }

  return (
    <>
      <PageHeader title="Jobs">
        <Button as={Link} to="/jobs/new" icon={Plus}>
          New assignment
        </Button>
      </PageHeader>
      <Card>
        <div className="flex flex-wrap items-center gap-3">
          <input
            type="search"
            aria-label="Search jobs"
            placeholder="Search by address or auditor"
            maxLength={200}
            className={`${INPUT_CLASSES} grow`}
            value={search}
            onChange={(event) => changeFilters({ search: event.target.value })}
          />
          <select
            aria-label="Status"
            className={INPUT_CLASSES}
            value={filters.status ?? ""}
            onChange={(event) => changeFilters({ status: event.target.value })}
          >
            <option value="">All statuses</option>
            {Object.entries(JOB_STATUS_LABELS).map(([status, label]) => (
              <option key={status} value={status}>
                {label}
              </option>
            ))}
          </select>
          {query.data && <span className="text-muted">{formatCount(query.data.totalCount, "job")}</span>}
        </div>
        <QueryResult query={query}>
          {({ jobs, pageCount }) => (
            <>
              <Table
                label="Job list"
                columns={COLUMNS}
                rows={jobs}
                emptyMessage={
                  search || filters.status
                    ? "No job matches. Change the search or the status."
                    : "No jobs yet. Create the first assignment."
                }
              />
              <Pager
                page={Number(filters.page ?? 1)}
                pageCount={pageCount}
                onChange={(page) => changeFilters({ page })}
              />
            </>
          )}
        </QueryResult>
      </Card>
    </>
  );
}
