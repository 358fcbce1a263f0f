import type { ReactElement } from 'react';

import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';

import { Card } from '@/components/atoms';
import { Banner, ListRow } from '@/components/molecules';
import { ConfirmButton } from '@/components/organisms';
import { QueryPage } from '@/components/templates';
import { useDeleteAccount, useDeletionCheck } from '@/hooks/account';

export function DeleteAccountScreen(): ReactElement {
  const deletion = useDeleteAccount();
  return (
    <QueryPage
      footer={({ obstacles }) => (
        <ConfirmButton
          busy={deletion.isPending}
          disabled={obstacles.length > 0}
          label="Delete my account"
          onConfirm={deletion.mutate}
          question={{
            confirmLabel: 'Delete for good',
            text: 'This cannot be undone. To come back, you would be reviewed anew.',
            title: 'Delete your account?',
          }}
          variant="danger"
        />
      )}
      query={useDeletionCheck()}
      title="Delete account"
    >
      {({ obstacles }) => (
        <>
          {obstacles.map((obstacle) => (
            <Banner key={obstacle} title={obstacle} tone="warning" />
          ))}
          <Card gap="lg">
            <ListRow
              icon={Trash}
              subtitle="Your email address, profile, credentials and their photos, and every position that you shared."
              title="What goes"
            />
            <ListRow
              icon={Archive}
              subtitle="Payment records, and the audit trails and incident reports that name you, since firms must be able to prove who was on post. Your messages stay without your name."
              title="What stays"
            />
          </Card>
        </>
      )}
    </QueryPage>
  );
}
