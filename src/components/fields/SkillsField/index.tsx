import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '../FieldProps';

import { skillKey } from '@cordon/contract/fields';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { IconButton, Input, Row } from '@/components/atoms';
import { Chip, Field } from '@/components/molecules';

// Offered to contractors and operators alike, so that their words meet in matching.
export const COMMON_SKILLS = [
  'Close protection',
  'Access control',
  'Crowd management',
  'Secure driving',
  'De-escalation',
  'Patrol',
];

export function SkillsField<Typed extends FieldValues, Parsed>({
  control,
  hint,
  label,
  name,
}: FieldProps<Typed, Parsed>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [typed, setTyped] = useState('');
  // What is still being typed already ends the value, so saving without "Add" loses nothing.
  const all: string[] = field.value;
  const settled = all.slice(0, all.length - split(typed).length);
  const shown = new Map([...COMMON_SKILLS, ...settled].map((skill) => [skillKey(skill), skill]));

  function update(skills: string[], text: string): void {
    setTyped(text);
    field.onChange([...skills, ...split(text)]);
  }

  const [error] = [fieldState.error].flat();
  return (
    <Field error={error?.message} hint={hint} label={label}>
      <Row style={styles.chips} wrap>
        {[...shown].map(([key, skill]) => {
          const others = settled.filter((other) => skillKey(other) !== key);
          const selected = others.length < settled.length;
          return (
            <Chip
              key={key}
              label={skill}
              onPress={() => update(selected ? others : [...others, skill], typed)}
              role="checkbox"
              selected={selected}
            />
          );
        })}
      </Row>
      <Row gap="xs">
        <Input
          aria-label="Another skill"
          onChangeText={(text) => update(settled, text)}
          onSubmitEditing={() => update(all, '')}
          placeholder="Another skill"
          style={styles.input}
          submitBehavior="submit"
          value={typed}
        />
        <IconButton
          disabled={!typed.trim()}
          icon={Plus}
          label="Add skill"
          onPress={() => update(all, '')}
        />
      </Row>
    </Field>
  );
}

function split(text: string): string[] {
  return text
    .split(/[\n,;]/)
    .map((skill) => skill.trim())
    .filter(Boolean);
}

const styles = StyleSheet.create({ chips: { paddingBottom: 4 }, input: { flex: 1, minWidth: 0 } });
