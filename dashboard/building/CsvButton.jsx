import { Download } from "lucide-react";
import { Button } from "../components/controls.jsx";

export function CsvButton({ job, fileName }) {
  return (
    <Button as="a" download href={`/coordinator/jobs/${job.id}/${fileName}`} tone="primary" icon={Download}>
      Download CSV
    </Button>
  );
}
