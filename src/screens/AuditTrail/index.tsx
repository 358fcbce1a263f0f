import type { TrailFilter } from '@cordon/contract/audit/calls';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';

import { verdictOf } from '@cordon/contract/audit/findings';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Share from 'lucide-react-native/icons/share';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState } from 'react';

import { Button, Row } from '@/components/atoms';
import { Banner, Chip, EmptyState } from '@/components/molecules';
import { ListPage, Loaded } from '@/components/templates';
import { useAuditEvents, useFindings } from '@/hooks/audit';

import { EventRow } from './EventRow';
import { ExportSheet } from './ExportSheet';

const FILTERS: [label: string, topic?: TrailFilter][] = [
  ['All'],
  ['Team', 'team'],
  ['Field', 'field'],
  ['Alerts', 'alerts'],
  ['Credentials', 'credentials'],
  ['Money', 'money'],
];

export function AuditTrailScreen({ navigation, route }: ScreenProps<'AuditTrail'>): ReactElement {
  const { jobId } = route.params;
  const [topic, setTopic] = useState<TrailFilter>();
  const [exporting, setExporting] = useState(false);
  const events = useAuditEvents(jobId, topic);
  const showPost = (at?: string): void => navigation.navigate('OnPost', { at, jobId });
  return (
    <Loaded query={useFindings(jobId)} title="Audit trail">
      {(findings) => (
        <>
          <ListPage
            empty={
              <EmptyState
                hint="Choose All to read the whole trail."
                icon={ScrollText}
                title="No events of this kind"
              />
            }
            footer={<Button icon={Share} label="Export" onPress={() => setExporting(true)} />}
            header={
              <>
                <Banner {...verdictOf(findings)} />
                <Button
                  icon={UserSearch}
                  label="Who was on post?"
                  onPress={showPost}
                  variant="outline"
                />
                <Row aria-label="Kind of event" role="radiogroup" wrap>
                  {FILTERS.map(([label, value]) => (
                    <Chip
                      key={label}
                      label={label}
                      onPress={() => setTopic(value)}
                      role="radio"
                      selected={value === topic}
                    />
                  ))}
                </Row>
              </>
            }
            query={events}
            renderItem={(event, index) => (
              <EventRow
                event={event}
                next={events.data?.[index + 1]}
                onPress={() => showPost(event.at)}
                previous={events.data?.[index - 1]}
                timeZone={findings.timeZone}
              />
            )}
            seamless
            title="Audit trail"
          />
          {exporting && (
            <ExportSheet
              jobId={jobId}
              jobTitle={findings.title}
              onClose={() => setExporting(false)}
            />
          )}
        </>
      )}
    </Loaded>
  );
}
