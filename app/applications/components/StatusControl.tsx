import { useState } from 'react';

import {
  useSetApplicationStatusMutation,
  type Applicant,
  type ApplicationStatusRequest,
} from '@/api/generated';
import { getErrorMessage } from '@/api/problem';
import { useApplicantList } from '@/app/applications/applicantList';
import { getApplicantStatusLabel } from '@/app/applications/labels';
import { applicationStatusTags } from '@/app/jobs/labels';
import { Chip } from '@/components/Chip';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { OptionSheet } from '@/components/OptionSheet';
import { Tag } from '@/components/Tag';
import { useAppDispatch } from '@/store/hooks';
import { isolateName } from '@/utils/names';
import { notifyError, notifySuccess } from '@/utils/toast';

type Decision = ApplicationStatusRequest['status'];

const decisionOptions = (['viewed', 'shortlisted', 'hired', 'rejected'] as const).map((value) => {
  const { label, icon } = applicationStatusTags[value];
  return { value, label, icon };
});

const confirmations = {
  hired: { message: 'They are told straight away that they got the job.', confirmLabel: 'Hire' },
  rejected: {
    message: 'They are told straight away that they were not selected.',
    confirmLabel: 'Turn down',
  },
};

const messagesByCode = { application_withdrawn: 'This driver has withdrawn.' };

/** Shows an applicant's status and changes it. Hiring and rejecting ask first. */
export function StatusControl({ applicant }: { applicant: Applicant }) {
  const dispatch = useAppDispatch();
  const [openSheet, setOpenSheet] = useState<'options' | keyof typeof confirmations>();
  const [setApplicationStatus, { isLoading }] = useSetApplicationStatusMutation();
  const { id: applicationId, status, driver } = applicant;
  const closeSheet = () => setOpenSheet(undefined);

  async function saveDecision(decision: Decision) {
    const { error } = await setApplicationStatus({
      applicationId,
      applicationStatusRequest: { status: decision },
    });
    closeSheet();
    if (error) return notifyError(getErrorMessage(error, messagesByCode));

    // The refetch that follows the save can fail.
    dispatch(
      useApplicantList.patchItem(
        ({ id }) => id === applicationId,
        (item) => void (item.status = decision),
      ),
    );
    notifySuccess(
      `${isolateName(driver.displayName)}: ${getApplicantStatusLabel(decision).toLowerCase()}`,
    );
  }

  function chooseDecision(decision: Decision) {
    if (decision === status) return;
    if (decision === 'hired' || decision === 'rejected') setOpenSheet(decision);
    else void saveDecision(decision);
  }

  if (status === 'withdrawn') return <Tag {...applicationStatusTags.withdrawn} />;

  return (
    <>
      <Chip
        hasMenu
        label={getApplicantStatusLabel(status)}
        isSelected={status !== 'submitted' && status !== 'rejected'}
        isDisabled={isLoading}
        onPress={() => setOpenSheet('options')}
      />
      <OptionSheet
        isOpen={openSheet === 'options'}
        title={driver.displayName}
        message="The driver sees each change."
        options={decisionOptions}
        value={status === 'submitted' ? null : status}
        onChange={chooseDecision}
        onClose={closeSheet}
      />
      {(openSheet === 'hired' || openSheet === 'rejected') && (
        <ConfirmSheet
          {...confirmations[openSheet]}
          isOpen
          title={`${confirmations[openSheet].confirmLabel} ${isolateName(driver.displayName)}?`}
          isDestructive={openSheet === 'rejected'}
          requiresConnection
          isLoading={isLoading}
          onConfirm={() => void saveDecision(openSheet)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
