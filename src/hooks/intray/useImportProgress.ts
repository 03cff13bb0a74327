import {shallowEqual} from 'react-redux';

import {selectAccount} from 'src/redux/accountSlice';
import {useAppSelector} from 'src/redux/hooks';
import type {RootState} from 'src/redux/store';

const selectActiveImport = (state: RootState) => {
  const importProgress = selectAccount(state)?.importProgress;
  return importProgress?.isComplete === false ? importProgress : undefined;
};

/** Returns undefined unless the first import is running. */
export const useImportProgress = () =>
  useAppSelector(selectActiveImport, shallowEqual);

export const useIsImporting = () =>
  useAppSelector(state => selectActiveImport(state) !== undefined);
