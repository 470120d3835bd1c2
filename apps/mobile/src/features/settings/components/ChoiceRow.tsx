import { useState } from 'react';
import { View } from 'react-native';

import { AppText, ListRow, Notice, Sheet, type IconName } from '@/shared/components';
import { useStyles } from '@/shared/hooks';
import { triggerErrorHaptic, triggerSelectionHaptic } from '@/shared/utils';

import { RadioOption } from './RadioOption';
import { buildStyles } from './styles/ChoiceRow.styles';

interface ChoiceRowProps<Value> {
  icon: IconName;
  label: string;
  description: string;
  footnote?: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onChange: (value: Value) => Promise<void>;
}

/** A settings row that offers its options in a sheet. The sheet closes once the choice is saved. */
export function ChoiceRow<Value extends string>({
  icon,
  label,
  description,
  footnote,
  options,
  selectedValue,
  onChange,
}: ChoiceRowProps<Value>) {
  const styles = useStyles(buildStyles);
  const [status, setStatus] = useState<'closed' | 'open' | 'saving' | 'failed'>('closed');

  async function selectValue(value: Value) {
    if (status === 'saving') return;
    triggerSelectionHaptic();
    setStatus('saving');
    try {
      if (value !== selectedValue) await onChange(value);
      setStatus('closed');
    } catch {
      triggerErrorHaptic();
      setStatus('failed');
    }
  }

  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={options.find((option) => option.value === selectedValue)?.label}
        onPress={() => setStatus('open')}
      />
      <Sheet label={label} isVisible={status !== 'closed'} onDismiss={() => setStatus('closed')}>
        <View style={styles.content}>
          <View style={styles.header}>
            <AppText role="heading" variant="subtitle">
              {label}
            </AppText>
            <AppText variant="secondary" color="textMuted">
              {description}
            </AppText>
          </View>
          <View role="radiogroup" aria-label={label}>
            {options.map((option) => (
              <RadioOption
                key={option.value}
                label={option.label}
                isSelected={option.value === selectedValue}
                onPress={() => void selectValue(option.value)}
              />
            ))}
          </View>
          {status === 'failed' && (
            <Notice tone="danger" message="That setting couldn't be saved. Try again." />
          )}
          {status !== 'failed' && footnote !== undefined && (
            <Notice tone="info" icon="information-circle-outline" message={footnote} />
          )}
        </View>
      </Sheet>
    </>
  );
}
