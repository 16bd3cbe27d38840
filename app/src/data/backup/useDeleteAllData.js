import { useDispatch } from 'react-redux';
import { api } from '../api.js';
import { resetDeviceState } from '../resetDeviceState.js';
import { useDeleteAllDataMutation } from './backupApi.js';

export function useDeleteAllData() {
  const dispatch = useDispatch();
  const [runDeletion, { isLoading, error }] = useDeleteAllDataMutation();

  /** Resolves whether everything was deleted. */
  async function deleteAllData() {
    if ((await runDeletion()).error) return false;
    dispatch(resetDeviceState());
    dispatch(api.util.resetApiState());
    return true;
  }

  return { deleteAllData, isDeleting: isLoading, error };
}
