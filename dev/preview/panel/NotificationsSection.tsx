import type { ReactElement } from 'react';
import { usePhoneState, type PhoneProps } from '../usePhoneState';
import { PanelSection } from './PanelSection';
import { Select } from './Select';

export function NotificationsSection({ phone }: PhoneProps): ReactElement {
  const { controls } = phone;
  const { notificationPermission, notifications } = usePhoneState(phone);
  return (
    <PanelSection title="Notifications" count={notifications.length}>
      <Select
        label="Permission"
        optionLabels={{ undetermined: 'Not asked yet', granted: 'Granted', denied: 'Denied' }}
        value={notificationPermission}
        onChange={controls.setNotificationPermission}
      />
      {notifications.length === 0 && <p className="muted">Notifications wait here until you tap them.</p>}
      {notifications.toReversed().map(({ id, title, body }) => (
        <button key={id} className="card" onClick={() => controls.tapNotification(id)}>
          <strong>{title}</strong>
          <span className="muted">{body}</span>
        </button>
      ))}
    </PanelSection>
  );
}
