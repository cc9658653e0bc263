import { useMutation } from "@tanstack/react-query";
import { Link, NavLink, Outlet } from "react-router";
import logoUrl from "../../assets/favicon.png";
import { UNIT_SYSTEM_OPTIONS } from "../../domain/units.js";
import { describeError, http, setSessionUser, useSessionQuery } from "../api.js";
import { SignInPage } from "../pages/SignInPage.jsx";
import { setUnitSystem, useUnitSystem } from "../units.js";
import { Button, Notice, SegmentedControl } from "./controls.jsx";
import { QueryResult } from "./QueryResult.jsx";

const NAV_CLASSES = "text-muted aria-[current=page]:bg-primary-tint aria-[current=page]:text-primary-text";

function SignedInLayout({ user }) {
  const signOut = useMutation({
    mutationFn: () => http.delete("/coordinator/session"),
    onSuccess: () => setSessionUser(null),
  });
  return (
    <>
      <header className="border-b border-line bg-surface">
        <div className="mx-auto flex max-w-7xl flex-wrap items-center gap-x-4 gap-y-2 px-6 py-2">
          <Link to="/" className="flex items-center gap-2 text-heading font-extrabold">
            <img src={logoUrl} alt="" className="h-8 w-8" />
            Sillmark
          </Link>
          <nav aria-label="Main" className="flex grow gap-1">
            <Button as={NavLink} end to="/" tone="plain" className={NAV_CLASSES}>
              Jobs
            </Button>
            <Button as={NavLink} to="/users" tone="plain" className={NAV_CLASSES}>
              Users
            </Button>
          </nav>
          <SegmentedControl
            label="Units"
            options={UNIT_SYSTEM_OPTIONS}
            value={useUnitSystem()}
            onChange={setUnitSystem}
          />
          <span className="max-w-48 truncate text-muted">{user.displayName}</span>
          <Button tone="plain" className="px-0" onClick={() => signOut.mutate()}>
            Sign out
          </Button>
        </div>
      </header>
      <main className="mx-auto flex max-w-7xl flex-col gap-4 p-6">
        {signOut.error && <Notice tone="danger">{describeError(signOut.error)}</Notice>}
        <Outlet />
      </main>
    </>
  );
}

export function Shell() {
  return (
    <QueryResult query={useSessionQuery()}>
      {(user) => (user ? <SignedInLayout user={user} /> : <SignInPage />)}
    </QueryResult>
  );
}
