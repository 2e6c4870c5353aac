import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useRuntime } from '../../src/runtime/RuntimeContext';
import { Chip } from '../../src/ui/Chip';
import { Icon } from '../../src/ui/Icon';
import { Sheet } from '../../src/ui/Sheet';
import { createThemedStyles } from '../../src/ui/theme';
import { Touchable } from '../../src/ui/Touchable';
import { setDatabaseFull } from '../simulator/setDatabaseFull';
import { CarControls } from './CarControls';
import type { ControlsProps } from './controlsProps';
import { DriveControls } from './DriveControls';
import { type MailedCode, OutputPanel } from './OutputPanel';
import { PhoneControls } from './PhoneControls';

const TAB_NAMES = ['Car', 'Phone', 'Drives', 'Output'] as const;

/** A handle in the right screen margin, and the sheet that it opens. */
export function SimulatorControls({ services }: ControlsProps): ReactNode {
  const styles = useStyles();
  const { database } = useRuntime();
  const [isOpen, setIsOpen] = useState(false);
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('Car');
  const [isStorageFull, setIsStorageFull] = useState(false);
  const [lastCode, setLastCode] = useState<MailedCode | null>(null);

  useEffect(() => services.fakeServer.subscribeToCodes(setLastCode), [services]);

  function changeStorageFull(isFull: boolean): void {
    setIsStorageFull(isFull);
    services.fileExporter.setStorageFull(isFull);
    void setDatabaseFull(database, isFull);
  }

  if (!isOpen) {
    return (
      <Touchable aria-label="Simulator controls" onPress={() => setIsOpen(true)} style={styles.touchTarget}>
        <View style={styles.handle}>
          <Icon icon={ChevronLeft} color="background" size={11} />
        </View>
      </Touchable>
    );
  }
  return (
    <Sheet title="Simulator" onClose={() => setIsOpen(false)}>
      <View role="radiogroup" aria-label="Section" style={styles.tabs}>
        {TAB_NAMES.map((name) => (
          <Chip key={name} label={name} isSelected={name === tabName} onPress={() => setTabName(name)} />
        ))}
      </View>
      <View style={styles.tabContent}>
        {tabName === 'Car' && <CarControls services={services} />}
        {tabName === 'Phone' && (
          <PhoneControls
            services={services}
            isStorageFull={isStorageFull}
            onStorageFullChange={changeStorageFull}
          />
        )}
        {tabName === 'Drives' && <DriveControls services={services} onClose={() => setIsOpen(false)} />}
        {tabName === 'Output' && <OutputPanel services={services} lastCode={lastCode} />}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // No wider than the screen margin, so that it covers none of the app's controls.
  touchTarget: {
    position: 'absolute',
    top: '40%',
    right: 0,
    width: LAYOUT.screenPadding,
    alignItems: 'flex-end',
    paddingVertical: 32,
  },
  handle: {
    height: 56,
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: colors.accent,
  },
  tabs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: LAYOUT.gap },
  // The height of the tallest tab, so that the tabs stay under the finger when the content changes.
  tabContent: { minHeight: 560, gap: 12 },
}));
