import type { Job, Role } from '@cordon/contract/jobs/job';
import type { Applicant } from '@cordon/contract/marketplace/applications';
import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { ReactElement } from 'react';
import type { PeopleSearch } from '@/components/organisms';
import type { ScreenProps } from '@/navigation/routes';

import FileText from 'lucide-react-native/icons/file-text';
import Quote from 'lucide-react-native/icons/quote';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { Row } from '@/components/atoms';
import { Chip, EmptyState, Fact, Segments } from '@/components/molecules';
import { PeopleFilters, PersonCard, PickButtons } from '@/components/organisms';
import { ListPage, Loaded } from '@/components/templates';
import { useApplicants, useJudgeApplication } from '@/hooks/applications';
import { useJob } from '@/hooks/jobs';
import { useDirectory } from '@/hooks/marketplace';

const NEARBY_KM = 100;

interface Props {
  job: Job;
  kind: Assignment['kind'];
  role: Role;
}

export function PickMemberScreen({ route }: ScreenProps<'PickMember'>): ReactElement {
  const { jobId, kind, roleId } = route.params;
  return (
    <Loaded query={useJob(jobId)} title={`Pick a ${kind}`}>
      {(job) => (
        <>
          {job.roles.map(
            (role) =>
              role.id === roleId && <People job={job} key={roleId} kind={kind} role={role} />,
          )}
        </>
      )}
    </Loaded>
  );
}

function People({ job, kind, role }: Props): ReactElement {
  const applicants = useApplicants(role);
  const applied = applicants.data?.length ?? 0;
  const [source = applied > 0 ? 'applicants' : 'directory', setSource] = useState<
    'applicants' | 'directory'
  >();
  const [search, setSearch] = useState<PeopleSearch>({ ...job.geo, withinKm: NEARBY_KM });
  const candidates = useDirectory(search, role.id);
  const title = `${role.name}: pick a ${kind}`;
  const sources = (
    <Segments
      labels={{ applicants: `Applicants · ${applied}`, directory: 'Directory' }}
      onChange={setSource}
      value={source}
    />
  );
  const pickButtons = (memberId: string): ReactElement => (
    <PickButtons job={job} key={memberId} kinds={[kind]} memberId={memberId} role={role} />
  );

  return source === 'applicants' ? (
    <ListPage
      empty={
        <EmptyState
          hint="Pick someone from the directory instead."
          icon={FileText}
          title="Nobody has applied yet"
        />
      }
      header={sources}
      query={applicants}
      renderItem={(applicant) => (
        <PersonCard person={applicant.profile}>
          {applicant.note ? <Fact icon={Quote} text={applicant.note} /> : null}
          <Judgement applicant={applicant} />
          {pickButtons(applicant.memberId)}
        </PersonCard>
      )}
      title={title}
    />
  ) : (
    <ListPage
      empty={
        <EmptyState
          hint="Only those who are licensed and free for this role are listed. Clear a filter to see more."
          icon={Users}
          title="Nobody qualifies"
        />
      }
      header={
        <>
          {sources}
          <PeopleFilters near={job.geo} onChange={setSearch} search={search} />
        </>
      }
      query={candidates}
      renderItem={(person) => <PersonCard person={person}>{pickButtons(person.id)}</PersonCard>}
      title={title}
    />
  );
}

function Judgement({ applicant: { id, jobId, status } }: { applicant: Applicant }): ReactElement {
  const judge = useJudgeApplication(jobId);
  return (
    <Row aria-label="Your decision" role="radiogroup" wrap>
      <Chip
        label="Shortlist"
        onPress={() => judge.mutate({ id, status: 'shortlisted' })}
        role="radio"
        selected={status === 'shortlisted'}
      />
      <Chip
        label="Reject"
        onPress={() => judge.mutate({ id, status: 'rejected' })}
        role="radio"
        selected={status === 'rejected'}
      />
    </Row>
  );
}
