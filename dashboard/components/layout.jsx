import { mergeClasses } from "../../theme/classNames.js";

export function Card({ title, actions, className, children }) {
  return (
    <section className={mergeClasses("flex min-w-0 flex-col gap-3 rounded-card bg-surface p-5", className)}>
      {title && (
        <div className="flex flex-wrap items-center justify-between gap-3">
          <h2 className="min-w-0 break-words text-heading font-extrabold">{title}</h2>
          {actions}
        </div>
      )}
      {children}
    </section>
  );
}

export function PageHeader({ title, detail, children }) {
  return (
    <div className="flex flex-wrap items-center justify-between gap-4">
      <title>{`${title} · Sillmark`}</title>
      <div className="flex min-w-0 flex-col gap-2">
        <h1 className="break-words text-title font-extrabold">{title}</h1>
        {detail}
      </div>
      <div className="flex flex-wrap gap-2">{children}</div>
    </div>
  );
}

/** @param {[string, import("react").ReactNode][]} props.entries */
export function Facts({ entries }) {
  return (
    <dl className="flex flex-col gap-1.5">
      {entries.map(([term, value]) => (
        <div key={term} className="flex justify-between gap-4">
          <dt className="text-muted">{term}</dt>
          <dd className="min-w-0 break-words text-right font-semibold tabular-nums">{value}</dd>
        </div>
      ))}
    </dl>
  );
}

/** @param {{ header: string, renderCell: (row: object) => import("react").ReactNode, isNumeric?: boolean }[]} props.columns */
export function Table({ label, columns, rows, emptyMessage }) {
  if (rows.length === 0) return <p className="py-10 text-center text-muted">{emptyMessage}</p>;
  const getCellClasses = ({ isNumeric }) =>
    mergeClasses(
      "max-w-md break-words px-3 py-2.5 first:pl-0 last:pr-0",
      isNumeric ? "whitespace-nowrap text-right tabular-nums" : "text-left",
    );
  return (
    <div role="region" aria-label={label} tabIndex={0} className="overflow-x-auto">
      <table className="w-full">
        <thead className="text-caption text-muted">
          <tr>
            {columns.map((column) => (
              <th key={column.header} scope="col" className={getCellClasses(column)}>
                {column.header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr key={row.id} className="border-t border-line">
              {columns.map((column) => (
                <td key={column.header} className={getCellClasses(column)}>
                  {column.renderCell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
