import type { Job, Role } from '@cordon/contract/jobs/job';
import type { Eligibility } from '@cordon/contract/staffing/eligibility';
import type { ReactElement } from 'react';

import { licenseNames } from '@cordon/contract/credentials/licenses';
import { detailTypeNames } from '@cordon/contract/jobs/names';
import { apply } from '@cordon/contract/marketplace/applications';
import { holdsPlace } from '@cordon/contract/staffing/assignment';
import { counted } from '@cordon/contract/wording';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import IdCard from 'lucide-react-native/icons/id-card';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';

import { Button, Card } from '@/components/atoms';
import { Fact, ListRow, Rate } from '@/components/molecules';
import { ApplicationPill, NoteSheet, OnlineButton } from '@/components/organisms';
import { useApply } from '@/hooks/applications';

interface Props {
  job: Job;
  role: Role;
}

export function RoleCard({ job, role }: Props): ReactElement {
  const { application, count, detailType, eligibility, name, rateCents, requiredTypes, skills } =
    role;
  const placed = job.ownAssignment && holdsPlace(job.ownAssignment);
  return (
    <Card>
      <ListRow
        subtitle={`${detailTypeNames[detailType]} · ${counted(count, 'seat')}`}
        title={name}
        trailing={
          application ? <ApplicationPill status={application} /> : <Rate cents={[rateCents]} />
        }
      />
      {eligibility
        ? eligibility.requirements.map(({ message, ok, type }) => (
            <Fact
              icon={ok ? CircleCheck : CircleX}
              key={type}
              text={message ?? licenseNames[type]}
              tone={ok ? 'good' : 'bad'}
            />
          ))
        : requiredTypes.map((type) => <Fact icon={IdCard} key={type} text={licenseNames[type]} />)}
      {skills.length > 0 && <Fact icon={Sparkles} text={`Wanted: ${skills.join(', ')}`} />}
      {eligibility && job.status === 'open' && !application && !placed && (
        <Apply eligibility={eligibility} role={role} />
      )}
    </Card>
  );
}

function Apply({ eligibility, role }: { eligibility: Eligibility; role: Role }): ReactElement {
  const { navigate } = useNavigation();
  const send = useApply(role.jobId);
  const [writing, setWriting] = useState(false);
  const unmet = eligibility.requirements.find(({ code }) => code && code !== 'not_verified');
  return (
    <>
      <OnlineButton disabled={!eligibility.ok} label="Apply" onPress={() => setWriting(true)} />
      {unmet && (
        <Button
          label={
            unmet.code === 'expires_before_job_end' ? 'Add the renewed license' : 'Add this license'
          }
          onPress={() => navigate('CredentialEditor', { type: unmet.type })}
          variant="link"
        />
      )}
      {writing && (
        <NoteSheet
          confirmLabel="Send application"
          explanation="The operator sees your profile and this note, and may send you an offer."
          label="Note (optional)"
          onClose={() => setWriting(false)}
          onSend={(note) => send.mutateAsync({ id: role.id, note })}
          rule={apply.body.shape.note}
          title={`Apply for ${role.name}`}
        />
      )}
    </>
  );
}
