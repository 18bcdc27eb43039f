import type { ComponentType, ReactNode } from 'react';
import { Navigate, Route, Routes } from 'react-router';
import { Layout } from './components/Layout';
import { QueryView } from './components/QueryView';
import { useAgent } from './hooks/use-agent';
import { AuditLogPage } from './pages/AuditLogPage';
import { DisputePage } from './pages/disputes/DisputePage';
import { DisputeQueuePage } from './pages/disputes/DisputeQueuePage';
import { NotFoundPage } from './pages/NotFoundPage';
import { ReportPage } from './pages/reports/ReportPage';
import { ReportQueuePage } from './pages/reports/ReportQueuePage';
import { type SignInControlProps, SignInPage } from './pages/SignInPage';
import { VerificationPage } from './pages/verifications/VerificationPage';
import { VerificationQueuePage } from './pages/verifications/VerificationQueuePage';

export function App({
  SignInControl,
}: {
  SignInControl: ComponentType<SignInControlProps>;
}): ReactNode {
  const agentQuery = useAgent();
  const agent = agentQuery.data;

  if (agent === undefined) {
    return (
      <main className="centered-page">
        <title>Timio</title>
        <QueryView query={agentQuery}>{() => null}</QueryView>
      </main>
    );
  }
  // The URL stays, so a link to a case opens that case after sign-in.
  if (agent === null) return <SignInPage SignInControl={SignInControl} />;

  return (
    <Routes>
      <Route element={<Layout agent={agent} />}>
        <Route index element={<Navigate to="verifications" replace />} />
        <Route path="verifications" element={<VerificationQueuePage />} />
        <Route path="verifications/:id" element={<VerificationPage />} />
        <Route path="disputes" element={<DisputeQueuePage />} />
        <Route path="disputes/:id" element={<DisputePage />} />
        <Route path="reports" element={<ReportQueuePage />} />
        <Route path="reports/:id" element={<ReportPage />} />
        <Route path="audit-log" element={<AuditLogPage />} />
        <Route path="*" element={<NotFoundPage />} />
      </Route>
    </Routes>
  );
}
