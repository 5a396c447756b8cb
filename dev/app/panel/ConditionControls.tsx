import { type DevSettings, devSettings, updateDevSettings } from '../devSettings';
import { useObservableValue } from '../observableValue';

export function ConditionControls() {
  return (
    <>
      <h2>Virtual car</h2>
      <SettingSelect label="Simulated speed (km/h)" name="speedKmh" options={[0, 4, 8, 30, 50, 100]} />
      <SettingCheckbox label="Leave the route" name="isLeavingRoute" />
      <SettingCheckbox label="No GPS signal" name="isGpsLost" />
      <h2>Device</h2>
      <SettingSelect
        label="Location permission"
        name="locationAccess"
        options={['granted', 'undetermined', 'denied', 'approximate', 'disabled']}
      />
      <SettingSelect label="Biometrics" name="biometrics" options={['succeed', 'fail', 'changed', 'unavailable']} />
      <SettingCheckbox label="Offline" name="isOffline" />
      <SettingCheckbox label="No voice" name="isVoiceMissing" />
    </>
  );
}

interface SettingSelectProps<Name extends keyof DevSettings> {
  label: string;
  name: Name;
  options: DevSettings[Name][];
}

function SettingSelect<Name extends keyof DevSettings>({ label, name, options }: SettingSelectProps<Name>) {
  const value = useObservableValue(devSettings)[name];
  return (
    <div className="dev-row">
      <label htmlFor={name}>{label}</label>
      <select
        id={name}
        value={String(value)}
        onChange={({ target }) => updateDevSettings({ [name]: options[target.selectedIndex] })}
      >
        {options.map(String).map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </div>
  );
}

function SettingCheckbox({ label, name }: { label: string; name: Extract<keyof DevSettings, `is${string}`> }) {
  const isChecked = useObservableValue(devSettings)[name];
  return (
    <label className="dev-row">
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={({ target }) => updateDevSettings({ [name]: target.checked })}
      />
    </label>
  );
}
