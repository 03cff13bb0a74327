import {difference, xor} from 'es-toolkit';
import {useState} from 'react';

import {getErrorMessage} from 'src/apis/apiErrors';
import type {PresetKey} from 'src/apis/generatedApi';
import {
  useAcceptPresetsMutation,
  useListPresetsQuery,
  usePreviewPresetsQuery,
} from 'src/apis/rulesApi';
import {useToast} from 'src/contexts/ToastProvider';
import {useAccount} from 'src/hooks/account/useAccount';
import {useAppDispatch} from 'src/redux/hooks';
import {mailRefreshRequested} from 'src/redux/mail/loadSlice';

export type PresetChoice = ReturnType<typeof usePresets>;

/** The presets on offer, the user's selection, and its preview on their last 30 days. */
export const usePresets = () => {
  const dispatch = useAppDispatch();
  const {showToast} = useToast();
  const {importProgress, sortingState} = useAccount();
  const [excludedKeys, setExcludedKeys] = useState<PresetKey[]>([]);
  const [senderAddresses, setSenderAddresses] = useState<string[]>([]);
  const [acceptPresets, {isLoading: isAccepting}] = useAcceptPresetsMutation();

  const presetsQuery = useListPresetsQuery();
  const presets = presetsQuery.data?.items ?? [];
  const presetKeys = difference(
    presets.map(({key}) => key),
    excludedKeys,
  );
  const presetSelection = {presetKeys, senderAddresses};
  // importProgress is not sent. As part of the cache key, it reloads the preview as mail is imported.
  const previewArgument = {presetSelection, importProgress};
  const previewQuery = usePreviewPresetsQuery(previewArgument, {
    skip: !presetsQuery.data,
  });
  const startsSorting = sortingState === 'noRules';

  /** Resolves with whether the selection was saved. */
  const acceptSelection = async (): Promise<boolean> => {
    const {error} = await acceptPresets({presetSelection});
    if (error) {
      showToast({message: `Not saved. ${getErrorMessage(error)}`});
      return false;
    }
    dispatch(mailRefreshRequested());
    showToast({
      message: startsSorting ? 'Sorting is on' : 'Added to your rules',
    });
    return true;
  };

  return {
    presetsQuery,
    previewQuery,
    presets,
    ...presetSelection,
    startsSorting,
    isImporting: importProgress?.isComplete === false,
    isAccepting,
    canAccept:
      senderAddresses.length > 0 ||
      presets.some(({key, accepted}) => !accepted && presetKeys.includes(key)),
    togglePreset: (key: PresetKey) => setExcludedKeys(keys => xor(keys, [key])),
    toggleSender: (address: string) =>
      setSenderAddresses(addresses => xor(addresses, [address])),
    acceptSelection,
  };
};
