import { getAccount } from '@shuttle/domain/contract/accounts';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { callApi } from '../../api/client';
import { startLiveUpdates } from '../../api/live-updates';
import { useConfigQuery } from '../../api/queries';
import { saveAccount, storedSession } from '../../api/session';
import { deleteExportedFiles } from '../../platform/export-file';
import { dismissNotifications } from '../../platform/notifications';
import { useLatestReservation } from '../bookings/latest-reservation';
import { useNoticeDelivery } from '../notices/use-notice-delivery';
import { useRequestDraft } from '../requests/request-draft';
import { useSearchDraft } from '../routes/search-draft';

async function fetchAccount() {
  const account = await callApi(getAccount);
  saveAccount(account);
  return account;
}

/** Clears what an account leaves outside the device storage, which `endSession` clears. */
function clearTransientData(): void {
  if (storedSession.get()) return;
  useSearchDraft.setState(useSearchDraft.getInitialState());
  useRequestDraft.setState(useRequestDraft.getInitialState());
  useLatestReservation.setState(useLatestReservation.getInitialState());
  dismissNotifications();
  deleteExportedFiles();
}

/** Mounted for as long as an account is signed in. */
export function SignedInEffects() {
  useQuery({ queryKey: ['account'], queryFn: fetchAccount });
  useConfigQuery();
  useNoticeDelivery();
  useEffect(() => startLiveUpdates(), []);
  useEffect(() => clearTransientData, []);
  return null;
}
