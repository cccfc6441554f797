import { Button } from '../../components/design-system';
import { ErrorBanner } from '../../components/feedback';
import { ActionBar } from '../../components/layout';
import type { FormSubmission } from '../../hooks/useFormSubmission';

interface SubmitBarProps {
  label: string;
  submission: FormSubmission;
  testID: string;
}

export function SubmitBar({ label, submission, testID }: SubmitBarProps) {
  return (
    <ActionBar hasDivider={false}>
      <ErrorBanner error={submission.error} />
      <Button
        label={label}
        isLoading={submission.isSubmitting}
        onPress={submission.submitForm}
        testID={testID}
      />
    </ActionBar>
  );
}
