import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { formatDuration } from '../../../app/src/ui/format';
import { usePhoneState, type PhoneProps } from '../usePhoneState';
import { PanelSection } from './PanelSection';
import { Toggle } from './Toggle';

interface PhoneSectionProps extends PhoneProps {
  onRelaunch: () => void;
}

export function PhoneSection({ phone, onRelaunch }: PhoneSectionProps): ReactElement {
  const { controls } = phone;
  const { isNetworkConnected, appState, wallClockOffsetMs, clipboardText } = usePhoneState(phone);
  return (
    <PanelSection title="Phone" open>
      <Toggle
        label="Network connected"
        checked={isNetworkConnected}
        onChange={controls.setNetworkConnected}
      />
      <div className="field">
        <span>
          App <span className="muted">{appState}</span>
        </span>
        {appState === 'background' ? (
          <button onClick={controls.moveToForeground}>Foreground</button>
        ) : (
          <button onClick={controls.moveToBackground}>Background</button>
        )}
        <button onClick={onRelaunch}>Relaunch</button>
      </div>
      <div className="field">
        <span>
          Clock {wallClockOffsetMs > 0 && <span className="muted">+{formatDuration(wallClockOffsetMs)}</span>}
        </span>
        <button onClick={() => controls.advanceClock(2 * millisecondsInMinute)}>+2 min</button>
        <button onClick={() => controls.advanceClock(25 * millisecondsInHour)}>+25 h</button>
        <button onClick={controls.resetClock} disabled={wallClockOffsetMs === 0}>
          Reset
        </button>
      </div>
      {clipboardText !== null && (
        <label className="fields">
          Clipboard
          <textarea readOnly value={clipboardText} />
        </label>
      )}
    </PanelSection>
  );
}
