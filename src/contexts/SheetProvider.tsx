import {
  type PropsWithChildren,
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {BackHandler, Keyboard} from 'react-native';

import ModalUnderlay from 'src/components/modals/ModalUnderlay';
import Sheet, {type SheetOptions} from 'src/components/sheets/Sheet';

import {useToast} from './ToastProvider';
import {useRequiredContext} from './useRequiredContext';

type SheetControls = {
  /** Replaces the current sheet. `content` renders outside the calling screen. */
  openSheet: (options: SheetOptions) => void;
  closeSheet: () => void;
};

type SheetState = {key: number; options: SheetOptions; isOpen: boolean};

const SheetControlsContext = createContext<SheetControls | null>(null);

export const useSheet = (): SheetControls =>
  useRequiredContext(SheetControlsContext, 'SheetProvider');

const SheetProvider = ({children}: PropsWithChildren) => {
  const {hideToast} = useToast();
  const [sheet, setSheet] = useState<SheetState | null>(null);
  const isOpen = sheet?.isOpen ?? false;
  const unmountSheet = useCallback(() => setSheet(null), []);

  const controls = useMemo<SheetControls>(
    () => ({
      openSheet: options => {
        // Either would cover the sheet's options.
        Keyboard.dismiss();
        hideToast();
        setSheet(current => ({
          key: (current?.key ?? 0) + 1,
          options,
          isOpen: true,
        }));
      },
      closeSheet: () =>
        setSheet(current => current && {...current, isOpen: false}),
    }),
    [hideToast],
  );

  useEffect(() => {
    if (!isOpen) return undefined;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        controls.closeSheet();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isOpen, controls]);

  return (
    <SheetControlsContext value={controls}>
      <ModalUnderlay isCovered={isOpen}>{children}</ModalUnderlay>
      {sheet && (
        <Sheet
          key={sheet.key}
          {...sheet.options}
          isOpen={isOpen}
          onCloseRequest={controls.closeSheet}
          onClosed={unmountSheet}
        />
      )}
    </SheetControlsContext>
  );
};

export default SheetProvider;
