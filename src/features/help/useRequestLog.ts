import { useServices, useStores } from '@/context/AppContext';
import type { HelpReport } from '@/lib/help/buildSmsText';
import { createRequest } from '@/lib/help/createRequest';
import type { AssistanceRequest } from '@/lib/records/types';
import { buildHelpReport } from './useHelpReport';

interface RequestLog {
  /** The report at this moment, which can be newer than the last render. */
  getCurrentReport(): HelpReport;
  /** Adds an `opened` request and returns its id. */
  addRequest(report: HelpReport, channel: AssistanceRequest['channel'], recipient: string): string;
  cancelRequest(requestId: string): void;
  deleteRequest(requestId: string): void;
}

export function useRequestLog(): RequestLog {
  const { device } = useServices();
  const { position, helpDraft, records } = useStores();
  return {
    getCurrentReport: () =>
      buildHelpReport(position.updatePosition(), helpDraft.getState(), records.getState().vehicles),
    addRequest(report, channel, recipient) {
      const createdAt = new Date().toISOString();
      const request = createRequest(report, {
        id: device.createUuid(),
        channel,
        recipient,
        createdAt,
      });
      records.update('requests', (requests) => [request, ...requests]);
      return request.id;
    },
    cancelRequest: (requestId) =>
      records.update('requests', (requests) =>
        requests.map((request) =>
          request.id === requestId ? { ...request, status: 'cancelled' } : request,
        ),
      ),
    deleteRequest: (requestId) =>
      records.update('requests', (requests) => requests.filter(({ id }) => id !== requestId)),
  };
}
