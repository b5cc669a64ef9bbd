import { createContext, useReducer, type ReactNode } from "react";

export const SaveFailureCountContext = createContext(0);
export const ReportSaveFailureContext = createContext(() => {});

/** Counts failed writes, so that a screen below the stores can show them. */
export function SaveFailureProvider({ children }: { children: ReactNode }) {
  const [failureCount, reportFailure] = useReducer(
    (count: number) => count + 1,
    0,
  );
  return (
    <ReportSaveFailureContext value={reportFailure}>
      <SaveFailureCountContext value={failureCount}>
        {children}
      </SaveFailureCountContext>
    </ReportSaveFailureContext>
  );
}
