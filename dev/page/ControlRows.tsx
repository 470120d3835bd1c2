import Ionicons from '@expo/vector-icons/Ionicons';

import type { IconName } from '@/shared/components';

interface ControlProps {
  icon: IconName;
  label: string;
}

interface SwitchControlProps extends ControlProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchControl({ icon, label, isOn, onChange }: SwitchControlProps) {
  return (
    <button
      className="control-row"
      role="switch"
      aria-checked={isOn}
      onClick={() => onChange(!isOn)}
    >
      <ControlLabel icon={icon} label={label} />
      <span className="control-switch" />
    </button>
  );
}

export function ButtonControl({ icon, label, onPress }: ControlProps & { onPress: () => void }) {
  return (
    <button className="control-row" onClick={onPress}>
      <ControlLabel icon={icon} label={label} />
    </button>
  );
}

function ControlLabel({ icon, label }: ControlProps) {
  return (
    <>
      <Ionicons name={icon} size={18} color="var(--primary)" aria-hidden />
      {label}
    </>
  );
}
