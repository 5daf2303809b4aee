import type { PhoneSession } from '@handrail/contract';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useRelativeTime } from '../../records/currentTime';
import { QueryStatus } from '../../records/QueryView';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { useDateFormatter } from '../../ui/dateFormatter';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { useResponse } from '../../workspace/queries/useResponse';
import { useConfirmedWrite } from '../../workspace/queries/useConfirmedWrite';
import { useHasPermission } from '../../workspace/useProfile';

function PhoneRow({ session }: { session: PhoneSession }): ReactElement {
  const { formatDate, formatDateTime } = useDateFormatter();
  const name = session.phoneName ?? 'Unnamed phone';
  const lastActive = useRelativeTime(session.lastActiveAt);
  const canUpdate = useHasPermission('account.update');
  const endSession = useConfirmedWrite(
    'endSession',
    { id: session.id },
    { successMessage: 'Phone signed out' },
  );

  if (session.isCurrent) {
    return (
      <Row
        icon={Smartphone}
        title={name}
        subtitle={`Until ${formatDateTime(session.expiresAt)}`}
        trailing={<Badge label="This phone" />}
      />
    );
  }
  return (
    <>
      <Row
        icon={Smartphone}
        title={name}
        subtitle={`Active ${lastActive}\nSigned in ${formatDate(session.signedInAt)}`}
        maxLines={0}
        control={
          canUpdate && (
            <Button
              label="Sign out"
              accessibilityLabel={`Sign out ${name}`}
              variant="plain"
              compact
              {...endSession.triggerProps}
            />
          )
        }
      />
      <ConfirmSheet
        {...endSession.sheetProps}
        title={`Sign out ${name}?`}
        message="It loses access at once, and erases its workspace data the next time it connects."
        confirmLabel="Sign out that phone"
        destructive
      />
    </>
  );
}

export function PhonesSection(): ReactElement {
  const query = useResponse('listSessions', {});
  return (
    <Section title="Signed-in phones" footer="Lost a phone? Sign it out here.">
      {(!query.data || query.error) && <QueryStatus query={query} compact />}
      {query.data?.items.map((session) => (
        <PhoneRow key={session.id} session={session} />
      ))}
    </Section>
  );
}
