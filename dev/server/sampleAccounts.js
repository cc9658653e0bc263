export const SAMPLE_PASSWORD = "sillmark-sample";

export const SAMPLE_USERS = [
  { email: "auditor@example.com", displayName: "Sample Auditor", role: "auditor" },
  { email: "auditor2@example.com", displayName: "Second Auditor", role: "auditor" },
  { email: "coordinator@example.com", displayName: "Sample Coordinator", role: "coordinator" },
];
