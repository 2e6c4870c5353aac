import { type ReactNode, useState } from 'react';

import type { StoredDrive } from '../../database/driveRows';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/RowGroup';
import { Sheet } from '../../ui/Sheet';
import { ParkedOnly } from '../parkedLock/ParkedOnly';
import { AssignVehicleForm } from './AssignVehicleForm';
import { DeleteDriveForm } from './DeleteDriveForm';
import { DriveActionRows, type DriveEdit } from './DriveActionRows';
import { ExportRow } from './ExportRow';
import { RenameDriveForm, useRenameForm } from './RenameDriveForm';

export type DriveActionStep = DriveEdit | 'menu' | 'export' | 'discardName';

const STEP_HEADINGS: Record<DriveActionStep, { title: string; message?: string }> = {
  menu: { title: 'This drive' },
  export: {
    title: 'Export this drive',
    message: 'The file holds every sample, and the route if one was recorded.',
  },
  rename: { title: 'Rename drive' },
  discardName: { title: 'Discard the new name?', message: 'It has not been saved.' },
  assignVehicle: { title: 'Which vehicle was this?' },
  delete: { title: 'Delete this drive?' },
};

interface DriveActionSheetProps {
  drive: StoredDrive;
  initialStep: DriveActionStep;
  onClose: () => void;
  onDeleted?: () => void;
}

/** One sheet for all steps, because iOS cannot present a modal while it dismisses another. */
export function DriveActionSheet({
  drive,
  initialStep,
  onClose,
  onDeleted = onClose,
}: DriveActionSheetProps): ReactNode {
  const [step, setStep] = useState(initialStep);
  const renameForm = useRenameForm(drive);
  const hasUnsavedName = renameForm.formState.isDirty;

  function requestClose(): void {
    if (hasUnsavedName) setStep(step === 'rename' ? 'discardName' : 'rename');
    else onClose();
  }

  return (
    <Sheet {...STEP_HEADINGS[step]} onClose={requestClose}>
      {step === 'menu' && <DriveActionRows drive={drive} onEdit={setStep} />}
      {step === 'export' && (
        <RowGroup>
          <ExportRow drive={drive} format="csv" />
          <ExportRow drive={drive} format="msl" />
        </RowGroup>
      )}
      {step === 'rename' && (
        <ParkedOnly>
          <RenameDriveForm driveId={drive.id} form={renameForm} onSaved={onClose} />
        </ParkedOnly>
      )}
      {step === 'discardName' && (
        <>
          <Button label="Discard" variant="danger" onPress={onClose} />
          <Button label="Keep editing" variant="secondary" onPress={() => setStep('rename')} />
        </>
      )}
      {step === 'assignVehicle' && (
        <ParkedOnly>
          <AssignVehicleForm drive={drive} onClose={onClose} />
        </ParkedOnly>
      )}
      {step === 'delete' && (
        <>
          <ParkedOnly>
            <DeleteDriveForm drive={drive} onDeleted={onDeleted} />
          </ParkedOnly>
          <Button label="Cancel" variant="secondary" onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}
