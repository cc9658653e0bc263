import "./zodConfig.js";
import "../global.css";
import { QueryClientProvider } from "@tanstack/react-query";
import { createRoot } from "react-dom/client";
import { createBrowserRouter, Link, RouterProvider } from "react-router";
import { queryClient } from "./api.js";
import { AccountCard } from "./components/AccountCard.jsx";
import { Loading } from "./components/QueryResult.jsx";
import { Shell } from "./components/Shell.jsx";
import { EditAssignmentPage, NewAssignmentPage } from "./pages/AssignmentPages.jsx";
import { JobListPage } from "./pages/JobListPage.jsx";
import { ForgotPasswordPage, SetPasswordPage } from "./pages/PasswordPages.jsx";
import { UsersPage } from "./pages/UsersPage.jsx";

function ErrorPage({ title }) {
  return (
    <AccountCard title={title}>
      <Link reloadDocument to="/" className="text-center font-semibold text-primary-text">
        Go to the job list
      </Link>
    </AccountCard>
  );
}

const routes = [
  { path: "forgot", Component: ForgotPasswordPage },
  { path: "password", Component: SetPasswordPage },
  { path: "*", element: <ErrorPage title="Page not found" /> },
  {
    Component: Shell,
    HydrateFallback: Loading,
    errorElement: <ErrorPage title="This page failed to load" />,
    children: [
      { index: true, Component: JobListPage },
      { path: "jobs/new", Component: NewAssignmentPage },
      { path: "jobs/:jobId", lazy: async () => ({ Component: (await import("./pages/JobPage.jsx")).JobPage }) },
      { path: "jobs/:jobId/edit", Component: EditAssignmentPage },
      { path: "users", Component: UsersPage },
    ],
  },
];

createRoot(document.getElementById("root")).render(
  <QueryClientProvider client={queryClient}>
    <RouterProvider router={createBrowserRouter(routes, { basename: "/dashboard" })} />
  </QueryClientProvider>,
);
