import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { zReportInput } from '../../../api/generated/zod.gen';
import {
  Button,
  ErrorBanner,
  FormChipsField,
  FormTextField,
  SheetFooter,
  showToast,
} from '../../../components';
import { useReportForumPost } from '../../../hooks/community/useForum';
import { REPORT_REASON_LABELS } from './postText';

const REASONS = zReportInput.shape.reason.options;
const REASON_OPTIONS = REASONS.map((reason) => ({ value: reason, label: REPORT_REASON_LABELS[reason] }));
const reportSchema = zReportInput.extend({ reason: z.enum(REASONS, 'Choose a reason.') });

interface ReportFormProps {
  postId: string;
  onDirtyChange: (isDirty: boolean) => void;
  onDone: () => void;
}

export function ReportForm({ postId, onDirtyChange, onDone }: ReportFormProps) {
  const report = useReportForumPost();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: { details: '' },
  });
  const hasDetails = formState.dirtyFields.details === true;

  useEffect(() => onDirtyChange(hasDetails), [hasDetails, onDirtyChange]);

  function finishReport(): void {
    showToast('Thank you. The program lead will take a look.');
    onDone();
  }
  const sendReport = handleSubmit((body) =>
    report.mutate({ path: { postId }, body }, { onSuccess: finishReport }),
  );

  return (
    <>
      <FormChipsField control={control} name="reason" label="Reason" options={REASON_OPTIONS} />
      <FormTextField
        control={control}
        name="details"
        label="Anything to add? (optional)"
        maxLength={zReportInput.shape.details.maxLength ?? undefined}
      />
      <SheetFooter>
        <ErrorBanner error={report.error} />
        <Button label="Send report" isLoading={report.isPending} onPress={sendReport} />
      </SheetFooter>
    </>
  );
}
