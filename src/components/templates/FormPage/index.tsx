import type { NavigationAction } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import type { FrameProps } from '../Frame';

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { Column } from '@/components/atoms';
import { Banner } from '@/components/molecules';
import { ConfirmSheet } from '@/components/organisms/ConfirmSheet';

import { Page } from '../Page';

interface Props<Typed extends FieldValues, Parsed> extends FrameProps {
  children: ReactNode;
  form: SchemaForm<Typed, Parsed>;
}

/** Shows a refusal beside the footer's button, and asks before typed text is thrown away. */
export function FormPage<Typed extends FieldValues, Parsed>({
  children,
  footer,
  form,
  ...frame
}: Props<Typed, Parsed>): ReactElement {
  const navigation = useNavigation();
  const { errors, isDirty, isSubmitSuccessful, isSubmitting } = useFormState({
    control: form.control,
  });
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(isDirty && !isSubmitting && !isSubmitSuccessful, ({ data }) =>
    setLeaving(data.action),
  );

  return (
    <Page
      {...frame}
      footer={
        <>
          {Object.keys(errors).length > 0 && (
            <Banner title={errors.root?.message ?? 'Check the marked fields.'} tone="bad" />
          )}
          {footer}
        </>
      }
    >
      <Column gap="lg">{children}</Column>
      {leaving && (
        <ConfirmSheet
          cancelLabel="Keep editing"
          confirmLabel="Discard"
          onClose={() => setLeaving(undefined)}
          onConfirm={() => {
            form.dropDraft();
            navigation.dispatch(leaving);
          }}
          text="What you entered here has not been saved."
          title="Discard your changes?"
        />
      )}
    </Page>
  );
}
