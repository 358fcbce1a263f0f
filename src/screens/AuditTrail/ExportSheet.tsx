import type { ReactElement } from 'react';

import FileLock from 'lucide-react-native/icons/file-lock';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';

import { Card, IconDisc, Text } from '@/components/atoms';
import { ListRow } from '@/components/molecules';
import { Sheet } from '@/components/organisms/Sheet';
import { exportFile } from '@/hooks/audit';
import { useShareFile } from '@/hooks/useShareFile';

const FORMATS = [
  {
    format: 'pdf',
    hint: 'Coverage, licenses, substitutions and alerts, for a client or an insurer',
    icon: FileText,
    title: 'Deployment report (PDF)',
  },
  {
    format: 'csv',
    hint: 'Every event, a row each',
    icon: FileSpreadsheet,
    title: 'Spreadsheet (CSV)',
  },
  {
    format: 'json',
    hint: 'Every event with its hash, which can be checked offline',
    icon: FileLock,
    title: 'Sealed record (JSON)',
  },
] as const;

interface Props {
  jobId: string;
  jobTitle: string;
  onClose(): void;
}

export function ExportSheet({ jobId, jobTitle, onClose }: Props): ReactElement {
  const share = useShareFile();
  return (
    <Sheet onClose={onClose} title="Export">
      {FORMATS.map(({ format, hint, icon, title }) => {
        const file = exportFile(jobId, jobTitle, format);
        const preparing = share.isPending && share.variables.fileName === file.fileName;
        return (
          <Card
            key={format}
            onPress={() => share.isPending || share.mutate(file, { onSuccess: onClose })}
          >
            <ListRow
              leading={<IconDisc icon={icon} />}
              subtitle={preparing ? 'Preparing the file…' : hint}
              title={title}
            />
          </Card>
        );
      })}
      <Text variant="caption">
        Each file holds names, license numbers and pay. Share it with care.
      </Text>
    </Sheet>
  );
}
