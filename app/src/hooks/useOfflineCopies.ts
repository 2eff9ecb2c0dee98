import { useBlocks } from './useAvailability';
import { useBankAccounts } from './useBank';
import { useUnreadThreads } from './useChat';
import { useDocuments } from './useDocuments';
import { useExpenses } from './useExpenses';
import { useNews } from './useNews';
import { useNotifications } from './useNotifications';
import { usePayRecords } from './usePay';
import { useProfile } from './useProfile';
import { useReportForms, useReports } from './useReports';
import { useMyShifts } from './useShifts';
import { useTimesheets } from './useTimesheets';

/** Keeps fetched all that has to open with no signal, visited before or not. */
export function useOfflineCopies() {
  useMyShifts();
  useBlocks();
  useTimesheets();
  useExpenses();
  useReportForms();
  useReports();
  usePayRecords();
  useProfile();
  useDocuments();
  useBankAccounts();
  useUnreadThreads();
  useNews();
  useNotifications();
}
