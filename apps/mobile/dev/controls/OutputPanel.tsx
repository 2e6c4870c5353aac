import { formatCount } from '@engine-telemetry/core/format/numbers';
import Bell from 'lucide-react-native/icons/bell';
import FileDown from 'lucide-react-native/icons/file-down';
import Mail from 'lucide-react-native/icons/mail';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { ListRow } from '../../src/ui/ListRow';
import { RowGroup } from '../../src/ui/RowGroup';
import { Section } from '../../src/ui/Section';
import { TextButton } from '../../src/ui/TextButton';
import { DEV_OPTIONS } from '../devOptions';
import { describeSnapshot } from '../fakes/describeSnapshot';
import { downloadInBrowser } from '../fakes/downloadInBrowser';
import type { FakeCompanionDisplay } from '../fakes/fakeCompanionDisplays';
import type { ControlsProps } from './controlsProps';

const EMPTY_TEXT = 'None yet';

export interface MailedCode {
  email: string;
  code: string;
}

function CompanionRow({ display }: { display: FakeCompanionDisplay }): ReactNode {
  const { lastSnapshot, snapshotCount } = useStore(display.store);
  return (
    <ListRow
      label={`${display.label} · ${formatCount(snapshotCount, 'update')}`}
      description={lastSnapshot === null ? EMPTY_TEXT : describeSnapshot(display.kind, lastSnapshot)}
    />
  );
}

/** Shows what the app sent to the parts of a phone that the stand-ins replace. */
export function OutputPanel({
  services,
  lastCode,
}: ControlsProps & { lastCode: MailedCode | null }): ReactNode {
  const lastNotification = useStore(services.notifier.store, ({ notifications }) => notifications.at(-1));
  const { isPlaying } = useStore(services.alarmPlayer.store);
  const lastFile = services.fileExporter.sharedFiles.at(-1);
  const noCodeText = DEV_OPTIONS.serverUrl === undefined ? EMPTY_TEXT : "Printed in the server's terminal";
  return (
    <>
      <RowGroup>
        <ListRow
          icon={Bell}
          label="Last notification"
          description={lastNotification ? `${lastNotification.title}\n${lastNotification.body}` : EMPTY_TEXT}
        />
        <ListRow icon={Volume2} label="Alarm tone" value={isPlaying ? 'Playing' : 'Silent'} />
        <ListRow
          icon={FileDown}
          label="Last exported file"
          description={lastFile?.fileName ?? EMPTY_TEXT}
          trailing={
            lastFile &&
            Platform.OS === 'web' && (
              <TextButton label="Download" onPress={() => downloadInBrowser(lastFile)} />
            )
          }
        />
        <ListRow
          icon={Mail}
          label="Last e-mailed code"
          description={lastCode?.email ?? noCodeText}
          value={lastCode?.code}
        />
      </RowGroup>
      <Section title="Companion displays">
        <RowGroup>
          {services.companionDisplays.map((display) => (
            <CompanionRow key={display.kind} display={display} />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
