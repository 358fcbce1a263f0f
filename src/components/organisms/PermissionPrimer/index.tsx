import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { Permission } from '@/hooks/usePermission';

import { Button, Column } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';

interface Props {
  icon: LucideIcon;
  onSkip(): void;
  permission: Permission;
  reason: string;
  skipLabel: string;
  title: string;
}

/** Says why, before the system asks its one question. */
export function PermissionPrimer({
  icon,
  onSkip,
  permission,
  reason,
  skipLabel,
  title,
}: Props): ReactElement {
  return (
    <Column>
      <EmptyState hint={reason} icon={icon} title={title} />
      <Button
        label={permission.state === 'blocked' ? 'Open settings' : 'Continue'}
        onPress={permission.ask}
      />
      <Button label={skipLabel} onPress={onSkip} variant="outline" />
    </Column>
  );
}
