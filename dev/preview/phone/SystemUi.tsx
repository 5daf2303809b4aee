import { useState, type ReactElement, type ReactNode } from 'react';
import { usePhoneState, type PhoneProps } from '../usePhoneState';
import './systemUi.css';

/** Draws what the phone's operating system draws over an app. */
export function SystemUi({ phone }: PhoneProps): ReactElement {
  const { controls } = phone;
  const { notifications, toasts, pendingPrompt } = usePhoneState(phone);
  const [notificationsAtLaunch] = useState(notifications);
  const newNotifications = notifications.filter(
    (notification) => !notificationsAtLaunch.includes(notification),
  );
  const toast = toasts.at(-1);

  return (
    <div className="system-ui">
      {newNotifications.map(({ id, title, body }) => (
        <Transient key={id} className="system-notification">
          <button aria-label={`Notification: ${title}`} onClick={() => controls.tapNotification(id)}>
            <strong>{title}</strong>
            <span>{body}</span>
          </button>
        </Transient>
      ))}
      <div role="status">
        {toast && (
          <Transient key={toasts.length} className={`system-toast ${toast.kind}`}>
            {toast.message}
          </Transient>
        )}
      </div>
      {pendingPrompt && (
        <div role="alertdialog" aria-label={pendingPrompt.title} className="system-prompt">
          <strong>{pendingPrompt.title}</strong>
          <span>Simulated {pendingPrompt.method} prompt</span>
          <button onClick={() => controls.answerPrompt('cancel')}>Cancel</button>
          <button onClick={() => controls.answerPrompt('approve')}>Approve</button>
        </div>
      )}
    </div>
  );
}

/** Removes itself when the CSS animation of `className` ends. */
function Transient({ className, children }: { className: string; children: ReactNode }): ReactElement | null {
  const [isExpired, setIsExpired] = useState(false);
  if (isExpired) return null;
  return (
    <div className={className} onAnimationEnd={() => setIsExpired(true)}>
      {children}
    </div>
  );
}
