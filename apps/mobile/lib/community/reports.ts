import type { NewReport } from '@veteran-fitness/core/schemas/community';
import { api } from '@/lib/api/client';

export async function sendReport(report: NewReport): Promise<void> {
  await api.post('/reports', report);
}
