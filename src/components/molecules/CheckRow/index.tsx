import type { ReactElement, ReactNode } from 'react';

import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';

import { Icon, Touchable } from '@/components/atoms';

import { ListRow } from '../ListRow';

const MARKS = { checkbox: { off: Square, on: SquareCheck }, radio: { off: Circle, on: CircleDot } };

interface Props {
  checked: boolean;
  disabled?: boolean;
  onPress(): void;
  role?: keyof typeof MARKS;
  subtitle?: string;
  title: string;
  trailing?: ReactNode;
}

export function CheckRow({
  checked,
  disabled,
  onPress,
  role = 'checkbox',
  ...row
}: Props): ReactElement {
  const mark = (
    <Icon icon={MARKS[role][checked ? 'on' : 'off']} size={22} tone={checked ? 'link' : 'quiet'} />
  );
  return (
    <Touchable aria-checked={checked} disabled={disabled} onPress={() => onPress()} role={role}>
      <ListRow {...row} leading={mark} tone={disabled ? 'quiet' : undefined} />
    </Touchable>
  );
}

export function toggled(chosen: string[], value: string): string[] {
  return chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value];
}
