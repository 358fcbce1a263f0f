import type { NavigationAction } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { ScrollView, View } from 'react-native';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import type { FrameProps } from '../Frame';

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { Column } from '@/components/atoms';
import { Banner, MarkedFields } from '@/components/molecules';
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
  const { errors, isDirty, isSubmitSuccessful, isSubmitting, submitCount } = useFormState({
    control: form.control,
  });
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(isDirty && !isSubmitting && !isSubmitSuccessful, ({ data }) =>
    setLeaving(data.action),
  );

  const scroller = useRef<ScrollView>(null);
  const fields = useRef<View>(null);
  const [marked] = useState(() => new Set<View>());
  useEffect(() => {
    let first = Infinity;
    for (const field of marked) {
      field.measureLayout(fields.current ?? field, (_left, top) => {
        first = Math.min(first, top);
        scroller.current?.scrollTo({ animated: false, y: first });
      });
    }
  }, [marked, submitCount]);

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
      scroller={scroller}
    >
      <Column gap="lg" ref={fields}>
        <MarkedFields value={marked}>{children}</MarkedFields>
      </Column>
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
