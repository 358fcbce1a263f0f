import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { useTheme } from '@/assets/theme/useTheme';
import { Icon, inputBox, Row, Text, Touchable } from '@/components/atoms';
import { Field } from '@/components/molecules';

const UNCHOSEN = 'Choose';

interface Props {
  error?: string;
  hint?: string;
  icon: LucideIcon;
  label: string;
  onPress(): void;
  shown: string | undefined;
}

/** A field that opens a sheet. */
export function PickerBox({ error, hint, icon, label, onPress, shown }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Field error={error} hint={hint} label={label}>
      <Touchable
        aria-label={`${label}: ${shown || UNCHOSEN}`}
        onPress={onPress}
        style={inputBox(colors, Boolean(error))}
      >
        <Row>
          <Text grow tone={shown ? 'text' : 'quiet'}>
            {shown || UNCHOSEN}
          </Text>
          <Icon icon={icon} size={18} tone="quiet" />
        </Row>
      </Touchable>
    </Field>
  );
}
