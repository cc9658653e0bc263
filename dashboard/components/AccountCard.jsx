import logoUrl from "../../assets/favicon.png";

/** The frame of the pages that are shown without a session. */
export function AccountCard({ title, children }) {
  return (
    <main className="flex min-h-screen items-center justify-center p-4">
      <div className="flex w-full max-w-sm flex-col gap-4 rounded-panel bg-surface p-8 shadow-panel">
        <img src={logoUrl} alt="Sillmark" className="mx-auto h-16 w-16" />
        <h1 className="text-center text-heading font-extrabold">{title}</h1>
        {children}
      </div>
    </main>
  );
}
